import { decodeWav, encodeWav, getPeak } from '@thrum/core/audio';
import { createExamFixture, createPatientFixture } from '@thrum/core/testing';
import { addMember, createClinic, startTestServer } from '../testing';

const QUIET_WAV = encodeWav({
  sampleRateHz: 4000,
  samples: Float32Array.from({ length: 20_000 }, (_, index) => 0.005 * Math.sin(index / 6)),
});
const logLines = [];
let server, vet, link;

const createLink = (client, fields = {}) =>
  client.sendRequest('POST', '/second-opinions', {
    visitId: 'visit-1',
    question: 'Echo <b>now</b>?',
    ...fields,
  });

/** Reads the whole body, because an unread one keeps the server from closing. */
async function fetchLink(suffix = '') {
  const response = await fetch(server.url + link.path + suffix);
  return new Response(await response.arrayBuffer(), response);
}

const fetchPageText = async () => (await fetchLink()).text();

beforeAll(async () => {
  server = await startTestServer({
    logger: { level: 'info', stream: { write: (line) => logLines.push(line) } },
  });
});

afterAll(() => server.close());

beforeEach(async () => {
  vet = await createClinic(server.url);
  const visit = createExamFixture(
    [
      ['mitral', 3],
      ['tricuspid', 2],
    ],
    { clinicianNotes: 'Call Mrs Patel' },
  );
  visit.recordings[0].inputName = 'Imported: Rex Patel';
  visit.recordings[1].inputName = 'Patel 0412.wav';
  await vet.pushRecord('patients', createPatientFixture({ notes: 'Patel pays late' }));
  await vet.pushRecord('visits', visit);
  await vet.pushRecord('visits', createExamFixture([['mitral', 1]], { id: 'other' }));
  for (const id of ['visit-1-0', 'other-0']) await vet.uploadAudio(id, QUIET_WAV);
  link = await (await createLink(vet)).json();
});

describe('a second-opinion page', () => {
  it.each([
    'Echo &lt;b&gt;now&lt;/b&gt;?',
    'Probable B2',
    'Probably radiating',
    'Not reviewed by a veterinarian',
    'Not a diagnosis',
  ])('shows "%s" with no account', async (expectedText) => {
    expect(await fetchPageText()).toContain(expectedText);
  });

  it('holds no owner details', async () => {
    expect(await fetchPageText()).not.toContain('Patel');
  });

  it('is not indexed, cached or passed on as a referrer', async () => {
    expect(Object.fromEntries((await fetchLink()).headers)).toMatchObject({
      'x-robots-tag': 'noindex, nofollow, noarchive',
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  it('plays a quiet recording at listening volume', async () => {
    const { samples } = decodeWav(
      new Uint8Array(await (await fetchLink('/visit-1-0')).arrayBuffer()),
    );

    expect(getPeak(samples)).toBeGreaterThan(0.3);
  });

  it('does not play a recording of another visit', async () => {
    expect((await fetchLink('/other-0')).status).toBe(404);
  });

  it('keeps its token out of the log and the database', async () => {
    await Promise.all(['', '/visit-1-0', '/other-0', '/a/b'].map(fetchLink));
    const rows = await server.database.runQuery('select * from second_opinions');

    expect(JSON.stringify([logLines, rows])).not.toContain(link.path.split('/').at(-1));
  });

  it.each([
    ['it is revoked', () => vet.sendRequest('DELETE', `/second-opinions/${link.id}`)],
    [
      'it expires',
      () =>
        server.database.runQuery(
          `update second_opinions set expires_at = now() - interval '1 second'`,
        ),
    ],
    [
      'a backup is restored',
      () => server.database.runQuery(`update second_opinions set database_fingerprint = 'before'`),
    ],
    [
      'its visit is deleted',
      () => vet.pushChanges('visits', [{ id: 'visit-1', baseRevision: 0, record: null }]),
    ],
    [
      'its dog is deleted',
      () => vet.pushChanges('patients', [{ id: 'patient-1', baseRevision: 0, record: null }]),
    ],
  ])('closes when %s', async (_name, closeLink) => {
    await closeLink();

    expect([(await fetchLink()).status, (await fetchLink('/visit-1-0')).status]).toEqual([
      404, 404,
    ]);
  });

  it('closes when its author is removed from the clinic', async () => {
    const colleague = await addMember(vet, { role: 'vet' });
    link = await (await createLink(colleague)).json();

    await vet.sendRequest('DELETE', `/clinic/members/${colleague.user.id}`);

    expect([link.authorName, (await fetchLink()).status]).toEqual([
      colleague.user.displayName,
      404,
    ]);
  });

  it('loses its question with its visit', async () => {
    await vet.pushChanges('visits', [{ id: 'visit-1', baseRevision: 0, record: null }]);

    expect(
      (await server.database.runQuery(`select 1 from second_opinions where id = '${link.id}'`))
        .length,
    ).toBe(0);
  });
});

describe('/second-opinions', () => {
  it('issues a link for 14 days', () => {
    expect(Math.round((Date.parse(link.expiresAt) - Date.now()) / 86_400_000)).toBe(14);
  });

  it('lists the clinic’s links without their tokens', async () => {
    const { path, ...listedLink } = link;

    expect(await vet.fetchJson('GET', '/second-opinions')).toEqual({
      secondOpinions: [listedLink],
    });
  });

  it('does not let another clinic revoke a link', async () => {
    await (await createClinic(server.url)).sendRequest('DELETE', `/second-opinions/${link.id}`);

    expect((await fetchLink()).status).toBe(200);
  });

  it('refuses staff', async () => {
    expect((await createLink(await addMember(vet))).status).toBe(403);
  });

  it.each([
    ['an empty question', { question: '  ' }, 422],
    ['a question over the limit', { question: 'a'.repeat(2001) }, 422],
    ['an unknown visit', { visitId: 'missing' }, 404],
  ])('refuses %s', async (_name, fields, expectedStatus) => {
    expect((await createLink(vet, fields)).status).toBe(expectedStatus);
  });
});
