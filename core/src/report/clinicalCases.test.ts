import { applyVisitEdit, decideResult, removeRecording, signVisit } from '../assessment';
import { diagnosisSchema, NO_EXAM_FINDINGS } from '../records';
import {
  createAnalysisInputsFixture,
  createDiagnosisFixture,
  createExamFixture,
  createHeartFailureFixture,
  createMedicationFixture,
  createRecheckFixture,
  createTestEntryFixture,
  createUserFixture,
} from '../testing';
import { createSourceFixture, extractText, renderReportBody } from '../testing/reports';
import { PALETTE } from './layout/palette';
import { getReportContent } from './reportContent';

const GREEN_PATTERN = new RegExp(`tone-clear|${PALETTE.clear}|${PALETTE.clearPanel}`);
const LARGE_DOG = { patient: { weightKg: 35 }, visit: { weightKg: 35 } };
const PUPPY = { patient: { birthDate: '2026-11-20' } };
const MITRAL_THRILL = { ...NO_EXAM_FINDINGS, thrills: [{ site: 'mitral', strength: 'palpable' }] };
const REVIEW = { signer: createUserFixture(), signedAt: '2027-01-08T12:00:00.000Z' };

function createEarlierVisit(takes, fields) {
  return createExamFixture(takes, { id: 'visit-0', date: '2026-07-10T12:00:00.000Z', ...fields });
}

function renderReports(source, sections) {
  const content = getReportContent(source);
  const [owner, colleague] = ['owner', 'colleague'].map((template) =>
    renderReportBody(content, template, sections),
  );
  return {
    owner: extractText(owner),
    colleague: extractText(colleague),
    isGreen: GREEN_PATTERN.test(owner + colleague),
  };
}

function renderCase(overrides, sections) {
  return renderReports(createSourceFixture(overrides), sections);
}

function decide(source, changes) {
  const decision = { site: 'mitral', takeId: 'visit-1-0', vetId: 'user-1', newId: 'ear-1' };
  const visit = decideResult(source.visit, { ...decision, changes, decidedAt: REVIEW.signedAt });
  return { ...source, visit };
}

function sign(source) {
  return { ...source, visit: signVisit(source.patient, source.visit, source.visits, REVIEW) };
}

function editVisit(source, edit) {
  return { ...source, visit: applyVisitEdit(source.visit, edit(source.visit)) };
}

function editPatient(source, fields) {
  return { ...source, patient: { ...source.patient, ...fields } };
}

