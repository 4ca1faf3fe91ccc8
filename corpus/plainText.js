import { citation } from '../avestan/references.js';
import { fullCredit } from './credits.js';

const translitWithRubrics = ({ translit, rubrics }) => {
  const rubricOf = new Map(rubrics);
  return translit
    .split('\n')
    .map((line, at) => (rubricOf.has(at) ? `${line} (${rubricOf.get(at)})` : line))
    .join('\n');
};

/** A verse for the clipboard, in logical order, with its reference on the first line and its credit last. */
export const verseText = (verse) =>
  [
    citation(verse.id),
    verse.script,
    translitWithRubrics(verse),
    verse.english,
    verse.note,
    fullCredit([verse]),
  ]
    .filter(Boolean)
    .join('\n\n');

export const entryCredit = ({ airwbColumn, bartholomae }) =>
  airwbColumn
    ? `Model-written after Bartholomae, Altiranisches Wörterbuch (1904), column ${airwbColumn}: ${bartholomae}`
    : 'Model-written. Bartholomae’s Altiranisches Wörterbuch has no entry for this headword.';

export const entryText = (entry) =>
  [
    `${entry.headword} (${entry.pos}): ${entry.translations.join('; ')}`,
    entry.headwordScript,
    entry.definition,
    entry.grammar && `Grammar: ${entry.grammar}`,
    entry.etymology && `Etymology: ${entry.etymology}`,
    entryCredit(entry),
  ]
    .filter(Boolean)
    .join('\n');
