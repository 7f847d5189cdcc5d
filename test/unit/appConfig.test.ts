import { execFileSync } from 'node:child_process';
import { assertProductionApiUrl } from '../../config/apiUrl';

let nativeFiles;

beforeAll(() => {
  const json = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  nativeFiles = JSON.parse(json.toString())._internal.modResults;
}, 90_000);

test('iOS has a usage text for Face ID, and for nothing else', () => {
  const keys = Object.keys(nativeFiles.ios.infoPlist);

  expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSFaceIDUsageDescription',
  ]);
});

test('the Android manifest asks only for permissions that the app uses', () => {
  const names = nativeFiles.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));

  expect(names.sort()).toEqual([
    'BILLING',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('Firebase makes no push token until the app asks for one', () => {
  const [application] = nativeFiles.android.manifest.manifest.application;

  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
  });
});

test.each([undefined, '', 'api.example.com', 'http://api.example.com'])(
  'a production build refuses the API URL %p',
  (apiUrl) => {
    expect(() => assertProductionApiUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
  },
);

test('a production build accepts an HTTPS API URL', () => {
  expect(() => assertProductionApiUrl('https://api.example.com')).not.toThrow();
});
