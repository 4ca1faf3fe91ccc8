// Hoffmann's transliteration, in the order of the Unicode block that starts at U+10B00.
const ALPHABET =
  'a ā å ā̊ ą ą̇ ə ə̄ e ē o ō i ī u ū k x x́ xᵛ g ġ γ c j t ϑ d δ t̰ p f b β ŋ ŋ́ ŋᵛ n ń ṇ m m̨ ẏ y v r l s z š ž š́ ṣ̌ h';
const FIRST_CODE_POINT = 0x10b00;

export const LETTERS = ALPHABET.normalize('NFC').split(' ');

export const SCRIPT_OF_LETTER = new Map(
  LETTERS.map((letter, index) => [letter, String.fromCodePoint(FIRST_CODE_POINT + index)]),
);

/** Joins the members of a compound: vouru.gaoiiaoitīm. */
export const JOINER = '.';

const LETTER_WITH_MARKS = /\P{M}[\p{M}ᵛ]*/gu;

/** Splits NFC text into letters, each with its diacritics. */
export const splitLetters = (text) => text.match(LETTER_WITH_MARKS) ?? [];

/** Whether `form` is one word of the alphabet's letters, with joiners only between them. */
export const isWellFormed = (form) =>
  form
    .split(JOINER)
    .every((member) => member !== '' && splitLetters(member).every((letter) => SCRIPT_OF_LETTER.has(letter)));
