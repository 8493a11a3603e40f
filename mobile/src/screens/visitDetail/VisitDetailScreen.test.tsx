import { screen } from '@testing-library/react-native';
import { decideResult } from '@thrum/core/assessment';
import {
  createDiagnosisFixture,
  createExamFixture,
  createPatientFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { DONE_RESPONSE } from '../../../../dev/src/server/analysisStandIn';
import { pressControl } from '../../../test/pressControl';
import { createSignedVisit, renderVisitScreens, STAFF_USER } from '../../../test/visitScreens';

async function renderVisit(visit = {}, options = {}) {
  const app = await renderVisitScreens(['VisitDetail'], { visit, ...options });
  await screen.findByText(/Not a diagnosis/);
  return app;
}

function expectTexts(expectedTexts) {
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
}

describe('the visit', () => {
  it('shows the result, each site, the weight, the notes and the signer’s stored name', async () => {
    const visit = createExamFixture(
      [
        ['mitral', 4],
        ['tricuspid', 2],
      ],
      { clinicianNotes: 'Echo advised.' },
    );

    await renderVisit(createSignedVisit(visit), { settings: { weightUnit: 'lb' } });

    expectTexts([
      'Loud murmur',
      'Loudest at mitral',
      '118 bpm · 19.8 lb',
      'Probable stage',
      'Probably radiating',
      'Echo advised.',
      'Reviewed by Dr Sam Ortiz',
    ]);
  });

  it('shows why a large dog has no stage', async () => {
    await renderVisit({ weightKg: 38 });

    expectTexts(['Indeterminate', /cardiomyopathy is possible/]);
  });

  it('says what to do next about a flag', async () => {
    await renderVisit(
      createExamFixture([
        ['mitral', 0],
        ['aortic', 'unreadable'],
      ]),
    );

    expectTexts([
      'Incomplete examination',
      'What to do next',
      'Record this site again, or grade it by ear.',
    ]);
  });

  it('shows the times of two takes of a site', async () => {
    await renderVisit(
      createExamFixture([
        ['mitral', 3],
        ['mitral', 2],
      ]),
    );

    expectTexts([/^\d+:30$/, /^\d+:31$/, 'Takes that don’t count']);
  });

  it('plays a recording', async () => {
    await renderVisit();

    await pressControl('Play mitral recording');

    expect(await screen.findByRole('button', { name: 'Pause mitral recording' })).toBeOnTheScreen();
  });

  it('offers staff a report but no review or grade', async () => {
    await renderVisit({}, { user: STAFF_USER });

    expect(screen.getByRole('button', { name: 'Create report' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Mark reviewed|Grade by ear/ })).toBeNull();
  });

  it('analyzes a saved recording', async () => {
    const { services } = await renderVisit({ analyses: [] });
    services.server.onPost('/analysis').reply(200, DONE_RESPONSE);

    await pressControl('Analyze');

    expect(await screen.findByText('Moderate murmur')).toBeOnTheScreen();
  });

  it('is returned to, not stacked again, from a result', async () => {
    await renderVisit();

    await pressControl(/^Mitral/);
    await pressControl('Visit');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'New visit' })).toBeOnTheScreen();
  });

  it('shows the deleted state for a deleted visit', async () => {
    await renderVisitScreens(['VisitDetail'], { visits: [] });

    expect(await screen.findByText('This visit was deleted')).toBeOnTheScreen();
  });
});

describe('a correction to the dog after a review', () => {
  const signedVisit = createSignedVisit(createVisitFixture());

  it('changes nothing when the birth date moves by a week', async () => {
    await renderVisit(signedVisit, { patient: createPatientFixture({ birthDate: '2017-03-21' }) });

    expectTexts(['Moderate murmur', 'B2', 'Reviewed by Dr Sam Ortiz']);
  });

  it('gives a new stage and needs review when the age goes from 9 to 1', async () => {
    await renderVisit(signedVisit, { patient: createPatientFixture({ birthDate: '2025-12-01' }) });

    expectTexts(['Moderate murmur', 'Indeterminate', 'Needs review']);
  });

  it('shows a newer diagnosis once a vet signs again', async () => {
    const diagnosis = createDiagnosisFixture({ stage: 'B1', date: '2027-01-08' });
    await renderVisit(signedVisit, {
      patient: createPatientFixture({ cardiacRecord: [diagnosis] }),
    });
    await screen.findByText('B2');

    await pressControl('Sign again');
    await pressControl('Sign as Dr Anna Lee');

    await screen.findByText('Reviewed by Dr Anna Lee');
    expectTexts(['Confirmed stage', 'B1']);
  });
});

