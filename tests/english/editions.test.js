import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { readGathas } from '../../builder/english/editions/gathas.js';
import { readSbe04 } from '../../builder/english/editions/sbe04.js';
import { readSbe23 } from '../../builder/english/editions/sbe23.js';
import { readSbe31 } from '../../builder/english/editions/sbe31.js';
import { openVolume } from '../../builder/english/editions/sbeParagraphs.js';
import { tidy } from '../../builder/english/editions/typography.js';
import { mendMisreadNumbers, range, splitVerses } from '../../builder/english/editions/verseNumbers.js';

const SEED = { seed: 1887 };
const VOCABULARY = 'We know the old bridge and that river runs by it here.';

/** A volume of 120 parts in the files' layout. Parts not given hold one verse. */
const volume = (parts) =>
  Buffer.from(
    range(1, 120)
      .map(
        (number) =>
          `=== ${number} | Title ===\nHead\n, tr.\n${(parts[number] ?? [`1. ${VOCABULARY}`]).join('\n')}\n`,
      )
      .join(''),
  );
const paragraphs = (lines) => openVolume(volume({ 2: lines }), 'test.txt')(2);
const versesOf = (read, part, lines) => Object.fromEntries(read(volume({ [part]: lines })));

test('italic letters join their word, and only their word', () => {
  assert.deepEqual(paragraphs(['Zarathu', 's', 'tra saw the', 'K', 'inva', 't', 'bridge.']), [
    'Zarathustra saw the Kinvat bridge.',
  ]);
  assert.deepEqual(paragraphs(['The Dru', 'g', 'runs to Râma', 'H', 'v', 'âstra.']), [
    'The Drug runs to Râma Hvâstra.',
  ]);
});

test('note calls, page numbers and footnotes leave no trace', () => {
  const lines = [
    'He spoke',
    '1',
    ', and',
    'p. 12',
    'went to',
    '[paragraph continues]',
    'Ragha',
    '2',
    '.',
    'Footnotes',
    'A note.',
  ];
  assert.deepEqual(paragraphs(lines), ['He spoke, and went to Ragha.']);
});

test('a verse number with a note call still starts its verse', () => {
  assert.deepEqual(paragraphs(['1. One.', '2', '1', '. Two.']), ['1. One.', '2. Two.']);
});

test('note calls and page turns between any words change nothing', () => {
  const word = fc.constantFrom('river', 'bridge', 'old', 'runs', 'here');
  const cut = fc.constantFrom(' ', '\n3\n', '\np. 40\n', '\n', '\n[paragraph continues]\n');
  fc.assert(
    fc.property(fc.array(fc.tuple(cut, word), { minLength: 1 }), (pieces) => {
      const [text] = paragraphs(`The${pieces.flat().join('')}`.split('\n'));
      assert.equal(text, ['The', ...pieces.map(([, next]) => next)].join(' '));
    }),
    { ...SEED, numRuns: 40 },
  );
});

test('a missing part stops the build', () => {
  assert.throws(() => readSbe04(Buffer.from('cut off')), /sbe04\.txt: part 8 is missing/);
});

test('verses are found at any of the printed forms of their numbers', () => {
  const printed = ['Preface.', '1. One, (2) two. 3. Three.', '4, 5. Four.', '[6. Six.]'];
  assert.deepEqual(splitVerses(printed), [
    [1, 'One,'],
    [2, 'two.'],
    [3, 'Three.'],
    [4, 'Four.'],
    [6, '[Six.]'],
  ]);
});

test('any one misread number inside a chapter is restored', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 18 }), fc.integer({ min: 100, max: 999 }), (position, misread) => {
      const right = range(1, 20).map((number) => `${number}. Text.`);
      assert.deepEqual(mendMisreadNumbers(right.with(position, `${misread}. Text.`)), right);
    }),
    SEED,
  );
});

test('tidying evens out marks and keeps every letter', () => {
  assert.equal(tidy(`'He said:--"Go . . . ."'`), '‘He said:—“Go …”’');
  const letters = (text) => text.replace(/\P{L}/gu, '');
  const text = fc.string({ unit: fc.constantFrom(...`ab ,.;'"-(\n`) });
  fc.assert(
    fc.property(text, (any) => letters(tidy(any)) === letters(any)),
    SEED,
  );
});

test("the Vendidad loses its summary and Spiegel's numbers", () => {
  const verses = versesOf(readSbe04, 8, [
    '1-3. Summary.',
    'I.',
    '1 (1). One.',
    '2 (5 7). Two, &c.',
    '3 052). Three.',
  ]);
  assert.deepEqual([verses['Vd.1.1'], verses['Vd.1.2'], verses['Vd.1.3']], ['One.', 'Two …', 'Three.']);
});

test("Darmesteter's Yasht XX is Geldner's 21, and the Sirozah loses the day's name", () => {
  const verses = Object.fromEntries(
    readSbe23(volume({ 27: ['About it.', '0. Vanant.'], 9: ['1. Ormazd.', 'To him.'] })),
  );
  assert.equal(verses['Yt.21.0'], 'Vanant.');
  assert.equal(verses['S.1.1'], 'To him.');
  assert.equal(verses['Yt.20.1'], undefined);
});

test("Mills's cross-references are no English, and his dash is a cut", () => {
  const verses = versesOf(readSbe31, 24, ['YASNA I.', '1. One—. 2-4. (See Y. VIII, 5-7.) 5. Five*.']);
  assert.deepEqual([verses['Y.1.1'], verses['Y.1.2'], verses['Y.1.5']], ['One …', '', 'Five.']);
});

test("the Gathas come without Peterson's notes or the other chapters", () => {
  const chapter = (number) =>
    `<h2 id=y${number}>${number}.</h2><table><tr><td><p>1. Café [Asha]<sup>1</sup> here.</td><td class=NOTE>2. Note.</td></tr></table>`;
  const verses = readGathas(iconv.encode(range(27, 54).map(chapter).join(''), 'win1252'));
  assert.equal(verses.length, 17);
  assert.deepEqual(verses[0], ['Y.28.1', 'Café here.']);
});
