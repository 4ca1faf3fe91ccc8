export const DOTS = '…';

const oneKindOfDots = (text) => text.replace(/ ?\.(?: ?\.)+/g, ` ${DOTS}`).replace(/…(?=\p{L})/gu, '… ');
const oneKindOfDash = (text) => text.replace(/--/g, '—');
const spaceAfterComma = (text) => text.replace(/([,;])(?=\p{L})/gu, '$1 ');

/** The copies mix straight and curled marks, often within one pair. */
const curlQuotes = (text) =>
  text
    .replace(/(?<=['"’”]) (?=['"](?:\n|$))|(?<=^') (?=")/gmu, '')
    .replace(/(?<=^|[\s([—])['"‘“]+(?=[\p{L}[(…])/gu, (marks) => marks.replace(/'/g, '‘').replace(/"/g, '“'))
    .replace(/(?<=^|: )' (?=…)/gm, '‘')
    .replace(/'/g, '’')
    .replace(/"/g, '”');

export const tidySpaces = (text) =>
  text
    .replace(/ +/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .replace(/\( …/g, '(…')
    .replace(/(?<!…) (?=[,;:!?.](?:\s|$))/g, '')
    .trim();

/** Evens out marks and spaces. No word changes. */
export const tidy = (text) => tidySpaces(curlQuotes(spaceAfterComma(oneKindOfDash(oneKindOfDots(text)))));
