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

describe('the expo-audio patch', () => {
  const readSource = (path) => readFileSync(join(import.meta.dirname, path), 'utf8');
  const patchedLines = readSource('../patches/expo-audio+58.0.12.patch')
    .match(/^\+.*/gm)
    .join('\n');

  it('has the same iOS session options as audio-route', () => {
    const listCategoryCalls = (source) => source.match(/setCategory\(.*/g);
    const routeSource = readSource('modules/audio-route/ios/AudioRouteModule.swift');

    expect(listCategoryCalls(patchedLines)).toEqual(listCategoryCalls(routeSource));
    expect(patchedLines).toContain('options: [.allowBluetoothHFP]');
  });

  it('captures from the Android sources that audio-route reports', () => {
    const listAudioSources = (source) => source.match(/(?<=\.AudioSource\.)\w+/g);
    const routeSource = readSource(
      'modules/audio-route/android/src/main/java/vet/thrum/audioroute/AudioRouteModule.kt',
    );

    expect(listAudioSources(patchedLines)).toEqual(['UNPROCESSED', 'VOICE_RECOGNITION']);
    expect(listAudioSources(routeSource)).toEqual(['UNPROCESSED', 'VOICE_RECOGNITION']);
  });

  it('is written for the installed version', () => {
    const { version } = JSON.parse(readFileSync(resolveModule('expo-audio/package.json'), 'utf8'));

    expect(version).toBe('58.0.12');
  });

  it.each(['package.json', '../dev/package.json'])('is compiled from source by %s', (path) => {
    const { apple, android } = JSON.parse(readSource(path)).expo.autolinking;

    expect(apple.buildFromSource).toContain('expo-audio');
    expect(android.buildFromSource).toContain('expo-audio');
  });
});
