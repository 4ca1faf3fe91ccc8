import { fromScript, hasScript } from './script.js';

const BASE_LETTERS = { ə: 'e', ǝ: 'e', ϑ: 'th', θ: 'th', δ: 'd', γ: 'g', ŋ: 'n', β: 'w', ᵛ: 'v' };
const SPECIAL_LETTER = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');
const HYPHENS_AND_DOTS = /[-\u2010-\u2015.·•\u2E30\u2E31\u{10B39}-\u{10B3F}]/gu;
// Direction marks, soft hyphens and zero-width spaces come along with pasted text.
const INVISIBLE = /\p{Cf}/gu;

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
  [/q/g, 'xv'],
  [/kh/g, 'x'],
  [/[vw]/g, 'u'],
  [/y/g, 'i'],
  [/ng?u*h/g, 'nh'],
  [/([szcgdt])h+/g, '$1'],
  [/ng/g, 'n'],
  [/(\p{L})\1+/gu, '$1'],
  [/xu/g, 'hu'],
  [/ao(?=[ns]|$| )/g, 'a'],
  [/an(?=[tszxfhru]|$| )/g, 'a'],
  [/re(?=[^aeiou ])/g, 'r'],
];

/** A key that scholarly, older and popular spellings of a word share: xšaϑra, xšaθra, khshathra. */
export const looseKey = (text) =>
  LOOSE_RULES.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), normalize(text));

/** The words of running text in any script, each as a key. Hyphens and dots part them. */
export const wordsOf = (text) => withoutDiacritics(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** Whether the text has Avestan script or the diacritics of its transliteration. */
export const looksAvestan = (text) =>
  hasScript(text) || withoutDiacritics(text) !== lowerTranslit(text).normalize('NFD');
