import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { readEditions } from '../../builder/english/editions/index.js';
import { addEnglish } from '../../builder/english/index.js';
import { readText } from '../../builder/text/index.js';
import { sourcesOnDisk } from '../support/sources.js';

describe('the English of the whole corpus', { skip: !sourcesOnDisk && 'the sources are not on disk' }, () => {
  let verses;
  const english = (id) => verses.find((verse) => verse.id === id).english;
  const idsWhere = (isWrong) => verses.filter(isWrong).map(({ id }) => id);

  // This also runs the build's checks of names, lengths, dots and debris.
  before(() => (verses = addEnglish(sourcesOnDisk, readText(sourcesOnDisk).verses)));

  test('every verse has English and a credit', () => {
    const credit = /^(?:model|(?:darmesteter|mills|bartholomae)(?:\+model)?)$/;
    assert.deepEqual(
      idsWhere((verse) => !/\p{L}/u.test(verse.english) || !credit.test(verse.englishSource)),
      [],
    );
  });

  test('at least nine verses in ten are wholly from print', () => {
    assert.ok(idsWhere(({ englishSource }) => englishSource.includes('model')).length <= verses.length / 10);
  });

  test('brackets mark model-written words in mixed verses, and only there', () => {
    assert.deepEqual(
      idsWhere((verse) => verse.english.includes('⟦') !== verse.englishSource.endsWith('+model')),
      [],
    );
    assert.deepEqual(
      idsWhere((verse) => /[⟦⟧]/.test(verse.english.replace(/⟦[^⟦⟧\n]+⟧/g, ''))),
      [],
    );
  });

  test('no verse has stray spaces or empty paragraphs', () => {
    assert.deepEqual(
      idsWhere((verse) => /^\s|\s$|\s\s/.test(verse.english)),
      [],
    );
  });

  test("the stanzas of the Gathas are Bartholomae's, with only the lost last clause of Y 50.7 added", () => {
    const stanzas = [...readEditions(sourcesOnDisk)].filter(
      ([, { translator }]) => translator === 'bartholomae',
    );
    assert.equal(stanzas.length, 238);
    const byId = new Map(verses.map((verse) => [verse.id, verse]));
    assert.deepEqual(
      stanzas
        .filter(([id]) => byId.get(id).englishSource !== 'bartholomae' || byId.get(id).englishAlso.length > 0)
        .map(([id]) => id),
      ['Y.50.7'],
    );
  });

  test('a chapter printed as a cross-reference has the English of its parallel', () => {
    assert.equal(english('Y.72.2'), english('Y.61.2'));
    assert.equal(english('Y.64.3'), english('Y.50.7'));
  });

  for (const [id, wanted, unwanted] of [
    ['Yt.10.9', /unto Mithra.*\n[^]*males and females/, /…/],
    ['Yt.17.31', /Ashi/, /Kista/],
    ['Yt.19.54', /cannot be forcibly seized/, /kingly/],
    ['Yt.12.13', /Vouru-baresti/, /garesti/],
    ['Yt.12.14', /Vouru-garesti/, /baresti/],
    ['Yt.12.18', /^‘Whether thou/, /Arezahi/],
    ['Yt.10.34', /unto Mithra/, /…/],
    ['Yt.21.1', /Vanant/, /Haoma,? the golden/],
    ['Vr.18.0', /Ustavaiti/, /Ahunavaiti/],
    ['Vd.1.2', /^The first of/, /second/],
    ['Vd.7.14', /leather/, /woven/],
    ['Vd.15.43', /\p{L}/u, /413/],
  ]) {
    test(`${id} has its own English`, () => {
      assert.match(english(id), wanted);
      assert.doesNotMatch(english(id), unwanted);
    });
  }
});
