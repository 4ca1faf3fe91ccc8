import { isHeading, openVolume } from './sbeParagraphs.js';
import { DOTS, tidy } from './typography.js';
import { consecutiveParts, range, splitVerses } from './verseNumbers.js';

// Mills's Gathas (parts 7 to 23) are not used: the edition takes those from Bartholomae.
const SECTIONS = [
  ...consecutiveParts(24, 'Y', [...range(1, 27), ...range(35, 42), 52, ...range(54, 72)]),
  ...consecutiveParts(79, 'Vr', range(1, 23)),
  ...consecutiveParts(102, 'A', [3, 2, 4]),
  ...consecutiveParts(105, 'G', range(1, 5)),
  ...consecutiveParts(110, 'FrW', range(1, 9)),
];

// Chapters of a single verse, printed without a number.
const UNNUMBERED = new Set(['Vr.6', 'Vr.17', 'Vr.22', 'FrW.6']);

const CROSS_REFERENCES = [
  /\((?:See|For Y\.|= Y\.|G\. I|Sp\.|4, 5 are)[^)]*\)\.?/g,
  /\(The (?:Yê|Ahuna|Ahem|Ashem)[^)]*(?:follows?|&c)\.\)/g,
  /\d+(?:, \d+)? = (?:Y|Yt|Visp)\. [IVX]+, [\d, -]+\./g,
  /\d\. Y\. [IVX, ]+[\d-]+\./g,
  /8-1[01],?(?: see verses 2-5\.| (?=\s|$))/g,
  /^The YêNhê hâtãm\.$/gm,
  /\(Introduction\.\)/g,
];

const dropCrossReferences = (text) => CROSS_REFERENCES.reduce((rest, form) => rest.replace(form, ''), text);

const dropIntroduction = (paragraphs) =>
  paragraphs.slice(paragraphs.findIndex((text) => /^1[.-]/.test(text)));

/** The note call on the first number of Yasna 10 has run into it. */
const mendFirstNumber = (paragraph) => paragraph.replace(/^11\.(?= Let the Demon)/, '1.');

/** Mills cuts a repeated formula short with a dash or "&c."; the matching knows only dots. */
const markCutFormulas = (text) =>
  text.replace(/—\.|(?<=the Best), &c\./g, ` ${DOTS}\n`).replace(/—,/g, ` ${DOTS},`);

const dropNoteMarks = (text) => text.replace(/\*| \+/g, '');

/** The small capital of "Yênhê" came through as a full one. */
const lowerSmallCapital = (text) => text.replace(/êN/g, 'ên');

/** Mills's Yasna, Visperad, Afrinagans, Gahs and Fragments of 1887, as [verse id, English]. */
export const readSbe31 = (bytes) => {
  const paragraphsOf = openVolume(bytes, 'sbe31.txt');
  return SECTIONS.flatMap(([part, section]) => {
    const all = paragraphsOf(part)
      .filter((text) => !isHeading(text))
      .map(mendFirstNumber);
    const paragraphs = UNNUMBERED.has(section) ? ['1.', ...all] : dropIntroduction(all);
    return splitVerses([dropCrossReferences(paragraphs.join('\n'))]).map(([number, text]) => [
      `${section}.${number}`,
      tidy(lowerSmallCapital(dropNoteMarks(markCutFormulas(text)))),
    ]);
  });
};
