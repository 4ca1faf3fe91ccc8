import { assemble, readEnglishContent } from './assemble.js';
import { checkEnglish } from './checks.js';
import { readEditions } from './editions/index.js';

/** The same verses, each with `english`, `englishSource` and `englishAlso`. Throws if a check fails. */
export const addEnglish = (sources, verses) => {
  const content = readEnglishContent();
  const assembly = assemble(readEditions(sources), verses, content);
  checkEnglish(assembly, content);
  return verses.map((verse, index) => ({ ...verse, ...assembly.drafts[index].fields }));
};
