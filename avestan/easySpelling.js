import { splitLetters } from './letters.js';

const EASY_LETTERS = {
  ā̊: 'ao',
  ə: 'e',
  ə̄: 'e',
  x: 'kh',
  x́: 'kh',
  xᵛ: 'khv',
  γ: 'gh',
  c: 'ch',
  ϑ: 'th',
  δ: 'dh',
  β: 'w',
  ŋ: 'ng',
  ŋ́: 'ng',
  ŋᵛ: 'ngu',
  š: 'sh',
  š́: 'sh',
  ṣ̌: 'sh',
  ž: 'zh',
  '.': '-',
};

/** The spelling of prayer books: aṣ̌əm vohū becomes ashem vohu. */
export const easySpelling = (form) =>
  splitLetters(
    form
      .replace(/ii/g, 'y')
      .replace(/uu/g, 'v')
      // The nasal vowel is heard as an n before a consonant that is not itself nasal.
      .replace(/ą̇?(?=[ϑsšṣzxfhr])/gu, 'an'),
  )
    .map((letter) => EASY_LETTERS[letter] ?? letter.normalize('NFD')[0])
    .join('');
