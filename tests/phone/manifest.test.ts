import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'quotation-prebuild-'));
const read = (path) => readFileSync(join(folder, path), 'utf8');

beforeAll(() => {
  for (const file of ['package.json', 'app.config.ts', 'assets'])
    cpSync(join('app', file), join(folder, file), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: folder, env });
}, 180_000);
afterAll(() => rmSync(folder, { recursive: true }));

function permissions(manifest, removed) {
  return [...manifest.matchAll(/<uses-permission[^>]*name="android\.permission\.(\w+)"[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name]) => name);
}

test('Android asks only for the camera, the network and vibration, once the libraries are merged in', () => {
  const own = read('android/app/src/main/AndroidManifest.xml');
  const libraries = Object.keys(JSON.parse(read('package.json')).dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(join(folder, path)));
  const asked = new Set([own, ...libraries.map(read)].flatMap((manifest) => permissions(manifest, false)));
  for (const name of permissions(own, true)) asked.delete(name);
  expect([...asked].sort()).toEqual(['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'CAMERA', 'INTERNET', 'VIBRATE']);
  expect(own).toContain('android:allowBackup="false"');
  expect(own).not.toContain('usesCleartextTraffic="true"');
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=256');
});

test("both systems keep the app's light theme in dark mode", () => {
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch(/user_interface_style"[^>]*>light</);
  expect(read('ios/Quotations/Info.plist')).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Light</);
});

test('iOS asks only for the camera and the photo library, and allows no plain HTTP to the internet', () => {
  const plist = read('ios/Quotations/Info.plist');
  expect(plist.match(/NS\w+UsageDescription/g).sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});
