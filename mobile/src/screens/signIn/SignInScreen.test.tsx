import { fireEvent, screen } from '@testing-library/react-native';
import { INVALID_INVITE_CODE } from '@thrum/core/api';
import { createUserFixture } from '@thrum/core/testing';
import { openBrowserAsync } from 'expo-web-browser';
import { createTestServices } from '../../../../dev/src/testing/createTestServices';
import { pressControl } from '../../../test/pressControl';
import { renderApp } from '../../../test/renderApp';

jest.mock('expo-web-browser');

const NEW_USER = createUserFixture({
  displayName: null,
  role: null,
  clinicName: null,
  termsAcceptedAt: null,
  clinicId: null,
});

async function openOnboarding({ removals = [], ...serviceOverrides } = {}) {
  const services = { ...createTestServices(null), ...serviceOverrides };
  const { server } = services;
  await renderApp({ user: null, services });
  server.onGet('/me/removals').reply(200, { removals });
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

  it.each([
    [400, 'invalid_grant', /took too long and expired/],
    [500, 'internal_error', /server is having a problem/],
  ])('names the cause of a %i %s', async (status, code, expectedText) => {
    const { server } = (await renderApp({ user: null })).services;
    server.onPost('/auth/session').reply(status, { code, message: '' });

    await pressControl('Sign in');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the privacy page of its server', async () => {
    await renderApp({ user: null });

    await pressControl('Privacy');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://thrum.test/auth/privacy');
  });
});

describe('OnboardingScreen', () => {
  it('sends the profile with the locale’s settings, and opens Patients', async () => {
    const server = await openOnboarding({ locale: { regionCode: 'US', measurementSystem: 'us' } });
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
      clinicSettings: { weightUnit: 'lb', paperSize: 'letter' },
    });
  });

  it('offers Staff the invite code', async () => {
    await openOnboarding();

    await fireEvent.press(screen.getByRole('radio', { name: /Staff/ }));

    expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
  });

  it('tells a member who was removed while signed out', async () => {
    const removal = {
      clinicId: 'clinic-1',
      clinicName: 'Hill Vets',
      removedAt: '2027-01-08T09:30:00.000Z',
    };

    await openOnboarding({ removals: [removal] });

    expect(screen.getByText('You were removed from Hill Vets')).toBeOnTheScreen();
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
