import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readLines } from '../../builder/text/lines.js';
import { mendVerses } from '../../builder/text/mending.js';
import { numberParagraphs } from '../../builder/text/numbering.js';
import { readParagraphs } from '../../builder/text/paragraphs.js';
import { correctReadings } from '../../builder/text/readings.js';
import { foldRepeats } from '../../builder/text/repeats.js';
import { saidTimes } from '../../builder/text/rubrics.js';
import { checkNumbering, gatherVerses, lineText } from '../../builder/text/verses.js';

const where = 'table.tsv:2';

/** Reads a made-up Yasna 1. "#3" opens paragraph 3, "a: …" is a labelled line, and the rest stands as it is. */
const read = (lines, numbering = []) => {
  const body = lines.map((line) =>
    line.replace(/^#/, 'Level 4 Paragraph: ').replace(/^(\w+): /, 'Level 5 Verse: $1 '),
  );
  const source = ['Level 2 Book: Y', 'Level 3 Chapter: 1', ...body].join('\n');
  const paragraphs = readParagraphs(source, new Set(['Y']), 'avestan.txt');
  return gatherVerses(foldRepeats(readLines(numberParagraphs(paragraphs, numbering))));
};

const show = (verses) =>
  verses.map(
    ({ number, lines }) =>
      `${number} ${lines.map((line) => lineText(line) + (line.rubric && ` <${line.rubric}>`)).join(' / ')}`,
  );

const THREE_VERSES = ['#1', 'a: ahura . mazda .', 'b: +aṣ̌a . vohu .', '#2', 'a: miϑra .', '#3', 'a: haoma .'];

test('headings, page frames and other books are left out, and a run-on line is kept', () => {
  const frame = ['This text is part of it', 'no part may be', 'Part No. 2'];
  const otherBook = ['Level 2 Book: N', 'Level 4 Paragraph: 1', 'a: ###'];
  const verses = read(['#1', 'a: ahura .', 'Karde 2', 'Y . 3,1}', ...frame, 'mazda . aṣ̌a .', ...otherBook]);
  assert.deepEqual(show(verses), ['1 ahura / mazda aṣ̌a']);
});

test('a line that is not understood stops the build with its place', () => {
  assert.throws(() => read(['#1', 'a: ahura .', '%% what']), /avestan\.txt:5: "%% what" is not a verse line/);
  assert.throws(() => read(['#1', 'Z9: ahura .']), /avestan\.txt:4: "Z9" is not a line label/);
  assert.throws(() => read(['a: ahura .']), /avestan\.txt:3: the line stands outside/);
  assert.throws(() => read(['#1', 'Level 6 Word: 1']), /avestan\.txt:4: .* not a known level/);
  assert.throws(() => read(['#x', 'a: ahura .']), /avestan\.txt:3: "x" is not a verse number/);
  assert.throws(() => read(['#1', '#2', 'a: ahura .']), /avestan\.txt:3: Y\.1\.1 has no text/);
});

test('Pazand and quotations are marked', () => {
  const [{ lines }] = read(['#1', 'Ca: pa . nąm .', 'Q1a: aṣ̌əm .', 'a: ahura .']);
  assert.deepEqual(
    lines.map(({ words, quoted }) => [words.at(-1).language, quoted]),
    [
      ['pazand', false],
      ['avestan', true],
      ['avestan', false],
    ],
  );
});

test('a cue stands on the line that it governs', () => {
  const lines = ['#1 zōt̰::', 'a: ahura :: (rāspī .)', '#2', 'a: mazda .', 'b: aṣ̌a . (zōt̰ .) vohu .'];
  assert.deepEqual(show(read([...lines, 'Ca: (vāž .::)', 'Cb: pa .'])), [
    '1 ahura <said by the Zot>',
    '2 mazda <said by the Raspi> / aṣ̌a vohu <said by the Zot from vohu> / pa <said in an undertone>',
  ]);
});

test('a quotation written out any number of times stands once, with that count', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 21 }), fc.integer({ min: 1, max: 3 }), (copies, length) => {
      const prayer = ['aṣ̌əm', 'vohū', 'astī'].slice(0, length);
      const written = [...'ABCDEFGHIJKLMNOPQRSTU'.slice(0, copies)].flatMap((copy) =>
        prayer.map((word, index) => `Q1${copy}${'abc'[index]}: ${word} .`),
      );
      assert.deepEqual(show(read(['#1', 'a: ahura .', ...written, 'b: mazda .'])), [
        `1 ahura / ${prayer.join(' / ')} <${saidTimes(copies)}> / mazda`,
      ]);
    }),
    { seed: 1896, numRuns: 50 },
  );
});

test('a repeat says how far back it reaches', () => {
  const verses = ['#1', 'a: ahura .', '#2', 'a: mazda .', '#1_R1', 'a: ahura .', '#2_R1', 'a: mazda .'];
  assert.deepEqual(show(read(verses)), ['1 ahura', '2 mazda <verses 1–2 are said twice>']);
  const lines = ['#1', 'a: ahura .', 'b: mazda .', 'c: aṣ̌a .', 'R1a: mazda .', 'R1b: aṣ̌a .'];
  assert.deepEqual(show(read(lines)), ['1 ahura / mazda / aṣ̌a <the last 2 lines are said twice>']);
});

