import { copyFrozenPhone } from '../../../../../dev/src/testing/frozenData';
import { openTestDatabase } from '../../../../../dev/src/testing/testDatabase';
import { readPendingChanges } from './pendingChanges';
import { visitTable } from './visitTable';

describe('a change that 1.0.0 queued with isEmptied', () => {
  it('is read as a deletion', async () => {
    const phone = copyFrozenPhone();
    const [[visitId]] = await phone.driver.executeStatement(
      `UPDATE pending_changes SET change = json_set(change, '$.isEmptied', json('true'))
       WHERE table_name = 'visits' RETURNING record_id`,
      [],
    );
    const database = await openTestDatabase(phone);
    onTestFinished(() => database.close());

    const changes = await database.connection.runQuery((orm) =>
      readPendingChanges(orm, visitTable, [visitId]),
    );

    expect(changes).toMatchObject([{ record: null }]);
  });
});
