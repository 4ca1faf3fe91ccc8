import { assemble } from '../../builder/english/assemble.js';

const toLine = (line) => ({
  quoted: line.startsWith('>'),
  words: line
    .replace('>', '')
    .split(' ')
    .map((form) => ({ form, language: 'avestan' })),
});

const rowsOf = (columns, rows) =>
  rows.map((cells, index) => ({
    text: '',
    reason: 'A test',
    where: `row ${index + 1}`,
    ...Object.fromEntries(cells.map((cell, position) => [columns[position], cell])),
  }));

/**
 * Assembles a small edition. `verses` maps an id to [Avestan, printed English, translator];
 * in the Avestan, " / " parts lines and ">" opens a quoted one.
 */
export const edition = (verses, { corrections = [], passages = [] } = {}) => {
  const entries = Object.entries(verses);
  const printed = entries
    .filter(([, [, text]]) => text)
    .map(([id, [, text, translator = 'darmesteter']]) => [id, { text, translator }]);
  const avestan = entries
    .filter(([, [lines]]) => lines)
    .map(([id, [lines]]) => ({
      id,
      sectionId: id.replace(/\.\d+$/, ''),
      lines: lines.split(' / ').map(toLine),
    }));
  const assembly = assemble(new Map(printed), avestan, {
    corrections: rowsOf(['verse', 'action', 'at', 'text'], corrections),
    passages: rowsOf(['avestan', 'english'], passages),
  });
  const fields = Object.fromEntries(assembly.drafts.map((draft) => [draft.id, draft.fields]));
  return { assembly, fields, english: (id) => fields[id].english };
};
