import {
  createAnalysisFixture,
  createPatientFixture,
  createRecordingFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import fc from 'fast-check';
import { insertSyncedRecords, openTestDatabase } from '../../../../../dev/src/testing/testDatabase';
import { packWords, unpackWords } from './packWords';
import { decodeVisit, encodeVisit } from './visitEncoding';

const EVERY_PEAK = Array.from({ length: 101 }, (_value, index) => index / 100);
const EDIT = {
  revision: 7,
  authorId: 'user-1',
  authorName: 'Dr Lee',
  editedAt: '2027-01-08T10:00:00.000Z',
  keys: [''],
};

function createBeat(s1StartSec, s1EndSec, s2StartSec, s2EndSec) {
  return { s1StartSec, s1EndSec, s2StartSec, s2EndSec };
}

async function storeAndReadVisit(visit) {
  const database = await openTestDatabase();
  await insertSyncedRecords(database, { patients: [createPatientFixture()], visits: [visit] });
  return database.repositories.visits.getVisit(visit.id);
}

describe('a stored visit', () => {
  it.each([
    ['every hundredth', EVERY_PEAK],
    ['no value', []],
    ['a negative value', [0.5, -0.25]],
    ['a thousandth', [0.5, 0.123]],
  ])('keeps waveformPeaks with %s', async (_name, waveformPeaks) => {
    const visit = createVisitFixture({ recordings: [createRecordingFixture({ waveformPeaks })] });

    expect(await storeAndReadVisit(visit)).toEqual(visit);
  });

  it.each([
    ['whole milliseconds', [createBeat(0, 0.057, 0.192, 0.288), createBeat(9, 9.1, 9.2, 9.333)]],
    ['a fraction of a millisecond', [createBeat(0.1, 0.2, 0.3, 0.40005)]],
    ['times out of order', [createBeat(0.5, 0.4, 0.6, 0.7)]],
    ['the longest packed pause', [createBeat(55.26, 55.3, 55.4, 55.5)]],
    ['a pause whose code would be a surrogate', [createBeat(55.261, 55.3, 55.4, 55.5)]],
  ])('keeps beats with %s', async (_name, beats) => {
    const visit = createVisitFixture({ analyses: [createAnalysisFixture({ beats })] });

    expect(await storeAndReadVisit(visit)).toEqual(visit);
  });

  it('keeps the keys of a later release', async () => {
    const laterFields = { position: { side: 'left' }, comment: null };
    const visit = createVisitFixture({
      ...laterFields,
      recordings: [createRecordingFixture(laterFields)],
      analyses: [createAnalysisFixture(laterFields)],
      edits: [{ ...EDIT, ...laterFields }],
    });

    expect(await storeAndReadVisit(visit)).toEqual(visit);
  });

  it('keeps notes with repeated words, control characters and emoji', async () => {
    const visit = createVisitFixture({
      clinicianNotes: 'Murmur \u0001 murmur\nmurmur 🐕 "visit-1" murmur',
    });

    expect(await storeAndReadVisit(visit)).toEqual(visit);
  });

  it('keeps an analysis without inputs', async () => {
    const visit = createVisitFixture({ analyses: [createAnalysisFixture({ inputs: null })] });

    expect(await storeAndReadVisit(visit)).toEqual(visit);
  });
});

describe('decodeVisit', () => {
  it('fills in the default of an absent key and keeps the keys after it', () => {
    const { waveformStartSec, ...recording } = createRecordingFixture({ inputName: 'USB' });

    const visit = decodeVisit(encodeVisit(createVisitFixture({ recordings: [recording] })));

    expect(visit.recordings).toEqual([{ ...recording, waveformStartSec: 0 }]);
  });

  it('refuses a value that fails validation', () => {
    const analyses = [{ ...createAnalysisFixture(), levineGrade: 7 }];
    const json = encodeVisit({ ...createVisitFixture(), analyses });

    expect(() => decodeVisit(json)).toThrow('levineGrade');
  });
});

describe('unpackWords', () => {
  it('restores any JSON text', () => {
    const fragment = fc.oneof(
      fc.constantFrom('murmur', 'visit-1', '\u0001', ' '),
      fc.string({ unit: 'binary' }),
    );

    fc.assert(
      fc.property(fc.array(fragment, { size: 'large' }), (fragments) => {
        const json = JSON.stringify([fragments.join(''), ...fragments]);
        return unpackWords(packWords(json)) === json;
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it('restores more distinct words than references can name', () => {
    const words = Array.from({ length: 60_000 }, (_value, index) => `word-${index}x`);
    const json = JSON.stringify([words, words]);

    expect(unpackWords(packWords(json)) === json).toBe(true);
  });
});
