import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { expo, ROOT } from './expo.js';

const introspect = (env) => JSON.parse(expo(['config', '--type', 'introspect', '--json'], env));

// A blocked permission stays in the manifest, marked for removal.
const grantedPermissions = ({ _internal }) =>
  _internal.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

const config = introspect();
const { android, ios } = config._internal.modResults;
const [application] = android.manifest.manifest.application;

test('an Android release asks for no permission', () => {
  assert.deepEqual(grantedPermissions(config), []);
});

test('an Android development build asks for the network alone', () => {
  const development = introspect({ AVESTA_DEVELOPMENT_BUILD: '1' });
  assert.deepEqual(grantedPermissions(development), ['android.permission.INTERNET']);
});

test('Android neither backs up the app nor mirrors its layout', () => {
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:supportsRtl'], 'false');
});

test('iOS has no usage strings and declares no collection or tracking', () => {
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription')),
    [],
  );
  assert.deepEqual(config.ios.privacyManifests, {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test('neither platform looks for updates', () => {
  const updates = application['meta-data'].find(
    ({ $ }) => $['android:name'] === 'expo.modules.updates.ENABLED',
  );
  assert.equal(updates.$['android:value'], 'false');
  assert.equal(ios.expoPlist.EXUpdatesEnabled, false);
});

test('the appearance follows the system, from the splash screen on', () => {
  const splashColor = ({ resources }) =>
    resources.color.find(({ $ }) => $.name === 'splashscreen_background')._;
  assert.equal(splashColor(android.colors), '#EDF2F6');
  assert.equal(splashColor(android.colorsNight), '#1E1812');
  assert.equal(ios.infoPlist.UIUserInterfaceStyle, 'Automatic');
});

test('every image that the config names exists', () => {
  const images = new Set(JSON.stringify(config).match(/assets\/images\/[\w-]+\.png/g));
  assert.equal(images.size, 4);
  images.forEach((image) => assert.ok(existsSync(join(ROOT, image)), image));
});
