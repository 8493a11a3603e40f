import { patientSyncSchemas, visitSyncSchemas } from '@thrum/core/api';
import { createPatientFixture, createVisitFixture, WAV_FIXTURE } from '@thrum/core/testing';
import fc from 'fast-check';
import { analysisFieldsSchema } from './analysis/analysisFields';
import { authorizationRequestSchema, tokenRequestSchema } from './auth/AuthorizationServer';
import { createClinic, signUp, startTestServer } from './testing';
import { AuthorizationFlow } from './testing/AuthorizationFlow';
import { seedVisit } from './testing/testRecords';

const rateLimits = {
  failuresPerAccountAndAddress: 1e6,
  failuresPerAddress: 1e6,
  failuresPerAccount: 1e6,
};
const server = await startTestServer({ rateLimits });
afterAll(() => server.close());

const vet = await createClinic(server.url);
const newUser = await signUp(server.url);
await seedVisit(vet);

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    '\0',
    'a\ud800',
    '__proto__',
    '-1',
    '1e309',
    '9007199254740992',
    '0000-01-01T00:00:00Z',
    'x'.repeat(1000),
  ),
);
const jsonValueArbitrary = fc.oneof(
  textArbitrary,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, null, -1, 0.5, 2 ** 53 - 1),
);

function listPaths(value, path = []) {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [path, ...entries.flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

function replaceAtPath(value, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), {
    [key]: replaceAtPath(value[key], remainingPath, replacement),
  });
}

/** Generates validBody with one value, at any depth, replaced. */
function mutateBody(validBody) {
  return fc
    .tuple(fc.constantFrom(...listPaths(validBody)), jsonValueArbitrary)
    .map(([path, replacement]) => replaceAtPath(validBody, path, replacement));
}

/** Generates an object with arbitrary text under one of fieldNames. */
function generateField(fieldNames) {
  return fc
    .tuple(fc.constantFrom(...fieldNames), textArbitrary)
    .map(([name, value]) => ({ [name]: value }));
}

/** Each push has a new id, so that it is not stale and reaches the database. */
function generatePush(createRecord) {
  return fc.uuid().chain((id) =>
    mutateBody({
      changes: [
        { id, baseRevision: 0, changeId: id, isConditional: false, record: createRecord(id) },
      ],
    }),
  );
}

function createVisitWithOwnRecording(id) {
  return JSON.parse(JSON.stringify(createVisitFixture({ id })).replaceAll('recording-1', id));
}

function sendRawBody([[method, path], contentType, body]) {
  return fetch(server.url + path, {
    method,
    body,
    headers: { authorization: `Bearer ${vet.token}`, 'content-type': contentType },
  });
}

const flow = new AuthorizationFlow(server.url);
const profile = {
  displayName: 'Jo',
  role: 'vet',
  clinicName: 'Hill Vets',
  termsAcceptedAt: '2027-01-08T09:30:00Z',
};
const pathSegmentArbitrary = textArbitrary.map((value) => encodeURIComponent(value.toWellFormed()));
const rawRequestArbitrary = fc.tuple(
  fc.constantFrom(
    ['POST', '/analysis'],
    ['PUT', '/recordings/recording-1/audio'],
    ['PUT', '/visits'],
    ['POST', '/auth/session'],
  ),
  fc.constantFrom(
    'multipart/form-data; boundary=b',
    'multipart/form-data',
    'audio/wav',
    'application/json',
    'text/plain',
    '',
  ),
  fc.oneof(
    fc.uint8Array(),
    textArbitrary.map(
      (value) => `--b\r\nContent-Disposition: form-data; name="a"; filename="a"\r\n\r\n${value}`,
    ),
  ),
);

describe('arbitrary input', () => {
  it.each([
    [
      'the authorization query',
      generateField(Object.keys(authorizationRequestSchema.shape)),
      (query) => new AuthorizationFlow(server.url, query).submitForm('authorize', vet.credentials),
    ],
    [
      'the account forms',
      fc.tuple(
        fc.constantFrom('authorize', 'sign-up', 'recover'),
        generateField(['email', 'password', 'recoveryCode']),
      ),
      ([path, field]) => flow.submitForm(path, { ...vet.credentials, recoveryCode: 'A', ...field }),
    ],
    [
      'POST /auth/session',
      generateField(Object.keys(tokenRequestSchema.shape)),
      (field) => flow.exchangeCode('code', field),
    ],
    ['PUT /me', mutateBody(profile), (body) => vet.sendRequest('PUT', '/me', body)],
    [
      'PUT /me at onboarding',
      mutateBody({ ...profile, inviteCode: 'K7M4-92QD' }),
      (body) => newUser.sendRequest('PUT', '/me', body),
    ],
    [
      'POST /clinic/invites',
      mutateBody({ role: 'vet' }),
      (body) => vet.sendRequest('POST', '/clinic/invites', body),
    ],
    [
      'DELETE /clinic/members/:id',
      pathSegmentArbitrary,
      (id) => vet.sendRequest('DELETE', `/clinic/members/${id}`),
    ],
    [
      'POST /analysis',
      generateField(Object.keys(analysisFieldsSchema.shape)),
      (field) => vet.requestAnalysis(WAV_FIXTURE, field),
    ],
    [
      'the pull query',
      generateField(['cursor', 'limit']),
      (query) => vet.sendRequest('GET', `/visits?${new URLSearchParams(query)}`),
    ],
    [
      'PUT /patients',
      generatePush((id) => createPatientFixture({ id })),
      (body) => vet.sendRequest('PUT', '/patients', body),
    ],
    [
      'PUT /visits',
      generatePush(createVisitWithOwnRecording),
      (body) => vet.sendRequest('PUT', '/visits', body),
    ],
    ['PUT /recordings/:id/audio', pathSegmentArbitrary, (id) => vet.uploadAudio(id, WAV_FIXTURE)],
    ['a raw body', rawRequestArbitrary, sendRawBody],
  ])('in %s causes no 5xx response', async (_, arbitrary, sendRequest) => {
    await fc.assert(
      fc.asyncProperty(arbitrary, async (input) => {
        const response = await sendRequest(input);

        expect(response.status, await response.text()).toBeLessThan(500);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it('leaves only records that phones can parse', async () => {
    expect(
      patientSyncSchemas.pullResponse.safeParse(await vet.pullPage('patients')).error,
    ).toBeUndefined();
    expect(
      visitSyncSchemas.pullResponse.safeParse(await vet.pullPage('visits')).error,
    ).toBeUndefined();
  });
});
