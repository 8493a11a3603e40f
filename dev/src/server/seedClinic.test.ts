import { createTestDatabase, signIn } from '@thrum/server/testing';
import { createDevelopmentServer } from './createDevelopmentServer';
import { seedClinic } from './seedClinic';
import { SEED_PATIENTS } from './seedPatients';
import { TEST_LOGINS } from './testLogins';

describe('seedClinic', () => {
  it('gives the test logins each patient once, however often it runs', async ({
    onTestFinished,
  }) => {
    const database = await createTestDatabase();
    const server = await createDevelopmentServer(database.url, []);
    onTestFinished(async () => {
      await server.close();
      await database.drop();
    });
    const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });

    await seedClinic(serverUrl);
    await seedClinic(serverUrl);

    const staff = await signIn(serverUrl, TEST_LOGINS.staff);
    expect((await staff.pullPage('patients')).rows).toHaveLength(SEED_PATIENTS.length);
  }, 60_000);
});
