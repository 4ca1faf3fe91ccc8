import BuildError from './BuildError.js';
import { readTable } from './content/table.js';
import { requireEntries, splitList } from './lexicon/entries.js';

const readCollections = (entries, folder) =>
  readTable('collections.tsv', ['id', 'title', 'description', 'entries'], folder).map((row, index, rows) => {
    if (!row.id || !row.title) throw new BuildError(row.where, 'a collection needs an id and a title');
    if (rows.findIndex(({ id }) => id === row.id) < index)
      throw new BuildError(row.where, `“${row.id}” is used twice`);
    const entryIds = [...new Set(requireEntries(entries, splitList(row.entries), row.where))];
    return { id: row.id, title: row.title, description: row.description, order: index + 1, entryIds };
  });

const readPool = (file, column, exists, folder) => {
  const ids = new Set();
  for (const { [column]: id, where } of readTable(file, [column], folder)) {
    if (!exists(id)) throw new BuildError(where, `there is no ${column} “${id}”`);
    if (ids.has(id)) throw new BuildError(where, `“${id}” is listed twice`);
    ids.add(id);
  }
  if (ids.size === 0) throw new BuildError(file, 'the pool is empty');
  return [...ids];
};

/** The themed collections and the daily pools. The starter edition's few verses are all in its pool. */
export const readSelections = ({ edition, entries, verses }, folder) => {
  const verseIds = new Set(verses.map(({ id }) => id));
  const versePool =
    edition === 'starter'
      ? [...verseIds]
      : readPool('daily/verses.tsv', 'verse', (id) => verseIds.has(id), folder);
  return {
    collections: readCollections(entries, folder),
    dailyPools: [
      { kind: 'word', itemIds: readPool('daily/words.tsv', 'entry', (id) => entries.has(id), folder) },
      { kind: 'verse', itemIds: versePool },
    ],
  };
};
