import { createPatientFixture } from '@thrum/core/testing';
import { migrateDatabase } from './database/migrateDatabase';
import { ApiClient, createClinic, createTestDatabase, startTestServer } from './testing';
import { AuthorizationFlow } from './testing/AuthorizationFlow';
import { DatabaseProxy } from './testing/DatabaseProxy';
import { TableLock } from './testing/TableLock';

const database = await createTestDatabase();
const migrationResults = await Promise.allSettled([
  migrateDatabase(database.url),
  migrateDatabase(database.url),
]);
const proxy = new DatabaseProxy(database.url);
let logText = '';
const server = await startTestServer({
  database,
  databaseUrl: await proxy.startListening(),
  logger: { level: 'debug', stream: { write: (line) => (logText += line) } },
});
afterAll(async () => {
  await server.close();
  await proxy.stopListening();
  await database.dropDatabase();
});

const vet = await createClinic(server.url);
const openApiDocument = await vet.fetchJson('GET', '/openapi.json');

function sendPatient(overrides) {
  const record = createPatientFixture(overrides);
  return vet.sendRequest('PUT', '/patients', {
    changes: [{ id: record.id, baseRevision: 0, record }],
  });
}

/** Polls, because the health check gives a new database connection only two seconds. */
function waitUntilHealthy() {
  return expect.poll(async () => (await fetch(`${server.url}/health`)).status).toBe(200);
}

describe('migrateDatabase', () => {
  it('succeeds on both of two concurrent instances', () => {
    expect(migrationResults).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
  });

  it('refuses a LATIN1 database', async () => {
    const url = new URL(database.url);
    url.pathname += '_latin1';
    const name = url.pathname.slice(1);
    await database.runQuery(
      `create database ${name} template template0 encoding 'LATIN1' locale 'C'`,
    );
    onTestFinished(() => database.runQuery(`drop database ${name}`));

    await expect(migrateDatabase(url.href)).rejects.toThrow('must be UTF8, received LATIN1');
  });
});

describe('the routes in the OpenAPI document', () => {
  const protectedOperations = Object.entries(openApiDocument.paths)
    .filter(([path]) => path !== '/health' && !path.startsWith('/auth/'))
    .flatMap(([path, operations]) =>
      Object.keys(operations).map((method) => [method.toUpperCase(), path]),
    );

  it('describe the records from their schemas', () => {
    const { schema } =
      openApiDocument.paths['/patients'].put.requestBody.content['application/json'];

    expect(
      schema.properties.changes.items.properties.record.anyOf[0].properties.weightKg,
    ).toMatchObject({ minimum: 0.5, maximum: 100 });
  });

  it.each(protectedOperations)('refuse %s %s without a valid token', async (method, path) => {
    for (const token of ['', 'unknown']) {
      const response = await new ApiClient(server.url, token).sendRequest(
        method,
        path.replace('{id}', 'id-1'),
      );

      expect(response.status).toBe(401);
    }
  });
});

describe('a database outage', () => {
  it('fails a push in progress with 503, and its retry succeeds afterwards', async () => {
    const lock = await TableLock.lockTable(database.url, 'patients');
    const pendingResponse = sendPatient();
    await lock.waitForBlockedQuery();

    await proxy.stopListening();
    const response = await pendingResponse;
    await lock.unlockTable();
    await proxy.startListening();

    expect(response.status).toBe(503);
    expect(await response.json()).toMatchObject({ code: 'database_unavailable' });
    expect(await (await sendPatient()).json()).toMatchObject({
      results: [{ outcome: 'accepted' }],
    });
  });

  it('gives 503, not 401, from the health check, the API and the sign-in page', async () => {
    await proxy.stopListening();
    const responses = [
      await fetch(`${server.url}/health`),
      await vet.sendRequest('GET', '/me'),
      await new AuthorizationFlow(server.url).submitForm('authorize', vet.credentials),
    ];
    await proxy.startListening();

    expect(responses.map((response) => response.status)).toEqual([503, 503, 503]);
    await waitUntilHealthy();
  });
});

describe('a paused database', () => {
  it('gives 503 from the health check', async () => {
    await Promise.all([fetch(`${server.url}/health`), vet.sendRequest('GET', '/me')]);
    proxy.pauseConnections();
    onTestFinished(async () => {
      await proxy.stopListening();
      await proxy.startListening();
      await waitUntilHealthy();
    });

    expect((await fetch(`${server.url}/health`)).status).toBe(503);
  });
});

describe('a clinic whose row is locked', () => {
  it('leaves connections for other clinics while its pushes wait', async () => {
    const otherVet = await createClinic(server.url);
    const lock = await TableLock.lockClinicRow(database.url, vet.user.clinicId);
    const pendingResponses = Array.from({ length: 12 }, (_, index) =>
      sendPatient({ id: `waiting-${index}` }),
    );
    onTestFinished(() => Promise.all([lock.unlockTable(), ...pendingResponses]));
    await lock.waitForBlockedQuery();

    expect(await otherVet.pushRecord('patients', createPatientFixture())).toMatchObject({
      outcome: 'accepted',
    });
  });

  it('gets 503 for a push once 4 MiB of its pushes wait', async () => {
    const lock = await TableLock.lockClinicRow(database.url, vet.user.clinicId);
    const body = { changes: [], padding: 'x'.repeat(4e6) };
    const pendingResponses = Array.from({ length: 2 }, () =>
      vet.sendRequest('PUT', '/patients', body),
    );

    await Promise.race(pendingResponses);
    await lock.unlockTable();

    const statuses = (await Promise.all(pendingResponses)).map(({ status }) => status);
    expect(statuses.sort()).toEqual([200, 503]);
  });
});

describe('the log', () => {
  it('names the caller’s user and clinic', async () => {
    await vet.sendRequest('GET', '/me');

    expect(logText).toContain(`"userId":"${vet.user.id}","clinicId":"${vet.user.clinicId}","res"`);
  });

  it('names the route, and holds no credentials or query string', async () => {
    await new AuthorizationFlow(server.url, { state: 'private-state' }).submitForm(
      'authorize',
      vet.credentials,
    );
    await vet.sendRequest('GET', '/unknown?state=private-state');

    expect(logText).toContain('"route":"/auth/authorize"');
    for (const secret of [vet.token, ...Object.values(vet.credentials), 'private-state']) {
      expect(logText).not.toContain(secret);
    }
  });

  it('holds no patient data from a failed query', async () => {
    // PostgreSQL quotes the value in this cast's error message.
    await database.runQuery(
      "alter table patients add constraint failing check ((record->>'name')::int > 0) not valid",
    );
    onTestFinished(() => database.runQuery('alter table patients drop constraint failing'));

    const response = await sendPatient({ id: 'patient-2', name: 'Bartholomew' });

    expect(response.status).toBe(500);
    expect(logText).toContain('SQLSTATE 22P02');
    expect(logText + (await response.text())).not.toContain('Bartholomew');
  });
});
