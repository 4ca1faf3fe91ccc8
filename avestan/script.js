import { JOINER, SCRIPT_OF_LETTER, splitLetters } from './letters.js';

export const WORD_DOT = '\u2E31';
export const CLOSING_MARK = '\u{10B3B}';

const SCRIPT_OF = new Map([...SCRIPT_OF_LETTER, [JOINER, WORD_DOT], [' ', ' ']]);
const LETTER_OF = new Map([...SCRIPT_OF].map(([letter, script]) => [script, letter]));

export const hasScript = (text) => /[\u{10B00}-\u{10B3F}]/u.test(text);

export const toScript = (translit) =>
  splitLetters(translit)
    .map((letter) => {
      if (!SCRIPT_OF.has(letter)) throw new Error(`“${letter}” in “${translit}” is not an Avestan letter`);
      return SCRIPT_OF.get(letter);
    })
    .join('');

/** Transliterates the script in `text` and leaves everything else as it is. */
export const fromScript = (text) => Array.from(text, (sign) => LETTER_OF.get(sign) ?? sign).join('');

// The font has no hyphen, and a stem's hyphen is a dictionary convention, not a letter.
export const headwordToScript = (headword) => toScript(headword.replace(/-$/, ''));

/** A word of a line as it is written, with the dot that follows it or the mark that ends its clause. */
export const writtenWord = (script, endsClause) => script + (endsClause ? CLOSING_MARK : WORD_DOT);
