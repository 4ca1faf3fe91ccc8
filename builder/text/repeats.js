// The source writes out every repeat of the rite. Here each stands once, with a note of its count.
import BuildError from '../BuildError.js';
import { saidTimes } from './rubrics.js';

// Copies differ from their original in spelling, so words are compared loosely and most must agree.
const LEAST_AGREEMENT = 0.75;
const LONG_PRAYER_WORDS = 60;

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
  Object.assign(kept.at(-1), { times: count, scope: scopeOf(original, kept.at(-original.length - 1)) });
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

const sameVerse = (a, b) => a.sectionId === b.sectionId && a.number === b.number;

const sameQuotation = (a, b) => sameVerse(a, b) && a.quotation !== '' && a.quotation === b.quotation;

const keyOf = (lines) => looseWords(lines).join(' ');

/** A prayer said three times and then four times more is said seven times, unless the speaker changes. */
const addUpQuotations = (lines) =>
  runsOf(
    runsOf(lines, sameQuotation),
    (a, b) => a[0].quotation && sameVerse(a[0], b[0]) && b[0].notes.length === 0 && keyOf(a) === keyOf(b),
  ).flatMap(([first, ...others]) => {
    if (others.length === 0) return first;
    const times = [first, ...others].reduce((sum, quotation) => sum + (quotation.at(-1).times ?? 1), 0);
    return first.with(-1, { ...first.at(-1), times });
  });

/** A long run of quoted prayers that a verse prescribes again and again is shown the first time only. */
const dropRecurringPrayers = (verse) => {
  const kept = [];
  const shown = new Set();
  for (const run of runsOf(verse, (a, b) => Boolean(a.quotation) === Boolean(b.quotation))) {
    const isLong = run[0].quotation !== '' && looseWords(run).length >= LONG_PRAYER_WORDS;
    if (isLong && shown.has(keyOf(run))) kept.at(-1).notes.push('the same prayers follow');
    else kept.push(...run);
    if (isLong) shown.add(keyOf(run));
  }
  return kept;
};

export const foldRepeats = (lines) =>
  runsOf(addUpQuotations(dropEqualLines(dropLabelledCopies(lines))), sameVerse)
    .flatMap(dropRecurringPrayers)
    .map((line) =>
      line.times > 1 ? { ...line, notes: [...line.notes, (line.scope ?? '') + saidTimes(line.times)] } : line,
    );
