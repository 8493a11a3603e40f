import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPatientFixture, createUserFixture, createVisitFixture } from '@thrum/core/testing';
import { setStringAsync } from 'expo-clipboard';
import { useKeepAwake } from 'expo-keep-awake';
import { createTestServices } from '../../../../dev/src/testing/createTestServices';
import { pressControl } from '../../../test/pressControl';
import { expireSessionAndSignIn, renderApp } from '../../../test/renderApp';

jest.mock('expo-keep-awake');
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const NURSE = createUserFixture({ role: 'staff', isClinicCreator: false });
const LINK = {
  id: 'link-1',
  visitId: 'visit-1',
  patientName: 'Rex',
  practiceId: '517',
  question: 'Echo now?',
  authorName: 'Dr Anna Lee',
  expiresAt: '2027-01-24T12:00:00.000Z',
};
const VISIT_ROUTE = { name: 'VisitDetail', params: { visitId: 'visit-1' } };

function renderRoute(route, options) {
  return renderApp({
    patients: [createPatientFixture()],
    visits: [createVisitFixture()],
    routes: [route],
    ...options,
  });
}

async function createLink(question) {
  await pressControl(/Ask for a second opinion/);
  await fireEvent.changeText(await screen.findByLabelText('Your question'), question);
  await pressControl('Create link');
}

describe('a visit', () => {
  it('is copied as text', async () => {
    await renderRoute(VISIT_ROUTE);

    await pressControl(/Copy as text/);

    expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining('Murmur: 3/6 Moderate'));
  });

  it('shows an error when it cannot be copied', async () => {
    setStringAsync.mockRejectedValueOnce(new Error('the clipboard is unavailable'));
    await renderRoute(VISIT_ROUTE);

    await pressControl(/Copy as text/);

    expect(await screen.findByText(/^That didn’t work/)).toBeOnTheScreen();
  });

  it('offers staff no second opinion', async () => {
    await renderRoute(VISIT_ROUTE, { user: NURSE });
    await screen.findByText('Copy as text');

    expect(screen.queryByText('Ask for a second opinion')).toBeNull();
  });
});

describe('a second opinion', () => {
  it('is shared as a link to the app’s own server', async () => {
    const { server, shareSheet } = (await renderRoute(VISIT_ROUTE)).services;
    server.onPost('/second-opinions').reply(201, { ...LINK, path: '/opinion/abc' });
    await createLink('Echo now?');

    await pressControl('Share link');

    await waitFor(() => expect(shareSheet.sharedTexts).toEqual(['https://thrum.test/opinion/abc']));
  });

  it('needs a question', async () => {
    await renderRoute(VISIT_ROUTE);

    await createLink('  ');

    expect(await screen.findByText('Write your question')).toBeOnTheScreen();
  });

  it('keeps the question when the server cannot be reached', async () => {
    await renderRoute(VISIT_ROUTE);

    await createLink('Echo now?');

    await screen.findByText(/Couldn’t reach the server/);
    expect(screen.getByDisplayValue('Echo now?')).toBeOnTheScreen();
  });

  it('keeps the question when the session ends and the vet signs in again', async () => {
    const { services } = await renderRoute(VISIT_ROUTE);
    await pressControl(/Ask for a second opinion/);
    await fireEvent.changeText(await screen.findByLabelText('Your question'), 'Echo now?');
    await expireSessionAndSignIn(services);

    await pressControl(/Your question has no link yet/);

    expect(await screen.findByDisplayValue('Echo now?')).toBeOnTheScreen();
  });

  it('stores the question when the visit’s screen closes', async () => {
    const { repositories } = await renderRoute(VISIT_ROUTE);
    await pressControl(/Ask for a second opinion/);
    await fireEvent.changeText(await screen.findByLabelText('Your question'), 'Echo now?');

    await screen.unmount();

    await waitFor(async () =>
      expect(await repositories.formDrafts.getDraft('question:visit-1')).toMatchObject({
        values: { question: 'Echo now?' },
      }),
    );
  });

  it('is listed with the dog’s practice ID', async () => {
    const services = createTestServices(createUserFixture());
    services.server.onGet('/second-opinions').reply(200, { secondOpinions: [LINK] });

    await renderRoute({ name: 'SecondOpinions' }, { services });

    expect(await screen.findByText('Rex · ID 517')).toBeOnTheScreen();
  });

  it('is revoked from Settings', async () => {
    const services = createTestServices(createUserFixture());
    let secondOpinions = [LINK];
    services.server.onGet('/second-opinions').reply(() => [200, { secondOpinions }]);
    services.server.onDelete('/second-opinions/link-1').reply(() => {
      secondOpinions = [];
      return [204];
    });
    await renderRoute({ name: 'SecondOpinions' }, { services });

    await pressControl('Revoke');

    expect(await screen.findByText('No open links')).toBeOnTheScreen();
  });
});

describe('the export', () => {
  async function startExport(downloadFile) {
    const { services, files } = await renderRoute({ name: 'Settings' });
    jest.spyOn(files, 'getUri').mockResolvedValue('file:///export.zip');
    jest.spyOn(files, 'downloadFile').mockImplementation(async (path, ...parameters) => {
      await files.writeBytes(path, Uint8Array.of(1));
      await downloadFile(...parameters);
    });
    await pressControl(/Export all records/);
    await pressControl('Export');
    return { files, shareSheet: services.shareSheet };
  }

  it('is downloaded with the session’s token, and shared', async () => {
    const downloadFile = jest.fn();

    const { shareSheet } = await startExport(downloadFile);

    await waitFor(() => expect(shareSheet.sharedFiles).toMatchObject([{ type: 'zip' }]));
    expect(downloadFile).toHaveBeenCalledWith(
      expect.stringContaining('https://thrum.test/clinic/export?'),
      expect.objectContaining({ headers: { Authorization: 'Bearer token-1' } }),
    );
  });

  it('keeps the screen on, because locking it stops the download', async () => {
    await startExport(jest.fn());

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('leaves no partial file when the download fails', async () => {
    const { files } = await startExport(() => Promise.reject(new Error('connection lost')));

    await screen.findByText(/The export didn’t finish/);
    expect(await files.listFiles('temporary')).toEqual([]);
  });

  it('is offered before an account is deleted', async () => {
    await renderRoute({ name: 'Settings' });
    await pressControl(/Delete account and all data/);

    await pressControl('Export the records first');

    expect(await screen.findByRole('button', { name: 'Export' })).toBeOnTheScreen();
  });

  it('is not offered to staff', async () => {
    await renderRoute({ name: 'Settings' }, { user: NURSE });

    expect(screen.queryByText('Export all records')).toBeNull();
  });
});
