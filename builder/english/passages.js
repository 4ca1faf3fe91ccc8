// The rows of content/english/passages: recurring Avestan, named in one verse, with its English.
import BuildError from '../BuildError.js';
import { expand } from './anchors.js';
import { trim } from './credited.js';
import { keysOf } from './keys.js';

const indexOfRun = (keys, run, from) =>
  keys.findIndex((_, start) => start >= from && run.every((key, offset) => keys[start + offset] === key));

/** The keys of "Y.1.1", "Y.1.1: some words" or "Y.1.1: first words ~ last words". */
const findAvestan = (place, keyed, where) => {
  const [id, anchors] = place.split(': ');
  const keys = keyed.get(id)?.keys;
  if (!keys) throw new BuildError(where, `there is no verse ${id}`);
  if (!anchors) return keys;
  let end = 0;
  const [start] = anchors.split(' ~ ').map((anchor) => {
    const run = keysOf(anchor);
    const found = indexOfRun(keys, run, end);
    if (found < 0) throw new BuildError(where, `${id} has no "${anchor}"`);
    end = found + run.length;
    return found;
  });
  return keys.slice(start, end);
};

export const readPassages = (rows, keyed, own) =>
  rows.map(({ avestan, english, reason, where }) => {
    if (!reason) throw new BuildError(where, 'the row has no reason');
    return {
      keys: findAvestan(avestan, keyed, where),
      english: trim(expand(english, (id) => own.get(id), where)),
      isFormula: true,
      where,
    };
  });
