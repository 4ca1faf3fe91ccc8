import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { resolveReference } from '../../avestan/references.js';
import { openRepository } from '../../corpus/repository.js';
import { openDatabaseCopy } from '../support/database.js';

const database = openDatabaseCopy();
after(database.close);
const { needsFullEdition } = database;
const corpus = await openRepository(database);

const resolve = (query) => resolveReference(query, corpus.catalog.sections);

// The query, the headword, and the lowest place that it may take.
const HEADWORDS = [
  ['ahura', 'ahura-', 1],
  ['  AHURA ', 'ahura-', 1],
  ['ahura.', 'ahura-', 1],
  ['ahura-', 'ahura-', 1],
  ['𐬀𐬵𐬎𐬭𐬀⸱', 'ahura-', 1],
  ['aṣ̌a', 'aṣ̌a-', 1],
  ['asha', 'aṣ̌a-', 3],
  ['zarathushtra', 'zaraϑuštra-', 1],
  ['zaraθuštra', 'zaraϑuštra-', 1],
  ['khshathra', 'xšaϑra-', 3],
  ['khvarenah', 'xᵛarənah-', 3],
  ['xwarenah', 'xᵛarənah-', 3],
  ['fravashi', 'frauuaṣ̌i-', 3],
  ['mainyu', 'mainiiu-', 3],
  ['daeva', 'daēuua-', 3],
  ['spenta', 'spəṇta-', 1],
  ['sp\u01DDnta', 'spəṇta-', 1],
  ['ahurahe', 'ahura-', 3],
  ['yazamaide', 'yaz-', 3],
  ['ashem', 'aṣ̌a-', 3],
  ['water', 'āp-', 3],
  ['waters', 'āp-', 3],
];

for (const [query, headword, place] of HEADWORDS) {
  test(`“${query}” finds ${headword} in the first ${place}`, needsFullEdition, async () => {
    for (const spelling of [query, query.normalize('NFD')]) {
      const { results } = await corpus.searchDictionary(spelling);
      const leading = results.slice(0, place).map((entry) => entry.headword);
      assert.ok(leading.includes(headword), `found ${leading.join(', ')}`);
    }
  });
}

for (const query of ['%', '_', 'ahur%', 'ah_ra', '"', "x' OR 1=1 --", '\\']) {
  test(`${query} is searched as plain text`, async () => {
    assert.deepEqual((await corpus.searchDictionary(query)).results, []);
    assert.deepEqual(await corpus.searchText(query), []);
  });
}

test('a headword is found in plain, upper-case, composed, decomposed and script spelling', async () => {
  const entries = database.all('SELECT id, headword, headwordScript, normHead FROM Entry');
  const isFound = async ({ id, headword, headwordScript, normHead }) => {
    const spellings = [
      normHead,
      headword.toUpperCase(),
      headword.normalize('NFC'),
      headword.normalize('NFD'),
      headwordScript,
    ];
    for (const spelling of spellings) {
      const { results } = await corpus.searchDictionary(spelling);
      assert.ok(
        results.some((entry) => entry.id === id),
        `${spelling} does not find ${headword}`,
      );
    }
  };
  await fc.assert(fc.asyncProperty(fc.constantFrom(...entries), isFound), { seed: 28, numRuns: 150 });
});

const REFERENCES = [
  ['Y 28.1', 'Y.28.1'],
  ['yasna 28:1', 'Y.28.1'],
  ['Yt. 10, 4', 'Yt.10.4'],
  ['V. 2. 22', 'Vd.2.22'],
  ['Videvdad 2.22', 'Vd.2.22'],
  ['Mihr Yasht 4', 'Yt.10.4'],
];

for (const [query, verseId] of REFERENCES) {
  test(`“${query}” means ${verseId}`, needsFullEdition, () => {
    assert.equal(resolve(query)?.verseId, verseId);
  });
}

test('a chapter that does not exist is answered with the real range', needsFullEdition, () => {
  assert.deepEqual(resolve('Y 99.1'), { message: 'The Yasna has chapters 0 to 72' });
});

const PHRASES = [
  ['ashem vohu', 'Y.27.14', 'aṣ̌əm vohū'],
  ['wide pastures', 'Yt.10.1', 'wide pastures'],
];

for (const [query, verseId, marked] of PHRASES) {
  test(`“${query}” is found and marked in ${verseId}`, needsFullEdition, async () => {
    const matches = await corpus.getMatches(await corpus.searchText(query));
    assert.equal(matches.find((match) => match.verseId === verseId)?.excerpt.match, marked);
  });
}
