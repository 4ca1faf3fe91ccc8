import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import corpusAsset from '../assets/corpus.db';
import { ContentError } from './errors.js';
import { openRepository } from './repository.js';

const isWhole = (file, asset) => file.exists && file.md5 === asset.hash;

const copyBundledFile = async (asset, copy) => {
  // Android unpacks the asset into the cache first, so this can fail for want of room as well.
  const { localUri } = await asset.downloadAsync().catch((cause) => {
    throw /ENOSPC|no space/i.test(cause.message)
      ? cause
      : new ContentError('The database is not bundled', { cause });
  });
  const bundled = new File(localUri);
  if (!isWhole(bundled, asset)) throw new ContentError('The bundled database is missing or damaged');
  await bundled.copy(copy);
  if (!isWhole(copy, asset)) throw new Error('The database could not be copied');
};

/**
 * Opens the copy of the bundled database. The copy is named and checked by the asset's hash, so an older,
 * half-finished or damaged one is removed and made again.
 */
export const openCorpus = async () => {
  const asset = Asset.fromModule(corpusAsset);
  const folder = new Directory(Paths.document, 'corpus');
  const copy = new File(folder, `${asset.hash}.db`);
  if (!isWhole(copy, asset)) {
    if (folder.exists) folder.delete();
    folder.create();
    await copyBundledFile(asset, copy);
  }

  const database = await openDatabaseAsync(copy.name, {}, folder.uri);
  try {
    return await openRepository(database);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
};
