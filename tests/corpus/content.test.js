import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createGlossary, formsOfVerse } from '../../corpus/glossary.js';
import { openRepository } from '../../corpus/repository.js';
import { openDatabaseCopy } from '../support/database.js';

const database = openDatabaseCopy();
after(database.close);
const { needsFullEdition, column } = database;
const corpus = await openRepository(database);

const AVESTAN_WORDS = `Token WHERE language = 'avestan'`;
const FLOORS = [
  ['entries', 6000, 'SELECT count(*) FROM Entry'],
  ['definitions', 2000, `SELECT count(*) FROM Entry WHERE definition <> ''`],
  ['etymologies', 4000, `SELECT count(*) FROM Entry WHERE etymology <> ''`],
  ['percent of Avestan words linked', 99, `SELECT 100 * avg(entryId IS NOT NULL) FROM ${AVESTAN_WORDS}`],
  [
    'percent of Avestan words parsed',
    95,
    `SELECT 100 * avg(coalesce(parse, '') <> '') FROM ${AVESTAN_WORDS}`,
  ],
  [
    'percent of Avestan forms linked',
    97,
    `SELECT 100 * avg(linked) FROM (
      SELECT max(entryId IS NOT NULL) AS linked FROM ${AVESTAN_WORDS} GROUP BY surfaceTranslit
    )`,
  ],
];

for (const [what, floor, sql] of FLOORS) {
  test(`there are at least ${floor} ${what}`, needsFullEdition, (context) => {
    const [measured] = column(sql);
    context.diagnostic(`${measured} ${what}`);
    assert.ok(measured >= floor, `there are ${measured}`);
  });
}

test('there are seven books, each with its sections', needsFullEdition, () => {
  assert.equal(corpus.getBooks().length, 7);
  for (const { id, sectionCount } of corpus.getBooks()) {
    assert.equal(corpus.catalog.sectionsOf(id).length, sectionCount, id);
  }
});

test('every link leads to an entry', () => {
  const broken = column(`
    SELECT value FROM Entry, json_each(relatedIds)
    UNION SELECT value FROM Entry, json_each(partIds)
    UNION SELECT value FROM Collection, json_each(entryIds)
    UNION SELECT value FROM Reading, json_each(attachedIds)
    UNION SELECT entryId FROM Reading WHERE entryId IS NOT NULL
    EXCEPT SELECT id FROM Entry`);
  assert.deepEqual(broken, []);
});

test('no Pazand word is linked to an Avestan entry', needsFullEdition, (context) => {
  const links = column(`SELECT entryId FROM Token WHERE language = 'pazand'`);
  context.diagnostic(`${links.length} Pazand words`);
  assert.ok(links.length > 0);
  assert.deepEqual(links.filter(Boolean), []);
});

for (const sectionId of ['Y.28', 'Yt.13']) {
  test(`the glossary explains every word of ${sectionId}`, needsFullEdition, async () => {
    const verses = await corpus.getVerses(sectionId);
    const glossary = createGlossary(verses, await corpus.getAnalysis(sectionId));
    const explained = verses.flatMap((verse) =>
      formsOfVerse(verse.translit).map((_, position) => {
        const { form, entry, parse, isPazand } = glossary.explain(verse, position);
        if (entry) assert.ok(glossary.shortGloss(verse, position), `${form} in ${verse.id} has no gloss`);
        return { verseId: verse.id, form, entryId: entry?.id ?? null, parse, isPazand };
      }),
    );
    const stored = database.all(`
      SELECT verseId, surfaceTranslit AS form, entryId, parse, language FROM Token JOIN Verse ON id = verseId
      WHERE sectionId = '${sectionId}' ORDER BY seq, position`);
    assert.ok(stored.length > 0);
    assert.deepEqual(
      explained,
      stored.map(({ language, ...word }) => ({ ...word, isPazand: language === 'pazand' })),
    );
  });
}

const DAMAGE = [
  ['a lost entry', 'DELETE FROM Entry WHERE seq = 0', /entries and verses/],
  ['a lost verse', 'DELETE FROM Verse WHERE seq = 0', /entries and verses/],
  ['another schema version', 'PRAGMA user_version = 999', /wrong schema/],
  ['a lost search index', 'DROP TABLE Term', /wrong schema/],
  ['no table of books', 'DROP TABLE Book', /can’t be read/],
];

for (const [what, sql, message] of DAMAGE) {
  test(`a database with ${what} is refused`, async (context) => {
    const damaged = openDatabaseCopy();
    context.after(damaged.close);
    damaged.exec(sql);
    await assert.rejects(openRepository(damaged), { name: 'ContentError', message });
  });
}
