import { chmodSync, mkdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import sqlite from 'node-sqlite3-wasm';
import { SCHEMA_VERSION } from '../../corpus/format.js';

const SCHEMA = readFileSync(join(import.meta.dirname, 'schema.sql'), 'utf8');

const toCell = (value) => (value !== null && typeof value === 'object' ? JSON.stringify(value) : value);

const insertRows = (database, table, rows) => {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const insert = database.prepare(
    `INSERT INTO ${table} (${columns.map((column) => `"${column}"`)}) VALUES (${columns.map(() => '?')})`,
  );
  try {
    for (const row of rows) insert.run(columns.map((column) => toCell(row[column])));
  } finally {
    insert.finalize();
  }
};

/** Writes the database beside `path` and then moves it there, so that a failure leaves the last good one. */
export const writeDatabase = (path, tables) => {
  mkdirSync(dirname(path), { recursive: true });
  const draft = `${path}.${process.pid}.draft`;
  const database = new sqlite.Database(':memory:');
  try {
    database.exec(`PRAGMA page_size = 16384; PRAGMA user_version = ${SCHEMA_VERSION}; BEGIN; ${SCHEMA}`);
    Object.entries(tables).forEach(([table, rows]) => insertRows(database, table, rows));
    database.exec('COMMIT');
    database.run('VACUUM INTO ?', [draft]);
    chmodSync(draft, 0o644);
    renameSync(draft, path);
  } finally {
    database.close();
    rmSync(draft, { force: true });
  }
};
