import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LETTERS, isWellFormed } from '../../avestan/letters.js';
import { decodeSource } from '../../builder/text/decode.js';
import { flagWords } from '../../builder/text/flags.js';
import { parseLine } from '../../builder/text/line.js';

const SEEDED = { seed: 1896, numRuns: 300 };

const parse = (text) => parseLine(text, 'avestan.txt:7');
const formsOf = (text) => parse(text).words.map(({ form }) => form);
const flagsOf = (...texts) =>
  flagWords(texts.map(parse)).flatMap(({ words }) => words.map(({ flag }) => flag));

test('the double encoding is undone, with the bytes that it lost', () => {
  const once = Buffer.from('ną † Š aṣ̌a')
    .toString('latin1')
    .replace(/[\x85\xA0] /g, ' ');
  assert.equal(decodeSource(Buffer.from(once)), 'ną † Š aṣ̌a');
});

test('split letters are joined, and only an unspaced dot joins a compound', () => {
  assert.deepEqual(formsOf('mazdā ̊ . x v arənō . mā ̊ ŋhəm . vouru.kaṣ̌a . yā ̊ .zī . xvaδāta .'), [
    'mazdā̊',
    'xᵛarənō',
    'mā̊ŋhəm',
    'vouru.kaṣ̌a',
    'yā̊.zī',
    'xᵛaδāta',
  ]);
});

test('note calls, cross-references, hyphens and daggers are not words', () => {
  assert.deepEqual(formsOf('† 1pairi . 12 ad-āiš . ahura5 . (~ Yt . 9,9) (..) Y . 46 ,1a}'), [
    'pairi',
    'adāiš',
    'ahura',
  ]);
});

test('the letters of Pazand are mapped to the alphabet', () => {
  assert.deepEqual(formsOf('gāw . čē . ānǰe .'), ['gāβ', 'cē', 'ānje']);
});

test('a line closes a clause only when the colon follows its last word', () => {
  assert.equal(parse('aṣ̌əm .:: 4').closes, true);
  assert.equal(parse('aṣ̌əm : (si . bār .)').closes, true);
  assert.equal(parse('aṣ̌əm :: vohū .').closes, false);
  assert.equal(parse('aṣ̌əm . (rāspī::)').closes, false);
});

test('rubrics are never words, with or without their parentheses', () => {
  for (const text of [
    'zōt̰ . u . rāspī:: ahura .',
    'ahura :: rāspī',
    'ahura . du . bār .::)',
    '(rōz .) ahura',
  ]) {
    assert.deepEqual(formsOf(text), ['ahura']);
    assert.equal(parse(text).rubrics.length, 1);
  }
});

test('what is not understood stops the build with the line and the cause', () => {
  assert.throws(() => parse('ahura . qux .'), { message: 'avestan.txt:7: "qux" is not in the alphabet' });
  assert.throws(() => parse('ahura . # .'), { message: 'avestan.txt:7: the mark "#" is not known' });
  assert.throws(() => parse('ahura . (nuh . bār .)'), /avestan\.txt:7: the rubric/);
});

test('emended and doubtful words keep their flag', () => {
  assert.deepEqual(flagsOf('+vacaca . ^ vārəma . *baoiδi . ahura .'), [
    'emended',
    'emended',
    'doubtful',
    null,
  ]);
  assert.deepEqual(flagsOf('ahura . [vohu .', 'iδa. ] mazda .'), [null, 'doubtful', 'doubtful', null]);
});

test('a pair of stars spans a footnote and flags nothing', () => {
  assert.deepEqual(flagsOf('*aētat̰ . tē .', 'asti ::*'), [null, null, null]);
});

const member = fc
  .array(fc.constantFrom(...LETTERS), { minLength: 1, maxLength: 8 })
  .map((letters) => letters.join(''))
  .filter((text) => !text.includes('xv'));
const form = fc.array(member, { minLength: 1, maxLength: 3 }).map((members) => members.join('.'));
const asTyped = (word) => word.replaceAll('ā̊', 'ā ̊ ').replaceAll('xᵛ', 'x v ');

test('any words come back whole from the noise that the source puts around them', () => {
  const typedWord = fc.record({
    form,
    before: fc.constantFrom('', '+', '*', '^ ', '† ', '3 ', '['),
    after: fc.constantFrom(' . ', ' . 12 ', ' :: ', ' .: ', ' . (si . bār .) ', ' . ] '),
  });
  fc.assert(
    fc.property(fc.array(typedWord, { minLength: 1, maxLength: 6 }), (words) => {
      const text = words.map((word) => word.before + asTyped(word.form) + word.after).join('');
      assert.deepEqual(
        formsOf(text.trim()),
        words.map((word) => word.form),
      );
    }),
    SEEDED,
  );
});

test('any text gives well-formed words or a build error', () => {
  const piece = fc.constantFrom(...LETTERS, ...' .:()[]{}+*^†-?1Yw\u030A', ' . ', 'x v ', 'zōt̰::');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 20 }), (pieces) => {
      let forms;
      try {
        forms = formsOf(pieces.join(''));
      } catch (error) {
        return error.name === 'BuildError';
      }
      return forms.every((word) => isWellFormed(word) && word === word.normalize('NFC'));
    }),
    SEEDED,
  );
});
