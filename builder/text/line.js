import { isWellFormed } from '../../avestan/letters.js';
import BuildError from '../BuildError.js';
import { BARE_SPEAKER, findRubric } from './rubrics.js';

const CROSS_REFERENCE = /(?<=\s)[A-Z][A-Za-z]{0,2} [^}]*\}$|\}$|\([~=][^)]*\)/g;
const LOST_RUBRIC = /\([ .\d]*\)/g;
const COUNT_WITHOUT_OPENING = /^([^(]*)(du \. bār[ .:]*\))/;
const PARENTHESES = /\(([^()]*)\)/;

const STRAY_RING = /(?<!ā) ?\u030A/g;
const LETTER_SUBSTITUTES = { w: 'β', č: 'c', ǰ: 'j', ṣ: 'ṣ̌' };
const FOREIGN_LETTER = /[wčǰ]|ṣ(?!\u030C)/g;

// In order: a word, a gap, or one mark. Note calls and the dots that end words are passed over.
const TOKEN = /(?<word>[\p{L}\p{M}]+(?:\.[\p{L}\p{M}]+)*)|(?<gap>\.{2,}(?!:)|\?{3})|(?<mark>[^\s\d.])/gu;
const IDLE_MARKS = '†()';

/** Closes the spaces that the source has inside letters and compounds. */
const joinLetters = (text) =>
  text
    .replaceAll('ā \u030A ', 'ā\u030A')
    .replaceAll('ā \u030A', 'ā\u030A')
    .replace(STRAY_RING, '')
    .replace(/x v |xv/g, 'xᵛ')
    .replace(/(?<=[\p{L}\p{M}]) ?(\.|-)(?=\p{L})/gu, (_, sign) => (sign === '.' ? '.' : ''))
    .normalize('NFC')
    .replace(FOREIGN_LETTER, (letter) => LETTER_SUBSTITUTES[letter]);

const readPassage = (passage, line, where) => {
  let mark = null;
  for (const { groups, index } of joinLetters(passage).matchAll(TOKEN)) {
    if (groups.word) {
      if (!isWellFormed(groups.word)) throw new BuildError(where, `"${groups.word}" is not in the alphabet`);
      const attached = mark?.index === index - 1;
      line.words.push({ form: groups.word, mark: mark && (attached || mark.sign === '^') ? mark.sign : '' });
      if (mark?.sign === '*' && !attached) line.endsStarredPassage = true;
      mark = null;
      line.closes = false;
    } else if (groups.gap) line.gaps.push(line.words.length);
    else if (groups.mark === ':') line.closes = true;
    else if ('+^*'.includes(groups.mark)) mark = { sign: groups.mark, index };
    else if ('[]'.includes(groups.mark)) line.brackets.push({ sign: groups.mark, at: line.words.length });
    else if (!IDLE_MARKS.includes(groups.mark)) {
      throw new BuildError(where, `the mark "${groups.mark}" is not known`);
    }
  }
  if (mark?.sign === '*') line.endsStarredPassage = true;
};

/**
 * Reads one line of the source. Words keep the editor's `mark` that stands before them.
 * Rubrics, gaps and brackets have `at`, the number of words before them.
 */
export const parseLine = (text, where) => {
  const line = { words: [], closes: false, rubrics: [], gaps: [], brackets: [], endsStarredPassage: false };
  const bracketed = findRubric(text) && !text.includes('(') ? `(${text})` : text;
  const parts = bracketed
    .replace(CROSS_REFERENCE, '')
    .replace(LOST_RUBRIC, '')
    .replace(COUNT_WITHOUT_OPENING, '$1($2')
    .split(PARENTHESES)
    .flatMap((part, index) => (index % 2 ? [part] : part.replace(BARE_SPEAKER, '($&)').split(PARENTHESES)));

  parts.forEach((part, index) => {
    if (index % 2 === 0) return readPassage(part, line, where);
    const rubric = findRubric(part);
    if (!rubric) throw new BuildError(where, `the rubric "(${part})" is not in content/text/rubrics.tsv`);
    line.rubrics.push({ ...rubric, at: line.words.length });
    if (rubric.kind === 'times' && part.includes(':')) line.closes = true;
  });
  return line;
};
