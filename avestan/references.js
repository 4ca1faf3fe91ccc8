import { looseKey } from './keys.js';

// The first name of each text is the one that messages use.
const TEXT_NAMES = {
  Y: ['The Yasna', 'Ys', 'Yas', 'Yasn', 'Yacna', 'Ha', 'Gatha', 'Gathas'],
  Vr: ['The Visperad', 'Visp', 'Vsp', 'Vp', 'Vispered', 'Visparad', 'Visprad'],
  Vd: ['The Vendidad', 'V', 'Vend', 'Vid', 'Videvdad', 'Videvdat', 'Vendidad Fargard', 'Fargard'],
  Yt: ['The book of Yashts', 'Yasht', 'Yashts', 'Yst'],
  Ny: ['The Nyayish', 'Nyayesh', 'Nyaish', 'Niyayesh', 'Niyayishn'],
  G: ['The book of Gahs', 'Gah', 'Gahs', 'Geh'],
  S: ['The Sirozah', 'Siroza', 'Sir', 'Sih rozag'],
  A: ['The Afrinagan', 'Afr', 'Afringan'],
  H: ['The Hadokht Nask', 'HN', 'Hadokht'],
  Vyt: ['The Vishtasp Yasht'],
  FrW: ['The book of Fragments', 'Fragment', 'Fragments', 'Fr'],
  AZ: ['The Afrin-i Zardusht'],
  Gl: ['First prayers'],
  NkB: ['Kusti', 'Kushti prayer', 'Nirang-i Kusti'],
  SrB: ['Srosh Baj', 'Sarosh Baj'],
  Hb: ['Hoshbam'],
};

const nameKey = (name) => looseKey(name.replace(/^the /i, '').replace(/[,:;§'’]/g, ''));

// Names of hymns differ from book to book mostly in their vowels: Mihr, Meher; Srosh, Sarosh.
const consonantsOf = (name) => nameKey(name).replace(/[aeiou]/g, '');

const TEXT_OF_NAME = new Map(
  Object.entries(TEXT_NAMES).flatMap(([code, names]) =>
    [code, ...names].map((name) => [nameKey(name), code]),
  ),
);

const textOf = (section) => section.textId.split('.')[0];

/** “Y.28.1” as it is cited: “Y 28.1”. */
export const citation = (verseId) => verseId.replace('.', ' ');

export const sectionIdOfVerse = (verseId) => verseId.slice(0, verseId.lastIndexOf('.'));

/** The two halves of a title such as “Yasht 10 · Mihr Yasht, to Mithra”. */
export const titleParts = (title) => {
  const [label, name = ''] = title.split(' · ');
  return { label, name };
};

const namesOf = ({ title }) => {
  const { label, name } = titleParts(title);
  const [short, dedication = ''] = name.split(', ');
  const kind = label.replace(/ \d+$/, '');
  const divinity = dedication.match(/^to (?:the (?:star )?)?(\S+)/)?.[1];
  return [name, short, `${short} ${kind}`, ...(divinity ? [`${divinity} ${kind}`] : [])];
};

const verseIn = (section, number) => {
  if (number === undefined) return { section };
  const { verseNumbers, textId, title } = section;
  if (verseNumbers.includes(number)) return { section, verseId: `${textId}.${number}` };
  const range =
    verseNumbers.length > 1
      ? `verses ${verseNumbers[0]} to ${verseNumbers.at(-1)}`
      : `only verse ${verseNumbers[0]}`;
  return { message: `${titleParts(title).label} has ${range}` };
};

const placeInText = (code, [first, second], sections) => {
  const chapters = sections.filter((section) => section.id === section.textId && textOf(section) === code);
  if (chapters.length === 0) return null;
  if (chapters[0].id === code) return verseIn(chapters[0], second ?? first);
  if (first === undefined) return { section: chapters[0] };

  // The Vishtasp Yasht numbers its verses straight through, and is cited by verse alone.
  if (code === 'Vyt' && second === undefined && first > chapters.at(-1).number) {
    const holder = chapters.find(({ verseNumbers }) => verseNumbers.includes(first));
    if (holder) return verseIn(holder, first);
  }
  const chapter = chapters.find(({ number }) => number === first);
  if (chapter) return verseIn(chapter, second);
  return {
    message: `${TEXT_NAMES[code][0]} has chapters ${chapters[0].number} to ${chapters.at(-1).number}`,
  };
};

const placeByName = (name, numbers, sections) => {
  const named = (keyOf, wanted) =>
    sections.find((section) => namesOf(section).some((own) => keyOf(own) === keyOf(wanted)));
  const find = (wanted) =>
    named(nameKey, wanted) ??
    (/\S\s+\S/.test(wanted) && consonantsOf(wanted).length > 4 ? named(consonantsOf, wanted) : undefined);

  const whole = find(name);
  if (whole) return verseIn(whole, numbers.at(-1));
  // "Ahunavaiti Gatha 3" is the name of a section, and the Gatha's name alone means its first.
  const part = find(`${name} ${numbers[0] ?? 1}`) ?? find(`${name} Gatha ${numbers[0] ?? 1}`);
  return part ? verseIn(part, numbers[1]) : null;
};

// A name, up to two numbers, and perhaps a line letter or the end of a range.
const REFERENCE =
  /^(\D+?)[\s.,:§]*(?:(\d+)(?:(?:[\s.,:;/§]|verse|v)+(\d+))?[a-f]?(?:\s*[-–]\s*\d+|\s*ff?)?)?[\s.]*$/i;

/**
 * What a typed reference or name means: `{ section, verseId? }`, or `{ message }` with the real range,
 * or null when the text is neither.
 */
export const resolveReference = (input, sections) => {
  const text = input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  const titled = sections.find(({ title }) => title === text);
  if (titled) return { section: titled };
  const match = text
    .replace(/^\((.*)\)$/, '$1')
    .replace(/ (chapter|ch\.?) /i, ' ')
    .match(REFERENCE);
  if (!match) return null;

  const [, name, ...digits] = match;
  const numbers = digits.filter(Boolean).map(Number);
  const code = TEXT_OF_NAME.get(nameKey(name));
  // Without a number, a short abbreviation is more likely the start of a word to search for.
  if (code && (numbers.length > 0 || name.length > 4)) return placeInText(code, numbers, sections);
  return nameKey(name) ? placeByName(name, numbers, sections) : null;
};
