import { buildTables } from './database/tables.js';
import { writeDatabase } from './database/write.js';
import { addEnglish } from './english/index.js';
import { checkReadingsApply } from './lexicon/analyse.js';
import { readLexicon } from './lexicon/index.js';
import { readSelections } from './selections.js';
import { readText } from './text/index.js';
import { readStarter } from './text/starter.js';

const readFullText = (sources, log) => {
  log('Reading the Avestan');
  const text = readText(sources);
  log('Matching the English');
  return { ...text, verses: addEnglish(sources, text.verses) };
};

/** The tables of the full edition, or of the starter edition when `sources` is null. */
export const corpusTables = (sources, log = () => {}) => {
  const edition = sources ? 'full' : 'starter';
  log('Reading the lexicon');
  const lexicon = readLexicon();
  const text = sources ? readFullText(sources, log) : readStarter();
  if (sources) checkReadingsApply(text.verses, lexicon);

  log('Linking and indexing the words');
  const selections = readSelections({ edition, entries: lexicon.entries, verses: text.verses });
  return buildTables({ edition, text, lexicon, selections });
};

export const buildCorpus = (sources, path, log) => {
  const tables = corpusTables(sources, log);
  log?.('Writing the database');
  writeDatabase(path, tables);
  return tables.CorpusMeta[0];
};
