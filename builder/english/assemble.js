import { readTable, readTables } from '../content/table.js';
import { correct } from './corrections.js';
import { creditVerse } from './credit.js';
import { EMPTY, MODEL, join, mainTranslator } from './credited.js';
import { keyVerse } from './keys.js';
import { bookOf, matchVerses } from './matching.js';
import { readPassages } from './passages.js';

export const readEnglishContent = () => ({
  corrections: readTables('english/corrections', ['verse', 'action', 'at', 'text', 'reason']),
  passages: readTables('english/passages', ['avestan', 'english', 'reason']),
  names: readTable('english/names.tsv', ['name', 'avestan', 'english']),
  outliers: readTable('english/outliers.tsv', ['verse', 'finding', 'reason']),
});

/** Whose words a verse should borrow: those of its own translator, or else of its book's. */
const translatorsOf = (verses, own) => {
  const books = new Map(verses.map(({ id }) => [bookOf(id), []]));
  verses.forEach(({ id }) => books.get(bookOf(id)).push(own.get(id) ?? EMPTY));
  const ofBook = new Map([...books].map(([book, texts]) => [book, mainTranslator(join(texts))]));
  return ({ id }) => mainTranslator(own.get(id) ?? EMPTY) ?? ofBook.get(bookOf(id)) ?? MODEL;
};

/** Each verse's English with its credit, and how it was put together, which the checks read. */
export const assemble = (printed, verses, content) => {
  const own = correct(
    printed,
    content.corrections,
    verses.map(({ id }) => id),
  );
  const translatorOf = translatorsOf(verses, own);
  const keyed = verses.map((verse) => ({
    id: verse.id,
    sectionId: verse.sectionId,
    translator: translatorOf(verse),
    ...keyVerse(verse),
  }));
  const keyedById = new Map(keyed.map((verse) => [verse.id, verse]));
  const formulas = readPassages(content.passages, keyedById, own);
  const drafts = matchVerses(keyed, own, formulas).map((result, index) => ({
    ...keyed[index],
    ...result,
    fields: creditVerse(result.english, own.get(keyed[index].id) ?? EMPTY),
  }));
  const strays = [...own].filter(([id, { text }]) => text && !keyedById.has(id)).map(([id]) => id);
  return { drafts, strays };
};
