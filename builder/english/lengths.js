// Characters of English for one letter of Avestan: the median of each translator's verses.
const SPREAD = { darmesteter: 1.5, mills: 1.8, bartholomae: 1.8, model: 1.5 };

// The longer side may exceed the shorter by this share of it, and by a few words more.
const TOLERANCE = { share: 0.6, characters: 50 };

export const expectedLength = (letters, author) => letters * SPREAD[author];

export const lengthsFit = (length, letters, author) => {
  const expected = expectedLength(letters, author);
  return Math.abs(length - expected) <= TOLERANCE.characters + TOLERANCE.share * Math.min(length, expected);
};
