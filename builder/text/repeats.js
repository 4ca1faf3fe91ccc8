// The source writes out every repeat of the rite. Here each stands once, with a note of its count.
import BuildError from '../BuildError.js';
import { saidTimes } from './rubrics.js';

// Copies differ from their original in spelling, so words are compared loosely and most must agree.
const LEAST_AGREEMENT = 0.75;

const looseWords = (lines) =>
  lines.flatMap(({ words }) =>
    words.flatMap(({ form }) => form.normalize('NFD').replace(/\p{M}/gu, '').split('.')),
  );

const copyOf = (line) => line.paragraphCopy || line.lineCopy;

/** The last lines of `kept` that `copy` repeats. */
const originalOf = (copy, kept) => {
  const wanted = looseWords(copy);
  let start = kept.length;
  for (let count = 0; start > 0 && count < wanted.length;) {
    const size = looseWords([kept[start - 1]]).length;
    if (count > 0 && count + size - wanted.length > wanted.length - count) break;
    count += size;
    start -= 1;
  }
  const original = kept.slice(start);
  const known = new Set(looseWords(original));
  if (wanted.filter((word) => known.has(word)).length < LEAST_AGREEMENT * wanted.length) {
    throw new BuildError(
      copy[0].where,
      'the lines are labelled as a repeat, but differ from those before them',
    );
  }
  return original;
};

const scopeOf = (original, before) => {
  const [first, last] = [original[0], original.at(-1)];
  if (first.number !== last.number) return `verses ${first.number}–${last.number} are `;
  const isWholeVerse = before?.sectionId !== first.sectionId || before.number !== first.number;
  const isOneQuotation = first.quotation !== '' && first.quotation === last.quotation;
  return original.length === 1 || isWholeVerse || isOneQuotation
    ? ''
    : `the last ${original.length} lines are `;
};

/** Notes on the last kept line how often it is said. The edition's own count comes before the copies'. */
const noteCopies = (copies, kept) => {
  const firstCopy = copies.filter(
    (line) => copyOf(line) === copyOf(copies[0]) && !(line.paragraphCopy && line.lineCopy),
  );
  const original = originalOf(firstCopy, kept);
  const stated = [...original, ...copies].findLast((line) => line.times)?.times;
  const count = stated ?? new Set(copies.map(copyOf)).size + 1;
  original.forEach((line) => (line.times = null));
  kept.at(-1).notes.push(scopeOf(original, kept.at(-original.length - 1)) + saidTimes(count));
};

/** Splits `items` wherever `together` is false for two neighbours. */
const runsOf = (items, together) =>
  items.reduce((runs, item, index) => {
    if (index > 0 && together(items[index - 1], item)) runs.at(-1).push(item);
    else runs.push([item]);
    return runs;
  }, []);

/** A prayer said once more after other words has a copy's label, but stands in its own place. */
const resumesQuotation = (line, before) =>
  !line.paragraphCopy && line.quotation !== '' && line.quotation !== before.quotation;

const dropLabelledCopies = (lines) => {
  const kept = [];
  const sameKind = (a, b) =>
    Boolean(a.paragraphCopy) === Boolean(b.paragraphCopy) && Boolean(copyOf(a)) === Boolean(copyOf(b));
  for (const run of runsOf(lines, sameKind)) {
    if (copyOf(run[0]) && !resumesQuotation(run[0], kept.at(-1))) noteCopies(run, kept);
    else kept.push(...run);
  }
  return kept;
};

const sameWords = (a, b) =>
  a.number === b.number &&
  a.words.length === b.words.length &&
  a.words.every(({ form }, index) => form === b.words[index].form);

/** A one-line prayer is repeated without a label. Two equal lines with no count are left: poetry has those. */
const dropEqualLines = (lines) =>
  runsOf(lines, sameWords).flatMap((run) => {
    if (run.length < 3 && !run[0].times) return run;
    return { ...run[0], closes: run.at(-1).closes, times: run.length > 1 ? run.length : run[0].times };
  });

export const foldRepeats = (lines) =>
  dropEqualLines(dropLabelledCopies(lines)).map((line) =>
    line.times > 1 ? { ...line, notes: [...line.notes, saidTimes(line.times)] } : line,
  );
