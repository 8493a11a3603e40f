import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createAnalysisFixture,
  createRecordingFixture,
  createUngradedAnalysisFixture,
} from '@thrum/core/testing';
import { Connection } from '@/services/database/Connection';
import { StorageFullError } from '@/services/database/errors';
import { DONE_RESPONSE } from '../../../../dev/src/server/analysisStandIn';
import { pressControl } from '../../../test/pressControl';
import { createCurrentAnalysis, renderVisitScreens, STAFF_USER } from '../../../test/visitScreens';

const LATER = '2027-01-08T09:45:00.000Z';
const OVERRIDE = { overrideGrade: 4, overriddenBy: 'user-1', overriddenAt: LATER };
const failedAnalysis = createUngradedAnalysisFixture({ status: 'failed' });

async function renderResult(visit = {}, options = {}) {
  const app = await renderVisitScreens(['AnalysisResult'], { visit, ...options });
  await screen.findByText('Rex · Mitral');
  return app;
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

describe('a graded result', () => {
  it('shows the findings with their reasons and the fixed notes', async () => {
    await renderResult();

    expect(await screen.findAllByText('S1')).toHaveLength(3);
    expect(screen.getByRole('img', { name: 'Grade 3 of 6' })).toBeOnTheScreen();
    for (const text of [
      'Murmur detected',
      '82% confidence',
      'B2',
      '118',
      'Mitral regurgitation',
      /left apex/,
      /about even/,
      /Not a diagnosis/,
      /requires imaging/,
      /not been validated on dogs/,
      'Room 2 stethoscope',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows grade 0 and no stage when murmurPresent is false', async () => {
    await renderResult({ analyses: [createCurrentAnalysis({ murmurPresent: false })] });

    expect(screen.getByRole('img', { name: 'Grade 0 of 6' })).toBeOnTheScreen();
    expect(screen.getByText('Indeterminate')).toBeOnTheScreen();
  });

  it('names the murmur at another site when this site has none', async () => {
    await renderResult({
      recordings: [
        createRecordingFixture(),
        createRecordingFixture({ id: 'recording-2', site: 'aortic' }),
      ],
      analyses: [
        createCurrentAnalysis({ murmurPresent: false }),
        createAnalysisFixture({ id: 'analysis-2', recordingId: 'recording-2', levineGrade: 4 }),
      ],
    });

    expect(screen.getByText('The aortic site has a grade 4 murmur.')).toBeOnTheScreen();
  });

  it('puts stage and heart rate above the trace in a short window', async () => {
    await renderResult();

    const texts = screen
      .getAllByText(/^(B2|bpm|Room 2 stethoscope)$/)
      .map(({ children }) => children[0]);

    expect(texts).toEqual(['B2', 'bpm', 'Room 2 stethoscope']);
  });

  it('labels a confidence below 0.6', async () => {
    await renderResult({ analyses: [createCurrentAnalysis({ confidence: 0.59 })] });

    expect(screen.getByText('Low confidence')).toBeOnTheScreen();
  });

  it('keeps the result when the audio is unavailable', async () => {
    await renderResult({}, { files: {} });

    await screen.findByRole('button', { name: 'Try again' });
    expect(queryButton('Play mitral recording')).toBeDisabled();
    expect(screen.getByText('Murmur detected')).toBeOnTheScreen();
  });

  it('offers staff none of the actions of a vet', async () => {
    await renderResult({ analyses: [createCurrentAnalysis(OVERRIDE)] }, { user: STAFF_USER });

    expect(queryButton('Next site')).toBeOnTheScreen();
    expect(queryButton(/Adjust|Mark reviewed|Remove adjustment/)).toBeNull();
  });

  it('cannot be signed or adjusted while out of date', async () => {
    await renderResult({ weightKg: 25 });

    expect(screen.getByText('Changed since this analysis: weight.')).toBeOnTheScreen();
    expect(queryButton('Analyze again')).toBeOnTheScreen();
    expect(queryButton(/^(Adjust|Mark reviewed)$/)).toBeNull();
  });

  it('cannot be signed while another site is out of date', async () => {
    await renderResult({
      recordings: [
        createRecordingFixture(),
        createRecordingFixture({ id: 'recording-2', site: 'aortic', precordialThrill: 'palpable' }),
      ],
      analyses: [
        createCurrentAnalysis(),
        createCurrentAnalysis({ id: 'analysis-2', recordingId: 'recording-2' }),
      ],
    });

    expect(screen.getByText(/Another site’s result is out of date/)).toBeOnTheScreen();
    expect(queryButton('Mark reviewed')).toBeNull();
  });

  it('navigates from a superseded result to the newer one', async () => {
    await renderResult({
      recordings: [
        createRecordingFixture(),
        createRecordingFixture({ id: 'retake', createdAt: LATER }),
      ],
      analyses: [
        createCurrentAnalysis(),
        createCurrentAnalysis({ id: 'analysis-2', recordingId: 'retake', levineGrade: 4 }),
      ],
    });

    await pressControl('View newer result');

    expect(await screen.findByRole('img', { name: 'Grade 4 of 6' })).toBeOnTheScreen();
  });
});

describe('decisions of a vet', () => {
  it('prefills the stage from the adjusted grade', async () => {
    const { readVisit } = await renderResult();

    await pressControl('Adjust');
    await pressControl(/Quieter than/, 'radio');
    await pressControl('Save adjustment');

    await screen.findByText('Adjusted by Dr Anna Lee');
    expect((await readVisit()).analyses).toMatchObject([
      { levineGrade: 3, overrideGrade: 2, overrideStage: 'B1', overrideEtiology: null },
    ]);
  });

  it('removes an adjustment', async () => {
    await renderResult({ analyses: [createCurrentAnalysis(OVERRIDE)] });

    await pressControl(/Remove adjustment/);
    await pressControl('Remove');

    expect(await screen.findByRole('img', { name: 'Grade 3 of 6' })).toBeOnTheScreen();
  });

  it('grades an unreadable recording by ear', async () => {
    const { readVisit } = await renderResult({ analyses: [createUngradedAnalysisFixture()] });

    await pressControl('Grade by ear');
    await pressControl(/Louder than/, 'radio');
    await pressControl('Save adjustment');

    await screen.findByText('Graded by ear');
    expect(await readVisit()).toMatchObject({
      status: 'analyzed',
      analyses: [{ overrideGrade: 4 }],
    });
  });

  it('confirms a result that follows an adjusted one', async () => {
    const newAnalysis = createCurrentAnalysis({ id: 'analysis-2', createdAt: LATER });
    const { readVisit } = await renderResult({
      analyses: [createCurrentAnalysis(OVERRIDE), newAnalysis],
    });

    await pressControl('Use this result');

    await screen.findByRole('button', { name: 'Mark reviewed' });
    expect((await readVisit()).analyses[1].retakeConfirmedBy).toBe('user-1');
  });

  it('shows the notes before the visit is signed', async () => {
    const { readVisit } = await renderResult({ clinicianNotes: 'Coughs at night.' });

    await pressControl('Mark reviewed');

    expect(screen.getByText('Coughs at night.')).toBeOnTheScreen();
    expect((await readVisit()).status).toBe('analyzed');
  });

  it('shows the other sites before the visit is signed', async () => {
    await renderResult({
      recordings: [
        createRecordingFixture(),
        createRecordingFixture({ id: 'recording-2', site: 'aortic' }),
      ],
    });

    await pressControl('Mark reviewed');
    expect(await screen.findByText('Aortic')).toBeOnTheScreen();
    await pressControl('Confirm review');

    expect(await screen.findByText('Reviewed by Dr Anna Lee')).toBeOnTheScreen();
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
    await pressControl('Back');
    await act(() => sendResponse([200, DONE_RESPONSE]));

    await waitFor(async () => expect((await readVisit()).status).toBe('analyzed'));
    expect(services.server.history.post).toHaveLength(1);
  });

  it('retries with no connectivity event, and shows a response with no optional fields', async () => {
    const { services } = await renderResult({ analyses: [failedAnalysis] });
    services.server.onPost('/analysis').reply(200, DONE_RESPONSE);

    await pressControl('Retry');

    expect(await screen.findByText('82% confidence')).toBeOnTheScreen();
  });

  it('offers Retry when the disk is too full to store the response', async () => {
    const { services } = await renderResult({ analyses: [] });
    services.server.onPost('/analysis').replyOnce(() => {
      jest
        .spyOn(Connection.prototype, 'runTransaction')
        .mockRejectedValueOnce(new StorageFullError(null));
      return [200, DONE_RESPONSE];
    });
    services.server.onPost('/analysis').reply(200, DONE_RESPONSE);

    await pressControl('Analyze');
    await screen.findByText(/storage is full/);
    await pressControl('Retry');

    expect(await screen.findByText('Murmur detected')).toBeOnTheScreen();
  });

  it('is retried from Patients', async () => {
    const { services } = await renderVisitScreens([], {
      visit: { analyses: [failedAnalysis] },
      routes: [],
    });
    services.server.onPost('/analysis').reply(200, DONE_RESPONSE);
    services.server.onGet(/patients|visits/).reply(200, { rows: [], cursor: 0, hasMore: false });

    await act(() => services.network.setAirplaneMode(false));
    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: /^Rex,.*Grade 3/ })).toBeOnTheScreen();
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

  it('shows the deleted state for a deleted recording', async () => {
    await renderVisitScreens(['AnalysisResult'], { visit: { recordings: [], analyses: [] } });

    expect(await screen.findByText('This recording was deleted')).toBeOnTheScreen();
  });
});
