import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findFaults } from '../../builder/english/checks.js';
import { isVariant, keysOf } from '../../builder/english/keys.js';
import { indexPassages, tile } from '../../builder/english/tiling.js';
import { edition } from './support.js';

const SEED = { seed: 1883 };
const TO_MITHRA = 'ahe raiia tə̄m yazāi miϑrəm vouru.gaoiiaoitīm';
const TO_TISHTRYA = 'ahe raiia tə̄m yazāi tištrīm stārəm raēuuaṇtəm';
const REFRAINS = {
  'Yt.8.1': [TO_TISHTRYA, 'For his splendour I shall honour Tistrya, the shining star.'],
  'Yt.10.1': [TO_MITHRA, 'For his splendour I shall honour Mithra of the broad fields.'],
};
const NAMES = [{ name: 'Mithra', avestan: 'mithr', english: 'mithra' }];
const faultsOf = ({ assembly }, outliers = []) => findFaults(assembly, { names: NAMES, outliers });

test('keys ignore length, diacritics and the parting of compounds', () => {
  assert.deepEqual(keysOf('vouru.gaoiiaoitīm xṣ̌aϑrəm'), ['vouru', 'gaoyaoitim', 'xsathrem']);
});

test('a first letter parts two words', () => {
  assert.ok(isVariant('avanghe', 'avainghe'));
  assert.ok(!isVariant('baresti', 'jaresti'));
  assert.ok(!isVariant('yaozdayan', 'ayaozdayan'));
});

test('a cut refrain is completed for the divinity that the Avestan names', () => {
  const cut = 'He drives along.\nFor his splendour I shall honour …';
  const { english } = edition({
    ...REFRAINS,
    'Yt.10.2': [`yō vazaite / >${TO_MITHRA}`, cut],
    'Yt.10.3': [`yō fracaraiti / >${TO_TISHTRYA}`, cut],
  });
  assert.equal(english('Yt.10.2'), `He drives along.\n${REFRAINS['Yt.10.1'][1]}`);
  assert.equal(english('Yt.10.3'), `He drives along.\n${REFRAINS['Yt.8.1'][1]}`);
});

test('a refrain with an unknown name is left cut and reported', () => {
  const built = edition({
    ...REFRAINS,
    'Yt.15.1': ['>ahe raiia tə̄m yazāi uγrəm vaēm', 'For his splendour I shall honour …'],
  });
  assert.deepEqual(faultsOf(built), ['Yt.15.1: dots']);
});

test("a refrain that starts inside a sentence leaves the verse's own words", () => {
  const { english } = edition({
    ...REFRAINS,
    'Yt.10.2': [`upa arəzahi / >${TO_MITHRA}`, 'In Arezahi, for his splendour I shall honour …'],
  });
  assert.equal(english('Yt.10.2'), `In Arezahi,\n${REFRAINS['Yt.10.1'][1]}`);
});

test('twin verses do not hide the refrain that both lack', () => {
  const twin = [`yō vazaite aoi gaēϑā̊ / >${TO_MITHRA}`, 'He drives along to the worlds.'];
  const { english } = edition({ ...REFRAINS, 'Yt.10.2': twin, 'Yt.10.3': twin });
  assert.equal(english('Yt.10.3'), `${twin[1]}\n${REFRAINS['Yt.10.1'][1]}`);
});

test("a verse with no English borrows its parallel's, with the credit", () => {
  const { fields } = edition({ 'Y.6.1': [TO_MITHRA, 'I honour Mithra.', 'mills'], 'Ny.1.1': [TO_MITHRA] });
  assert.deepEqual(fields['Ny.1.1'], {
    english: 'I honour Mithra.',
    englishSource: 'mills',
    englishAlso: [],
  });
});

test("a verse in another translator's words gains nothing", () => {
  const own = 'Because of his glory do I sacrifice to Mithra of the wide pastures.';
  assert.equal(edition({ ...REFRAINS, 'Y.6.1': [TO_MITHRA, own, 'mills'] }).english('Y.6.1'), own);
});

test('a passage is written once and found wherever it is quoted', () => {
  const { fields } = edition(
    { 'Y.0.1': ['pa nąm i yazdą'], 'Yt.1.1': ['>pa nąm i yazdą / mraot̰ ahurō', 'The Lord spoke.'] },
    { passages: [['Y.0.1: pa nam ~ yazda', '⟦In the name of God.⟧']] },
  );
  assert.equal(fields['Y.0.1'].englishSource, 'model');
  assert.equal(fields['Yt.1.1'].english, '⟦In the name of God.⟧\nThe Lord spoke.');
});

test('a passage whose Avestan is gone stops the build', () => {
  assert.throws(
    () => edition(REFRAINS, { passages: [['Yt.8.1: mithrem', '⟦Mithra.⟧']] }),
    /Yt.8.1 has no "mithrem"/,
  );
});

test('any run of known passages is tiled exactly, and a changed name drops its tile', () => {
  const passages = ['mithrem', 'tistrim', 'rasnum', 'haomem'].map((name) => ({
    keys: ['tem', 'yazai', 'surem', name, 'berezantem'],
  }));
  const index = indexPassages(passages);
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...passages), { minLength: 1 }), fc.nat(), (chosen, pick) => {
      const found = (some) =>
        tile(
          some.flatMap(({ keys }) => keys),
          index,
        ).map(({ passage }) => passage);
      assert.deepEqual(found(chosen), chosen);
      const position = pick % chosen.length;
      const changed = chosen.with(position, { keys: chosen[position].keys.with(3, 'sraosem') });
      assert.deepEqual(found(changed), chosen.toSpliced(position, 1));
    }),
    SEED,
  );
});

test('the checks report missing English, names, lengths, debris and stray verses', () => {
  const built = edition({
    'Y.1.1': ['yazamaide'],
    'Y.1.2': ['miϑrəm yazamaide', 'We worship him.'],
    'Y.1.3': ['rašnūm', 'To Mithra 2.'],
    'Y.1.4': ['aṣ̌əm', 'Far too many words. '.repeat(6)],
    'Y.1.5': ['', 'Printed only.'],
  });
  assert.deepEqual(faultsOf(built), [
    'Y.1.5: printed, but the Avestan has no such verse',
    'Y.1.1: untranslated',
    'Y.1.2: lacks Mithra',
    'Y.1.3: debris',
    'Y.1.3: adds Mithra',
    'Y.1.4: length',
  ]);
});

test('a recorded outlier passes, and a record that no longer applies does not', () => {
  const built = edition({ 'Y.1.2': ['miϑrəm yazamaide', 'We worship him.'] });
  const record = (finding) => ({ verse: 'Y.1.2', finding, reason: 'Read', where: 'row 1' });
  assert.deepEqual(faultsOf(built, [record('lacks Mithra')]), []);
  assert.deepEqual(faultsOf(built, [record('lacks Mithra'), record('dots')]), [
    'row 1: Y.1.2: dots no longer applies',
  ]);
});
