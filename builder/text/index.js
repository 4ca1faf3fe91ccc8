import BuildError from '../BuildError.js';
import { readTable } from '../content/table.js';
import { inCanonicalOrder, readBooks, readSectionRows, toSection } from './contents.js';
import { decodeSource } from './decode.js';
import { readLines } from './lines.js';
import { mendVerses } from './mending.js';
import { numberParagraphs } from './numbering.js';
import { readParagraphs } from './paragraphs.js';
import { correctReadings } from './readings.js';
import { foldRepeats } from './repeats.js';
import { checkNumbering, gatherVerses } from './verses.js';

const SOURCE_FILE = 'avestan.txt';

const readCorrections = (file, columns) =>
  readTable(`text/${file}`, [...columns, 'reason']).map((row) => {
    if (!row.reason) throw new BuildError(row.where, 'the correction has no reason');
    return row;
  });

/** The Avestan of the seven books, clean and mended: `{ books, sections, verses }` in canonical order. */
export const readText = (sources) => {
  const books = readBooks();
  const sectionRows = readSectionRows(books);
  const textIds = new Set(sectionRows.map(({ textId }) => textId.split('.')[0]));

  const paragraphs = numberParagraphs(
    readParagraphs(decodeSource(sources[SOURCE_FILE]), textIds, SOURCE_FILE),
    readCorrections('numbering.tsv', ['paragraph', 'number']),
  );
  const mended = mendVerses(
    gatherVerses(foldRepeats(readLines(paragraphs))),
    readCorrections('verses.tsv', ['verse', 'action', 'value']),
  );
  const verses = correctReadings(mended, readCorrections('readings.tsv', ['places', 'wrong', 'right']));
  checkNumbering(verses, sectionRows);

  const sections = sectionRows.map(toSection);
  return { books, sections, verses: inCanonicalOrder(verses, sections) };
};
