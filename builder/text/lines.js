import { flagWords } from './flags.js';
import { parseLine } from './line.js';

const GAP = 'words are lost here';

// Q1B is the second copy of quotation Q1A; R1 and C2_R1 repeat the lines before them.
const COPY_LABEL = /^(?:Q\d+[B-Z]|R\d+|C\d+_R\d+)/;
const QUOTATION_LABEL = /^Q\d+/;

const readParagraph = (paragraph) =>
  flagWords(paragraph.lines.map(({ text, where }) => parseLine(text, where))).map((line, index) => {
    const { label, where } = paragraph.lines[index];
    const language = label.startsWith('C') ? 'pazand' : 'avestan';
    return {
      ...line,
      words: line.words.map(({ form, flag }) => ({ form, language, flag })),
      where,
      sectionId: paragraph.sectionId,
      number: paragraph.number,
      paragraphCopy: paragraph.copy,
      lineCopy: label.match(COPY_LABEL)?.[0] ?? '',
      quotation: label.match(QUOTATION_LABEL)?.[0] ?? '',
    };
  });

/**
 * Parses numbered paragraphs into one run of lines that all have words. Each rubric moves to the line that it
 * governs: a count to `times`, any other to `notes`, in English.
 */
export const readLines = (paragraphs) => {
  const lines = [];
  let waiting = [];
  for (const { rubrics, gaps, ...parsed } of paragraphs.flatMap(readParagraph)) {
    const line = { ...parsed, notes: [], times: null };
    const { words } = line;
    if (words.length > 0) {
      line.notes = waiting;
      waiting = [];
      lines.push(line);
    }
    const governed = lines.at(-1);
    for (const { kind, english, at } of rubrics) {
      if (kind === 'times') governed.times = Number(english) || null;
      else if (kind === 'here') governed.notes.push(english);
      else if (at === words.length) waiting.push(english);
      else line.notes.push(at === 0 ? english : `${english} from ${words[at].form}`);
    }
    if (gaps.length > 0) governed.notes.push(GAP);
  }
  return lines;
};
