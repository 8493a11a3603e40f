import { ApiClient, createTestDatabase, signIn } from '@thrum/server/testing';
import { createDevelopmentServer } from './createDevelopmentServer';
import { seedClinic } from './seedClinic';
import { SEED_PATIENTS } from './seedPatients';
import { TEST_LOGINS } from './testLogins';

describe('seedClinic', () => {
  it('completes an interrupted run without duplicating a record', async ({ onTestFinished }) => {
    const database = await createTestDatabase();
    const server = await createDevelopmentServer(database.url, []);
    onTestFinished(async () => {
      await server.close();
      await database.dropDatabase();
    });
    const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
    vi.spyOn(ApiClient.prototype, 'requestAnalysis').mockRejectedValueOnce(
      new Error('interrupted'),
    );
    await expect(seedClinic(serverUrl)).rejects.toThrow('interrupted');

    await seedClinic(serverUrl);

    const staff = await signIn(serverUrl, TEST_LOGINS.staff);
    expect((await staff.pullPage('patients')).rows).toHaveLength(SEED_PATIENTS.length);
    expect((await staff.pullPage('visits')).rows).toHaveLength(
      SEED_PATIENTS.flatMap(({ visits }) => visits).length,
    );
  }, 60_000);
});
