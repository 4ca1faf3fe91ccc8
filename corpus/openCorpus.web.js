import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import corpusAsset from '../assets/corpus.db';
import { ContentError, OpenElsewhereError } from './errors.js';
import { openRepository } from './repository.js';

const readBundledFile = async () => {
  const response = await fetch(Asset.fromModule(corpusAsset).uri);
  if (!response.ok) throw new ContentError(`The database is missing (HTTP ${response.status})`);
  return new Uint8Array(await response.arrayBuffer());
};

// The worker claims its files in the browser's storage as it starts, even for a database in memory.
const startWorker = async () => {
  try {
    await (await openDatabaseAsync(':memory:')).closeAsync();
  } catch (cause) {
    throw /NoModificationAllowed|Access Handle/i.test(cause.message)
      ? new OpenElsewhereError(cause.message)
      : cause;
  }
};

/** In a browser the database is held in memory. The HTTP cache keeps the file, so there is no copy to go stale. */
export const openCorpus = async () => {
  const [bytes] = await Promise.all([readBundledFile(), startWorker()]);
  const database = await deserializeDatabaseAsync(bytes).catch((cause) => {
    throw new ContentError('The database can’t be opened', { cause });
  });
  return openRepository(database);
};
