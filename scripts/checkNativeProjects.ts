// Generates the native projects in a temporary directory and checks their permissions.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DomUtils, parseDocument } from 'htmlparser2';

import { expoCliPath, repositoryDirectory } from '../dev/tools/paths';

/** Android grants these at installation, without asking. */
const installTimePermissions = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'rimwise-prebuild-'));

function runNodeScript(...scriptArguments: string[]): string {
  return execFileSync(process.execPath, scriptArguments, {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    encoding: 'utf8',
  });
}

function generateProjects() {
  for (const name of ['app.json', 'package.json', 'plugins', 'src']) {
    cpSync(
      path.join(repositoryDirectory, name),
      path.join(projectDirectory, name),
      { recursive: true },
    );
  }
  symlinkSync(
    path.join(repositoryDirectory, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runNodeScript(expoCliPath, 'prebuild', '--no-install');
}

function findElements(filePath: string, tagName: string) {
  const document = parseDocument(readFileSync(filePath, 'utf8'), {
    xmlMode: true,
  });
  return DomUtils.getElementsByTagName(tagName, document);
}

/** Gradle merges the manifest of each linked library into the app's. */
function listLibraryManifests(): string[] {
  const autolinkingPath = require.resolve('expo/bin/autolinking');
  return ['resolve', 'react-native-config']
    .flatMap(command => [
      ...runNodeScript(
        autolinkingPath,
        command,
        '-p',
        'android',
        '--json',
      ).matchAll(/"sourceDir":"([^"]+)"/g),
    ])
    .map(([, directory]) => `${directory}/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(manifestPath));
}

function checkAndroidProject() {
  const appManifest = path.join(
    projectDirectory,
    'android/app/src/main/AndroidManifest.xml',
  );
  const manifests = [appManifest, ...listLibraryManifests()];
  assert.ok(manifests.length > 1, 'Autolinking listed no library manifest');

  const entries = manifests.flatMap(manifest =>
    findElements(manifest, 'uses-permission'),
  );
  const permissions = new Set(
    entries.map(({ attribs }) => attribs['android:name']),
  );
  entries
    .filter(({ attribs }) => attribs['tools:node'] === 'remove')
    .forEach(({ attribs }) => permissions.delete(attribs['android:name']));
  installTimePermissions.forEach(name => permissions.delete(name));
  assert.deepEqual([...permissions], ['android.permission.CAMERA']);

  // Without either attribute, Android refuses cleartext traffic.
  for (const { attribs } of manifests.flatMap(manifest =>
    findElements(manifest, 'application'),
  )) {
    assert.notEqual(attribs['android:usesCleartextTraffic'], 'true');
    assert.equal(attribs['android:networkSecurityConfig'], undefined);
  }
}

function checkIosProject() {
  const keys = findElements(
    path.join(projectDirectory, 'ios/Rimwise/Info.plist'),
    'key',
  );
  const names = keys.map(key => DomUtils.textContent(key));
  assert.deepEqual(
    names.filter(name => name.endsWith('UsageDescription')),
    ['NSCameraUsageDescription'],
  );

  const cleartextExceptions = keys
    .filter(key => /^NS(Allows|Exception)/.test(DomUtils.textContent(key)))
    .filter(key => DomUtils.nextElementSibling(key)?.name !== 'false');
  assert.deepEqual(cleartextExceptions.map(DomUtils.textContent), []);
}

/** The bundle's size budget assumes a build that writes a source map. */
function checkIosSourceMap() {
  const projectPath = path.join(
    projectDirectory,
    'ios/Rimwise.xcodeproj/project.pbxproj',
  );
  assert.match(readFileSync(projectPath, 'utf8'), /SOURCEMAP_FILE = /);
}

try {
  generateProjects();
  checkAndroidProject();
  checkIosProject();
  checkIosSourceMap();
  console.log(
    'The camera is the only runtime permission, and cleartext traffic is off',
  );
} finally {
  rmSync(projectDirectory, { recursive: true, force: true });
}
