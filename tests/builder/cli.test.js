import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { test } from 'node:test';
import sqlite from 'node-sqlite3-wasm';
import { readEntries } from '../../builder/lexicon/entries.js';

const CLI = resolve(import.meta.dirname, '../../builder/cli.js');

/** A temporary folder, which is also the build's only place for sources, so that nothing is downloaded. */
const workspace = (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'avesta-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const out = join(folder, 'corpus.db');
  const build = (...flags) =>
    spawnSync(process.execPath, [CLI, '--out', out, ...flags], {
      encoding: 'utf8',
      env: { ...process.env, AVESTA_SOURCES: folder },
    });
  return { folder, out, build };
};

const assertStarter = ({ status, stderr }, path) => {
  assert.equal(status, 0, stderr);
  const database = new sqlite.Database(path, { readOnly: true });
  const { edition, verses } = database.get(
    'SELECT edition, (SELECT count(*) FROM Verse) AS verses FROM CorpusMeta',
  );
  database.close();
  assert.equal(edition, 'starter');
  assert.ok(verses > 0 && verses <= 40, `${verses} verses`);
};

test('--starter builds the starter edition, with the same bytes twice', (t) => {
  const [first, second] = [workspace(t), workspace(t)].map(({ out, build }) => {
    assertStarter(build('--starter'), out);
    return readFileSync(out);
  });
  assert.ok(first.equals(second));
});

test('without sources the build makes the starter edition and says so', (t) => {
  const { out, build } = workspace(t);
  const result = build();
  assertStarter(result, out);
  assert.match(result.stderr, /Making the starter edition instead/);
});

for (const [flags, message] of [
  [['--starter', '--release'], /a release needs the full edition/],
  [['--release'], /The sources can't be reached/],
]) {
  test(`${flags.join(' ')} never gives the starter edition`, (t) => {
    const { out, build } = workspace(t);
    const { status, stderr } = build(...flags);
    assert.equal(status, 1);
    assert.match(stderr, message);
    assert.equal(existsSync(out), false);
  });
}

test('a source with wrong bytes fails by name and leaves the old database', (t) => {
  const { folder, out, build } = workspace(t);
  writeFileSync(join(folder, 'avestan.txt'), 'not the edition');
  writeFileSync(out, 'the old database');
  const { status, stderr } = build();
  assert.equal(status, 1);
  assert.match(stderr, /avestan\.txt: .*SHA-256/);
  assert.equal(readFileSync(out, 'utf8'), 'the old database');
});

const ROW = {
  id: 'za1',
  headword: 'zā-',
  bartholomae: '',
  airwb: '',
  column: '',
  period: 'both',
  pos: 'verb',
  translations: 'to go',
  definition: '',
  grammar: '',
  etymology: '',
  parts: '',
  related: '',
};

for (const [fault, cause] of [
  [{ id: 'za1' }, 'already used'],
  [{ period: 'middle' }, 'the period'],
  [{ pos: 'thing' }, 'the part of speech'],
  [{ translations: '' }, 'no translation'],
  [{ related: 'absent' }, 'no entry with the id'],
]) {
  test(`a lexicon row with ${JSON.stringify(fault)} is refused with its file and line`, (t) => {
    const { folder } = workspace(t);
    const rows = [Object.keys(ROW), Object.values(ROW), Object.values({ ...ROW, id: 'za2', ...fault })];
    mkdirSync(join(folder, 'lexicon'));
    writeFileSync(join(folder, 'lexicon/z.tsv'), rows.map((cells) => cells.join('\t')).join('\n'));
    assert.throws(() => readEntries(folder), {
      name: 'BuildError',
      message: new RegExp(`z\\.tsv:3: .*${cause}`),
    });
  });
}
