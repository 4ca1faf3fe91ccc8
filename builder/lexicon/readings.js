import BuildError from '../BuildError.js';
import { readTables } from '../content/table.js';
import { READING_COLUMNS, toReading } from './forms.js';

/** A Map from verse id to the rows that settle its words. */
export const readVerseReadings = (entries, folder) => {
  const byVerse = new Map();
  for (const row of readTables(
    'readings',
    ['verse', 'word', ...READING_COLUMNS, 'verb', 'together'],
    folder,
  )) {
    if (Boolean(row.verb) !== Boolean(row.together)) {
      throw new BuildError(row.where, 'a separated preverb needs both its verb and their sense together');
    }
    byVerse.set(row.verse, [...(byVerse.get(row.verse) ?? []), { ...row, reading: toReading(row, entries) }]);
  }
  return byVerse;
};

/** The position of the word that `name` means: “yasnəm”, or “yasnəm#2” for its second time in the verse. */
export const positionOf = (words, name, where) => {
  const [form, nth = 1] = name.split('#');
  const positions = words.flatMap((word, at) =>
    word.form === form && word.language === 'avestan' ? [at] : [],
  );
  const position = positions[nth - 1];
  if (position === undefined) throw new BuildError(where, `the verse has no Avestan word “${name}”`);
  return position;
};

const NEIGHBOURS = [-2, -1, 0, 1, 2];
const SELF_CONTAINED_LINE = 3;

/**
 * A key for each word of a verse that is the same wherever the word recurs among the same neighbours,
 * so that a refrain is settled once. Only a very short line looks beyond its own ends.
 */
export const contextKeys = (words, lines) =>
  words.map(({ line }, at) => {
    const isShort = lines[line].words.length < SELF_CONTAINED_LINE;
    return NEIGHBOURS.map((offset) => words[at + offset])
      .map((word) => (word && (isShort || word.line === line) ? word.form : ''))
      .join(' ');
  });
