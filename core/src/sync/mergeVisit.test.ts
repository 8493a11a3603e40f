import fc from 'fast-check';
import {
  applyVisitEdit,
  assessSites,
  decideResult,
  removeRecording,
  signVisit,
} from '../assessment';
import { createExamFixture, createPatientFixture } from '../testing';
import { mergeVisit } from './mergeVisit';
import { restoreVisitValue } from './settleReplacedValue';

const NOW = new Date('2027-01-09T10:00:00.000Z');
const CONTEXT = { authorName: 'Dr Lee', now: NOW, createId: () => 'new-1' };
const VET = { id: 'vet-1', role: 'vet', displayName: 'Dr Lee' };

const baseVisit = createExamFixture([
  ['mitral', 3],
  ['aortic', 1],
]);
const [mitralTake, aorticTake] = baseVisit.recordings;

const keepVisit = (visit) => visit;
const setFields = (fields) => (visit) => ({ ...visit, ...fields });
const setFindings = (fields) => (visit) => ({
  ...visit,
  findings: { ...visit.findings, ...fields },
});
const removeMitralTake = (visit) => removeRecording(visit, mitralTake.id);

function editMitralTake(fields) {
  return setFields({ recordings: [{ ...mitralTake, ...fields }, aorticTake] });
}

function decideAsVet(changes, vetId = 'vet-1', { id: takeId, site } = mitralTake) {
  const decidedAt = NOW.toISOString();
  return (visit) => decideResult(visit, { site, takeId, changes, vetId, decidedAt, newId: vetId });
}

function signAsVet(id = 'vet-1') {
  const signing = { signer: { id, displayName: id }, signedAt: NOW.toISOString() };
  return (visit) => signVisit(createPatientFixture(), visit, [visit], signing);
}

function mergeEdits(editLocal, editRemote, base = baseVisit) {
  const [localVisit, remoteVisit] = [editLocal, editRemote].map((edit) => {
    const visit = edit(base);
    return visit.signature === base.signature ? applyVisitEdit(base, visit) : visit;
  });
  return mergeVisit({ base, local: localVisit, remote: remoteVisit }, CONTEXT);
}

describe('merged fields', () => {
  it('hold the findings that each side entered', () => {
    const visit = mergeEdits(setFindings({ hasCough: true }), setFindings({ hasGallop: true }));

    expect(visit.findings).toMatchObject({ hasCough: true, hasGallop: true });
  });

  it.each([
    ['local', 'refractory', 'current_or_past'],
    ['remote', 'current_or_past', 'refractory'],
  ])(
    'hold the more severe heart failure from %s, and show the other',
    (_side, localStatus, remoteStatus) => {
      const visit = mergeEdits(
        setFields({ heartFailure: localStatus }),
        setFields({ heartFailure: remoteStatus }),
      );

      expect(visit).toMatchObject({
        heartFailure: 'refractory',
        replacedValues: [{ values: { heartFailure: 'current_or_past' } }],
      });
    },
  );

  it('hold one report text with its own author, and show the other', () => {
    const writeText = (text, authorId) =>
      setFields({ reportTexts: [{ id: 'summary', text, authorId }] });

    expect(mergeEdits(writeText('Local', 'vet-1'), writeText('Remote', 'vet-2'))).toMatchObject({
      reportTexts: [{ text: 'Local', authorId: 'vet-1' }],
      replacedValues: [{ values: { text: 'Remote' } }],
    });
  });

  it('show no conflict between two playback gains', () => {
    const visit = mergeEdits(editMitralTake({ gain: 5 }), editMitralTake({ gain: 30 }));

    expect(visit.replacedValues).toEqual([]);
  });
});

