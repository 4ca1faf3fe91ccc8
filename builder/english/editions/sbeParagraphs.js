// In the Sacred Books of the East files every HTML tag became a line break and lost the spaces around
// it, so italic letters, note calls and page turns all cut the text. This module puts it together again.

import BuildError from '../../BuildError.js';

const PART_HEAD = /^=== (\d+) \|.*\n.*\n.*\n/m;
const ITALIC = /^(?:[‘“-]*[KG]|-g|[adeghklmnstvzDEGHKNSTZ]|[kgtd]h|ñ[gk]?|[Hh]v)$/;
const NOTE_CALL = /^\d{1,2}a?$/;
const PAGE_NUMBER = /^p\. \d+$/;
const RULE = /^_+$/;
const CONTINUES = '[paragraph continues]';
const VERSE_NUMBER = /^\[?\d+(?:[,-] ?\d+)*(?:\.| \(\d)/;
const NUMERAL = /^[IVXL]+\.$/;
const LOOK_BACK = 200;

// Whole words that, beside an italic letter, are the piece of a name.
const NAME_PIECES = new Set('a ah an are as at da das e i kar man na ni ra s ta ti tra u v va ya'.split(' '));

/** The lines of each numbered part of a file, without its running head and its footnotes. */
const splitParts = (text) => {
  const [, ...pieces] = text.replaceAll('\u00A0', ' ').split(PART_HEAD);
  const parts = new Map();
  for (let index = 0; index < pieces.length; index += 2) {
    const [body] = pieces[index + 1].split(/^Footnotes$/m);
    const lines = body.split('\n').map((line) => line.trim());
    parts.set(Number(pieces[index]), lines.filter(Boolean));
  }
  return parts;
};

/** Words that stand whole, between two spaces, somewhere in the text. */
const wholeWords = (text) => new Set(text.match(/(?<= )[a-z]+(?=[,;.!]? )/g));

const isWord = (piece, words) => words.has(piece) && !NAME_PIECES.has(piece);
const firstWord = (line) => line.match(/^\p{L}*/u)[0];
const lastWord = (text) => text.slice(text.search(/\S*$/));

const italicStartsWord = (before, letter, words) =>
  /[,;:.!?)]['’]?$/.test(before) ||
  (/^[‘“]*[A-MO-Z]/.test(letter) && !/\p{Lu}$/u.test(before)) ||
  isWord(lastWord(before), words);

const italicEndsWord = (before, after, words) =>
  !/^[A-Z]$/.test(lastWord(before)) &&
  (isWord(firstWord(after), words) ||
    (/^\p{Lu}/u.test(after) && /[a-z]$/.test(before)) ||
    /^(?:[[&\d]|\((?!k\))|\. \.)/.test(after));

const closesUp = (before, after) =>
  /^(?:[,;:!?)\]]|-\p{L}|\.(?! \. \.)|['"’”](?: ?['"’”])*(?:$|[,;:.\])]| \p{L}))/u.test(after) ||
  /(?:[([‘“-]|(?:^|\s)['"]+)$/.test(before);

const endsSentence = (text) => /[.!?:;][)\]'"’” ]*$/.test(text);

/** Capitals alone, or a section numeral such as "II a." */
export const isHeading = (text) => /^[^a-z]*[A-Z]{2}[^a-z]*$|^[IVXL]+ ?[a-z]?\.?$/.test(text);

/** How a line joins the text before it: with nothing, a space or a new paragraph. */
const joint = (before, line, { afterItalic, afterCall, continues }, words) => {
  if (VERSE_NUMBER.test(line) || NUMERAL.test(line)) return '\n';
  if (closesUp(before, line)) return '';
  if (ITALIC.test(line) && /^[‘“]/.test(line)) return '\n';
  if (ITALIC.test(line)) return !afterItalic && italicStartsWord(before, line, words) ? ' ' : '';
  if (afterItalic) return italicEndsWord(before, line, words) ? ' ' : '';
  if (continues) return ' ';
  if (isHeading(line) || isHeading(before.slice(before.lastIndexOf('\n') + 1))) return '\n';
  if (/^[a-z]|^\. \./.test(line)) return ' ';
  return endsSentence(before) || (!afterCall && (/^['‘]/.test(line) || before.endsWith(','))) ? '\n' : ' ';
};

/** A verse number that carries a note call is left alone on its line, and looks like a call itself. */
const isLoneVerseNumber = ([line, call = '', rest = '']) =>
  /^\d+(?:-\d+)?$/.test(line) && NOTE_CALL.test(call) && /^(?:\.$|\. [^.]|\(\d)/.test(rest);

const joinLines = (lines, words) => {
  let text = '';
  let state = {};
  lines.forEach((line, index) => {
    if (PAGE_NUMBER.test(line) || RULE.test(line)) return;
    if (line === CONTINUES) {
      state = { ...state, continues: true };
    } else if (isLoneVerseNumber(lines.slice(index, index + 3))) {
      text += `\n${line}`;
      state = {};
    } else if (NOTE_CALL.test(line)) {
      state = { afterCall: true };
    } else {
      text += (text ? joint(text.slice(-LOOK_BACK), line, state, words) : '') + line;
      state = { afterItalic: ITALIC.test(line) };
    }
  });
  return text.split('\n').filter(Boolean);
};

/** Opens a volume. The result gives the paragraphs of the part with a given number. */
export const openVolume = (bytes, file) => {
  const text = bytes.toString('utf8').normalize('NFC');
  const parts = splitParts(text);
  const words = wholeWords(text);
  return (number) => {
    if (!parts.has(number)) throw new BuildError(file, `part ${number} is missing`);
    return joinLines(parts.get(number), words);
  };
};
