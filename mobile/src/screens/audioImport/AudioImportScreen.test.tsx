import { act, screen, waitFor } from '@testing-library/react-native';
import { assessSites } from '@thrum/core/assessment';
import { encodeWav } from '@thrum/core/audio';
import { createExamFixture, createPatientFixture, createUserFixture } from '@thrum/core/testing';
import { useEffect } from 'react';
import { synthesizeHeartbeat } from '../../../../dev/src/heartbeat';
import { DONE_RESPONSE } from '../../../../dev/src/server/analysisStandIn';
import { createTestServices } from '../../../../dev/src/testing/createTestServices';
import { pressControl } from '../../../test/pressControl';
import { renderApp } from '../../../test/renderApp';

const WAV_BYTES = encodeWav(
  synthesizeHeartbeat({ preset: 'normal', durationSec: 6, sampleRateHz: 8000 }),
);
const RECORD_ROUTE = { name: 'Record', params: { patientId: 'patient-1' } };

const createFile = (name, bytes = WAV_BYTES) => ({ name, bytes });

async function renderImport(options) {
  const app = await renderApp({ patients: [createPatientFixture()], ...options });
  return { ...app, listVisits: () => app.repositories.visits.listVisits('patient-1') };
}

async function pickFiles(files, { routes = [RECORD_ROUTE], ...options } = {}) {
  const app = await renderImport({ routes, ...options });
  app.services.documentPicker.nextFiles = files;
  await pressControl('Import');
  return app;
}

/** The files arrive before the app has started. */
function launchWithShare(files, { DatePicker, ...options } = {}) {
  const services = createTestServices(createUserFixture());
  services.incomingShares.shareFiles(files);
  return renderImport({ services: { ...services, DatePicker }, ...options });
}

async function chooseRex() {
  await pressControl('Choose the dog');
  await screen.findByText('Whose heart is this?');
  await pressControl(/^Rex/);
}

describe('from the picker', () => {
  it('stores a file at the chosen site, at 4000 Hz, and opens Review recording', async () => {
    const { listVisits } = await pickFiles([createFile('rex')]);

    await screen.findByText('Which site is this?');
    await pressControl('Pulmonic', 'radio');
    await pressControl('Import as pulmonic');

    await screen.findByText('Rex · Pulmonic · 6 s');
    expect(await listVisits()).toMatchObject([
      { recordings: [{ sampleRate: 4000, inputName: 'Imported: rex.wav' }] },
    ]);
  });

  it('refuses a file under 5 s, and leaves no reminder of it', async () => {
    const { listVisits } = await pickFiles([createFile('rex.wav', WAV_BYTES.subarray(0, 50_000))]);

    await screen.findByText(/Record at least 5 seconds/);
    await pressControl('Back');

    await screen.findByText('Add patient');
    expect(screen.queryByText(/not imported/)).toBeNull();
    expect(await listVisits()).toEqual([]);
  });

  it('says that a file is truncated', async () => {
    await pickFiles([createFile('rex.wav', WAV_BYTES.subarray(0, 88_044))]);

    expect(await screen.findByText(/Only its first 5.5 s/)).toBeOnTheScreen();
  });

  it('keeps an MP3 file offline, and says so on Patients', async () => {
    await pickFiles([createFile('rex.mp3', Uint8Array.of(0xff, 0xfb, 0x90, 0))]);

    await screen.findByText(/will convert it when you’re connected/);
    await pressControl('Finish later');

    expect(await screen.findByText('1 audio file not imported')).toBeOnTheScreen();
  });

  it('analyzes a file from Listen without a dog', async () => {
    const { services } = await pickFiles([createFile('rex.wav')], { routes: [{ name: 'Listen' }] });
    services.server.onPost('/analysis').reply(200, DONE_RESPONSE);

    await pressControl('Analyze without a dog');

    expect(await screen.findByText('Murmur detected')).toBeOnTheScreen();
  });

  it('keeps the visit’s grade when the user chooses the earlier take', async () => {
    const visit = createExamFixture([['mitral', 3]], { date: new Date().toISOString() });
    const routes = [{ name: 'Record', params: { ...RECORD_ROUTE.params, visitId: visit.id } }];
    const { listVisits } = await pickFiles([createFile('mitral.wav')], { routes, visits: [visit] });

    await pressControl(/^The other take/, 'radio');
    await pressControl('Import as mitral');

    await screen.findByText('Review recording');
    const [storedVisit] = await listVisits();
    expect(storedVisit.recordings.map(({ isSetAside }) => isSetAside)).toEqual([false, true]);
    expect(assessSites(storedVisit)[0].result.grade).toBe(3);
  });
});

describe('from another app', () => {
  it('saves several files to one visit of the chosen dog and date', async () => {
    function DatePicker({ onPick }) {
      useEffect(() => onPick('2026-12-24'), [onPick]);
      return null;
    }
    const files = [createFile('mitral.wav'), createFile('2.wav')];
    const { listVisits } = await launchWithShare(files, { DatePicker });

    await chooseRex();
    await pressControl(/Recorded: Today/);
    await pressControl('Import as mitral');
    await screen.findByText('File 2 of 2');
    await pressControl('Aortic', 'radio');
    await pressControl('Import as aortic');

    await screen.findByText('Draft');
    expect(await listVisits()).toMatchObject([
      {
        date: expect.stringMatching(/^2026-12-24/),
        recordings: [{ site: 'mitral' }, { site: 'aortic' }],
      },
    ]);
  });

  it('asks which take counts when two files have the same site', async () => {
    await launchWithShare([createFile('mitral 1.wav'), createFile('mitral 2.wav')]);

    await chooseRex();
    await pressControl('Import as mitral');

    await screen.findByText('Which counts at mitral?');
    expect(screen.getByRole('radio', { name: 'Mitral, recorded' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  it('keeps a site that was chosen before the dog', async () => {
    await launchWithShare([createFile('rex.wav')]);
    await pressControl('Aortic', 'radio');

    await chooseRex();

    expect(await screen.findByRole('button', { name: 'Import as aortic' })).toBeEnabled();
  });

  it('opens a share that arrives on another screen', async () => {
    const { services } = await renderImport({ routes: [{ name: 'Settings' }] });

    await act(() => services.incomingShares.shareFiles([createFile('rex.wav')]));

    await waitFor(() => expect(screen.getByText('Import audio')).toBeOnTheScreen());
  });

  it('keeps the file when saving fails', async () => {
    const { files } = await launchWithShare([createFile('mitral.wav')]);
    await chooseRex();
    jest.spyOn(files, 'writeBytes').mockRejectedValue(new Error('ENOSPC: no space left on device'));

    await pressControl('Import as mitral');

    await screen.findByText(/storage is full/);
    expect(await files.listFiles('imports')).toHaveLength(1);
  });
});
