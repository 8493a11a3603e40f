import { act, screen, waitFor } from '@testing-library/react-native';
import { createPatientFixture, createRecordingFixture } from '@thrum/core/testing';
import { pressControl } from '../../../test/pressControl';
import { renderApp } from '../../../test/renderApp';

const ACCEPTED = { outcome: 'accepted', revision: 2 };
const REJECTED = { outcome: 'rejected', code: 'invalid_record', message: 'name is invalid' };

function stubPushResponses(server, getResult) {
  server.onGet('/clinic/members').reply(200, { members: [] });
  for (const path of ['/patients', '/visits']) {
    server.onGet(path).reply(200, { rows: [], cursor: 0, hasMore: false });
    server
      .onPut(path)
      .reply(({ data }) => [
        200,
        { results: JSON.parse(data).changes.map(({ id }) => ({ id, ...getResult(id) })) },
      ]);
  }
}

function reconnectNetwork(services) {
  return act(async () => services.network.setAirplaneMode(false));
}

async function renderRejectedEdit() {
  const app = await renderApp({ patients: [createPatientFixture()] });
  await app.repositories.patients.updatePatient('patient-1', { name: 'Max' });
  stubPushResponses(app.services.server, () => REJECTED);
  await reconnectNetwork(app.services);
  await pressControl('View');
  return app;
}

async function renderOrphanedRecording() {
  const app = await renderApp({ patients: [createPatientFixture()] });
  await app.repositories.visits.saveRecording({
    patientId: 'patient-1',
    fields: createRecordingFixture(),
    wavBytes: Uint8Array.of(1),
  });
  stubPushResponses(app.services.server, (id) => ({
    outcome: 'stale',
    current: { id, revision: 2, record: null },
  }));
  await reconnectNetwork(app.services);
  await screen.findByText('Rex’s visit was deleted on another phone');
  app.services.server.reset();
  return app;
}

describe('SyncStatusLine', () => {
  it('shows offline with the number of unsent changes', async () => {
    const { services, repositories } = await renderApp({ patients: [createPatientFixture()] });
    await repositories.patients.updatePatient('patient-1', { name: 'Max' });
    await reconnectNetwork(services);
    await screen.findByText('Can’t reach the server · 1 unsent change');

    await act(async () => services.network.setAirplaneMode(true));

    expect(screen.getByText('Offline · 1 unsent change')).toBeOnTheScreen();
  });

  it('disappears after a successful sync', async () => {
    const { services } = await renderApp();
    await screen.findByText('Can’t reach the server');
    stubPushResponses(services.server, () => ACCEPTED);

    await reconnectNetwork(services);

    await waitFor(() => expect(screen.queryByText('Can’t reach the server')).toBeNull());
  });
});

describe('a rejected change', () => {
  it('shows its reason', async () => {
    await renderRejectedEdit();

    expect(screen.getByText(/Some of its details aren’t valid/)).toBeOnTheScreen();
  });

  it('is sent by Try again', async () => {
    const { services } = await renderRejectedEdit();
    stubPushResponses(services.server, () => ACCEPTED);

    await pressControl('Try again');

    expect(await screen.findByText('Changes sent')).toBeOnTheScreen();
  });

  it('is reverted after Discard is confirmed', async () => {
    const { services, repositories } = await renderRejectedEdit();
    stubPushResponses(services.server, () => ACCEPTED);

    await pressControl('Discard');
    await screen.findByText('Discard this change?');
    await pressControl('Discard');

    await waitFor(() => expect(screen.queryByText('Changes not sent')).toBeNull());
    expect((await repositories.patients.getPatient('patient-1')).name).toBe('Rex');
  });
});

describe('a deletion that was not applied', () => {
  async function renderRefusedDeletion() {
    const app = await renderApp({ patients: [createPatientFixture()] });
    await app.repositories.patients.deletePatient('patient-1');
    const record = createPatientFixture({ notes: 'Bites' });
    stubPushResponses(app.services.server, (id) => ({
      outcome: 'stale',
      current: { id, revision: 2, record },
    }));
    await reconnectNetwork(app.services);
    await screen.findByText('Rex wasn’t deleted');
    app.services.server.reset();
    return app;
  }

  it('leaves the dog after Keep', async () => {
    const { repositories } = await renderRefusedDeletion();

    await pressControl('Keep');

    await waitFor(() => expect(screen.queryByText('Rex wasn’t deleted')).toBeNull());
    expect((await repositories.patients.getPatient('patient-1')).notes).toBe('Bites');
  });

  it('is repeated after Delete anyway is confirmed', async () => {
    const { repositories } = await renderRefusedDeletion();

    await pressControl('Delete anyway');
    await pressControl('Delete');

    await waitFor(async () =>
      expect(await repositories.patients.getPatient('patient-1')).toBeNull(),
    );
  });
});

describe('a notice', () => {
  it('asks for an update when a record cannot be read', async () => {
    const { services } = await renderApp();
    stubPushResponses(services.server, () => ACCEPTED);
    const rows = [{ id: 'patient-1', revision: 1, record: createPatientFixture({ sex: 'later' }) }];
    services.server.onGet('/patients').reply(200, { rows, cursor: 1, hasMore: false });

    await reconnectNetwork(services);

    expect(await screen.findByText('Update Thrum')).toBeOnTheScreen();
  });

  it('tells of a wrong clock', async () => {
    const { services } = await renderApp();
    const serverTime = '2017-01-01T00:00:00Z';
    services.server.onGet('/clinic/members').reply(200, { members: [], serverTime });

    await reconnectNetwork(services);

    expect(await screen.findByText('This phone’s clock is wrong')).toBeOnTheScreen();
  });
});

describe('an orphaned recording', () => {
  it('is saved in a new visit by Keep', async () => {
    const { repositories } = await renderOrphanedRecording();

    await pressControl('Keep 1 recording');

    await screen.findByText('Kept 1 recording');
    expect(await repositories.visits.listVisits('patient-1')).toHaveLength(1);
  });

  it('stays listed when Keep fails on a full disk', async () => {
    const { files } = await renderOrphanedRecording();
    jest.spyOn(files, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));

    await pressControl('Keep 1 recording');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Keep 1 recording' })).toBeOnTheScreen();
  });

  it('is deleted after Discard is confirmed', async () => {
    const { files } = await renderOrphanedRecording();

    await pressControl('Discard');
    await screen.findByText('Discard 1 recording?');
    await pressControl('Discard');

    await waitFor(async () => expect(await files.listFiles('audio')).toEqual([]));
  });
});
