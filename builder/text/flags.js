/** Whether each word of a paragraph's lines stands between square brackets that open and close in it. */
const bracketedWords = (lines) => {
  const bracketed = new Set();
  let open = null;
  for (const { words, brackets } of lines) {
    for (let at = 0; at <= words.length; at += 1) {
      for (const { sign } of brackets.filter((bracket) => bracket.at === at)) {
        if (sign === ']') open?.forEach((word) => bracketed.add(word));
        open = sign === '[' ? [] : null;
      }
      if (at < words.length) open?.push(words[at]);
    }
  }
  return bracketed;
};

/**
 * Turns the editor's marks on one paragraph's parsed lines into each word's `flag`.
 * A star that a later star answers only spans a footnote's passage, and says nothing of the word.
 */
export const flagWords = (lines) => {
  const bracketed = bracketedWords(lines);
  const lastStarredLine = lines.findLastIndex((line) => line.endsStarredPassage);
  const flagOf = (word, lineIndex) => {
    if (word.mark === '+' || word.mark === '^') return 'emended';
    return bracketed.has(word) || (word.mark === '*' && lineIndex > lastStarredLine) ? 'doubtful' : null;
  };
  return lines.map((line, index) => ({
    ...line,
    words: line.words.map((word) => ({ form: word.form, flag: flagOf(word, index) })),
  }));
};
