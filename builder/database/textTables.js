import { toScript, writtenWord } from '../../avestan/script.js';
import { groupBy } from '../groupBy.js';

const translitOf = ({ lines }) =>
  lines.map(({ words }) => words.map(({ form }) => form).join(' ')).join('\n');

const scriptOf = ({ lines }) =>
  lines
    .map(({ words, closes }) =>
      words.map(({ form }, at) => writtenWord(toScript(form), closes && at === words.length - 1)).join(' '),
    )
    .join('\n');

/** The English without the ⟦ ⟧ around its model-written stretches, and the range that each one has in it. */
const withoutModelMarks = (marked) => {
  const modelRanges = [];
  let english = '';
  marked.split(/[⟦⟧]/).forEach((stretch, at) => {
    if (at % 2 === 1) modelRanges.push([english.length, english.length + stretch.length]);
    english += stretch;
  });
  return { english, modelRanges };
};

const withoutEmpty = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value?.length));

const verseRow = (verse, seq) => {
  const { english, modelRanges } = withoutModelMarks(verse.english);
  return {
    seq,
    id: verse.id,
    sectionId: verse.sectionId,
    number: verse.number,
    translit: translitOf(verse),
    script: scriptOf(verse),
    english,
    englishSource: verse.englishSource,
    annotations: withoutEmpty({
      note: verse.note,
      rubrics: verse.lines.flatMap(({ rubric }, line) => (rubric ? [[line, rubric]] : [])),
      pazand: verse.words.flatMap(({ language }, position) => (language === 'pazand' ? [position] : [])),
      flags: verse.words.flatMap(({ flag }, position) => (flag ? [[position, flag]] : [])),
      phrases: verse.phrases,
      modelRanges,
      englishAlso: verse.englishAlso,
    }),
  };
};

export const textTables = ({ books, sections, verses }) => {
  const Verse = verses.map(verseRow);
  const versesOf = groupBy(Verse, ({ sectionId }) => sectionId);
  const Section = sections.map(({ id, bookId, number, title, textId }, seq) => {
    const own = versesOf.get(textId);
    const verseNumbers = own.map((verse) => verse.number);
    return {
      seq,
      id,
      bookId,
      number,
      title,
      verseCount: own.length,
      textId,
      firstSeq: own[0].seq,
      verseNumbers,
    };
  });
  const Book = books.map(({ id, order, title, description }) => {
    const sectionCount = sections.filter(({ bookId }) => bookId === id).length;
    return { id, order, title, description, sectionCount };
  });
  return { Book, Section, Verse };
};
