import { isHeading, openVolume } from './sbeParagraphs.js';
import { DOTS, tidy } from './typography.js';
import { consecutiveParts, mendMisreadNumbers, range, splitVerses } from './verseNumbers.js';

const SECTIONS = consecutiveParts(8, 'Vd', range(1, 22));

/** Each chapter opens with a summary, which may have a numbered list. Verse 1 is the last "1". */
const dropSummary = (paragraphs) =>
  paragraphs.slice(paragraphs.findLastIndex((text) => /^1(?:\.| \()/.test(text)));

/** "17 (5 7)." becomes "17.": the bracket holds Spiegel's number, which the scan often damaged. */
const dropSpiegelNumber = (paragraph) =>
  paragraph
    .replace(/^(\d) (\d)(?= \()/, '$1$2')
    .replace(/^(\[?\d+(?:(?:, |-)\d+)?)\.? ?(?:[(O0][\d ,-]+\)[.,]?|0\d+\.)/, '$1.');

/** Vendidad 12.3 has only Spiegel's number left. */
const restoreLostNumber = (paragraph) => paragraph.replace(/^\(9\)\./, '3.');

/** A second verse 49 of chapter 4 belongs with the first. */
const dropSecondNumber = (paragraph) => paragraph.replace(/^\d+ \(bis\)\./, '');

const dropCitations = (text) => text.replace(/\s\(Yas(?:na|\.) [IVXL]+, \d+\)/g, '');

/** This volume cuts a formula short with "&c."; the matching knows only dots. */
const markCutFormulas = (text) => text.replace(/,?(['"’”]*) &c\./g, ` ${DOTS}$1`);

/** A prayer that follows its introduction gets a paragraph, so that it can be completed on its own. */
const setOffPrayers = (text) => text.replace(/:(?:—| )(?=‘?“(?:Yathâ ahû|The will of the Lord))/g, ':\n');

/** Darmesteter's Vendidad of 1880, as [verse id, English]. */
export const readSbe04 = (bytes) => {
  const paragraphsOf = openVolume(bytes, 'sbe04.txt');
  return SECTIONS.flatMap(([part, section]) => {
    const paragraphs = dropSummary(paragraphsOf(part))
      .filter((paragraph) => !isHeading(paragraph))
      .map((paragraph) => dropSecondNumber(restoreLostNumber(dropSpiegelNumber(paragraph))));
    return splitVerses(mendMisreadNumbers(paragraphs)).map(([number, text]) => [
      `${section}.${number}`,
      setOffPrayers(tidy(markCutFormulas(dropCitations(text)))),
    ]);
  });
};
