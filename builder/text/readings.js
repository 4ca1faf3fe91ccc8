// Applies content/text/readings.tsv: typing slips and wrong words.
import { isWellFormed } from '../../avestan/letters.js';
import BuildError from '../BuildError.js';

const EVERYWHERE = '*';

const wordsOf = (cell) => cell.split(' ').filter(Boolean);

/** `places` lists verse ids and section ids. Each must hold the slip, or the row is out of date. */
const versesAt = (verses, place) =>
  place === EVERYWHERE ? verses : verses.filter(({ id, sectionId }) => id === place || sectionId === place);

/** Replaces every run of `wrong` in the line, and says whether there was one. */
const replaceInLine = ({ words }, wrong, right) => {
  let found = false;
  for (let at = 0; at < words.length; at += 1) {
    if (words[at].form !== wrong[0] || !wrong.every((form, offset) => words[at + offset]?.form === form))
      continue;
    const old = words.slice(at, at + wrong.length);
    const replacement = right.map((form, index) => ({
      ...(old.find((word) => word.form === form) ?? old[index] ?? { ...old[0], flag: null }),
      form,
    }));
    words.splice(at, wrong.length, ...replacement);
    at += right.length - 1;
    found = true;
  }
  return found;
};

const applyRow = (verses, row) => {
  const [wrong, right] = [wordsOf(row.wrong), wordsOf(row.right)];
  const broken = right.find((form) => !isWellFormed(form));
  if (broken) throw new BuildError(row.where, `"${broken}" is not in the alphabet`);
  if (wrong.length === 0 || row.wrong === row.right || row.places === '') {
    throw new BuildError(row.where, 'the row needs its places, the wrong words and different right ones');
  }
  for (const place of wordsOf(row.places)) {
    let found = false;
    for (const verse of versesAt(verses, place)) {
      if (verse.lines.filter((line) => replaceInLine(line, wrong, right)).length === 0) continue;
      found = true;
      verse.lines = verse.lines.filter(({ words }) => words.length > 0);
      if (verse.lines.length === 0) throw new BuildError(row.where, `the row leaves ${verse.id} empty`);
    }
    if (!found) {
      throw new BuildError(
        row.where,
        `"${row.wrong}" is not in ${place === EVERYWHERE ? 'the text' : place}`,
      );
    }
  }
};

export const correctReadings = (verses, rows) => {
  const corrected = structuredClone(verses);
  rows.forEach((row) => applyRow(corrected, row));
  return corrected;
};
