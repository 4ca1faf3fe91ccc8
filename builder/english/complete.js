// Completes one verse: its own English, and the English of each passage that the translator cut or left out.
import { MODEL, join, lengthBy, paragraphsOf, slice, without } from './credited.js';
import { DOTS } from './editions/typography.js';
import { letterCount } from './keys.js';
import { expectedLength } from './lengths.js';
import { gapsBetween, placeInGaps } from './placing.js';
import { adds, says, shareIn } from './wording.js';

// The share of a whole paragraph's word pairs that must be in a passage for it to be that passage.
const SAME = 0.8;
const OPENING_LENGTH = 24;

const isCut = ({ text }) => text.includes(DOTS);
const textOf = (pieces) => pieces.map(({ text }) => text).join('\n');
const byStart = (a, b) => a.start - b.start;

/** A borrowed passage leaves behind the marks of the speech in which it stood. */
const withoutOpenQuotes = (english) => {
  const [opens, closes] = [/(?:^|\s)‘/, /[.,;:!?”]’/].map((mark) => mark.test(english.text));
  return opens === closes ? english : without(english, opens ? /^‘/gm : /’$/g);
};

/** Where a formula is printed whole in paragraphs of its own, those keep their words and take its place. */
const pinFormulas = (paragraphs, tiles) => {
  let loose = paragraphs;
  const pinned = tiles.flatMap((tile) => {
    const { isFormula, wordings } = tile.passage;
    for (const wording of isFormula ? wordings : []) {
      const matching = loose.filter(
        (paragraph) => !isCut(paragraph) && shareIn(paragraph.text, wording) >= SAME,
      );
      const needed = matching.slice(
        0,
        matching.findIndex((_, last) => shareIn(wording, textOf(matching.slice(0, last + 1))) >= SAME) + 1,
      );
      if (needed.length === 0) continue;
      const all = wording.includes('\n') ? matching : needed;
      loose = loose.filter((paragraph) => !all.includes(paragraph));
      return [{ ...tile, english: join(all, '\n') }];
    }
    return [];
  });
  return { pinned, loose };
};

/** The tiles whose English `paragraphs` lack. `letters` counts the Avestan that they have to cover. */
const missingTiles = (verse, paragraphs, tiles, letters) => {
  if (paragraphs.length === 0) return tiles;
  const whole = textOf(paragraphs.filter((paragraph) => !isCut(paragraph)));
  const absent = tiles.filter(({ passage }) => !passage.wordings.some((wording) => says(whole, wording)));

  // Other words for the same Avestan are no sign of a gap. A formula is missing if the Avestan quotes it
  // or the translator's own words for it are known; another verse, only if this one is too short without it.
  const isQuoted = ({ start }) => verse.quoted[start];
  const isKnown = ({ passage }) =>
    [verse.translator, MODEL].some((author) => lengthBy(passage.english, author) > 0);
  const formulas = absent.filter((tile) => tile.passage.isFormula && (isQuoted(tile) || isKnown(tile)));
  const rest = formulas.reduce((left, tile) => left - tile.letters, letters);
  const hasRoom = (tile) => whole.length < expectedLength(rest - tile.letters / 2, verse.translator);
  const isWanted = (tile) => (isQuoted(tile) || paragraphs.some(isCut)) && hasRoom(tile);
  return absent.filter((tile) => (tile.passage.isFormula ? formulas.includes(tile) : isWanted(tile)));
};

/** What is left of a paragraph once `borrowed` stands in for its cut refrain, which may start mid-way. */
const withoutRefrain = (paragraph, borrowed) => {
  const { text } = paragraph;
  if (!isCut(paragraph)) return shareIn(text, borrowed) >= SAME && !adds(text, borrowed) ? [] : [paragraph];
  const clauses = [...text.slice(0, text.indexOf(DOTS)).matchAll(/[.,;:] /g)].map(({ index }) => index + 2);
  const start = [0, ...clauses].find((index) => {
    const refrain = text.slice(index);
    return !adds(refrain, borrowed) && (index === 0 || says(borrowed, refrain.slice(0, OPENING_LENGTH)));
  });
  if (start === undefined) return [paragraph];
  return start === 0 ? [] : [slice(paragraph, 0, start - 1)];
};

/** The part of a verse between its formulas, which other verses may borrow. */
const coreOf = (verse, gaps, pieces) => {
  const [start, end] = [gaps[0].start, gaps.at(-1).end];
  const keys = verse.keys.slice(start, end);
  const english = join(
    pieces.filter((piece) => piece.start >= start && piece.start < end).map((piece) => piece.english),
    '\n',
  );
  return { keys, english };
};

/**
 * Returns the verse's `english`, the tiles `borrowed` for it, and its `core`. For the checks: the `rest`
 * of its English with the `restLetters` of Avestan that it has to cover, and `gaps` that have no English.
 * `isCutFormula` tells a formula cut to dots, which goes even if the Avestan has it in the next verse.
 */
export const completeVerse = (verse, own, tiling, isCutFormula) => {
  const lettersOf = ({ start, end }) => letterCount(verse.keys.slice(start, end));
  const lettersOutside = (some) =>
    some.reduce((left, { letters }) => left - letters, letterCount(verse.keys));
  const tiles = tiling.map((tile) => ({ ...tile, letters: lettersOf(tile) }));

  const { pinned, loose } = pinFormulas(paragraphsOf(own), tiles);
  const unpinned = tiles.filter((tile) => !pinned.some(({ start }) => start === tile.start));
  const borrowed = missingTiles(verse, loose, unpinned, lettersOutside(pinned)).map((tile) => ({
    ...tile,
    english: withoutOpenQuotes(tile.passage.english),
  }));
  const borrowedText = textOf(borrowed.map(({ english }) => english));
  const kept = loose
    .flatMap((paragraph) => withoutRefrain(paragraph, borrowedText))
    .filter((paragraph) => !(isCut(paragraph) && isCutFormula(paragraph.text)));

  const covering = [...pinned, ...borrowed].sort(byStart);
  const gaps = gapsBetween(covering, verse.keys.length);
  const placed = placeInGaps(kept, gaps);
  const pieces = [...placed, ...covering].sort(byStart);
  const unfilled = gaps.filter((gap) => !placed.some(({ start }) => start === gap.start));
  const isSound = gaps.length > 0 && unfilled.length === 0 && !kept.some(isCut);
  return {
    english: join(
      pieces.map(({ english }) => english),
      '\n',
    ),
    borrowed,
    pinned,
    core: isSound ? coreOf(verse, gaps, pieces) : null,
    rest: join(kept, '\n'),
    restLetters: lettersOutside(covering),
    gaps: unfilled,
  };
};
