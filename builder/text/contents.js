import BuildError from '../BuildError.js';
import { readTable } from '../content/table.js';

export const readBooks = () =>
  readTable('text/books.tsv', ['id', 'title', 'description']).map(({ id, title, description }, index) => ({
    id,
    order: index + 1,
    title,
    description,
  }));

/** The rows of sections.tsv in canonical order, each with its `textId`. */
export const readSectionRows = (books) =>
  readTable('text/sections.tsv', ['id', 'book', 'label', 'name', 'text', 'first']).map((row) => {
    if (!books.some(({ id }) => id === row.book))
      throw new BuildError(row.where, `there is no book "${row.book}"`);
    if (!row.label || !row.name) throw new BuildError(row.where, 'the section needs a label and a name');
    return { ...row, textId: row.text || row.id };
  });

export const toSection = ({ id, book, label, name, textId }) => ({
  id,
  bookId: book,
  number: Number(id.split('.')[1] ?? 1),
  title: `${label} · ${name}`,
  textId,
});

/** Sorts verses by their sections' places in `sections`, keeping their order inside each section. */
export const inCanonicalOrder = (verses, sections) => {
  const rank = new Map(sections.map(({ id }, index) => [id, index]));
  return verses.toSorted((a, b) => rank.get(a.sectionId) - rank.get(b.sectionId));
};
