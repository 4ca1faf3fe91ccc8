import { createCatalog } from './catalog.js';
import { dictionarySearch } from './dictionarySearch.js';
import { entryQueries } from './entryQueries.js';
import { ContentError } from './errors.js';
import { SCHEMA_VERSION } from './format.js';
import { textSearch } from './textSearch.js';
import { verseQueries } from './verseQueries.js';

const TABLES =
  `Book Section Verse Token Entry EntrySearch Form Reading Word Occurrence Term Collection DailyPool
  CorpusMeta`.split(/\s+/);

const OPENING = `
  SELECT CorpusMeta.*,
    (SELECT user_version FROM pragma_user_version) AS schemaVersion,
    (SELECT json_group_array(name) FROM sqlite_schema) AS tables,
    (SELECT count(*) FROM Entry) AS entries,
    (SELECT count(*) FROM Verse) AS verses,
    (SELECT json_group_array(json_object(
      'id', id, 'order', "order", 'title', title, 'description', description, 'sectionCount', sectionCount
    )) FROM (SELECT * FROM Book ORDER BY "order")) AS books,
    (SELECT json_group_array(json_object(
      'id', id, 'bookId', bookId, 'number', number, 'title', title, 'verseCount', verseCount, 'textId', textId,
      'firstSeq', firstSeq, 'verseNumbers', json(verseNumbers)
    )) FROM (SELECT * FROM Section ORDER BY seq)) AS sections
  FROM CorpusMeta`;

const COLLECTIONS = 'SELECT id, title, description, entryIds FROM Collection ORDER BY "order"';
const DAILY_POOL = 'SELECT itemIds FROM DailyPool WHERE kind = ?';

// Android's expo-sqlite is reported to crash when queries on one database overlap.
const oneAtATime = (database) => {
  let previous = Promise.resolve();
  return (sql, parameters = []) => {
    const result = previous.then(() => database.getAllAsync(sql, parameters));
    previous = result.catch(() => {});
    return result;
  };
};

const readCatalog = async (query) => {
  const [row] = await query(OPENING).catch((cause) => {
    throw new ContentError('The database can’t be read', { cause });
  });
  if (row?.schemaVersion !== SCHEMA_VERSION || !TABLES.every((table) => row.tables.includes(`"${table}"`))) {
    throw new ContentError('The database has the wrong schema');
  }
  const { version, edition, entryCount, verseCount } = row;
  if (row.entries !== entryCount || row.verses !== verseCount) {
    throw new ContentError('The database does not have the entries and verses that it should');
  }
  const meta = { version, edition, entryCount, verseCount };
  return createCatalog({ meta, books: JSON.parse(row.books), sections: JSON.parse(row.sections) });
};

/** Checks an open database, and gives every question that the app asks of it. */
export const openRepository = async (database) => {
  const query = oneAtATime(database);
  const catalog = await readCatalog(query);
  return {
    catalog,
    getBooks: () => catalog.books,
    ...verseQueries(query, catalog),
    ...entryQueries(query),
    ...dictionarySearch(query),
    ...textSearch(query),
    getCollections: async () =>
      (await query(COLLECTIONS)).map((collection) => ({
        ...collection,
        entryIds: JSON.parse(collection.entryIds),
      })),
    getDailyPool: async (kind) => JSON.parse((await query(DAILY_POOL, [kind]))[0].itemIds),
  };
};
