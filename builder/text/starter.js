import { isWellFormed } from '../../avestan/letters.js';
import BuildError from '../BuildError.js';
import { CONTENT_FOLDER, readTable } from '../content/table.js';
import { inCanonicalOrder, readBooks, readSectionRows, toSection } from './contents.js';
import { makeVerse, splitVerseId } from './verses.js';

const MOST_VERSES = 40;

const toLine = ({ avestan, closes, quoted, rubric, where }) => ({
  words: avestan.split(' ').map((form) => {
    if (!isWellFormed(form)) throw new BuildError(where, `"${form}" is not in the alphabet`);
    return { form, language: 'avestan', flag: null };
  }),
  closes: closes === 'yes',
  rubric,
  quoted: quoted === 'yes',
});

/** The starter edition: `{ books, sections, verses }` as readText gives them, each verse with its English. */
export const readStarter = (folder = CONTENT_FOLDER) => {
  const books = readBooks();
  const allSections = readSectionRows(books).map(toSection);
  const lineRows = readTable('starter/lines.tsv', ['verse', 'avestan', 'closes', 'quoted', 'rubric'], folder);
  const verseRows = readTable('starter/english.tsv', ['verse', 'english'], folder);

  const stray = lineRows.find((line) => !verseRows.some(({ verse }) => verse === line.verse));
  if (stray) throw new BuildError(stray.where, `${stray.verse} has no English`);

  const verses = verseRows.map(({ verse: id, english, where }, index) => {
    const [sectionId, number] = splitVerseId(id, where);
    const lines = lineRows.filter(({ verse }) => verse === id).map(toLine);
    if (index >= MOST_VERSES)
      throw new BuildError(where, `the starter may have ${MOST_VERSES} verses at most`);
    if (verseRows.findIndex(({ verse }) => verse === id) < index)
      throw new BuildError(where, `${id} is there twice`);
    if (!allSections.some(({ textId }) => textId === sectionId)) {
      throw new BuildError(where, `there is no section ${sectionId}`);
    }
    if (lines.length === 0 || !english) throw new BuildError(where, `${id} needs both Avestan and English`);
    return { ...makeVerse(sectionId, number, lines), english, englishSource: 'model' };
  });

  const sections = allSections.filter(({ textId }) => verses.some(({ sectionId }) => sectionId === textId));
  const byNumber = verses.toSorted((a, b) => a.number - b.number);
  return { books, sections, verses: inCanonicalOrder(byNumber, sections) };
};
