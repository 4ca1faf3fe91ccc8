// A printed verse number is "4." or "(4)", or a run such as "18, 19." or "1-17."; it may stand mid-paragraph.
const NUMBER = /(?<=^|\s)(\[?)(?:(\d+)(?:(?:-|, )(\d+))?\.|\((\d+)\.?\))(?=\s|$)/g;
const OPENING_NUMBER = /^(\[?)\d+(?=\.)/;

const openingNumber = (paragraph) => Number(paragraph.match(/^\[?(\d+)(?=[.,-])/)?.[1] ?? NaN);

/** The scan misread some numbers ("413" for 43). One between n - 1 and n + 1 can only be n. */
export const mendMisreadNumbers = (paragraphs) => {
  const numbered = paragraphs
    .map((paragraph, index) => ({ index, number: openingNumber(paragraph) }))
    .filter(({ number }) => !Number.isNaN(number));
  const mended = [...paragraphs];
  numbered.slice(1, -1).forEach(({ index }, position) => {
    const before = numbered[position].number;
    if (numbered[position + 2].number === before + 2) {
      mended[index] = mended[index].replace(OPENING_NUMBER, `$1${before + 1}`);
    }
  });
  return mended;
};

/**
 * Cuts paragraphs into verses, as [number, text]. Text before the first number is left out.
 * A run of numbers gives all its text to the first; rows in content/english divide it.
 */
export const splitVerses = (paragraphs) => {
  const [, ...pieces] = paragraphs.join('\n').split(NUMBER);
  const verses = [];
  for (let index = 0; index < pieces.length; index += 5) {
    const [bracket, first, , inner, text] = pieces.slice(index, index + 5);
    verses.push([Number(first ?? inner), bracket + text.trim()]);
  }
  return verses;
};

export const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Pairs the parts from `firstPart` on with the sections `book.number`. */
export const consecutiveParts = (firstPart, book, numbers) =>
  numbers.map((number, index) => [firstPart + index, `${book}.${number}`]);
