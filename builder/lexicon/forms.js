import { isWellFormed } from '../../avestan/letters.js';
import BuildError from '../BuildError.js';
import { readTable, readTables } from '../content/table.js';
import { requireEntries, splitList } from './entries.js';
import { isPlainParse } from './parses.js';

export const READING_COLUMNS = ['entry', 'parse', 'sense', 'doubtful'];

/** The analysis that a row of forms/ or readings/ gives. An empty entry leaves the word unlinked. */
export const toReading = (row, entries) => {
  if (row.entry) requireEntries(entries, [row.entry], row.where);
  if (row.parse && !isPlainParse(row.parse)) {
    throw new BuildError(row.where, `“${row.parse}” is not a parse such as “genitive singular”`);
  }
  if (!/^(yes)?$/i.test(row.doubtful)) throw new BuildError(row.where, 'doubtful must be “yes” or empty');
  return { entryId: row.entry || null, parse: row.parse, sense: row.sense, doubtful: row.doubtful !== '' };
};

const requireForm = ({ form, where }) => {
  if (!isWellFormed(form)) throw new BuildError(where, `“${form}” is not a word in Hoffmann’s letters`);
  return form;
};

/** A Map from each Avestan form to its readings, the usual one first. */
export const readForms = (entries, folder) => {
  const forms = new Map();
  for (const row of readTables('forms', ['form', 'attached', ...READING_COLUMNS], folder)) {
    const attachedIds = requireEntries(entries, splitList(row.attached), row.where);
    const others = forms.get(requireForm(row)) ?? [];
    forms.set(row.form, [...others, { ...toReading(row, entries), attachedIds }]);
  }
  return forms;
};

/** A Map from each Pazand form to its gloss. */
export const readPazandGlosses = (folder) =>
  new Map(readTable('pazand.tsv', ['form', 'gloss'], folder).map((row) => [requireForm(row), row.gloss]));