describe('reports after a correction or a decision', () => {
  const changeWeight = (visit) => ({ ...visit, weightKg: 9.1 });
  const analyzedSource = createSourceFixture({
    takes: [['mitral', 3, { inputs: createAnalysisInputsFixture() }]],
  });
  const uncertainSource = createSourceFixture({ takes: [['mitral', 3, { confidence: 0.59 }]] });

  it('keeps the result when the weight changes', () => {
    const { owner, colleague } = renderReports(editVisit(analyzedSource, changeWeight));

    expect(owner).toContain('3/6 Moderate murmur');
    expect(colleague).toContain('Probable B2 Levine grade 3/6');
  });

  it.each([
    ['adjusted', analyzedSource, 'Clinician-adjusted', ', systolic'],
    ['given by ear', createSourceFixture({ takes: [['mitral', 'failed']] }), 'Graded by ear', ''],
  ])(
    'keeps a grade that was %s when the weight changes',
    (_origin, source, expectedLabel, expectedTiming) => {
      const { owner, colleague } = renderReports(
        editVisit(decide(source, { grade: 4 }), changeWeight),
      );

      expect(owner).toContain(`4/6 Loud murmur ${expectedLabel}`);
      expect(colleague).toContain(`4/6 Loud${expectedTiming} ${expectedLabel}`);
    },
  );

  it('names no timing in the summary of a grade by ear', () => {
    const source = createSourceFixture({ takes: [['mitral', 'failed']] });

    expect(renderReports(decide(source, { grade: 4 })).colleague).toContain(
      'A murmur, heard at the mitral site.',
    );
  });

  it('states no timing for a grade by ear', () => {
    const source = decide(createSourceFixture({ takes: [['mitral', 'failed']] }), { grade: 4 });

    expect(renderReports(source).colleague).toMatch(
      /Summary A murmur, heard.*4\/6 Loud Graded by ear/,
    );
  });

  it('changes nothing when the birth date moves by a week', () => {
    const source = sign(analyzedSource);

    expect(renderReports(editPatient(source, { birthDate: '2017-03-21' }))).toEqual(
      renderReports(source),
    );
  });

  it('prints a new stage, as a draft, when the age changes from 9 to 1', () => {
    const { colleague } = renderReports(
      editPatient(sign(analyzedSource), { birthDate: '2025-12-01' }),
    );

    expect(colleague).toMatch(/ACVIM stage Indeterminate.*Draft: not reviewed/);
  });

  it('keeps a vet’s stage and cause when only the grade is changed afterwards', () => {
    const source = decide(decide(analyzedSource, { stage: 'C', etiology: 'other' }), { grade: 4 });

    expect(renderReports(source).colleague).toContain(
      'Other cause Clinician-adjusted ACVIM stage Probable C Clinician-adjusted Levine grade 4/6',
    );
  });

  it('marks an unconfirmed 59% result as low confidence', () => {
    const { owner, colleague } = renderReports(uncertainSource);

    expect(owner).toContain('Moderate murmur Low confidence');
    expect(colleague).toContain('AI confidence 59%, Low confidence');
  });

  it('marks nothing once a vet agrees with a 59% result', () => {
    const { owner, colleague } = renderReports(decide(uncertainSource, { grade: 3 }));

    expect(owner + colleague).not.toMatch(/Low confidence|Clinician-adjusted/);
  });

  it('marks only the grade when a vet adjusts only the grade of a 59% result', () => {
    const { owner, colleague } = renderReports(decide(uncertainSource, { grade: 4 }));

    expect(owner).toContain('Leaky mitral valve 4/6 Loud murmur Clinician-adjusted');
    expect(colleague).toContain(
      'Mitral regurgitation ACVIM stage Probable B2 Levine grade 4/6 Loud, mitral Clinician-adjusted',
    );
    expect(owner + colleague).not.toMatch(/Low confidence|Set by a veterinarian/);
  });

  it('stays reviewed when a retake is discarded', () => {
    const source = sign(
      createSourceFixture({
        takes: [
          ['mitral', 3],
          ['mitral', 'unreadable'],
        ],
      }),
    );

    const { owner } = renderReports(
      editVisit(source, (visit) => removeRecording(visit, 'visit-1-1')),
    );

    expect(owner).toContain('Reviewed by Dr Anna Lee');
  });
});

