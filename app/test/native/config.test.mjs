// Reads what Expo would put into the iOS and Android projects. Nothing is compiled.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { APP_DIR, EXPO_CLI } from '../../../scripts/expo.js';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
const expo = (args, options) =>
  promisify(execFile)(process.execPath, [EXPO_CLI, ...args], { cwd: APP_DIR, env, ...options });

const { stdout } = await expo(['config', '--type', 'introspect', '--json']);
const config = JSON.parse(stdout);
const { ios, android } = config._internal.modResults;

test('iOS has scenes, no entitlements, and three permissions with Italian reasons', () => {
  const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(reasons.sort(), [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of reasons) assert.match(config.locales.it.ios[key], /serv(e|ono)/);
  assert.deepEqual(ios.entitlements, {});
  assert.ok(ios.infoPlist.UIApplicationSceneManifest);
});

test('Android has no backup, a notification icon, and only the permissions in use', () => {
  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  const asked = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(asked.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    // The picture picker needs these two up to Android 12.
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.equal(application[0].$['android:allowBackup'], 'false');
  assert.match(JSON.stringify(application[0]['meta-data']), /@drawable\/notification_icon/);
});

test('prebuild passes with scenes and map keys together', async (t) => {
  const root = await mkdtemp(join(tmpdir(), 'private-driver-prebuild-'));
  t.after(() => rm(root, { recursive: true }));
  const cwd = join(root, 'app');
  for (const name of ['app.config.js', 'package.json', 'assets']) {
    await cp(join(APP_DIR, name), join(cwd, name), { recursive: true });
  }
  for (const name of ['core', 'node_modules']) {
    await symlink(join(APP_DIR, '..', name), join(root, name));
  }
  const keys = { GOOGLE_MAPS_IOS_KEY: 'ios-key', GOOGLE_MAPS_ANDROID_KEY: 'android-key' };
  await expo(['prebuild', '--no-install'], { cwd, env: { ...env, ...keys } });

  const read = (path) => readFile(join(cwd, path), 'utf8');
  assert.match(await read('ios/PrivateDriver/AppDelegate.swift'), /provideAPIKey\("ios-key"\)/);
  assert.match(await read('ios/PrivateDriver/Info.plist'), /UIApplicationSceneManifest/);
  assert.match(await read('android/app/src/main/AndroidManifest.xml'), /android-key/);
});
