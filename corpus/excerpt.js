const WORDS_BEFORE = 5;
const WORDS_AFTER = 8;

/**
 * A stretch of `text` around some of its words. `words` are regex matches in the text, and the match is
 * `count` of them from `first`.
 */
export const excerpt = (text, words, first, count = 1) => {
  const endOf = (at) => words[at].index + words[at][0].length;
  const last = Math.min(first + count, words.length) - 1;
  const from = first - WORDS_BEFORE;
  const to = last + WORDS_AFTER;
  const slice = (start, end) => text.slice(start, end).replace(/\s+/g, ' ');
  return {
    before: from > 0 ? `… ${slice(words[from].index, words[first].index)}` : slice(0, words[first].index),
    match: slice(words[first].index, endOf(last)),
    after: to < words.length - 1 ? `${slice(endOf(last), endOf(to))} …` : slice(endOf(last)),
  };
};
