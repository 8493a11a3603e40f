import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { decodeWav, getPeak } from '@thrum/core/audio';
import { NO_EXAM_FINDINGS } from '@thrum/core/records';
import {
  createPatientFixture,
  createRecordingFixture,
  createUserFixture,
} from '@thrum/core/testing';
import { ExpoFileStore } from '@/services/files/ExpoFileStore';
import { SHARED_COPY_DIRECTORY } from '@/services/files/FileStore';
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
  await screen.findByText('Length');
}

describe('actions', () => {
  it('disables Analyze for a 3-second recording', async () => {
    await renderReview({ recordings: [createRecordingFixture({ durationSec: 3 })] });

    expect(screen.getByRole('button', { name: 'Analyze' })).toBeDisabled();
    expect(screen.getByText('Record at least 5 seconds')).toBeOnTheScreen();
  });

  it('discards a 3-second recording on Record again', async () => {
    const { readVisit } = await renderReview({
      recordings: [createRecordingFixture({ durationSec: 3 })],
    });

    await pressControl('Record again');

    expect(await screen.findByRole('radio', { name: 'Mitral' })).toBeChecked();
    expect(await readVisit()).toBeNull();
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
      date: new Date().toISOString(),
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
});

describe('sharing', () => {
  async function shareRecording(options) {
    const app = await renderReview({}, options);
    await pressControl('Share');
    await waitFor(() => expect(app.shareSheet.sharedFiles).toHaveLength(1));
    return { ...app, fileName: app.shareSheet.sharedFiles[0].fileName };
  }

  it('names the file after the dog, its practice ID and the site', async () => {
    const { fileName } = await shareRecording({
      patient: createPatientFixture({ practiceId: '10517' }),
    });

    expect(fileName).toMatch(/^Rex-10517-mitral-2027-01-0\d\.wav$/);
  });

  it('shares the audio at listening volume', async () => {
    const { files, fileName } = await shareRecording();

    const audio = decodeWav(await files.readBytes(`${SHARED_COPY_DIRECTORY}/${fileName}`));

    expect(audio.sampleRateHz).toBe(8000);
    expect(getPeak(audio.samples)).toBeGreaterThan(0.5);
  });

  it('deletes the shared file with its recording', async () => {
    const { files } = await shareRecording();

    await discardRecording();

    expect(await files.listFiles(SHARED_COPY_DIRECTORY)).toEqual([]);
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

  it('labels the whole recording when zoomed out', async () => {
    await renderReview();
    await fireEvent(await screen.findByLabelText('Phonocardiogram'), 'layout', {
      nativeEvent: { layout: { width: 348, height: 320 } },
    });

    await pressControl('Zoom, Beats');

    expect(screen.getByText('10 s')).toBeOnTheScreen();
  });

  it('renders again after a filter change', async () => {
    const { player } = await renderReview();
    await startPlayback();
    const firstUri = player.activePlayback.uri;

    await pressControl('Filter, Heart');

    await waitFor(() => expect(player.activePlayback.uri).not.toBe(firstUri));
  });

  it('pauses the recording to play the illustration of a normal heartbeat', async () => {
    await renderReview();
    await startPlayback();

    await pressControl('Play the illustration of a normal heartbeat');

    await screen.findByLabelText('Pause the illustration of a normal heartbeat');
    expect(screen.getByLabelText('Play')).toBeOnTheScreen();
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

  it('stores playback settings without changing the analysis or the review', async () => {
    const { readVisit } = await renderReview({
      analyses: [createCurrentAnalysis()],
      ...REVIEW_FIELDS,
    });
    const { analyses } = await readVisit();

    await incrementSlider('Gain');
    await pressControl('Filter, Heart');
    await pressControl('Noise cancellation', 'switch');

    await waitFor(async () =>
      expect(await readVisit()).toMatchObject({
        status: 'reviewed',
        analyses,
        recordings: [{ filterMode: 'wide', noiseCancel: false }],
      }),
    );
  });

  it('shows the speaker hint without headphones', async () => {
    await renderReview();

    await startPlayback();

    expect(screen.getByText(/Use headphones/)).toBeOnTheScreen();
  });

  it('hides the speaker hint and keeps playing when headphones are connected', async () => {
    const { player } = await renderReview();
    await startPlayback();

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
