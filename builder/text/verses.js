import BuildError from '../BuildError.js';

export const makeVerse = (sectionId, number, lines, note = '') => ({
  id: `${sectionId}.${number}`,
  sectionId,
  number,
  note,
  lines,
});

/** "Yt.10.4" → ['Yt.10', 4] */
export const splitVerseId = (id, where) => {
  const [, sectionId, number] = id.match(/^(.+)\.(\d+)$/) ?? [];
  if (!sectionId) throw new BuildError(where, `"${id}" is not a verse id`);
  return [sectionId, Number(number)];
};

export const lineText = (line) => line.words.map(({ form }) => form).join(' ');

/** Gathers neighbouring lines of one number into a verse. */
export const gatherVerses = (lines) => {
  const verses = [];
  for (const { sectionId, number, words, closes, notes, quotation } of lines) {
    const last = verses.at(-1);
    if (last?.sectionId !== sectionId || last.number !== number)
      verses.push(makeVerse(sectionId, number, []));
    verses
      .at(-1)
      .lines.push({ words, closes, rubric: [...new Set(notes)].join('; '), quoted: quotation !== '' });
  }
  return verses;
};

/**
 * Fails unless the verses of every section count up by one. A section starts at 0 or 1 unless its row in
 * sections.tsv gives another `first`.
 */
export const checkNumbering = (verses, sections) => {
  const numbers = new Map(sections.map(({ textId }) => [textId, []]));
  for (const { id, sectionId, number } of verses) {
    if (!numbers.has(sectionId)) throw new BuildError(id, 'its section is not in content/text/sections.tsv');
    numbers.get(sectionId).push(number);
  }
  for (const { textId, first, where } of sections) {
    const found = numbers.get(textId);
    if (found.length === 0) throw new BuildError(where, `${textId} has no verses`);
    const start = first ? Number(first) : Math.min(found[0], 1);
    const wrong = found.findIndex((number, index) => number !== start + index);
    if (wrong >= 0) {
      throw new BuildError(`${textId}.${found[wrong]}`, `the verse stands where ${start + wrong} is due`);
    }
  }
};
