// English that remembers who wrote each character: { text, by }, where `by` has one letter a character.
// Cutting and splicing then keep the credit right with no further bookkeeping.

const LETTER_OF = { darmesteter: 'd', mills: 'm', bartholomae: 'b', model: 'x' };
export const AUTHORS = Object.keys(LETTER_OF);
export const MODEL = 'model';
const NOBODY = ' ';

export const EMPTY = { text: '', by: '' };

/** With no author, the text is punctuation or a mended slip, and counts as its neighbour's. */
export const credited = (text, author) => ({ text, by: (LETTER_OF[author] ?? NOBODY).repeat(text.length) });

export const slice = ({ text, by }, start, end) => ({
  text: text.slice(start, end),
  by: by.slice(start, end),
});

export const join = (pieces, separator = '') => ({
  text: pieces.map(({ text }) => text).join(separator),
  by: pieces.map(({ by }) => by).join(NOBODY.repeat(separator.length)),
});

export const trim = (english) =>
  slice(english, english.text.length - english.text.trimStart().length, english.text.trimEnd().length);

export const splice = (english, [start, end], piece) =>
  join([slice(english, 0, start), piece, slice(english, end)]);

/** Removes whatever the global `pattern` matches. */
export const without = (english, pattern) =>
  [...english.text.matchAll(pattern)].reduceRight(
    (rest, { 0: found, index }) => splice(rest, [index, index + found.length], EMPTY),
    english,
  );

export const paragraphsOf = (english) =>
  [...english.text.matchAll(/.*\S.*/g)].map(({ 0: line, index }) =>
    trim(slice(english, index, index + line.length)),
  );

/** How many characters `author` wrote. */
export const lengthBy = ({ by }, author) => by.split(LETTER_OF[author]).length - 1;

/** The printed translator who wrote most of `english`, if any did. */
export const mainTranslator = (english) =>
  AUTHORS.filter((author) => author !== MODEL && lengthBy(english, author) > 0)
    .sort((a, b) => lengthBy(english, b) - lengthBy(english, a))
    .at(0);

/** The text, with each model-written stretch between `open` and `close`. No stretch crosses a paragraph. */
export const markModel = (english, open, close) =>
  paragraphsOf(english)
    .map(({ text, by }) =>
      [...by.matchAll(/x(?:[x ]*x)?|[^x]+/g)]
        .map(({ 0: run, index }) => {
          const stretch = text.slice(index, index + run.length);
          return run.startsWith(LETTER_OF[MODEL]) ? open + stretch + close : stretch;
        })
        .join(''),
    )
    .join('\n');
