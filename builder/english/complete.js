// Completes one verse: its own English, and the English of each passage that the translator cut or left out.
import { join, paragraphsOf, without } from './credited.js';
import { DOTS } from './editions/typography.js';
import { letterCount } from './keys.js';
import { expectedLength } from './lengths.js';
import { shareIn } from './wording.js';

// Shares of word pairs. A translator words a refrain a little differently each time.
const PRESENT = 0.55;
const CUT_FROM = 0.55;
const REPEATS = 0.85;

const isCut = ({ text }) => text.includes(DOTS);
const textOf = (pieces) => pieces.map(({ text }) => text).join('\n');
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** A borrowed passage leaves behind the marks of the speech in which it stood. */
const withoutOpenQuotes = (english) => {
  const [opens, closes] = [/(?:^|\s)‘/, /[.,;:!?”]’/].map((mark) => mark.test(english.text));
  if (opens === closes) return english;
  return without(english, opens ? /^‘/gm : /’$/g);
};

/** The tiles whose English the verse lacks. */
const missingTiles = (verse, paragraphs, tiles) => {
  if (paragraphs.length === 0) return tiles;
  const whole = paragraphs.filter((paragraph) => !isCut(paragraph));
  const wholeText = textOf(whole);
  const isPresent = ({ wordings }) => wordings.some((wording) => shareIn(wording, wholeText) >= PRESENT);
  const absent = tiles.filter(({ passage }) => !isPresent(passage));

  // Other words for the same Avestan are no sign of a gap: the verse must also have room for the passage.
  const letters = ({ start, end }) => letterCount(verse.keys.slice(start, end));
  const isFormula = ({ passage }) => Boolean(passage.where);
  const isSignalled = ({ start }) => verse.quoted[start] || whole.length < paragraphs.length;
  const rest = letterCount(verse.keys) - sum(absent.filter(isFormula).map(letters));
  const hasRoom = (tile) => wholeText.length < expectedLength(rest - letters(tile) / 2, verse.translator);
  return absent.filter((tile) => isFormula(tile) || (isSignalled(tile) && hasRoom(tile)));
};

/** The stretches of the verse that `tiles` leave uncovered. */
const gapsBetween = (tiles, length) =>
  [0, ...tiles.map(({ end }) => end)]
    .map((start, index) => ({ start, end: tiles[index]?.start ?? length }))
    .filter(({ start, end }) => start < end);

/** Shares the verse's own paragraphs out over the gaps, in proportion to their lengths. */
const placeInGaps = (paragraphs, gaps) => {
  const words = gaps.flatMap(({ start, end }) => Array(end - start).fill(start));
  const total = sum(paragraphs.map(({ text }) => text.length));
  let before = 0;
  return paragraphs.map((english) => {
    const middle = (before + english.text.length / 2) / total;
    before += english.text.length;
    return { start: words[Math.floor(middle * words.length)] ?? 0, english };
  });
};

/**
 * Returns the verse's `english`, the tiles `borrowed` for it, the `gaps` left with no English, and its
 * `core`: the part between borrowed openings and closings, which other verses may borrow in turn.
 * `isFormulaStub` tells a cut formula, which goes even if the Avestan shows it in the next verse.
 */
export const completeVerse = (verse, own, tiles, isFormulaStub) => {
  const paragraphs = paragraphsOf(own);
  const borrowed = missingTiles(verse, paragraphs, tiles);
  const borrowedText = textOf(borrowed.map(({ passage }) => passage.english));
  const kept = paragraphs.filter((paragraph) =>
    isCut(paragraph)
      ? shareIn(paragraph.text, borrowedText) < CUT_FROM && !isFormulaStub(paragraph.text)
      : shareIn(paragraph.text, borrowedText) < REPEATS,
  );

  const gaps = gapsBetween(borrowed, verse.keys.length);
  const placed = placeInGaps(kept, gaps);
  const pieces = [
    ...placed,
    ...borrowed.map(({ start, passage }) => ({ start, english: withoutOpenQuotes(passage.english) })),
  ].sort((a, b) => a.start - b.start);
  const englishOf = (some) =>
    join(
      some.map(({ english }) => english),
      '\n',
    );

  const unfilled = gaps.filter((gap) => !placed.some(({ start }) => start === gap.start));
  const [start, end] = [gaps[0]?.start, gaps.at(-1)?.end];
  const isSound = gaps.length > 0 && unfilled.length === 0 && !kept.some(isCut);
  const core = isSound && {
    keys: verse.keys.slice(start, end),
    english: englishOf(pieces.filter((piece) => piece.start >= start && piece.start < end)),
  };
  return {
    english: englishOf(pieces),
    borrowed,
    gaps: unfilled,
    surplus: gaps.length === 0 && kept.length > 0,
    core,
  };
};
