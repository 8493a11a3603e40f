import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NO_EXAM_FINDINGS } from '@thrum/core/records';
import { createRecordingFixture, createUserFixture } from '@thrum/core/testing';
import { ExpoFileStore } from '@/services/files/ExpoFileStore';
import { DONE_RESPONSE } from '../../../../dev/src/server/analysisStandIn';
import { createTestServices } from '../../../../dev/src/testing/createTestServices';
import { pressControl } from '../../../test/pressControl';
import {
  createCurrentAnalysis,
  renderVisitScreens,
  REVIEW_FIELDS,
  STAFF_USER,
} from '../../../test/visitScreens';

const REVIEW_ROUTE = {
  name: 'ReviewRecording',
  params: { visitId: 'visit-1', recordingId: 'recording-1' },
};

async function renderReview(visit = {}, options = {}) {
  const services = createTestServices(options.user ?? createUserFixture());
  const fileStore = new ExpoFileStore(services.createId());
  services.createFileStore = () => fileStore;
  const app = await renderVisitScreens([], {
    routes: [REVIEW_ROUTE],
    services,
    visit: { analyses: [], ...visit },
    ...options,
  });
  await screen.findByText('Exam findings');
  return { ...app, ...app.services };
}

function incrementSlider(label) {
  return fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

async function startPlayback() {
  await pressControl('Play');
  await screen.findByLabelText('Pause');
}

async function discardRecording() {
  await pressControl('Discard');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
  await screen.findByText('Noise cancellation');
}

describe('actions', () => {
  it('disables Analyze for a 3-second recording', async () => {
    await renderReview({ recordings: [createRecordingFixture({ durationSec: 3 })] });

    expect(screen.getByRole('button', { name: 'Analyze' })).toBeDisabled();
    expect(screen.getByText('Record at least 5 seconds')).toBeOnTheScreen();
  });

  it('analyzes with the corrected site', async () => {
    const { server, readVisit } = await renderReview();
    server.onPost('/analysis').reply(200, DONE_RESPONSE);
    await pressControl('Mitral, change site');
    await pressControl('Aortic', 'radio');
    await pressControl('Save site');
    await screen.findByLabelText('Aortic, change site');

    await pressControl('Analyze');

    await screen.findByText('Murmur detected');
    expect((await readVisit()).analyses).toMatchObject([{ inputs: { site: 'aortic' } }]);
  });

  it('keeps the visit and its findings when the only recording is discarded', async () => {
    const { readVisit } = await renderReview({ findings: { ...NO_EXAM_FINDINGS, hasCough: true } });

    await discardRecording();

    expect(await readVisit()).toMatchObject({ recordings: [], findings: { hasCough: true } });
  });

  it('opens the draft visit on Save without analysis', async () => {
    await renderReview();

    await pressControl('Save without analysis');

    expect(await screen.findByText('Draft')).toBeOnTheScreen();
  });

  it('returns to Record at the discarded site, in the same visit', async () => {
    await renderReview({
      recordings: [
        createRecordingFixture({ site: 'aortic' }),
        createRecordingFixture({ id: 'recording-2' }),
      ],
    });

    await discardRecording();

    expect(await screen.findByRole('radio', { name: 'Aortic' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Mitral, recorded' })).toBeOnTheScreen();
  });

  it('removes the visit and its screen with the only recording', async () => {
    const { readVisit } = await renderReview(
      {},
      {
        routes: [
          { name: 'PatientDetail', params: { patientId: 'patient-1' } },
          { name: 'VisitDetail', params: { visitId: 'visit-1' } },
          REVIEW_ROUTE,
        ],
      },
    );

    await discardRecording();
    await pressControl('Back');

    expect(await screen.findByText('New visit')).toBeOnTheScreen();
    expect(await readVisit()).toBeNull();
  });

  it('disables Discard for staff once a vet has overridden the grade', async () => {
    const analyses = [createCurrentAnalysis({ overrideGrade: 4 })];

    await renderReview({ analyses }, { user: STAFF_USER });

    expect(screen.getByRole('button', { name: 'Discard' })).toBeDisabled();
  });

  it('shares a WAV file named after the dog and the site', async () => {
    const { shareSheet } = await renderReview();

    await pressControl('Share');

    await waitFor(() =>
      expect(shareSheet.sharedFiles[0].fileName).toMatch(/^Rex-mitral-2027-01-0\d\.wav$/),
    );
  });
});

describe('playback', () => {
  it('draws the phonocardiogram with its time and frequency labels', async () => {
    await renderReview();

    await fireEvent(await screen.findByLabelText('Phonocardiogram'), 'layout', {
      nativeEvent: { layout: { width: 348, height: 320 } },
    });

    expect(screen.getByText('0.5 s')).toBeOnTheScreen();
    expect(screen.getByText('0–600 Hz')).toBeOnTheScreen();
  });

  it('renders again and resumes at the playhead after a gain change', async () => {
    const { player } = await renderReview();
    await incrementSlider('Waveform position');
    await startPlayback();
    const firstUri = player.activePlayback.uri;

    await incrementSlider('Gain');

    await waitFor(() => expect(player.activePlayback.uri).not.toBe(firstUri));
    expect(player.activePlayback.startSec).toBe(1);
  });

  it('keeps a review when the gain changes', async () => {
    const { readVisit } = await renderReview({
      analyses: [createCurrentAnalysis()],
      ...REVIEW_FIELDS,
    });

    await incrementSlider('Gain');

    expect((await readVisit()).status).toBe('reviewed');
  });

  it('shows the speaker hint until headphones are connected', async () => {
    const { player } = await renderReview();
    await startPlayback();
    expect(screen.getByText(/Use headphones/)).toBeOnTheScreen();

    await act(() => player.setHeadphonesConnected(true));

    await waitFor(() => expect(screen.queryByText(/Use headphones/)).toBeNull());
    expect(player.activePlayback).not.toBeNull();
  });

  it('plays from the start after reaching the end', async () => {
    const { player } = await renderReview();
    await incrementSlider('Waveform position');
    await startPlayback();

    await act(() => player.activePlayback.listener.onEnd('finished'));
    await startPlayback();

    expect(player.activePlayback.startSec).toBe(0);
  });

  it('stops when the user leaves the screen', async () => {
    const { player } = await renderReview();
    await startPlayback();

    await pressControl('Back');

    expect(player.activePlayback).toBeNull();
  });

  it('explains that audio from another phone needs the server', async () => {
    await renderReview({}, { files: {} });

    expect(await screen.findByText(/Couldn’t reach the server to download/)).toBeOnTheScreen();
  });
});
