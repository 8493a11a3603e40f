import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import createReleaseConfig from './app.config';

const { resolve: resolveModule } = createRequire(import.meta.url);

afterEach(() => vi.unstubAllEnvs());

describe('createReleaseConfig', () => {
  it.each(['', 'thrum.example.com', 'http://thrum.example.com'])(
    'rejects the address "%s"',
    (apiUrl) => {
      vi.stubEnv('THRUM_API_URL', apiUrl);

      expect(() => createReleaseConfig({ config: {} })).toThrow('must be an HTTPS URL');
    },
  );
});

describe('generated native configuration', () => {
  let modResults;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [resolveModule('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      {
        cwd: import.meta.dirname,
        env: { ...process.env, EXPO_OFFLINE: '1', THRUM_API_URL: 'https://thrum.example.com' },
      },
    );
    modResults = JSON.parse(output)._internal.modResults;
  });

  it('requests no location or camera permission on Android', () => {
    const { manifest } = modResults.android.manifest;

    const permissionNames = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']]
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it('requests no location, camera or background access on iOS', () => {
    const keys = Object.keys(modResults.ios.infoPlist);

    expect(keys).toEqual(
      expect.arrayContaining(['NSBluetoothAlwaysUsageDescription', 'NSMicrophoneUsageDescription']),
    );
    expect(keys.join()).not.toMatch(/Location|Camera|BackgroundModes/);
  });
});

describe('Bluetooth capture on iOS', () => {
  const streamPath = join(resolveModule('expo-audio/package.json'), '../ios/AudioStream.swift');
  const routePath = join(import.meta.dirname, 'modules/audio-route/ios/AudioRouteModule.swift');
  const readCategoryCalls = (path) => readFileSync(path, 'utf8').match(/setCategory\(.*/g);

  it('is allowed by the patched expo-audio', () => {
    expect(readCategoryCalls(streamPath)[0]).toContain('options: [.allowBluetoothHFP]');
  });

  it('has the same session options in audio-route', () => {
    expect(readCategoryCalls(routePath)).toEqual(readCategoryCalls(streamPath));
  });

  it.each(['./package.json', '../dev/package.json'])('is compiled from source by %s', (path) => {
    const { expo } = JSON.parse(readFileSync(resolveModule(path), 'utf8'));

    expect(expo.autolinking.apple.buildFromSource).toContain('expo-audio');
  });
});
