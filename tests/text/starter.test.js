import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { readStarter } from '../../builder/text/starter.js';

const { books, sections, verses } = readStarter();

test('the starter has Yasna 28, the great prayers and something of all seven books', () => {
  const ids = verses.map(({ id }) => id);
  const yasna28 = Array.from({ length: 13 }, (_, number) => `Y.28.${number}`);
  assert.deepEqual(ids.slice(0, 17), ['Y.27.13', 'Y.27.14', 'Y.27.15', ...yasna28, 'Y.54.1']);
  assert.ok(ids.length <= 40);
  assert.equal(books.length, 7);
  assert.deepEqual(
    [...new Set(sections.map(({ bookId }) => bookId))],
    books.map(({ id }) => id),
  );
  assert.ok(sections.every(({ textId }) => verses.some(({ sectionId }) => sectionId === textId)));
});

test('all its English is marked as model-translated', () => {
  assert.ok(verses.every(({ english, englishSource }) => english && englishSource === 'model'));
});

test('a faulty starter table stops the build with its line', (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'avesta-starter-'));
  t.after(() => rmSync(folder, { recursive: true }));
  mkdirSync(join(folder, 'starter'));
  const readWith = (lines, english) => () => {
    writeFileSync(join(folder, 'starter/lines.tsv'), `verse\tavestan\tcloses\tquoted\trubric\n${lines}`);
    writeFileSync(join(folder, 'starter/english.tsv'), `verse\tenglish\n${english}`);
    readStarter(folder);
  };
  assert.throws(readWith('Y.1.1\tqux', 'Y.1.1\tA'), /lines\.tsv:2: "qux" is not in the alphabet/);
  assert.throws(readWith('Y.1.1\tahura', ''), /lines\.tsv:2: Y\.1\.1 has no English/);
  assert.throws(readWith('', 'Y.1.1\tA'), /english\.tsv:2: Y\.1\.1 needs both/);
  assert.throws(readWith('Y.99.1\tahura', 'Y.99.1\tA'), /english\.tsv:2: there is no section Y\.99/);
  assert.throws(readWith('Y.1.1\tahura', 'Y.1.1\tA\nY.1.1\tB'), /english\.tsv:3: Y\.1\.1 is there twice/);
});
