import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LETTERS } from '../../avestan/letters.js';
import { fromScript, headwordToScript, toScript } from '../../avestan/script.js';
import { openDatabaseCopy } from '../support/database.js';

const database = openDatabaseCopy();
after(database.close);

test('each letter is the Unicode character of its name', () => {
  assert.equal(new Set(LETTERS).size, 54);
  assert.equal(toScript('ahura'), '\u{10B00}\u{10B35}\u{10B0E}\u{10B2D}\u{10B00}');
  assert.equal(toScript('šš́ṣ̌'), '\u{10B31}\u{10B33}\u{10B34}');
  assert.equal(toScript('xx́xᵛ'), '\u{10B11}\u{10B12}\u{10B13}');
});

test('a sign outside the alphabet is refused', () => {
  assert.throws(() => toScript('aqa'), /“q” in “aqa” is not an Avestan letter/);
});

test('every form turns to script and back', () => {
  const forms = database.all('SELECT form, script FROM Form');
  assert.ok(forms.length > 0);
  for (const { form, script } of forms) {
    assert.equal(toScript(form), script);
    assert.equal(fromScript(script), form);
  }
});

test('every headword turns to script and back', () => {
  for (const { headword, headwordScript } of database.all('SELECT headword, headwordScript FROM Entry')) {
    assert.equal(headwordToScript(headword), headwordScript);
    assert.equal(fromScript(headwordScript), headword.replace(/-$/, ''));
  }
});

test('the script of every verse has the letters of its transliteration', () => {
  const lettersOf = (text) => text.replace(/[\s.\u{10B39}-\u{10B3F}]/gu, '');
  for (const { id, script, translit } of database.all('SELECT id, script, translit FROM Verse')) {
    assert.equal(lettersOf(fromScript(script)), lettersOf(translit), id);
  }
});