describe('reports that follow the cardiac record', () => {
  it('gives a treated B2 dog follow-up wording at grade 2', () => {
    const { owner, colleague } = renderCase({
      takes: [['mitral', 2]],
      visits: [createEarlierVisit([['mitral', 3]])],
      entries: [createDiagnosisFixture(), createMedicationFixture(), createRecheckFixture()],
    });

    expect(owner).toContain('Rex has an enlarged heart');
    expect(owner).toContain('Stage B2: the valve leaks enough to have enlarged the heart');
    expect(owner).toContain('does not mean that the condition has improved');
    expect(owner).toMatch(
      /Keep giving Pimobendan 2.5 mg twice daily.*Next check 10 July 2027.*Week of/,
    );
    expect(owner).not.toMatch(/not enlarged|Book a heart scan/);
    expect(colleague).toContain('ACVIM stage Stage B2 Confirmed 14 Jul 2026');
  });

  it('keeps a confirmed B1 at grade 3', () => {
    const { owner, colleague } = renderCase({ entries: [createDiagnosisFixture({ stage: 'B1' })] });

    expect(owner).toContain('Stage B1: the valve leaks');
    expect(owner + colleague).not.toMatch(/B2|may be enlarged/);
  });

  it('prints an estimated stage as probable, and not for an owner', () => {
    const { owner, colleague } = renderCase();

    expect(colleague).toContain('ACVIM stage Probable B2');
    expect(owner).not.toMatch(/B2|Stage/);
  });

  it('keeps heart failure from an unreviewed earlier visit with no murmur', () => {
    const visits = [createEarlierVisit([['mitral', 0]], { heartFailure: 'current_or_past' })];

    const { owner, colleague } = renderCase({ visits });

    expect(owner).toContain('Following up Rex’s heart failure');
    expect(colleague).toMatch(/Heart failure Current or past.*Probable C/);
  });

  it('does not reassure about a soft murmur in a dog on medication', () => {
    const { owner } = renderCase({ takes: [['mitral', 1]], entries: [createMedicationFixture()] });

    expect(owner).toContain('Following up Rex’s heart');
    expect(owner).not.toContain('not enlarged');
  });

  it('gives an owner no name or dose that a vet has not confirmed', () => {
    const { owner } = renderCase({ entries: [createMedicationFixture({ confirmedBy: null })] });

    expect(owner).toContain('On heart medicine. Give it as your vet prescribed.');
    expect(owner).not.toContain('Pimobendan');
  });

  it('does not tell an owner to book a scan that has been done', () => {
    expect(renderCase({ entries: [createTestEntryFixture()] }).owner).not.toContain(
      'Book a heart scan',
    );
  });

  it.each(diagnosisSchema.options)(
    'states a diagnosis of %s and estimates no cause',
    (diagnosis) => {
      const stage = diagnosis === 'mmvd' ? 'B1' : null;
      const { owner } = renderCase({
        takes: [['mitral', 2]],
        visits: [createEarlierVisit([['mitral', 2]])],
        entries: [createDiagnosisFixture({ diagnosis, stage })],
      });

      expect(owner).toMatch(/Diagnosis: .+, confirmed 14 Jul 2026 by Dr Anna Lee/);
      expect(owner).not.toMatch(/Likely cause|probably|Book a heart scan/);
      expect(/leak/i.test(owner)).toBe(diagnosis === 'mmvd');
    },
  );

  it('states both of two diagnoses, and the stage of the valve disease', () => {
    const secondDiagnosis = { id: 'diagnosis-2', diagnosis: 'pulmonic_stenosis', stage: null };

    const { owner, colleague } = renderCase({
      entries: [createDiagnosisFixture(), createDiagnosisFixture(secondDiagnosis)],
    });

    expect(owner).toMatch(/Leaky mitral valve.+Stage B2.+pulmonic stenosis/);
    expect(colleague).toMatch(/MMVD, stage B2: confirmed.+Pulmonic stenosis: confirmed/);
  });

  describe('with entries made after the review', () => {
    const date = '2027-01-15';
    const source = editPatient(sign(createSourceFixture({ today: '2027-01-20' })), {
      cardiacRecord: [
        createMedicationFixture({ name: 'Furosemide', stopDate: date }),
        createDiagnosisFixture({ date, stage: 'B1' }),
        createMedicationFixture({ id: 'medication-2', date }),
        createRecheckFixture({ date }),
      ],
    });

    it('prints today’s record for the latest visit, and says what the visit stated', () => {
      const { owner, colleague } = renderReports(source);

      expect(owner).toMatch(
        /Stage B1.*added to the record after the visit.*Keep giving Pimobendan.*10 July 2027/,
      );
      expect(owner).not.toMatch(/Furosemide|may be enlarged/);
      expect(colleague).toMatch(
        /Stage B1.*the visit itself states Mitral regurgitation, Probable B2/,
      );
    });

    it('does not tell an owner to keep giving the medicines of an earlier visit', () => {
      const visits = [createEarlierVisit([['mitral', 3]], { date: '2027-01-18T12:00:00.000Z' })];

      const { owner } = renderReports({ ...source, visits });

      expect(owner).toMatch(/describes an earlier visit.*Medicines at that visit Furosemide/);
      expect(owner).not.toContain('Keep giving');
    });

    it('says that a missed check is due now', () => {
      expect(renderReports({ ...source, today: '2027-08-01' }).owner).toContain(
        'Next check Due now',
      );
    });
  });
});