describe('merged decisions', () => {
  it('hold one vet’s grade and another’s stage and cause, each under its author', () => {
    const visit = mergeEdits(
      decideAsVet({ grade: 0 }),
      decideAsVet({ stage: 'C', etiology: 'other' }, 'vet-2'),
    );

    expect(visit).toMatchObject({
      analyses: [{ overrideStage: 'C', overrideEtiology: 'other', overriddenBy: 'vet-2' }, {}],
      gradesByEar: [{ recordingId: mitralTake.id, overrideGrade: 0, overriddenBy: 'vet-1' }],
      replacedValues: [],
    });
  });

  it('keep a grade’s author when another vet’s stage is pushed later', () => {
    expect(
      mergeEdits(decideAsVet({ stage: 'C' }), decideAsVet({ grade: 4 }, 'vet-2')),
    ).toMatchObject({
      analyses: [{ overrideGrade: 4, overrideStage: null, overriddenBy: 'vet-2' }, {}],
      gradesByEar: [{ overrideStage: 'C', overriddenBy: 'vet-1' }],
    });
  });

  it('hold the later of two grades, and show the other', () => {
    expect(mergeEdits(decideAsVet({ grade: 2 }), decideAsVet({ grade: 4 }, 'vet-2'))).toMatchObject(
      {
        analyses: [{ overrideGrade: 2, overriddenBy: 'vet-1' }, {}],
        replacedValues: [{ values: { overrideGrade: 4 } }],
      },
    );
  });

  it('hold one stage when two vets set it on different takes', () => {
    expect(
      mergeEdits(decideAsVet({ stage: 'B1' }), decideAsVet({ stage: 'C' }, 'vet-2', aorticTake)),
    ).toMatchObject({
      analyses: [{ overrideStage: 'B1' }, { overrideStage: null }],
      replacedValues: [{ values: { overrideStage: 'C' } }],
    });
  });

  it('hold one grade when two vets grade a site by ear', () => {
    const site = { id: null, site: 'pulmonic' };

    expect(
      mergeEdits(
        decideAsVet({ grade: 2 }, 'vet-1', site),
        decideAsVet({ grade: 4 }, 'vet-2', site),
      ),
    ).toMatchObject({
      gradesByEar: [{ overrideGrade: 2 }],
      replacedValues: [{ values: { overrideGrade: 4 } }],
    });
  });

  it('keep the remote author when local withdrew its own decision', () => {
    const base = decideAsVet({ etiology: 'other' })(baseVisit);

    const visit = mergeEdits(
      decideAsVet({ etiology: null }),
      decideAsVet({ stage: 'C', etiology: 'unknown' }, 'vet-2'),
      base,
    );

    expect(visit.analyses[0]).toMatchObject({ overrideStage: 'C', overriddenBy: 'vet-2' });
  });

  it.each([
    ['local', decideAsVet({ grade: 4 }, 'vet-2'), decideAsVet({ grade: 5 }), 4],
    ['remote', decideAsVet({ grade: 5 }), decideAsVet({ grade: 4 }, 'vet-2'), 5],
  ])(
    'show one replaced grade when %s regraded over another vet’s stage',
    (_side, editLocal, editRemote, expectedGrade) => {
      const visit = mergeEdits(
        editLocal,
        editRemote,
        decideAsVet({ grade: 2, stage: 'C' })(baseVisit),
      );

      expect(assessSites(visit)[0].result.grade).toBe(expectedGrade);
      expect(visit).toMatchObject({
        analyses: [{ overrideStage: 'C', overriddenBy: 'vet-1' }, {}],
        replacedValues: [{ values: { overrideGrade: 9 - expectedGrade } }],
      });
    },
  );

  it('stay at their site when local moved the recording without seeing them', () => {
    expect(
      mergeEdits(editMitralTake({ site: 'pulmonic' }), decideAsVet({ grade: 4 })),
    ).toMatchObject({
      recordings: [{ site: 'mitral' }, {}],
      replacedValues: [{ values: { site: 'pulmonic' } }],
    });
  });
});

