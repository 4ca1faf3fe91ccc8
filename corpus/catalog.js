import { sectionIdOfVerse } from '../avestan/references.js';

/** The books and sections, which are few enough to keep at hand, and the ways to move among them. */
export const createCatalog = ({ meta, books, sections }) => {
  const sectionById = new Map(sections.map((section) => [section.id, section]));
  const sectionsOf = (bookId) => sections.filter((section) => section.bookId === bookId);
  const indexOfVerse = (section, verseId) =>
    section.verseNumbers.findIndex((number) => `${section.textId}.${number}` === verseId);
  const bookStarts = books
    .map((book) => ({ book, ...sectionsOf(book.id)[0] }))
    .filter(({ id, textId }) => id === textId);

  return {
    meta,
    books,
    sections,
    sectionsOf,
    section: (id) => sectionById.get(id),
    book: (id) => books.find((book) => book.id === id),

    /** The book that stores a verse: for the Gathas, the Yasna. */
    bookAt: (verseSeq) => bookStarts.findLast(({ firstSeq }) => firstSeq <= verseSeq).book,

    /** The section before (-1) or after (1) in the same book. */
    neighbour: (section, step) => {
      const siblings = sectionsOf(section.bookId);
      return siblings[siblings.indexOf(section) + step];
    },

    /** Where to open the Reader. A missing verse gives the start of its section, and a missing section null. */
    locate: ({ sectionId, verseId = '' }) => {
      const asked = sectionById.get(sectionId);
      const home = sectionById.get(sectionIdOfVerse(verseId));
      const section = asked && (!home || home.id === asked.textId) ? asked : home;
      return section ? { section, index: Math.max(0, indexOfVerse(section, verseId)) } : null;
    },
  };
};
