import { isHeading, openVolume } from './sbeParagraphs.js';
import { tidy } from './typography.js';
import { consecutiveParts, mendMisreadNumbers, range, splitVerses } from './verseNumbers.js';

// Four parts stand out of order at the head of the file. Darmesteter's Yasht XX is Geldner's 21.
const SECTIONS = [
  [2, 'Yt.10'],
  [3, 'Yt.5'],
  [4, 'Yt.8'],
  [5, 'H.2'],
  ...consecutiveParts(9, 'S', [1, 2]),
  ...consecutiveParts(11, 'Yt', [1, 2, 3, 4, 6, 7, 9, ...range(11, 19), 21]),
  [28, 'H.1'],
  [29, 'AZ'],
  [30, 'Vyt'],
  ...consecutiveParts(31, 'Ny', range(1, 5)),
];

// The Vishtasp Yasht is printed with one run of verse numbers through its eight chapters.
const VISHTASP_CHAPTER_STARTS = [1, 6, 13, 24, 34, 40, 45, 53];

const verseId = (section, number) =>
  section === 'Vyt'
    ? `Vyt.${VISHTASP_CHAPTER_STARTS.findLastIndex((start) => start <= number) + 1}.${number}`
    : `${section}.${number}`;

const dropIntroduction = (paragraphs) =>
  paragraphs.slice(paragraphs.findIndex((text) => /^[01]\./.test(text)));

/** "49 'We", "14, We" and "21 . 'Whether" have lost or moved the stop. */
const restoreStop = (paragraph) => paragraph.replace(/^(\d+)(?:,| \.)? (?=['A-Z])/, '$1. ');

const dropStrayNoteCalls = (paragraph) => paragraph.replace(/(?<=\p{L}) \d(?=[,;])/gu, '');

/** Each verse of the Sirozahs is headed with the Persian name of its day. */
const dropDayName = (text) => text.replace(/^.{3,22}\.\n/, '');

/** Darmesteter's Sirozahs, Yashts and Nyayishes of 1883, as [verse id, English]. */
export const readSbe23 = (bytes) => {
  const paragraphsOf = openVolume(bytes, 'sbe23.txt');
  return SECTIONS.flatMap(([part, section]) => {
    const paragraphs = dropIntroduction(paragraphsOf(part))
      .filter((paragraph) => !isHeading(paragraph))
      .map((paragraph) => dropStrayNoteCalls(restoreStop(paragraph)));
    return splitVerses(mendMisreadNumbers(paragraphs)).map(([number, text]) => [
      verseId(section, number),
      tidy(section.startsWith('S.') ? dropDayName(text) : text),
    ]);
  });
};
