// Generates both native projects in a temporary directory, which needs no SDK, and checks them.
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/images', 'plugins'];

const REQUIRED_PERMISSIONS = [
  'USE_EXACT_ALARM',
  'SCHEDULE_EXACT_ALARM',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
];
/** Libraries declare these, so the manifest must remove them from the merged result. */
const REMOVED_PERMISSIONS = [
  'CAMERA',
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];
const PUSH_PERMISSION = 'com.google.android.c2dm.permission.RECEIVE';

function generateNativeProjects(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS)
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'inherit',
  });
}

async function checkAndroidManifest(projectDirectory: string): Promise<void> {
  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(document);
  const permissions = document.manifest['uses-permission'] ?? [];

  function getPermissionState(name: string): 'absent' | 'declared' | 'removed' {
    const attributes = permissions.find(({ $ }) => $['android:name'] === name)?.$;
    if (!attributes) return 'absent';
    return attributes['tools:node'] === 'remove' ? 'removed' : 'declared';
  }

  for (const name of REQUIRED_PERMISSIONS) {
    assert.equal(
      getPermissionState(`android.permission.${name}`),
      'declared',
      `${name} must be declared`,
    );
  }
  for (const name of [
    ...REMOVED_PERMISSIONS.map((suffix) => `android.permission.${suffix}`),
    PUSH_PERMISSION,
  ]) {
    assert.equal(getPermissionState(name), 'removed', `${name} must be removed`);
  }
  assert.equal(application.$['android:allowBackup'], 'false', 'allowBackup must be false');
  assert.match(
    JSON.stringify(application.service),
    /"android:foregroundServiceType":"mediaPlayback"/,
  );
}

function checkIosConfiguration(projectDirectory: string): void {
  const targetDirectory = path.join(projectDirectory, 'ios/Switchback');
  const infoPlist = readFileSync(path.join(targetDirectory, 'Info.plist'), 'utf8');
  const entitlements = readFileSync(path.join(targetDirectory, 'Switchback.entitlements'), 'utf8');

  assert.match(
    infoPlist,
    /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/,
  );
  assert.match(infoPlist, /<key>NSPhotoLibraryAddUsageDescription<\/key>\s*<string>Switchback/);
  assert.doesNotMatch(infoPlist, /NSCameraUsageDescription|NSMicrophoneUsageDescription/);
  assert.match(entitlements, /usernotifications\.time-sensitive/);
  assert.doesNotMatch(entitlements, /aps-environment/);
}

async function checkNativeConfiguration(): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'switchback-prebuild-'));
  try {
    generateNativeProjects(projectDirectory);
    await checkAndroidManifest(projectDirectory);
    checkIosConfiguration(projectDirectory);
    console.info('The Android manifest, Info.plist and entitlements are as expected.');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void checkNativeConfiguration();
