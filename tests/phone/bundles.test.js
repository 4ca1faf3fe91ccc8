import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { after, before, test } from 'node:test';
import { expo, ROOT } from './expo.js';

const HERMES_MAGIC = 'c61fbc03c103191f';
const GENTIUM = 'node_modules/@expo-google-fonts/gentium-book-plus';
const FONTS = [
  'assets/fonts/NotoSansAvestan-Regular.ttf',
  `${GENTIUM}/400Regular/GentiumBookPlus_400Regular.ttf`,
  `${GENTIUM}/400Regular_Italic/GentiumBookPlus_400Regular_Italic.ttf`,
  `${GENTIUM}/700Bold/GentiumBookPlus_700Bold.ttf`,
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
];
// The Hermes compiler has no build for Linux on Arm.
const lacksCompiler = process.platform === 'linux' && process.arch === 'arm64';

const folder = mkdtempSync(join(tmpdir(), 'avesta-bundles-'));
const readExported = (path) => readFileSync(join(folder, path));
const metadataOf = (platform) => JSON.parse(readExported('metadata.json')).fileMetadata[platform];
const assetsOf = (platform, extensions) =>
  metadataOf(platform).assets.filter(({ ext }) => extensions.includes(ext));

// An exported asset is named by the MD5 of its content.
const exportedName = (file) =>
  createHash('md5')
    .update(readFileSync(join(ROOT, file)))
    .digest('hex');

before(() => {
  const flags = lacksCompiler ? ['--no-bytecode'] : [];
  expo(['export', '-p', 'android', '-p', 'ios', '--output-dir', folder, ...flags]);
});
after(() => rmSync(folder, { recursive: true }));

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle is Hermes bytecode`, { skip: lacksCompiler }, () => {
    assert.equal(readExported(metadataOf(platform).bundle).toString('hex', 0, 8), HERMES_MAGIC);
  });

  test(`the ${platform} bundle carries one database`, () => {
    const headers = assetsOf(platform, ['db']).map(({ path }) => readExported(path).toString('ascii', 0, 15));
    assert.deepEqual(headers, ['SQLite format 3']);
  });

  test(`the ${platform} bundle carries the four text fonts, Ionicons and no other font`, () => {
    const fonts = assetsOf(platform, ['ttf', 'otf', 'woff', 'woff2']).map(({ path }) => basename(path));
    assert.deepEqual(fonts.sort(), FONTS.map(exportedName).sort());
  });
}
