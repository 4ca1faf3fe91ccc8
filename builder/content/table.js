import { readFileSync, readdirSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { parse } from 'csv-parse/sync';
import BuildError from '../BuildError.js';

export const CONTENT_FOLDER = resolve(import.meta.dirname, '../../content');

const tidy = (cell) => cell.normalize('NFC').replace(/\s+/g, ' ').trim();

const parseRecords = (path, name) => {
  try {
    return parse(readFileSync(path), {
      delimiter: '\t',
      record_delimiter: ['\r\n', '\n', '\r'],
      bom: true,
      info: true,
      relax_quotes: true,
      relax_column_count: true,
    });
  } catch (error) {
    throw new BuildError(error.lines ? `${name}:${error.lines}` : name, error.message);
  }
};

/**
 * Reads a tab-separated file whose header names `columns`, in any order.
 * Each row also has `where`, its file and line, for error messages.
 */
export const readTable = (file, columns, folder = CONTENT_FOLDER) => {
  const path = resolve(folder, file);
  const name = relative(process.cwd(), path);
  const [header, ...rows] = parseRecords(path, name)
    .map(({ record, info }) => ({ cells: record.map(tidy), where: `${name}:${info.lines}` }))
    .filter(({ cells }) => cells.some(Boolean));

  const titles = header?.cells.map((title) => title.toLowerCase()) ?? [];
  const missing = columns.filter((column) => !titles.includes(column));
  if (missing.length > 0) {
    throw new BuildError(
      header?.where ?? name,
      `the header lacks ${missing.join(', ')}. It must be the first row, with tabs between the columns`,
    );
  }

  return rows.map(({ cells, where }) => {
    if (cells.some((cell) => cell.includes('\uFFFD'))) {
      throw new BuildError(where, 'the row has a damaged letter. Save the file as UTF-8');
    }
    if (cells.some((cell, index) => cell && !titles[index])) {
      throw new BuildError(where, 'the row has more cells than the header');
    }
    const values = columns.map((column) => [column, cells[titles.indexOf(column)] ?? '']);
    return { ...Object.fromEntries(values), where };
  });
};

/** Reads every .tsv file of a subfolder as one table, in the order of their names. */
export const readTables = (subfolder, columns, folder = CONTENT_FOLDER) =>
  readdirSync(join(folder, subfolder))
    .filter((file) => file.endsWith('.tsv') && !/^[.~]/.test(file))
    .sort()
    .flatMap((file) => readTable(join(subfolder, file), columns, folder));
