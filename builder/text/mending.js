// Applies content/text/verses.tsv: verses that the source merges or lacks, mislabelled languages, and remarks.
import BuildError from '../BuildError.js';
import { lineText, makeVerse, splitVerseId } from './verses.js';

const indexOf = (verses, id, where) => {
  const index = verses.findIndex((verse) => verse.id === id);
  if (index < 0) throw new BuildError(where, `there is no verse ${id}`);
  return index;
};

/** Where a new verse belongs: after the one that precedes it, or before the next if it is the first. */
const placeFor = (verses, { verse: id, where }) => {
  if (verses.some((verse) => verse.id === id)) throw new BuildError(where, `${id} is there already`);
  const [sectionId, number] = splitVerseId(id, where);
  return { sectionId, number, index: indexOf(verses, `${sectionId}.${number - 1}`, where) + 1 };
};

/** The words `value` are in this language whatever their line's label says. */
const markAs = (language) => (verses, row) => {
  const forms = row.value.split(' ');
  const words = verses[indexOf(verses, row.verse, row.where)].lines.flatMap((line) => line.words);
  const start = words.findIndex((_, at) =>
    forms.every(
      (form, offset) => words[at + offset]?.form === form && words[at + offset].language !== language,
    ),
  );
  if (start < 0) throw new BuildError(row.where, `${row.verse} has no "${row.value}" in another language`);
  words.slice(start, start + forms.length).forEach((word) => (word.language = language));
};

const ACTIONS = {
  /** The verse begins at the line of the previous verse that opens with `value`. */
  split: (verses, row) => {
    const { sectionId, number, index } = placeFor(verses, row);
    const { id, lines } = verses[index - 1];
    const start = lines.findIndex((line, at) => at > 0 && `${lineText(line)} `.startsWith(`${row.value} `));
    if (start < 0) throw new BuildError(row.where, `no later line of ${id} begins with "${row.value}"`);
    verses.splice(index, 0, makeVerse(sectionId, number, lines.splice(start)));
  },

  /** The verse has the words of the parallel verse `value`. */
  restore: (verses, row) => {
    const { sectionId, number, index } = placeFor(verses, row);
    const { lines } = verses[indexOf(verses, row.value, row.where)];
    const note = `Restored from ${row.value.replace('.', ' ')}`;
    verses.splice(index, 0, makeVerse(sectionId, number, structuredClone(lines), note));
  },

  avestan: markAs('avestan'),
  pazand: markAs('pazand'),

  note: (verses, row) => {
    verses[indexOf(verses, row.verse, row.where)].note = row.value;
  },
};

export const mendVerses = (verses, rows) => {
  const mended = structuredClone(verses);
  for (const row of rows) {
    if (!Object.hasOwn(ACTIONS, row.action)) {
      throw new BuildError(row.where, `the action must be one of ${Object.keys(ACTIONS).join(', ')}`);
    }
    ACTIONS[row.action](mended, row);
  }
  return mended;
};
