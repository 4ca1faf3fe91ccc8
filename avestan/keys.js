import { stemmer } from 'stemmer';
import { fromScript, hasScript } from './script.js';

const BASE_LETTERS = { ə: 'e', ǝ: 'e', ϑ: 'th', θ: 'th', δ: 'd', γ: 'g', ŋ: 'n', β: 'w', ᵛ: 'v' };
const SPECIAL_LETTER = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');
const HYPHENS_AND_DOTS = /[-\u2010-\u2015.·•\u2E30\u2E31\u{10B39}-\u{10B3F}]/gu;
// Direction marks, soft hyphens and zero-width spaces come along with pasted text.
const INVISIBLE = /\p{Cf}/gu;
const IRREGULAR_PLURALS = new Map(
  Object.entries({
    men: 'man',
    women: 'woman',
    children: 'child',
    oxen: 'ox',
    feet: 'foot',
    teeth: 'tooth',
    wives: 'wife',
    wolves: 'wolf',
    thieves: 'thief',
    knives: 'knife',
    calves: 'calf',
  }),
);

const lowerTranslit = (text) => fromScript(text).replace(INVISIBLE, '').toLowerCase();

const withoutDiacritics = (text) =>
  lowerTranslit(text)
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(SPECIAL_LETTER, (letter) => BASE_LETTERS[letter]);

const withoutSeparators = (text) => text.replace(HYPHENS_AND_DOTS, '').replace(/\s+/g, ' ').trim();

/** The key of a headword or a query: lower case, base letters, no hyphens or dots. */
export const normalize = (text) => withoutSeparators(withoutDiacritics(text));

/** Like `normalize`, but with the diacritics kept, to tell aṣ̌a from asa. */
export const exactSpelling = (text) =>
  withoutSeparators(lowerTranslit(text).normalize('NFC').replace(/θ/g, 'ϑ').replace(/ǝ/g, 'ə'));

// Each rule merges spellings that editions and prayer books use for one sound. Their order matters.
const LOOSE_RULES = [
  [/ /g, ''],
  [/q/g, 'xv'],
  [/kh/g, 'x'],
  [/[vw]/g, 'u'],
  [/y/g, 'i'],
  [/ng?u*h/g, 'nh'],
  [/([szcgdt])h+/g, '$1'],
  [/ng/g, 'n'],
  [/(\p{L})\1+/gu, '$1'],
  [/xu/g, 'hu'],
  [/ao(?=[ns]|$)/g, 'a'],
  [/an(?=[tszxfhru]|$)/g, 'a'],
  [/re(?=[^aeiou])/g, 'r'],
];

/** A key that scholarly, older and popular spellings of a word share: xšaϑra, xšaθra, khshathra. */
export const looseKey = (text) =>
  LOOSE_RULES.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), normalize(text));

/** The key of an English gloss or query. Punctuation parts its words; any other sign stays as typed. */
export const glossKey = (text) =>
  withoutDiacritics(text)
    .replace(HYPHENS_AND_DOTS, ' ')
    .replace(/[‘’]/g, "'")
    .replace(/[\s,;:()?!/]+/g, ' ')
    .trim();

/** The words of running text in any script, as regex matches. The members of a compound count singly. */
export const matchWords = (text) => [...text.matchAll(/[\p{L}\p{M}\p{N}%_\\]+/gu)];

export const wordsOf = (text) => matchWords(text.replace(INVISIBLE, '')).map(([word]) => word);

/** The key that an English word shares with its plural and its simple endings. */
export const englishStem = (word) => {
  const key = normalize(word);
  return stemmer(IRREGULAR_PLURALS.get(key) ?? key);
};

/** Whether the text has Avestan script or the diacritics of its transliteration. */
export const looksAvestan = (text) =>
  hasScript(text) || withoutDiacritics(text) !== lowerTranslit(text).normalize('NFD');