describe('reports on a murmur', () => {
  it('names no leaky valve and no stage for aortic 4 with mitral 3', () => {
    const takes = [
      ['aortic', 4],
      ['mitral', 3],
    ];

    const { owner, colleague } = renderCase({ takes, patient: { birthDate: '2024-01-01' } });

    expect(owner).toContain('A narrow outlet is one possible cause');
    expect(owner).not.toMatch(/leaky/i);
    expect(colleague).toMatch(/Indeterminate.*outflow stenosis is possible/);
  });

  it.each([
    [3, []],
    [2, [createHeartFailureFixture()]],
  ])('says that cardiomyopathy is possible in a large dog at grade %i', (grade, entries) => {
    const { owner, colleague } = renderCase({ ...LARGE_DOG, takes: [['mitral', grade]], entries });

    expect(owner).toMatch(/\(cardiomyopathy\) is possible.*an X-ray cannot/);
    expect(owner).not.toContain('probably comes from');
    expect(colleague).toMatch(/Indeterminate.*cardiomyopathy is possible/);
  });

  it('qualifies a signed cause that today’s rules would not give', () => {
    const { owner } = renderCase({
      takes: [
        ['aortic', 4, { etiology: 'other', acvimStage: 'indeterminate' }],
        ['mitral', 3],
      ],
      visit: { status: 'reviewed', reviewedBy: 'user-1', reviewedAt: REVIEW.signedAt },
    });

    expect(owner).toMatch(/A narrow outlet.*Leaky mitral valve.*others are possible/);
  });

  it('advises a scan for a diastolic murmur, and names no cause', () => {
    const { owner } = renderCase({ takes: [['mitral', 2, { murmurTiming: 'diastolic' }]] });

    expect(owner).toMatch(/while the heart refills.*Book a heart scan soon/);
    expect(owner).not.toMatch(/leaky/i);
  });

  it.each([0, 1])('asks to listen at the base of a puppy with only mitral %i', (grade) => {
    const { owner, colleague, isGreen } = renderCase({ ...PUPPY, takes: [['mitral', grade]] });

    expect(owner).toContain('No result from the top of the heart');
    expect(owner).not.toMatch(/leaky|since birth|No murmur heard/i);
    expect(colleague).toContain('Listen at the base');
    expect(isGreen).toBe(false);
  });

  it.each([
    ['2026-11-20', true],
    ['2026-04-01', false],
  ])(
    'for a puppy born on %s, says that a soft basilar murmur may fade: %s',
    (birthDate, mayFade) => {
      const { owner } = renderCase({
        patient: { birthDate },
        takes: [
          ['pulmonic', 1],
          ['mitral', 0],
        ],
      });

      expect(owner.includes('often fade')).toBe(mayFade);
    },
  );

  it('calls a quieter tricuspid murmur probably radiating', () => {
    const { colleague } = renderCase({
      takes: [
        ['mitral', 3],
        ['tricuspid', 2],
      ],
    });

    expect(colleague).toContain('2/6 Soft, systolic, probably radiating');
    expect(colleague).not.toContain('Tricuspid regurgitation');
  });

  it('keeps grade 5 after a retake at a site with a thrill', () => {
    const takes = [
      ['mitral', 4],
      ['mitral', 3],
    ];

    expect(renderCase({ takes, visit: { findings: MITRAL_THRILL } }).owner).toContain(
      '5/6 With a thrill',
    );
  });

  it('reports the take that was chosen to count, and not a newer one', () => {
    const source = createSourceFixture({
      takes: [
        ['mitral', 3],
        ['mitral', 0],
      ],
    });
    const [firstTake, newerTake] = source.visit.recordings;
    const recordings = [firstTake, { ...newerTake, isSetAside: true }];

    const { owner } = renderReports(editVisit(source, (visit) => ({ ...visit, recordings })));

    expect(owner).toContain('3/6 Moderate murmur');
  });
});

