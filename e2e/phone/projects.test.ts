import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { root } from '../../scripts/commands';
import { generateNativeProjects } from '../../scripts/nativeProjects';

const scratch = mkdtempSync(join(tmpdir(), 'bpc-projects-'));
let app: string;
const read = (path: string) => readFileSync(join(app, path), 'utf8');
const all = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1] ?? match[0]);

beforeAll(async () => {
  app = await generateNativeProjects(scratch);
}, 180_000);
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

const manifestPath = 'android/app/src/main/AndroidManifest.xml';

test('Android gets only the permissions that work needs, and refuses personal ones to every library', () => {
  const libraries = Object.keys(JSON.parse(read('package.json')).dependencies)
    .map((name) => join(root, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
  const manifests = [read(manifestPath), ...libraries.map((path) => readFileSync(path, 'utf8'))];
  const tags = all(manifests.join(), /<uses-permission[^>]*>/g);
  const namesIn = (some: string[]) => [...new Set(all(some.join(), /android:name="[\w.]*\.(\w+)"/g))].sort();
  const blocked = namesIn(tags.filter((tag) => tag.includes('tools:node="remove"')));

  expect(namesIn(tags).filter((name) => !blocked.includes(name))).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'BLUETOOTH',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PROJECTION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
  expect(blocked).toEqual(
    expect.arrayContaining([
      'READ_CONTACTS',
      'READ_CALL_LOG',
      'READ_SMS',
      'RECEIVE_SMS',
      'ACCESS_FINE_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
    ]),
  );
});

test('Android has the service that sharing a screen needs', () => {
  const folder = join(app, 'android/app/src/main/java');
  const path = readdirSync(folder, { recursive: true, encoding: 'utf8' }).find((name) =>
    name.endsWith('MainApplication.kt'),
  );
  expect(readFileSync(join(folder, path!), 'utf8')).toContain('enableMediaProjectionService = true');
});

test('Android neither backs the app up nor copies it to a new phone', () => {
  const manifest = read(manifestPath);
  expect(manifest).toContain('android:allowBackup="false"');
  const [name] = all(manifest, /android:dataExtractionRules="@xml\/(\w+)"/g);
  const rules = read(`android/app/src/main/res/xml/${name}.xml`);
  expect(rules).not.toContain('<include');
  for (const way of ['cloud-backup', 'device-transfer']) {
    const [section = ''] = all(rules, new RegExp(`<${way}>(.*)</${way}>`, 'gs'));
    expect(all(section, /<exclude domain="(\w+)" path="\."/g)).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
    );
  }
});

test('iOS can ask for nothing personal, shows no files in the Files app, and backs none up', () => {
  const plist = read('ios/BusinessPhoneChat/Info.plist');
  // iOS refuses a permission whose purpose is not stated here.
  expect(all(plist, /<key>NS(\w+)UsageDescription</g).sort()).toEqual([
    'Camera',
    'FaceID',
    'Microphone',
    'PhotoLibrary',
    'PhotoLibraryAdd',
  ]);
  expect(plist).not.toMatch(/UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/);
  expect(plist).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  expect(read('ios/BusinessPhoneChat/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^}]*documentDirectory, \.applicationSupportDirectory[^}]*isExcludedFromBackup = true/,
  );
});
