import { normalize } from '../../avestan/keys.js';
import { createCatalog } from '../../corpus/catalog.js';

/** Stands in for corpus/repository.js with arrays. Its searches are plain substring matches, unranked. */
export const createMemoryRepository = ({ books, sections, verses, entries, edition = 'full' }) => {
  const meta = { version: 'test', edition, entryCount: entries.length, verseCount: verses.length };
  const find = (items, id) => items.find((item) => item.id === id) ?? null;
  const searchIn = (textOf) => async (query) => {
    const results = entries
      .filter((entry) => normalize(textOf(entry)).includes(normalize(query)))
      .map((entry) => ({ ...entry, gloss: entry.translations[0] }));
    return { results, total: results.length, inflected: null, suggestions: [] };
  };
  return {
    catalog: createCatalog({ meta, books, sections }),
    getBooks: () => books,
    getVerses: async (sectionId) => verses.filter(({ id }) => id.startsWith(`${sectionId}.`)),
    searchAvestan: searchIn(({ headword }) => headword),
    searchEnglish: searchIn(({ translations }) => translations.join(' ')),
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