describe('reports with no murmur', () => {
  it('is green with no flag', () => {
    const { owner, isGreen } = renderCase({ takes: [['mitral', 0]] });

    expect(owner).toContain('No murmur heard for Rex');
    expect(isGreen).toBe(true);
  });

  it('flags 173 bpm in a large dog with heart failure', () => {
    const { owner, colleague, isGreen } = renderCase({
      ...LARGE_DOG,
      takes: [['mitral', 0, { heartRateBpm: 173 }]],
      entries: [createHeartFailureFixture()],
    });

    expect(owner).toMatch(
      /often makes no murmur.*Heart failure, now or in the past.*Fast heartbeat/,
    );
    expect(colleague).toMatch(/Flags Heart failure\..*Fast rate\./);
    expect(isGreen).toBe(false);
  });

  it.each([
    ['failed', ['aortic', 'failed']],
    ['unreadable', ['aortic', 'unreadable']],
    ['of low confidence', ['aortic', 0, { confidence: 0.5 }]],
  ])('is incomplete when the aortic analysis is %s', (_outcome, aorticTake) => {
    const { owner, colleague, isGreen } = renderCase({ takes: [['mitral', 0], aorticTake] });

    expect(owner).toContain('Rex’s result is incomplete');
    expect(owner).not.toContain('No murmur');
    expect(colleague).toContain('Levine grade 0/6 At the graded sites Incomplete');
    expect(isGreen).toBe(false);
  });

  it('reports a thrill beside an unreadable retake', () => {
    const takes = [
      ['mitral', 0],
      ['mitral', 'unreadable'],
    ];

    const { owner, colleague } = renderCase({ takes, visit: { findings: MITRAL_THRILL } });

    expect(owner).toContain('A vibration on the chest');
    expect(owner).not.toContain('No murmur');
    expect(colleague).toContain('Thrill at mitral');
  });

  it('reports a louder retake that awaits a vet', () => {
    const takes = [
      ['mitral', 1, { overrideGrade: 0, isOverrideExplicit: true }],
      ['mitral', 3],
    ];

    const { owner, colleague } = renderCase({ takes });

    expect(owner).toContain('Another recording sounded louder');
    expect(owner).not.toContain('No murmur');
    expect(colleague).toContain('Mitral retake of 3/6 awaits a vet');
  });
});

describe('a report’s trend', () => {
  it('plots no weight that was carried over', () => {
    const visits = [createEarlierVisit([['mitral', 2]], { weightKg: 8.6, isWeightMeasured: true })];

    const { colleague } = renderCase(
      { visits, visit: { weightKg: 8.6, isWeightMeasured: false } },
      ['trend'],
    );

    expect(colleague).toContain('Weight Not weighed');
    expect(colleague).toContain('Weight, kg 8.6 –');
  });

  it('marks a visit without a mitral grade as incomplete, and not in green', () => {
    const { owner, isGreen } = renderCase({ visits: [createEarlierVisit([['aortic', 0]])] }, [
      'trend',
    ]);

    expect(owner).toMatch(/† Incomplete visit.*Grade, 0–6 0† 3/);
    expect(isGreen).toBe(false);
  });
});

describe('an ungraded visit of a dog with heart failure', () => {
  it('does not tell the owner that heart disease is not ruled out', () => {
    const { owner } = renderCase({
      takes: [['mitral', 'unreadable']],
      entries: [createHeartFailureFixture()],
    });

    expect(owner).toContain('This visit cannot tell us whether the heart sounds have changed.');
  });
});
