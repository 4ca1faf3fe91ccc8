import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { after, test } from 'node:test';
import { openSync } from 'fontkit';
import { CLOSING_MARK, WORD_DOT } from '../../avestan/script.js';
import { openDatabaseCopy } from '../support/database.js';

const database = openDatabaseCopy();
after(database.close);

// Node cannot import the module that loads the fonts, so its list of files is read from its text.
const FONTS_MODULE = new URL('../../theme/fonts.js', import.meta.url);
const fontFiles = [...readFileSync(FONTS_MODULE, 'utf8').matchAll(/'(\S+\.ttf)'/g)].map(([, file]) => file);
const fontsNamed = (name) =>
  fontFiles
    .filter((file) => file.includes(name))
    .map((file) => openSync(createRequire(FONTS_MODULE).resolve(file)));

const SCRIPT_COLUMNS = { Verse: 'script', Form: 'script', Entry: 'headwordScript' };
const LATIN_COLUMNS = {
  Verse: 'translit, english, annotations',
  Entry: 'headword, pos, translations, definition, grammar, etymology, period, bartholomae',
  Reading: 'parse, sense',
  Book: 'title, description',
  Section: 'title',
  Collection: 'title, description',
};

const textOf = (columns) =>
  Object.entries(columns)
    .flatMap(([table, names]) => database.all(`SELECT ${names} FROM ${table}`).flatMap(Object.values))
    .join('');

const missingFrom = (font, text) =>
  [...new Set(text)]
    .filter((sign) => sign !== '\n' && !font.hasGlyphForCodePoint(sign.codePointAt(0)))
    .map((sign) => `${sign} U+${sign.codePointAt(0).toString(16)}`);

test('the Avestan font has every character of the script, and its punctuation', () => {
  const [font] = fontsNamed('Avestan');
  assert.deepEqual(missingFrom(font, `${textOf(SCRIPT_COLUMNS)}${WORD_DOT}${CLOSING_MARK}\u{10B39}`), []);
});

test('each Gentium face has every character of the transliteration, the English and the entries', () => {
  const fonts = fontsNamed('Gentium');
  const text = textOf(LATIN_COLUMNS);
  assert.ok(fonts.length > 0);
  for (const font of fonts) assert.deepEqual(missingFrom(font, text), []);
});
