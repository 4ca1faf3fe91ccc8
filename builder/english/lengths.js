// Characters of English for one letter of Avestan: the median of each translator's verses.
const SPREAD = { darmesteter: 1.6, mills: 1.95, bartholomae: 1.5, model: 1.5 };

export const expectedLength = (letters, author) => letters * SPREAD[author];
