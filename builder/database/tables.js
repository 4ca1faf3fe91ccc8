import { createHash } from 'node:crypto';
import { analyseVerses } from '../lexicon/analyse.js';
import { entryTables } from './entryTables.js';
import { termTable } from './termTable.js';
import { textTables } from './textTables.js';
import { wordTables } from './wordTables.js';

/** Every row of the database, by table name. */
export const buildTables = ({ edition, text, lexicon, selections }) => {
  const verses = analyseVerses(text.verses, lexicon);
  const tables = {
    ...textTables({ ...text, verses }),
    ...wordTables(verses, lexicon.forms),
    ...entryTables(lexicon.entries, verses),
    Collection: selections.collections,
    DailyPool: selections.dailyPools,
  };
  tables.Term = termTable(verses, tables.Verse, lexicon.entries);

  const hash = createHash('sha256');
  Object.values(tables).forEach((rows) => hash.update(JSON.stringify(rows)));
  const version = hash.digest('hex').slice(0, 10);
  return {
    CorpusMeta: [{ version, edition, entryCount: lexicon.entries.size, verseCount: verses.length }],
    ...tables,
  };
};
