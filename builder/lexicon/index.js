import { readEntries } from './entries.js';
import { readForms, readPazandGlosses } from './forms.js';
import { readPhrases } from './phrases.js';
import { readVerseReadings } from './readings.js';

export const readLexicon = (folder) => {
  const entries = readEntries(folder);
  return {
    entries,
    forms: readForms(entries, folder),
    pazandGlosses: readPazandGlosses(folder),
    phrases: readPhrases(entries, folder),
    verseReadings: readVerseReadings(entries, folder),
  };
};
