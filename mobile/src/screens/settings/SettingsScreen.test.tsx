import { fireEvent, screen } from '@testing-library/react-native';
import { createPatientFixture, createUserFixture } from '@thrum/core/testing';
import { pressControl } from '../../../test/pressControl';
import { renderApp } from '../../../test/renderApp';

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

  it('signs out offline', async () => {
    await renderRoute('Settings');

    await pressControl(/Sign out/);
    await screen.findByText('Sign out?');
    await pressControl('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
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

describe('ProfileScreen', () => {
  it('applies a new clinic name offline', async () => {
    await renderApp({ routes: [{ name: 'Settings' }, { name: 'Profile' }] });

    await fireEvent.changeText(screen.getByLabelText('Clinic name'), 'Hillside Vets');
    await pressControl('Save profile');

    expect(await screen.findByRole('button', { name: /Hillside Vets/ })).toBeOnTheScreen();
  });

  it('queues only the edited name', async () => {
    const { repositories } = await renderApp({
      routes: [{ name: 'Settings' }, { name: 'Profile' }],
    });

    await fireEvent.changeText(screen.getByLabelText('Clinic name'), 'Hillside Vets');
    await pressControl('Save profile');
    await screen.findByRole('button', { name: /Hillside Vets/ });

    expect(await repositories.pendingNames.getPendingNames()).toEqual({
      clinicName: 'Hillside Vets',
    });
  });

  it('offers the roles to a sole member', async () => {
    await renderRoute('Profile');

    expect(await screen.findByRole('radio', { name: /Staff/ })).toBeOnTheScreen();
  });
});

describe('MembersScreen', () => {
  it('shows a new invite code', async () => {
    const { server } = (await renderRoute('Members')).services;
    const invite = {
      id: 'invite-1',
      code: 'K7M4-92QD',
      role: 'staff',
      expiresAt: '2027-01-15T09:30:00.000Z',
    };
    server.onPost('/clinic/invites', { role: 'staff' }).reply(201, invite);

    await pressControl('Invite a colleague');
    await pressControl('Create invite code');

    expect(await screen.findByText('K7M4-92QD')).toBeOnTheScreen();
  });

  it('removes a member after confirmation', async () => {
    const { services, repositories } = await renderRoute('Members', { members: [VET, NURSE] });
    await pressControl('Remove Sam Ortiz');
    services.server.onDelete('/clinic/members/user-2').reply(204);
    services.server.onGet('/clinic/members').reply(200, { members: [VET] });

    await pressControl('Remove');

    await screen.findByRole('button', { name: 'Invite a colleague' });
    expect(await repositories.members.listMembers()).toHaveLength(1);
  });

  it('offers staff neither invitation nor removal', async () => {
    await renderRoute('Members', { user: NURSE, members: [VET, NURSE] });

    await screen.findByText('Dr Anna Lee');

    expect(screen.queryByRole('button', { name: /Invite|Remove/ })).toBeNull();
  });
});

describe('AboutAnalysisScreen', () => {
  it('states that the model is not validated on dogs', async () => {
    await renderRoute('AboutAnalysis');

    expect(screen.getByText(/has not been validated on dogs/)).toBeOnTheScreen();
  });
});
