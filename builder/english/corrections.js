// Applies the rows of content/english/corrections to the printed translations.
import BuildError from '../BuildError.js';
import { expand, findStretch, hasAnchor } from './anchors.js';
import { EMPTY, credited, join, slice, splice, trim } from './credited.js';

const ACTIONS = ['renumber', 'start', 'replace'];

const append = (first, second) =>
  join(
    [trim(first), trim(second)].filter(({ text }) => text),
    '\n',
  );

/** All at once, so that a run of verses can shift by one. */
const renumber = (printed, rows) => {
  const moved = new Set(rows.map(({ at }) => at));
  const texts = new Map([...printed].filter(([id]) => !moved.has(id)));
  for (const { verse, at, where } of rows) {
    if (!printed.has(at)) throw new BuildError(where, `no verse is printed as ${at}`);
    texts.set(verse, append(texts.get(verse) ?? EMPTY, printed.get(at)));
  }
  return texts;
};

/** The verse starts at its anchor, which stands in the verse itself or in the one before. */
const moveStart = (texts, { verse, at, where }, previousId) => {
  if (!previousId) throw new BuildError(where, `${verse} is the first verse`);
  const [previous, own] = [texts.get(previousId) ?? EMPTY, texts.get(verse) ?? EMPTY];
  if (hasAnchor(previous.text, at.split(' ~ ')[0])) {
    const [cut] = findStretch(previous.text, at, where);
    texts.set(previousId, trim(slice(previous, 0, cut)));
    texts.set(verse, append(slice(previous, cut), own));
  } else {
    const [cut] = findStretch(own.text, at, where);
    if (cut === 0) throw new BuildError(where, `${verse} already starts there`);
    texts.set(previousId, append(previous, slice(own, 0, cut)));
    texts.set(verse, slice(own, cut));
  }
};

/** What is added at either end is set off by a space, which a cell of a table cannot end with. */
const replace = (english, { at, text, where }, englishOf) => {
  const piece = expand(text, englishOf, where);
  const spaced = { '^': [piece, EMPTY], $: [EMPTY, piece] }[at] ?? [piece];
  const changed = trim(splice(english, findStretch(english.text, at, where), join(spaced, ' ')));
  if (changed.text === english.text) throw new BuildError(where, 'the row changes nothing');
  return changed;
};

/** A row takes from other verses as their own rows leave them, whatever the order of the files. */
const replaceAll = (texts, rows) => {
  const done = new Map();
  const underWay = new Set();
  const corrected = (id) => {
    if (done.has(id)) return done.get(id);
    underWay.add(id);
    const english = rows
      .filter(({ verse }) => verse === id)
      .reduce(
        (current, row) =>
          replace(current, row, (source) => {
            if (source === id) return current;
            if (underWay.has(source))
              throw new BuildError(row.where, `${id} and ${source} take from each other`);
            return corrected(source);
          }),
        texts.get(id) ?? EMPTY,
      );
    underWay.delete(id);
    done.set(id, english);
    return english;
  };
  const ids = new Set([...texts.keys(), ...rows.map(({ verse }) => verse)]);
  return new Map([...ids].map((id) => [id, corrected(id)]));
};

const checkRow = ({ verse, action, reason, where }, isKnown) => {
  if (!isKnown(verse)) throw new BuildError(where, `there is no verse ${verse}`);
  if (!ACTIONS.includes(action))
    throw new BuildError(where, `the action must be one of ${ACTIONS.join(', ')}`);
  if (!reason) throw new BuildError(where, 'the row has no reason');
};

/** Each verse's own English, before refrains are completed: id → credited text. */
export const correct = (printed, rows, verseIds) => {
  const positions = new Map(verseIds.map((id, index) => [id, index]));
  rows.forEach((row) => checkRow(row, (id) => positions.has(id) || printed.has(id)));
  const rowsTo = (action) => rows.filter((row) => row.action === action);

  const asPrinted = new Map(
    [...printed].map(([id, { text, translator }]) => [id, credited(text, translator)]),
  );
  const texts = renumber(asPrinted, rowsTo('renumber'));
  rowsTo('start').forEach((row) => moveStart(texts, row, verseIds[positions.get(row.verse) - 1]));
  return replaceAll(texts, rowsTo('replace'));
};