describe('the removal of a recording', () => {
  it.each([
    ['nothing', keepVisit],
    ['only its playback gain', editMitralTake({ gain: 30 })],
  ])('applies when remote changed %s', (_description, editRemote) => {
    expect(mergeEdits(removeMitralTake, editRemote).recordings).toEqual([aorticTake]);
  });

  it('is not applied, and is shown, when remote has decided on it since', () => {
    expect(mergeEdits(removeMitralTake, decideAsVet({ grade: 4 }))).toMatchObject({
      recordings: baseVisit.recordings,
      analyses: [{ overrideGrade: 4 }, {}],
      replacedValues: [{ type: 'remove', path: ['recordings', mitralTake.id] }],
    });
  });

  it('by remote offers back the local decision on it', () => {
    expect(mergeEdits(decideAsVet({ grade: 4 }), removeMitralTake)).toMatchObject({
      recordings: [aorticTake],
      replacedValues: [{ values: { overrideGrade: 4, site: 'mitral' }, authorName: 'Dr Lee' }],
    });
  });

  it('lets a vet restore that decision as a grade by ear', () => {
    const visit = mergeEdits(decideAsVet({ grade: 4 }), removeMitralTake);

    expect(
      restoreVisitValue(visit, visit.replacedValues[0], { ...CONTEXT, user: VET }),
    ).toMatchObject({
      gradesByEar: [{ site: 'mitral', overrideGrade: 4, overriddenBy: 'vet-1' }],
      replacedValues: [],
    });
  });
});

describe('a merged review', () => {
  const writeNotes = setFields({ clinicianNotes: 'Cough' });

  it.each([
    ['local', signAsVet(), writeNotes],
    ['remote', writeNotes, signAsVet()],
  ])('from %s ends when the other side edited', (_side, editLocal, editRemote) => {
    expect(mergeEdits(editLocal, editRemote)).toMatchObject({
      status: 'analyzed',
      reviewedBy: null,
    });
  });

  it.each([
    ['local', signAsVet(), editMitralTake({ gain: 30 })],
    ['remote', editMitralTake({ gain: 30 }), signAsVet()],
  ])('from %s survives a change of playback gain', (_side, editLocal, editRemote) => {
    expect(mergeEdits(editLocal, editRemote)).toMatchObject({
      status: 'reviewed',
      recordings: [{ gain: 30 }, {}],
    });
  });

  it('that has no signature, as 1.0.0 stored it, survives a change of playback gain', () => {
    const review = { status: 'reviewed', reviewedBy: 'vet-2', reviewedAt: NOW.toISOString() };
    const localVisit = editMitralTake({ gain: 30 })(baseVisit);

    const visit = mergeVisit(
      { base: baseVisit, local: localVisit, remote: { ...baseVisit, ...review } },
      CONTEXT,
    );

    expect(visit).toMatchObject(review);
  });

  it('is the first of two', () => {
    expect(mergeEdits(signAsVet('vet-1'), signAsVet('vet-2')).reviewedBy).toBe('vet-2');
  });

  it('is the one that covers the merged content', () => {
    const visit = mergeEdits((base) => signAsVet('vet-1')(writeNotes(base)), signAsVet('vet-2'));

    expect(visit.reviewedBy).toBe('vet-1');
  });
});

describe('mergeVisit', () => {
  const editArbitrary = fc
    .subarray([
      decideAsVet({ grade: 4 }),
      decideAsVet({ stage: 'C' }, 'vet-2', aorticTake),
      setFields({ weightKg: 11 }),
      setFindings({ hasCough: true }),
      removeMitralTake,
      signAsVet(),
    ])
    .map((edits) =>
      edits.reduce((visit, edit) => applyVisitEdit(edit(visit), edit(visit)), baseVisit),
    );

  it.each([
    ['remote when local is unchanged', (visit) => ({ local: baseVisit, remote: visit })],
    ['local when remote is unchanged', (visit) => ({ local: visit, remote: baseVisit })],
    ['the edit that both sides made', (visit) => ({ local: visit, remote: visit })],
  ])('returns %s', (_description, getVersions) => {
    const property = fc.property(editArbitrary, (visit) => {
      expect(mergeVisit({ base: baseVisit, ...getVersions(visit) }, CONTEXT)).toEqual(visit);
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });
});

describe('a report text that staff and a vet both wrote', () => {
  it('stays the vet’s when staff push later, and shows the other', () => {
    const [local, remote] = ['staff', 'vet'].map((authorRole) => ({
      ...baseVisit,
      reportTexts: [{ id: 'owner-summary', text: `By ${authorRole}`, authorRole }],
    }));

    expect(mergeVisit({ base: baseVisit, local, remote }, CONTEXT)).toMatchObject({
      reportTexts: [{ text: 'By vet' }],
      replacedValues: [{ values: { text: 'By staff' } }],
    });
  });
});
