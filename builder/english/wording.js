// Compares two pieces of English by the pairs of words that they share.

const wordsOf = (text) =>
  text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .match(/[a-z]+/gi) ?? [];

/** Dots cut the text, so no pair spans them. */
const pairsOf = (text) =>
  text.split('…').flatMap((piece) => {
    const words = wordsOf(piece.toLowerCase());
    return words.slice(1).map((word, index) => `${words[index]} ${word}`);
  });

/** The share of `part` that `whole` also has, from 0 to 1. What `part` says twice must be there twice. */
export const shareIn = (part, whole) => {
  const unused = new Map();
  pairsOf(whole).forEach((pair) => unused.set(pair, (unused.get(pair) ?? 0) + 1));
  const pairs = pairsOf(part);
  const found = pairs.filter((pair) => unused.set(pair, (unused.get(pair) ?? 0) - 1).get(pair) >= 0);
  return pairs.length === 0 ? 0 : found.length / pairs.length;
};

// A translator words a refrain a little differently each time.
const LEAST_SHARE = 0.55;
const FEWEST_NEW_WORDS = 2;
const SHORTEST_TELLING_WORD = 5;

/** Whether `part` says something that `whole` does not. Other pairs, two new words or a new name tell. */
export const adds = (part, whole) => {
  if (shareIn(part, whole) < LEAST_SHARE) return true;
  const known = new Set(wordsOf(whole.toLowerCase()));
  const [, ...afterFirst] = wordsOf(part);
  const fresh = afterFirst.filter(
    (word) => word.length >= SHORTEST_TELLING_WORD && !known.has(word.toLowerCase()),
  );
  return fresh.length >= FEWEST_NEW_WORDS || fresh.some((word) => /^[A-Z]/.test(word));
};

/** Whether `text` says most of `wording`. */
export const says = (text, wording) => shareIn(wording, text) >= LEAST_SHARE;