test('unlabelled repeats of a line are folded, but a mere pair is kept', () => {
  assert.deepEqual(show(read(['#1', 'a: jasa .', 'b: jasa .', 'c: jasa .'])), ['1 jasa <said three times>']);
  assert.deepEqual(show(read(['#1', 'a: jasa .', 'b: jasa .'])), ['1 jasa / jasa']);
});

test('neighbouring counts of one prayer add up', () => {
  const twice = ['Q2Aa: aṣ̌əm .', 'Q2Ab: vohū .', 'Q2Ba: aṣ̌əm .', 'Q2Bb: vohū .'];
  const verses = read(['#1', 'Q1a: aṣ̌əm .', 'Q1b: vohū . (si . bār .)', ...twice]);
  assert.deepEqual(show(verses), ['1 aṣ̌əm / vohū <said five times>']);
});

test('new words under the label of a repeat stop the build instead of being lost', () => {
  assert.throws(
    () => read(['#1', 'a: ahura .', '#1_R1', 'a: mazda .']),
    /avestan\.txt:6: .*labelled as a repeat/,
  );
});

test('a paragraph is renumbered or left out by a row, and a stale row fails', () => {
  const lines = ['#1', 'a: ahura .', '#1', 'a: mazda .', '#9', 'a: aṣ̌a .'];
  const rows = [
    { paragraph: 'Y.1.1#2', number: '2', where },
    { paragraph: 'Y.1.9', number: 'none', where },
  ];
  assert.deepEqual(show(read(lines, rows)), ['1 ahura', '2 mazda']);
  for (const paragraph of ['Y.1.5', 'Y.1.9']) {
    assert.throws(
      () => read(lines, [{ paragraph, number: '9', where }]),
      /table\.tsv:2: the row changes nothing/,
    );
  }
});

test('verses are split and restored by rows, and a restored verse says so', () => {
  const verses = mendVerses(read(['#1', 'a: ahura .', 'b: mazda . aṣ̌a .', '#4', 'a: miϑra .']), [
    { verse: 'Y.1.2', action: 'split', value: 'mazda', where },
    { verse: 'Y.1.3', action: 'restore', value: 'Y.1.1', where },
    { verse: 'Y.1.4', action: 'pazand', value: 'miϑra', where },
  ]);
  assert.deepEqual(show(verses), ['1 ahura', '2 mazda aṣ̌a', '3 ahura', '4 miϑra']);
  assert.equal(verses[2].note, 'Restored from Y 1.1');
  assert.equal(verses[3].lines[0].words[0].language, 'pazand');
});

test('a row about a verse that no longer applies fails', () => {
  for (const [verse, action, value] of [
    ['Y.1.2', 'split', 'aṣ̌a'],
    ['Y.1.4', 'split', 'aṣ̌a'],
    ['Y.1.4', 'restore', 'Y.9.9'],
    ['Y.1.7', 'note', 'A remark'],
    ['Y.1.2', 'avestan', 'miϑra'],
    ['Y.1.2', 'toString', ''],
  ]) {
    assert.throws(() => mendVerses(read(THREE_VERSES), [{ verse, action, value, where }]), /table\.tsv:2/);
  }
});

test('a reading is corrected only in its places, and the word keeps its flag', () => {
  const verses = correctReadings(read([...THREE_VERSES, 'b: aṣ̌a .', 'c: miϑra .']), [
    { places: 'Y.1.1', wrong: 'aṣ̌a', right: 'aṣ̌ā', where },
    { places: '*', wrong: 'haoma', right: 'haoma haoma', where },
    { places: 'Y.1.3', wrong: 'miϑra', right: '', where },
  ]);
  assert.deepEqual(show(verses), ['1 ahura mazda / aṣ̌ā vohu', '2 miϑra', '3 haoma haoma / aṣ̌a']);
  assert.equal(verses[0].lines[1].words[0].flag, 'emended');
});

test('a reading that no longer applies, or would spoil the text, fails', () => {
  for (const [places, wrong, right] of [
    ['*', 'yima', 'yimō'],
    ['Y.1.2 Y.1.3', 'miϑra', 'miϑrō'],
    ['Y.1.2', 'miϑra', 'mithrá'],
    ['Y.1.2', 'miϑra', ''],
    ['', 'miϑra', 'miϑrō'],
  ]) {
    assert.throws(
      () => correctReadings(read(THREE_VERSES), [{ places, wrong, right, where }]),
      /table\.tsv:2/,
    );
  }
});

test('verse numbers must run without gaps', () => {
  const sections = [{ textId: 'Y.1', first: '', where }];
  const verses = read(THREE_VERSES);
  checkNumbering(verses, sections);
  checkNumbering(verses.slice(1), [{ ...sections[0], first: '2' }]);
  assert.throws(() => checkNumbering(verses.toSpliced(1, 1), sections), /Y\.1\.3: .* where 2 is due/);
  assert.throws(() => checkNumbering(verses.slice(1), sections), /Y\.1\.2: .* where 1 is due/);
  assert.throws(() => checkNumbering([], sections), /Y\.1 has no verses/);
  assert.throws(() => checkNumbering(verses, []), /not in content\/text\/sections\.tsv/);
});
