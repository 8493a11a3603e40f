import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NO_EXAM_FINDINGS } from '@thrum/core/records';
import {
  createDiagnosisFixture,
  createExamFixture,
  createPatientFixture,
  createRecordingFixture,
  createUngradedAnalysisFixture,
} from '@thrum/core/testing';
import { Connection } from '@/services/database/Connection';
import { StorageFullError } from '@/services/database/errors';
import { lightColors } from '@/theme/colors';
import { DONE_RESPONSE } from '../../../../dev/src/server/analysisStandIn';
import { pressControl } from '../../../test/pressControl';
import {
  createCurrentAnalysis,
  renderResult,
  renderVisitScreens,
  STAFF_USER,
} from '../../../test/visitScreens';

const OVERRIDE = {
  overrideGrade: 4,
  overriddenBy: 'user-1',
  overriddenAt: '2027-01-08T09:45:00.000Z',
};

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

function findGrade(grade) {
  return screen.findByRole('img', { name: `Grade ${grade} of 6` });
}

function expectTexts(expectedTexts) {
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
}

describe('a graded result', () => {
  it('shows every field with its reason, the beat intervals and the fixed notes', async () => {
    await renderResult({}, { patient: createPatientFixture({ practiceId: '10517' }) });

    expect(await screen.findAllByText('S1')).toHaveLength(3);
    expect(await findGrade(3)).toBeOnTheScreen();
    expectTexts([
      'Rex · ID 10517 · Mitral',
      'Murmur detected',
      '82% confidence in the grade',
      'Probable stage',
      'B2',
      /even odds/,
      '118',
      'Mitral regurgitation',
      /left apex/,
      /^Shortest \d+ ms/,
      /requires imaging/,
      /not been validated on dogs/,
      'Room 2 stethoscope',
    ]);
  });

  it('shows a green 0 and a quiet stage for a healthy dog', async () => {
    await renderResult(createExamFixture([['mitral', 0]]));

    expect(screen.getByText('0')).toHaveStyle({ color: lightColors.successText });
    expectTexts(['No murmur detected', /^Stage: Indeterminate/]);
  });

  it('shows a grey 0 and what to do next when the visit has a flag', async () => {
    const findings = { ...NO_EXAM_FINDINGS, hasGallop: true };
    await renderResult(createExamFixture([['mitral', 0]], { findings }));

    expect(screen.getByText('0')).toHaveStyle({ color: lightColors.textSecondary });
    expectTexts(['Gallop', 'Echocardiography is advised.']);
  });

  it('leads with a fast, irregular rhythm when there is no murmur', async () => {
    await renderResult(
      createExamFixture([['mitral', 0, { heartRateBpm: 226, rhythm: 'irregular' }]]),
    );

    expectTexts(['Fast, irregular rhythm', /Sound alone cannot name the rhythm/]);
  });

  it('shows the confirmed stage whatever the grade', async () => {
    const patient = createPatientFixture({ cardiacRecord: [createDiagnosisFixture()] });
    await renderResult(createExamFixture([['mitral', 2]]), { patient });

    expectTexts(['Confirmed stage', 'B2', 'MMVD']);
  });

  it('calls a quieter murmur probably radiating', async () => {
    await renderResult(
      createExamFixture([
        ['tricuspid', 2],
        ['mitral', 3],
      ]),
    );

    expectTexts([/^Probably radiating from the mitral site/, 'Mitral regurgitation']);
  });

  it('names the murmur at another site when this site has none', async () => {
    await renderResult(
      createExamFixture([
        ['mitral', 0],
        ['aortic', 4],
      ]),
    );

    expectTexts([/^The aortic site has a grade 4 murmur/]);
  });

  it('says why the confidence is low, and leads with Record again', async () => {
    await renderResult(
      createExamFixture([['mitral', 0, { confidence: 0.59, lowConfidenceReason: 'breathing' }]]),
    );

    expectTexts(['Low confidence', 'Murmur not ruled out', /^Panting may hide/, /^59%/]);
    expect(screen.getAllByRole('button').at(-1)).toHaveAccessibleName('Record again');
  });

  it('keeps the result when the audio is unavailable', async () => {
    await renderResult({}, { files: {} });

    await screen.findByRole('button', { name: 'Try again' });
    expect(queryButton('Play mitral recording')).toBeDisabled();
    expectTexts(['Murmur detected']);
  });

  it('offers staff nothing that makes or undoes a vet’s decision', async () => {
    await renderResult({ analyses: [createCurrentAnalysis(OVERRIDE)] }, { user: STAFF_USER });

    expect(queryButton(/Share as WAV/)).toBeOnTheScreen();
    expect(queryButton(/Adjust|Mark reviewed|Change site|Delete recording/)).toBeNull();
  });

  it.each([
    ['the same visit today', new Date().toISOString(), 'Mitral, recorded'],
    ['a new visit on a later day', '2025-01-08T09:30:00.000Z', 'Mitral'],
  ])('records again into %s', async (_case, date, expectedSiteLabel) => {
    await renderResult({ date });

    await pressControl(/Record again/);

    expect(await screen.findByRole('radio', { name: expectedSiteLabel })).toBeChecked();
  });
});

