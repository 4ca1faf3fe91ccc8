import { assemble, readEnglishContent } from './assemble.js';
import { readEditions } from './editions/index.js';
import { DOTS } from './editions/typography.js';

/** The same verses, each with `english`, `englishSource` and `englishAlso`. */
export const addEnglish = (sources, verses) => {
  const { drafts } = assemble(readEditions(sources), verses, readEnglishContent());
  return verses.map((verse, index) => {
    const { fields } = drafts[index];
    return { ...verse, ...fields, english: fields.english || DOTS };
  });
};
