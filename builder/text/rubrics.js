// The edition's directions to the priests are in Persian. content/text/rubrics.tsv gives their English.
import { readTable } from '../content/table.js';

const NUMBER_WORDS = {
  4: 'four',
  5: 'five',
  6: 'six',
  7: 'seven',
  8: 'eight',
  9: 'nine',
  10: 'ten',
  12: 'twelve',
};
const TIMES_WORDS = { 1: 'once', 2: 'twice', 3: 'three times' };

/** "said three times" */
export const saidTimes = (count) => `said ${TIMES_WORDS[count] ?? `${NUMBER_WORDS[count] ?? count} times`}`;

const keyOf = (text) =>
  text
    .normalize('NFC')
    .replace(/[\s.:()\d]+/g, ' ')
    .trim();

const RUBRICS = new Map(
  readTable('text/rubrics.tsv', ['persian', 'kind', 'english']).map((row) => [row.persian, row]),
);

/**
 * The rubric that `text` spells, as `{ kind, english }`. Its kind is `times` (then `english` is a number,
 * or empty where the written-out copies give it), `ahead` (it governs what follows) or `here`.
 */
export const findRubric = (text) => RUBRICS.get(keyOf(text));

const SPEAKER = 'zōt̰ \\. u \\. (?:rāspī|zōt̰)|zōt̰|rāspī';

/** Matches a priest's title that stands in a line without parentheses. */
export const BARE_SPEAKER = new RegExp(`(?<=^|\\s)(?:${SPEAKER})(?: \\.)?(?:::|$)`, 'gu');

export const isSpeakerCue = (text) => new RegExp(`^(?:${SPEAKER})[ .:]*$`, 'u').test(text);
