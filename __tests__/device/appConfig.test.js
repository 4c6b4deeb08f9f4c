import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import packageLock from '../../package-lock.json';

let nativeProjects;

function readLibraryPermissions() {
  return Object.keys(packageLock.packages)
    .filter((packagePath) => packagePath.startsWith('node_modules/'))
    .map((packagePath) => `${packagePath}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((manifest) => [...manifest.matchAll(/<uses-permission[^>]*?android:name="(.+?)"/g)])
    .map(([, permission]) => permission);
}

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  nativeProjects = JSON.parse(output)._internal.modResults;
});

it('asks Android only for the permissions that the app uses', () => {
  const permissions = new Set(readLibraryPermissions());
  for (const { $: attributes } of nativeProjects.android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
  ]);
});

it('has no iOS entitlement', () => {
  expect(nativeProjects.ios.entitlements).toEqual({});
});

it('declares no iOS usage description or background mode', () => {
  const keys = Object.keys(nativeProjects.ios.infoPlist);

  expect(keys.filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([]);
});

it('opens fairday:// links on both platforms', () => {
  const [activity] = nativeProjects.android.manifest.manifest.application[0].activity;
  const intentData = activity['intent-filter'].flatMap((filter) => filter.data ?? []);

  expect(intentData).toContainEqual({ $: { 'android:scheme': 'fairday' } });
  expect(nativeProjects.ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('fairday');
});
