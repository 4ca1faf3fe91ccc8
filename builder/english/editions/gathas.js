import { load } from 'cheerio';
import iconv from 'iconv-lite';
import BuildError from '../../BuildError.js';
import { tidy } from './typography.js';
import { range, splitVerses } from './verseNumbers.js';

const GATHAS = [...range(28, 34), ...range(43, 51), 53];
const CHAPTER = '\uE000';
const BREAK = '\uE001';

/** The text under each heading that has an id, without Peterson's side notes and note calls. */
const readChapters = (html) => {
  const $ = load(html);
  $('td[class="note" i], sup').remove();
  $('h2').replaceWith((_, heading) => (heading.attribs.id ? `${CHAPTER}${heading.attribs.id} ` : ''));
  $('h3, h4').remove();
  $('p, br, td').before(BREAK);
  const chapters = $('body').text().replace(/\s+/g, ' ').split(CHAPTER);
  return new Map(chapters.map((text) => [text.split(' ', 1)[0], text]));
};

const dropBracketedNotes = (text) => text.replace(/ ?\[[^\]]*\]/g, '');

/** One table row of the page has lost its opening bracket, and reads as text. */
const dropBrokenTag = (text) => text.replaceAll('/TR>', '');

/** The Gathas after Bartholomae, as [verse id, English]. The rest of the page is not used. */
export const readGathas = (bytes) => {
  const chapters = readChapters(iconv.decode(bytes, 'win1252'));
  return GATHAS.flatMap((chapter) => {
    const text = chapters.get(`y${chapter}`);
    if (!text) throw new BuildError('gathas.html', `Yasna ${chapter} is missing`);
    return splitVerses(dropBracketedNotes(dropBrokenTag(text)).split(BREAK)).map(([number, english]) => [
      `Y.${chapter}.${number}`,
      tidy(english),
    ]);
  });
};
