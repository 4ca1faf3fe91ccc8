import { readTable } from '../content/table.js';
import BuildError from '../BuildError.js';
import { requireEntries, splitList } from './entries.js';
import { caseAndNumber } from './parses.js';

export const readPhrases = (entries, folder) =>
  readTable('phrases.tsv', ['entry', 'members'], folder).map(({ entry, members, where }) => {
    const [entryId, ...memberIds] = requireEntries(entries, [entry, ...splitList(members)], where);
    if (memberIds.length !== 2) throw new BuildError(where, 'a set phrase has two members');
    return { entryId, memberIds, sense: entries.get(entryId).translations[0] };
  });

// Verse parts the words of a phrase (mazdā … ahurā), but seldom by more than this.
const OFFSETS = [1, -1, 2, -2, 3, -3];

const belongTogether = (word, other, offset) => {
  const inflection = caseAndNumber(word.reading.parse);
  if (Math.abs(offset) === 1 && word.line === other.line) return true;
  const agree = inflection !== null && inflection === caseAndNumber(other.reading.parse);
  return agree && (word.line === other.line || Math.abs(offset) === 1);
};

/** The set phrases among a verse's analysed words, nearest pairs first. */
export const findPhrases = (words, phrases) => {
  const found = [];
  const taken = new Set();
  for (const offset of OFFSETS) {
    words.forEach((word, at) => {
      const other = words[at + offset];
      if (!other || taken.has(at) || taken.has(at + offset)) return;
      const phrase = phrases.find(
        ({ memberIds }) => memberIds[0] === word.reading.entryId && memberIds[1] === other.reading.entryId,
      );
      if (!phrase || !belongTogether(word, other, offset)) return;
      const positions = [at, at + offset].sort((a, b) => a - b);
      positions.forEach((position) => taken.add(position));
      found.push({ positions, entryId: phrase.entryId, sense: phrase.sense });
    });
  }
  return found;
};
