import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createUserFixture } from '@thrum/core/testing';
import { File } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { AppRegistry } from 'react-native';
import FormData from 'react-native/Libraries/Network/FormData';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { pressControl } from './test/pressControl';
import { simulatedServer } from './test/native/networking';

jest.mock('react-native/Libraries/Network/RCTNetworking', () =>
  jest.requireActual('./test/native/networking'),
);
jest.mock('expo-sqlite', () => jest.requireActual('./test/native/expoSqlite'));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: async () => null,
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: { extra: { apiUrl: 'https://thrum.test' } },
  },
}));
jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?code=code-1&state=${new URL(url).searchParams.get('state')}`,
  })),
}));

let RootComponent;

beforeAll(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, { FormData, XMLHttpRequest });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('./index');
  RootComponent = registerComponent.mock.lastCall[1]();
});

beforeEach(async () => {
  simulatedServer.requests = [];
  simulatedServer.responseByRoute = {
    'POST /auth/session': { access_token: 'token-1', token_type: 'Bearer' },
    'GET /me': createUserFixture(),
    'GET /me/removals': { removals: [] },
    'POST /analysis': { status: 'unreadable' },
  };
  await render(<RootComponent />);
  await pressControl('Sign in');
  await screen.findByRole('button', { name: 'Add patient' });
});

function findRequest(route) {
  return simulatedServer.requests.find((request) => request.route === route);
}

async function recordAndAnalyze() {
  await pressControl('Add patient');
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Rex');
  await fireEvent.changeText(screen.getByLabelText('Weight'), '9');
  for (const name of ['Save patient', 'New visit', 'Connect', /^Length/]) await pressControl(name);
  await fireEvent.press(await screen.findByRole('radio', { name: '5 s' }));
  await pressControl('Save');
  await screen.findByRole('button', { name: /^Length\D*5 / });
  await pressControl('Record');
  await act(() => jest.advanceTimersByTimeAsync(6_000));
  await pressControl('Analyze');
  await screen.findByText('Couldn’t read this recording');
}

describe('the production entry point', () => {
  it('signs in with PKCE and the app’s redirect URI', () => {
    const { searchParams } = new URL(openAuthSessionAsync.mock.lastCall[0]);
    const tokenRequest = JSON.parse(findRequest('POST /auth/session').body);

    expect(searchParams.get('redirect_uri')).toBe('thrum://auth');
    expect(searchParams.get('code_challenge')).toBe(
      createHash('sha256').update(tokenRequest.code_verifier).digest('base64url'),
    );
  });

  it('stores the token as readable while locked, on this iPhone only', () => {
    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
      'session',
      expect.stringContaining('token-1'),
      {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      },
    );
  });

  it('sends the token to the configured server', () => {
    expect(findRequest('GET /me')).toMatchObject({
      url: 'https://thrum.test/me',
      headers: { authorization: 'Bearer token-1' },
    });
  });

  it('uploads a recorded file as a native multipart part', async () => {
    await recordAndAnalyze();

    const { body, headers } = findRequest('POST /analysis');
    const audioPart = body.getParts().find((part) => part.fieldName === 'audio');
    // Android builds a multipart body only when the type is multipart or absent.
    expect(headers['content-type'] ?? 'multipart/form-data').toBe('multipart/form-data');
    expect(audioPart.headers['content-type']).toBe('audio/wav');
    expect(new File(audioPart.uri).size).toBe(44 + 5 * 4000 * 2);
  });
});
