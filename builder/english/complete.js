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

/** The fewest of `paragraphs` that are `wording` and nothing else, or none. */
const paragraphsSaying = (wording, paragraphs) => {
  const parts = paragraphs.filter(
    (paragraph) => !isCut(paragraph) && shareIn(paragraph.text, wording) >= SAME,
  );
  const last = parts.findIndex((_, index) => shareIn(wording, textOf(parts.slice(0, index + 1))) >= SAME);
  return last >= 0 && wording.includes('\n') ? parts : parts.slice(0, last + 1);
};

/** Where a formula is printed whole in paragraphs of its own, those keep their words and take its place. */
const pinFormulas = (paragraphs, tiles) => {
  let loose = paragraphs;
  const pinned = tiles
    .filter(({ passage }) => passage.isFormula)
    .flatMap((tile) => {
      const found = tile.passage.wordings
        .map((wording) => paragraphsSaying(wording, loose))
        .find(({ length }) => length > 0);
      if (!found) return [];
      loose = loose.filter((paragraph) => !found.includes(paragraph));
      return { ...tile, english: join(found, '\n') };
    });
  return { pinned, loose };
};

/** The tiles whose English `paragraphs` lack. `letters` counts the Avestan that they have to cover. */
const missingTiles = (verse, paragraphs, tiles, letters) => {
  if (paragraphs.length === 0) return tiles;
  const whole = textOf(paragraphs.filter((paragraph) => !isCut(paragraph)));
  const absent = tiles.filter(({ passage }) => !passage.wordings.some((wording) => says(whole, wording)));

  // Other words for the same Avestan are no sign of a gap. A formula is surely missing if the Avestan sets
  // it off or the translator's own words for it are known. For the rest, the verse must be too short.
  const isSetOff = ({ start }) => verse.setOff[start];
  const isBy = (author, { passage }) => passage.isFormula && lengthBy(passage.english, author) > 0;
  const sure = absent.filter(
    (tile) => (tile.passage.isFormula && isSetOff(tile)) || isBy(verse.translator, tile),
  );
  const rest = sure.reduce((left, tile) => left - tile.letters, letters);
  const isLikely = (tile) =>
    tile.passage.isFormula ? isBy(MODEL, tile) : isSetOff(tile) || paragraphs.some(isCut);
  const hasRoom = (tile) => whole.length < expectedLength(rest - tile.letters / 2, verse.translator);
  return absent.filter((tile) => sure.includes(tile) || (isLikely(tile) && hasRoom(tile)));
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
 * of its English with the `restKeys` of Avestan that it has to cover, and `gaps` that have no English.
 * `isCutFormula` tells a formula cut to dots, which goes even if the Avestan has it in the next verse.
 */
export const completeVerse = (verse, own, tiling, isCutFormula) => {
  const lettersOf = ({ start, end }) => letterCount(verse.keys.slice(start, end));
  const tiles = tiling.map((tile) => ({ ...tile, letters: lettersOf(tile) }));

  const { pinned, loose } = pinFormulas(paragraphsOf(own), tiles);
  const unpinned = tiles.filter((tile) => !pinned.some(({ start }) => start === tile.start));
  const letters = pinned.reduce((rest, tile) => rest - tile.letters, letterCount(verse.keys));
  const borrowed = missingTiles(verse, loose, unpinned, letters).map((tile) => ({
    ...tile,
    english: withoutOpenQuotes(tile.passage.english),
  }));
  const borrowedText = textOf(borrowed.map(({ english }) => english));
  const left = loose.flatMap((paragraph) => withoutRefrain(paragraph, borrowedText));
  const kept = left.filter((paragraph) => !(isCut(paragraph) && isCutFormula(paragraph.text)));

  const covering = [...pinned, ...borrowed].sort(byStart);
  const gaps = gapsBetween(covering, verse.keys.length);
  const placed = placeInGaps(kept, gaps);
  const pieces = [...placed, ...covering].sort(byStart);
  const unfilled = gaps.filter((gap) => !placed.some(({ start }) => start === gap.start));
  const isSound = gaps.length > 0 && unfilled.length === 0 && !left.some(isCut);
  return {
    english: join(
      pieces.map(({ english }) => english),
      '\n',
    ),
    borrowed,
    pinned,
    core: isSound ? coreOf(verse, gaps, pieces) : null,
    rest: join(kept, '\n'),
    restKeys: gaps.flatMap(({ start, end }) => verse.keys.slice(start, end)),
    gaps: unfilled,
  };
};
