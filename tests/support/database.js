import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sqlite from 'node-sqlite3-wasm';

const BUILT_DATABASE = new URL('../../assets/corpus.db', import.meta.url);

/** Opens a private copy of the built database, because this SQLite driver locks the file that it reads. */
export const openDatabaseCopy = () => {
  const folder = mkdtempSync(join(tmpdir(), 'corpus-'));
  const file = join(folder, 'corpus.db');
  copyFileSync(BUILT_DATABASE, file);
  const database = new sqlite.Database(file);
  const { edition } = database.get('SELECT edition FROM CorpusMeta');
  return {
    getAllAsync: async (sql, parameters) => database.all(sql, parameters),
    all: (sql) => database.all(sql),
    column: (sql) => database.all(sql).map((row) => Object.values(row)[0]),
    exec: (sql) => database.exec(sql),
    /** The options of a test that cannot run on the starter edition. */
    needsFullEdition: { skip: edition === 'starter' && 'needs the full edition, and the starter was built' },
    close: () => {
      database.close();
      rmSync(folder, { recursive: true });
    },
  };
};
