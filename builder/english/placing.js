// Puts a verse's own paragraphs in the stretches of its Avestan that no passage covers.

/** The stretches of a verse of `length` words that `tiles`, in order, leave uncovered. */
export const gapsBetween = (tiles, length) =>
  [0, ...tiles.map(({ end }) => end)]
    .map((start, index) => ({ start, end: tiles[index]?.start ?? length }))
    .filter(({ start, end }) => start < end);

/** Shares paragraphs out over the gaps in proportion to their lengths, as { start, english }. */
export const placeInGaps = (paragraphs, gaps) => {
  const words = gaps.flatMap(({ start, end }) => Array(end - start).fill(start));
  const total = paragraphs.reduce((sum, { text }) => sum + text.length, 0);
  let before = 0;
  return paragraphs.map((english) => {
    const middle = (before + english.text.length / 2) / total;
    before += english.text.length;
    return { start: words[Math.floor(middle * words.length)] ?? 0, english };
  });
};