describe('signing', () => {
  it('signs the visit and sets the offered recheck with one tap', async () => {
    const { readPatient } = await renderVisit();
    await pressControl('Mark reviewed');

    await pressControl('Sign as Dr Anna Lee');

    await screen.findByText('Reviewed by Dr Anna Lee');
    expectTexts(['Recheck 8 Jul 2027']);
    expect((await readPatient()).cardiacRecord).toMatchObject([
      { kind: 'recheck', dueDate: '2027-07-08', isAwaitingImaging: true },
    ]);
  });

  it('adds no recheck when the vet declines it', async () => {
    const { readPatient } = await renderVisit();
    await pressControl('Mark reviewed');
    await pressControl('None', 'radio');
    await pressControl('Awaiting imaging', 'switch');

    await pressControl('Sign as Dr Anna Lee');

    await screen.findByText('Reviewed by Dr Anna Lee');
    expect((await readPatient()).cardiacRecord).toEqual([]);
  });

  it('shows a summary that staff drafted', async () => {
    const draft = {
      id: 'owner-summary',
      text: 'Rex has a murmur.',
      authorId: 'staff-1',
      authorName: 'Nina Cole',
      authorRole: 'staff',
      writtenAt: '2027-01-08T09:40:00.000Z',
    };
    await renderVisit({ reportTexts: [draft] });

    await pressControl('Mark reviewed');

    await screen.findByText('Rex has a murmur.');
    expectTexts(['Drafted by Nina Cole']);
  });

  it('opens the next visit that needs review', async () => {
    await renderVisit(
      {},
      {
        patients: [
          createPatientFixture(),
          createPatientFixture({ id: 'patient-2', name: 'Bella' }),
        ],
        otherVisits: [
          createExamFixture([['mitral', 2]], { id: 'visit-2', patientId: 'patient-2' }),
        ],
        routes: [{ name: 'VisitDetail', params: { visitId: 'visit-1', isReviewQueue: true } }],
      },
    );

    await pressControl('Review and next');
    await pressControl('Sign as Dr Anna Lee');

    expect(await screen.findByText('Bella · 8 Jan 2027')).toBeOnTheScreen();
  });
});

describe('a visit with no recording', () => {
  it('is graded by ear at the chosen site and signed', async () => {
    const { readVisit } = await renderVisit(createExamFixture([]));

    await pressControl('Grade by ear');
    await pressControl('Tricuspid', 'radio');
    await pressControl(/About as loud/, 'radio');
    await pressControl('Save grade');
    await pressControl('Mark reviewed');
    await pressControl('Sign as Dr Anna Lee');

    await screen.findByText('Reviewed by Dr Anna Lee');
    expect((await readVisit()).gradesByEar).toMatchObject([
      { site: 'tricuspid', overrideGrade: 3 },
    ]);
  });

  it('has no grade once the vet withdraws it', async () => {
    const visit = decideResult(createExamFixture([]), {
      site: 'mitral',
      takeId: null,
      changes: { grade: 3, stage: 'B1' },
      vetId: 'user-1',
      decidedAt: '2027-01-08T09:40:00.000Z',
      newId: 'grade-1',
    });
    const { readVisit } = await renderVisit(visit);

    await pressControl(/^Mitral/);
    await pressControl('Withdraw Mitral grade');
    await pressControl('Save grade');

    await screen.findByText('No grade yet');
    expect((await readVisit()).gradesByEar).toEqual([]);
  });
});
