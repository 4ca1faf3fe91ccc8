// Covers the Avestan of a verse with passages whose English is known. Every word of a passage must be
// there, so a refrain that names another divinity never matches.
import { consonants, isVariant } from './keys.js';

const OPENING_LENGTH = 3;
const SHORT_PASSAGE = 5;

// A tiling is chosen by cost: above all cover the words, then with few passages, closely spelled.
const COST = { uncoveredWord: 20, passage: 1, variant: 0.2 };

const opening = (keys, start) => consonants(keys.slice(start, start + 4).join('')).slice(0, OPENING_LENGTH);

/** Passages, each with `keys`, made ready to be found by their first consonants. */
export const indexPassages = (passages) => {
  const index = new Map();
  for (const passage of passages) {
    const head = opening(passage.keys, 0);
    if (!index.has(head)) index.set(head, []);
    index.get(head).push(passage);
  }
  return index;
};

/** Where `wanted` ends if it stands in `keys` at `start`, and how many words are spelled otherwise. */
export const matchAt = (keys, start, wanted) => {
  let [here, there, variants] = [start, 0, 0];
  while (there < wanted.length) {
    const [a, b] = [keys[here], wanted[there]];
    if (a === undefined) return null;
    if (a !== b) {
      variants += 1;
      if (here + 1 < keys.length && a + keys[here + 1] === b) here += 1;
      else if (there + 1 < wanted.length && a === b + wanted[there + 1]) there += 1;
      else if (!isVariant(a, b)) return null;
    }
    here += 1;
    there += 1;
  }
  return wanted.length < SHORT_PASSAGE && variants > 1 ? null : { end: here, variants };
};

/**
 * The cheapest tiling, as tiles { start, end, passage } in order.
 * `costOf(passage)` adds the caller's preference; Infinity rules a passage out.
 */
export const tile = (keys, index, costOf = () => 0) => {
  const best = Array(keys.length + 1).fill({ cost: 0, tiles: [] });
  for (let start = keys.length - 1; start >= 0; start -= 1) {
    best[start] = { cost: best[start + 1].cost + COST.uncoveredWord, tiles: best[start + 1].tiles };
    for (const passage of index.get(opening(keys, start)) ?? []) {
      const match = matchAt(keys, start, passage.keys);
      if (!match) continue;
      const rest = best[match.end];
      const cost = rest.cost + COST.passage + COST.variant * match.variants + costOf(passage);
      if (cost < best[start].cost)
        best[start] = { cost, tiles: [{ start, end: match.end, passage }, ...rest.tiles] };
    }
  }
  return best[0].tiles;
};