describe('decisions of a vet', () => {
  it('stores only the grade, and derives the stage from it', async () => {
    const { readVisit } = await renderResult();

    await pressControl('Adjust');
    await pressControl(/Quieter than/, 'radio');
    await pressControl('Save adjustment');

    await screen.findByText('Adjusted by Dr Anna Lee');
    expectTexts(['B1', 'Clinician-adjusted']);
    expect((await readVisit()).analyses).toMatchObject([
      { levineGrade: 3, overrideGrade: 2, overrideStage: null, overrideEtiology: null },
    ]);
  });

  it('shows a colleague’s grade that arrived while the sheet was open as replaced', async () => {
    const { repositories, readVisit } = await renderResult();
    await pressControl('Adjust');
    await pressControl(/Quieter than/, 'radio');
    await repositories.visits.updateVisit('visit-1', (visit) => ({
      ...visit,
      analyses: [{ ...visit.analyses[0], ...OVERRIDE, overrideGrade: 5 }],
    }));

    await pressControl('Save adjustment');

    await findGrade(2);
    expect((await readVisit()).replacedValues).toMatchObject([{ values: { overrideGrade: 5 } }]);
  });

  it('keeps the saved stage and cause when only the grade changes', async () => {
    await renderResult();
    await pressControl('Adjust');
    await pressControl('C', 'radio');
    await pressControl('Other cause', 'radio');
    await pressControl('Save adjustment');
    await screen.findByText('Cause and stage set by Dr Anna Lee');

    await pressControl('Adjust');
    await pressControl(/Louder than/, 'radio');
    await pressControl('Save adjustment');

    await findGrade(4);
    expectTexts(['C', 'Other cause']);
  });

  it('confirms the estimate, which clears Low confidence', async () => {
    await renderResult(createExamFixture([['mitral', 3, { confidence: 0.59 }]]));

    await pressControl('Grade by ear');
    await pressControl('Confirm grade 3/6');

    await screen.findByText('Grade confirmed by Dr Anna Lee');
    expect(screen.queryByText(/Low confidence|^Clinician-adjusted/)).toBeNull();
  });

  it('marks only the grade when a 59% result is adjusted', async () => {
    await renderResult(createExamFixture([['mitral', 3, { confidence: 0.59 }]]));

    await pressControl('Grade by ear');
    await pressControl(/Louder than/, 'radio');
    await pressControl('Save adjustment');

    await screen.findByText('Adjusted by Dr Anna Lee');
    expect(screen.getAllByText('Clinician-adjusted')).toHaveLength(1);
    expect(screen.queryByText(/Low confidence|Set by a veterinarian/)).toBeNull();
  });

  it('withdraws the grade and keeps the stage', async () => {
    const decisions = { ...OVERRIDE, overrideStage: 'B1', isOverrideExplicit: true };
    await renderResult(createExamFixture([['mitral', 3, decisions]]));

    await pressControl('Adjust');
    await pressControl('Withdraw Mitral grade');
    await pressControl('Save adjustment');

    await findGrade(3);
    expectTexts(['B1']);
  });
});

