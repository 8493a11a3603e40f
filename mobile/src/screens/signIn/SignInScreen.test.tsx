import { fireEvent, screen } from '@testing-library/react-native';
import { INVALID_INVITE_CODE } from '@thrum/core/api';
import { createUserFixture } from '@thrum/core/testing';
import { pressControl } from '../../../test/pressControl';
import { renderApp } from '../../../test/renderApp';

const NEW_USER = createUserFixture({
  displayName: null,
  role: null,
  clinicName: null,
  termsAcceptedAt: null,
  clinicId: null,
});

async function openOnboarding() {
  const { server } = (await renderApp({ user: null })).services;
  server.onPost('/auth/session').reply(200, { access_token: 'token', token_type: 'Bearer' });
  server.onGet('/me').replyOnce(200, NEW_USER);
  await pressControl('Sign in');
  await fireEvent.changeText(await screen.findByLabelText('Your name'), ' Sam Ortiz ');
  return server;
}

async function fillNewClinicFields() {
  await fireEvent.press(screen.getByRole('radio', { name: /Staff/ }));
  await fireEvent.changeText(screen.getByLabelText('Clinic name'), 'Hillside Vets');
}

describe('SignInScreen', () => {
  it('explains that the server is unreachable', async () => {
    await renderApp({ user: null });

    await pressControl('Sign in');

    expect(await screen.findByText(/Couldn’t reach the server/)).toBeOnTheScreen();
  });
});

describe('OnboardingScreen', () => {
  it('sends the profile and opens Patients', async () => {
    const server = await openOnboarding();
    server.onPut('/me').reply(200, createUserFixture({ role: 'staff' }));
    await fillNewClinicFields();
    await fireEvent.press(screen.getByRole('checkbox'));

    await pressControl('Continue');

    await screen.findByRole('button', { name: 'Add patient' });
    expect(JSON.parse(server.history.put[0].data)).toEqual({
      displayName: 'Sam Ortiz',
      role: 'staff',
      clinicName: 'Hillside Vets',
      termsAcceptedAt: expect.any(String),
    });
  });

  it('requires the statement', async () => {
    const server = await openOnboarding();
    await fillNewClinicFields();

    await pressControl('Continue');

    await screen.findByText('Accept the statement to continue');
    expect(server.history.put).toEqual([]);
  });

  it('requires a role', async () => {
    await openOnboarding();

    await pressControl('Continue');

    expect(await screen.findByText('Choose your role')).toBeOnTheScreen();
  });

  it('shows a refused invite code beside its field', async () => {
    const server = await openOnboarding();
    server.onPut('/me').reply(422, { code: INVALID_INVITE_CODE, message: '' });
    await pressControl('Have an invite code?');
    await fireEvent.changeText(screen.getByLabelText('Invite code'), 'K7M4-92QD');
    await fireEvent.press(screen.getByRole('checkbox'));

    await pressControl('Continue');

    expect(await screen.findByText(/wrong, used or expired/)).toBeOnTheScreen();
  });
});
