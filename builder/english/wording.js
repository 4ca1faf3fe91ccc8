// Compares two pieces of English by the pairs of words that they share.

const wordsOf = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .match(/[a-z]+/g) ?? [];

/** Dots cut the text, so no pair spans them. */
const pairsOf = (text) =>
  text.split('…').flatMap((piece) => {
    const words = wordsOf(piece);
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