describe('takes of one site', () => {
  it('makes an earlier take count', async () => {
    const { readVisit } = await renderResult(
      createExamFixture([
        ['mitral', 3],
        ['mitral', 0],
      ]),
    );
    await screen.findByText(/^This take: \d+:30 · 3\/6\s+The visit uses: \d+:31 · 0\/6$/);

    await pressControl('Use this take');

    await screen.findByText('Probable stage');
    expect((await readVisit()).recordings).toMatchObject([
      { isSetAside: false },
      { isSetAside: true },
    ]);
  });

  it('lets a vet replace an adjusted take with its retake', async () => {
    await renderResult(
      createExamFixture([
        ['mitral', 3, OVERRIDE],
        ['mitral', 2],
      ]),
    );
    await pressControl('View');

    await pressControl('Use this take');

    expect(await screen.findByText('B1')).toBeOnTheScreen();
  });

  it('requires a choice before moving a recording to a site that has one', async () => {
    await renderResult(
      createExamFixture([
        ['aortic', 0],
        ['mitral', 3],
      ]),
    );

    await pressControl(/Change site/);
    await pressControl('Mitral, recorded', 'radio');

    expect(queryButton('Save site')).toBeDisabled();
  });

  it('keeps the chosen take when a newer recording moves to its site', async () => {
    const visit = createExamFixture([
      ['mitral', 3],
      ['aortic', 0],
    ]);
    await renderResult({ ...visit, recordings: [...visit.recordings].reverse() });

    await pressControl(/Change site/);
    await pressControl('Mitral, recorded', 'radio');
    await pressControl(/^The other take/, 'radio');
    await pressControl('Save site');

    expect(await screen.findByText(/The visit uses: .* 3\/6/)).toBeOnTheScreen();
  });

  it('keeps the visit and its notes when the only recording is deleted', async () => {
    await renderResult({ clinicianNotes: 'Coughs at night.' });

    await pressControl(/Delete recording/);
    await pressControl('Delete');

    expect(await screen.findByText('Coughs at night.')).toBeOnTheScreen();
    expectTexts(['No grade yet']);
  });
});

describe('a recording without a grade', () => {
  it('cannot be analyzed under 5 seconds', async () => {
    await renderResult({ recordings: [createRecordingFixture({ durationSec: 3 })], analyses: [] });

    expect(screen.getByText('Record at least 5 seconds')).toBeOnTheScreen();
    expect(queryButton('Analyze')).toBeNull();
  });

  it('sends one request for a double tap and finishes after the screen is left', async () => {
    const { services, readVisit } = await renderResult({ analyses: [] });
    let sendResponse;
    services.server
      .onPost('/analysis')
      .reply(() => new Promise((resolve) => (sendResponse = resolve)));

    const analyzeButton = queryButton('Analyze');
    await fireEvent.press(analyzeButton);
    await fireEvent.press(analyzeButton);
    await screen.findByText('Analyzing the recording');
    await waitFor(() => expect(sendResponse).toBeDefined());
    await pressControl('Back');
    await act(() => sendResponse([200, DONE_RESPONSE]));

    await waitFor(async () => expect((await readVisit()).status).toBe('analyzed'));
    expect(services.server.history.post).toHaveLength(1);
  });

  it('offers Retry when the disk is too full to store the response', async () => {
    const { services } = await renderResult({ analyses: [] });
    const runTransaction = jest.spyOn(Connection.prototype, 'runTransaction');
    services.server.onPost('/analysis').replyOnce(() => {
      runTransaction.mockRejectedValue(new StorageFullError(null));
      return [200, DONE_RESPONSE];
    });
    services.server.onPost('/analysis').reply(200, DONE_RESPONSE);

    await pressControl('Analyze');
    await screen.findByText(/storage is full/);
    runTransaction.mockRestore();
    await pressControl('Retry');

    expect(await screen.findByText('Murmur detected')).toBeOnTheScreen();
  });

  it('is recorded again with noise cancellation on when unreadable', async () => {
    const { services } = await renderResult(
      { analyses: [createUngradedAnalysisFixture()] },
      { preferences: { noiseCancel: false } },
    );
    await act(() => services.stethoscope.connectInput('simulated'));

    await pressControl('Record again');

    expect(await screen.findByRole('switch', { name: /Noise cancellation/ })).toBeChecked();
  });

  it('does not advise noise cancellation for silence', async () => {
    await renderResult(
      createExamFixture([['mitral', 'unreadable', { unreadableReason: 'silence' }]]),
    );

    expect(screen.getByText('Check that the stethoscope is on')).toBeOnTheScreen();
    expect(screen.queryByText(/noise cancellation/)).toBeNull();
  });

  it('shows the deleted state for a deleted recording', async () => {
    await renderVisitScreens(['AnalysisResult'], { visit: { recordings: [], analyses: [] } });

    expect(await screen.findByText('This recording was deleted')).toBeOnTheScreen();
  });
});
