import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import createReleaseConfig from './app.config';
import appConfig from './app.json';
import packageJson from './package.json';

const API_URL = 'https://thrum.example.com';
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

  it.each(['0', '1.5', 'two', '2100000001'])('rejects the build number "%s"', (buildNumber) => {
    vi.stubEnv('THRUM_API_URL', API_URL);
    vi.stubEnv('THRUM_BUILD_NUMBER', buildNumber);

    expect(() => createReleaseConfig({ config: appConfig.expo })).toThrow('THRUM_BUILD_NUMBER');
  });

  it('gives both platforms the build number', () => {
    vi.stubEnv('THRUM_API_URL', API_URL);
    vi.stubEnv('THRUM_BUILD_NUMBER', ' 17 ');

    expect(createReleaseConfig({ config: appConfig.expo })).toMatchObject({
      ios: { buildNumber: '17' },
      android: { versionCode: 17 },
    });
  });

  it('keeps the other keys of extra', () => {
    vi.stubEnv('THRUM_API_URL', API_URL);
    const config = { ...appConfig.expo, extra: { eas: { projectId: 'id' } } };

    expect(createReleaseConfig({ config }).extra).toEqual({ ...config.extra, apiUrl: API_URL });
  });
});

describe('the privacy manifest', () => {
  it('declares each API category that a library or the share extension declares', () => {
    const libraryPaths = Object.keys(packageJson.dependencies)
      .map((name) => join(import.meta.dirname, '../node_modules', name))
      .filter(existsSync);
    const manifestPaths = [...libraryPaths, join(import.meta.dirname, 'plugins')].flatMap(
      (directory) =>
        readdirSync(directory, { recursive: true })
          .filter((path) => path.endsWith('.xcprivacy'))
          .map((path) => join(directory, path)),
    );

    const expectedCategories = manifestPaths.flatMap(
      (path) => readFileSync(path, 'utf8').match(/NSPrivacyAccessedAPICategory\w+/g) ?? [],
    );

    const entries = appConfig.expo.ios.privacyManifests.NSPrivacyAccessedAPITypes;
    expect(new Set(entries.map((entry) => entry.NSPrivacyAccessedAPIType))).toEqual(
      new Set(expectedCategories),
    );
  });
});

describe('generated native configuration', () => {
  let modResults;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [resolveModule('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      {
        cwd: import.meta.dirname,
        env: { ...process.env, EXPO_OFFLINE: '1', THRUM_API_URL: API_URL },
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

  it('holds nothing of the development client', () => {
    expect(JSON.stringify(modResults)).not.toMatch(/exp\+thrum|_expo\._tcp|Dev Launcher/);
  });

  it('has the version, the encryption declaration and the local network text on iOS', () => {
    expect(modResults.ios.infoPlist).toMatchObject({
      CFBundleShortVersionString: appConfig.expo.version,
      ITSAppUsesNonExemptEncryption: false,
      NSLocalNetworkUsageDescription: expect.stringContaining('your clinic’s server'),
    });
  });

  it('accepts one or several shared audio files on Android', () => {
    const [activity] = modResults.android.manifest.manifest.application[0].activity;

    const actions = activity['intent-filter']
      .filter(({ data }) => data?.some(({ $ }) => $['android:mimeType'] === 'audio/*'))
      .map(({ action }) => action[0].$['android:name']);

    expect(actions).toEqual(['android.intent.action.SEND', 'android.intent.action.SEND_MULTIPLE']);
  });

  it('has the app group through which the iOS share extension passes files', () => {
    expect(modResults.ios.entitlements['com.apple.security.application-groups']).toEqual([
      `group.${appConfig.expo.ios.bundleIdentifier}`,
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
