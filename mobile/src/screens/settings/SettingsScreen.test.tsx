import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPatientFixture, createUserFixture } from '@thrum/core/testing';
import { openBrowserAsync } from 'expo-web-browser';
import { DEVICE_STORAGE_ID } from '@/services/files/FileStore';
import { createTestServices } from '../../../../dev/src/testing/createTestServices';
import { pressControl } from '../../../test/pressControl';
import { renderApp } from '../../../test/renderApp';

jest.mock('expo-web-browser');

const VET = createUserFixture();
const NURSE = createUserFixture({
  id: 'user-2',
  displayName: 'Sam Ortiz',
  role: 'staff',
  isClinicCreator: false,
});

function renderRoute(name, options) {
  return renderApp({ routes: [{ name }], ...options });
}

describe('SettingsScreen', () => {
  it('stores the default recording length', async () => {
    const { repositories } = await renderRoute('Settings');

    await pressControl(/Default length/);
    await fireEvent.press(await screen.findByRole('radio', { name: '20 s' }));
    await pressControl('Save');

    await screen.findByRole('button', { name: /20 s/ });
    expect((await repositories.preferences.getPreferences()).recordingLengthSec).toBe(20);
  });

  it('opens the privacy page of its server', async () => {
    await renderRoute('Settings');

    await pressControl(/Privacy/);

    expect(openBrowserAsync).toHaveBeenCalledWith('https://thrum.test/auth/privacy');
  });

  it('shares the diagnostics as a text file', async () => {
    const { shareSheet, createFileStore } = (await renderRoute('Settings')).services;
    // Expo's URL.createObjectURL needs a native module.
    jest.spyOn(createFileStore(DEVICE_STORAGE_ID), 'getUri').mockResolvedValue('file:///log.txt');

    await pressControl(/Share diagnostics/);

    await waitFor(() => expect(shareSheet.sharedFiles).toMatchObject([{ type: 'txt' }]));
  });

  it('changes the password', async () => {
    const { server } = (await renderRoute('Settings')).services;
    server.onPut('/me/password', { password: 'old secret', newPassword: 'new secret' }).reply(204);
    await pressControl(/Change password/);
    await fireEvent.changeText(await screen.findByLabelText('Current password'), 'old secret');
    await fireEvent.changeText(screen.getByLabelText('New password'), 'new secret');

    await pressControl('Save password');

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });

  it.each([
    [200, { recoveryCode: 'K7M4-92QD-K7M4-92QD' }, 'K7M4-92QD-K7M4-92QD'],
    [422, { code: 'wrong_password', message: '' }, 'That isn’t your current password'],
  ])(
    'shows the outcome of a recovery code request with status %i',
    async (status, body, expectedText) => {
      const { server } = (await renderRoute('Settings')).services;
      server.onPost('/me/recovery-code').reply(status, body);
      await pressControl(/New recovery code/);
      await fireEvent.changeText(await screen.findByLabelText('Current password'), 'secret');

      await pressControl('Get new code');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('signs out offline', async () => {
    await renderRoute('Settings');

    await pressControl(/Sign out/);
    await screen.findByText('Sign out?');
    await pressControl('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('shows an error when the keychain refuses a sign-out', async () => {
    const { revocationStorage } = (await renderRoute('Settings')).services;
    jest.spyOn(revocationStorage, 'writeValue').mockRejectedValue(new Error('keychain is locked'));

    await pressControl(/Sign out/);
    await screen.findByText('Sign out?');
    await pressControl('Sign out');

    expect(await screen.findByText(/That didn’t work/)).toBeOnTheScreen();
  });

  it('deletes the account after confirmation', async () => {
    const { server } = (await renderRoute('Settings')).services;
    server.onGet('/clinic/members').reply(200, { members: [VET] });
    server.onDelete('/me').reply(204);

    await pressControl(/Delete account/);
    await screen.findByText(/Every patient, visit, recording and report/);
    await pressControl('Delete');

    expect(await screen.findByText('Your account was deleted.')).toBeOnTheScreen();
  });

  it('keeps the account while colleagues lack one of its changes', async () => {
    const { services, repositories } = await renderRoute('Settings', { members: [VET, NURSE] });
    services.server.onGet('/clinic/members').reply(200, { members: [VET, NURSE] });
    await repositories.patients.createPatient(createPatientFixture());

    await pressControl(/Delete account/);
    await screen.findByText(/stay with its other members/);
    await pressControl('Delete');

    await screen.findByText(/have not reached the clinic/);
    expect(services.server.history.delete).toEqual([]);
  });

  it('prompts again when the user has become the last member', async () => {
    const { server } = (await renderRoute('Settings', { members: [VET, NURSE] })).services;
    await pressControl(/Delete account/);
    await screen.findByText(/stay with its other members/);
    server.onGet('/clinic/members').reply(200, { members: [VET] });

    await pressControl('Delete');

    await screen.findByText('Delete your account and clinic?');
    expect(server.history.delete).toEqual([]);
  });
});

describe('ClinicScreen', () => {
  it('applies and queues only the edited fields, offline', async () => {
    const { repositories } = await renderApp({
      routes: [{ name: 'Settings' }, { name: 'Clinic' }],
    });
    await fireEvent.changeText(screen.getByLabelText('Clinic name'), 'Hillside Vets');
    await fireEvent.press(screen.getByRole('radio', { name: 'Pounds' }));

    await pressControl('Save clinic');

    await screen.findByRole('button', { name: /Hillside Vets.*Pounds/ });
    expect((await repositories.clinic.getClinic()).pendingEdits).toEqual({
      clinicName: 'Hillside Vets',
      weightUnit: 'lb',
    });
  });

  it('offers back a name that a colleague saved while the form was open', async () => {
    const { repositories, services } = await renderApp({
      routes: [{ name: 'Settings' }, { name: 'Clinic' }],
    });
    await fireEvent.changeText(screen.getByLabelText('Clinic name'), 'Hillside Vets');
    const clinic = { id: VET.clinicId, name: 'Dale Vets', settings: {} };
    services.server.onGet('/clinic/members').replyOnce(200, { clinic, members: [VET] });
    await act(async () => services.network.setAirplaneMode(false));
    await waitFor(async () =>
      expect((await repositories.clinic.getClinic()).details.name).toBe('Dale Vets'),
    );
    await pressControl('Save clinic');

    await pressControl('Use theirs');

    expect(await screen.findByRole('button', { name: /Dale Vets/ })).toBeOnTheScreen();
  });

  it('is read-only for staff', async () => {
    await renderRoute('Clinic', { user: NURSE, settings: { phone: '555 0100' } });

    expect(screen.getByText('555 0100')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save clinic' })).toBeNull();
  });
});

describe('ProfileScreen', () => {
  it('applies a new name offline', async () => {
    await renderApp({ routes: [{ name: 'Settings' }, { name: 'Profile' }] });
    await fireEvent.changeText(screen.getByLabelText('Your name'), 'Dr Okafor');

    await pressControl('Save profile');

    expect(await screen.findByRole('button', { name: /Dr Okafor/ })).toBeOnTheScreen();
  });

  it('offers the roles to a sole member', async () => {
    await renderRoute('Profile');

    expect(await screen.findByRole('radio', { name: /Staff/ })).toBeOnTheScreen();
  });
});

describe('MembersScreen', () => {
  const INVITE = { id: 'invite-1', role: 'staff', expiresAt: '2027-01-15T09:30:00.000Z' };

  it('shares a new invite code', async () => {
    const { server, shareSheet } = (await renderRoute('Members')).services;
    server
      .onPost('/clinic/invites', { role: 'staff' })
      .reply(200, { ...INVITE, code: 'K7M4-92QD' });
    await pressControl('Invite a colleague');
    await pressControl('Create invite code');

    await pressControl('Share');

    expect(shareSheet.sharedTexts).toEqual([expect.stringContaining('K7M4-92QD')]);
  });

  it('revokes a listed invite', async () => {
    const services = createTestServices(VET);
    services.server
      .onGet('/clinic/invites')
      .reply(200, { invites: [{ ...INVITE, createdBy: VET.id }] });
    services.server.onDelete().reply(204);
    await renderRoute('Members', { services });
    await pressControl('Revoke Staff invite');

    await pressControl('Revoke');

    await waitFor(() =>
      expect(services.server.history.delete).toMatchObject([{ url: '/clinic/invites/invite-1' }]),
    );
  });

  it('changes a role after confirmation', async () => {
    const { server } = (await renderRoute('Members', { members: [VET, NURSE] })).services;
    await pressControl(/Sam Ortiz/);
    await pressControl(/Change to Veterinarian/);
    server.onPut('/clinic/members/user-2', { role: 'vet' }).reply(200);
    server.onGet('/clinic/members').reply(200, { members: [VET, { ...NURSE, role: 'vet' }] });

    await pressControl('Change role');

    expect(
      await screen.findByRole('button', { name: /Sam Ortiz.*Veterinarian/ }),
    ).toBeOnTheScreen();
  });

  it('removes a member after confirmation', async () => {
    const { server } = (await renderRoute('Members', { members: [VET, NURSE] })).services;
    await pressControl(/Sam Ortiz/);
    await pressControl(/Remove from clinic/);
    server.onDelete('/clinic/members/user-2').reply(204);
    server.onGet('/clinic/members').reply(200, { members: [VET] });

    await pressControl('Remove');

    await screen.findByRole('button', { name: 'Invite a colleague' });
    expect(screen.queryByText('Sam Ortiz')).toBeNull();
  });

  it('lets the only member of an empty clinic join another', async () => {
    const { server } = (await renderRoute('Members')).services;
    server
      .onPut('/me')
      .reply(200, { ...NURSE, id: VET.id, clinicId: 'clinic-2', clinicName: 'Hill Vets' });
    await pressControl(/Join another clinic/);
    await fireEvent.changeText(await screen.findByLabelText('Invite code'), 'K7M4-92QD');

    await pressControl('Join clinic');

    expect((await screen.findAllByText('Hill Vets')).length).toBeGreaterThan(0);
  });

  it('offers staff neither invitation nor changes', async () => {
    await renderRoute('Members', { user: NURSE, members: [VET, NURSE] });

    await screen.findByText('Dr Anna Lee');

    expect(screen.queryByRole('button', { name: /Invite|Dr Anna Lee/ })).toBeNull();
  });
});

describe('ActivityScreen', () => {
  it('says who deleted a reviewed visit, and of which dog', async () => {
    const patient = createPatientFixture();
    const activity = {
      id: 1,
      action: 'visit_deleted',
      createdAt: '2027-01-08T09:30:00.000Z',
      actorName: 'Sam Ortiz',
      memberName: null,
      role: null,
      patientId: patient.id,
      visitId: 'visit-1',
      wasReviewed: true,
    };
    const services = createTestServices(VET);
    services.server
      .onGet('/clinic/activity')
      .reply(200, { activities: [activity], nextBefore: null });

    await renderRoute('Activity', { services, patients: [patient] });

    expect(await screen.findByText('Sam Ortiz deleted a reviewed visit of Rex')).toBeOnTheScreen();
  });

  it('explains that it needs the server', async () => {
    await renderRoute('Activity');

    expect(await screen.findByText(/Couldn’t reach the server/)).toBeOnTheScreen();
  });
});

describe('AboutAnalysisScreen', () => {
  it('states that the model is not validated on dogs', async () => {
    await renderRoute('AboutAnalysis');

    expect(screen.getByText(/has not been validated on dogs/)).toBeOnTheScreen();
  });
});
