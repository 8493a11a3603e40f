import { isSameValue } from '@thrum/core/sync';
import { clinicEditsSchema, type ClinicEdits } from '../../clinic/clinicEdits';
import type { Connection, Orm } from '../Connection';
import type { ClinicRepository, StoredClinic } from '../Repositories';
import { clinic } from '../schema';

async function readClinic(orm: Orm): Promise<StoredClinic> {
  const [{ id, details, pendingEdits }] = await orm.select().from(clinic);
  return { id, details, pendingEdits: pendingEdits ?? {} };
}

function omitEdits(pendingEdits: ClinicEdits, omittedEdits: ClinicEdits): ClinicEdits {
  const omittedValues = new Map(Object.entries(omittedEdits));
  return Object.fromEntries(
    Object.entries(pendingEdits).filter(([name, value]) => omittedValues.get(name) !== value),
  );
}

export function createClinicRepository(connection: Connection): ClinicRepository {
  function updateClinic(
    getUpdate: (storedClinic: StoredClinic) => Partial<StoredClinic>,
  ): Promise<void> {
    return connection.runTransaction(async ({ orm, change }) => {
      const storedClinic = await readClinic(orm);
      const update = getUpdate(storedClinic);
      if (isSameValue({ ...storedClinic, ...update }, storedClinic)) return;
      await orm.update(clinic).set(update);
      change.hasMemberChange = true;
    });
  }

  return {
    getClinic: () => connection.runQuery(readClinic),
    saveDetails: (details) => updateClinic(() => ({ details })),
    addPendingEdits: (edits) =>
      updateClinic(({ pendingEdits }) => ({
        pendingEdits: clinicEditsSchema.parse({ ...pendingEdits, ...edits }),
      })),
    removePendingEdits: (edits) =>
      updateClinic(({ pendingEdits }) => ({ pendingEdits: omitEdits(pendingEdits, edits) })),
  };
}
