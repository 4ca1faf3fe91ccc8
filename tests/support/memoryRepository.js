import { createCatalog } from '../../corpus/catalog.js';

/** Stands in for corpus/repository.js with arrays, for what the Library, Today and Word pages ask on opening. */
export const createMemoryRepository = ({ books, sections, verses, entries, edition = 'full' }) => {
  const meta = { version: 'test', edition, entryCount: entries.length, verseCount: verses.length };
  const find = (items, id) => items.find((item) => item.id === id) ?? null;
  return {
    catalog: createCatalog({ meta, books, sections }),
    getBooks: () => books,
    getVerse: async (id) => find(verses, id),
    getEntry: async (id) => find(entries, id),
    getEntriesById: async (ids) =>
      ids.map((id) => find(entries, id)).map((entry) => ({ ...entry, gloss: entry.translations[0] })),
    getForms: async (entry) => entry.forms,
    getOccurrences: async (entry) => entry.occurrences,
    searchText: async () => [],
    getDailyPool: async (kind) => (kind === 'word' ? entries : verses).map(({ id }) => id),
  };
};
