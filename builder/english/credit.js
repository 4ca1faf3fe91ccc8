import { AUTHORS, MODEL, lengthBy, mainTranslator, markModel } from './credited.js';
import { tidySpaces } from './editions/typography.js';

/** The fields of a finished verse. It is credited first to the translator of its `own` printed words. */
export const creditVerse = (english, own) => {
  const authors = AUTHORS.filter((author) => lengthBy(english, author) > 0);
  const main = [mainTranslator(own), mainTranslator(english)].find((author) => authors.includes(author));
  if (!main) return { english: tidySpaces(english.text), englishSource: MODEL, englishAlso: [] };
  return {
    english: tidySpaces(markModel(english, '⟦', '⟧')),
    englishSource: authors.includes(MODEL) ? `${main}+${MODEL}` : main,
    englishAlso: authors.filter((author) => author !== main && author !== MODEL),
  };
};
