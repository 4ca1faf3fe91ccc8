// The build's checks on the finished English. Each finding is mended or recorded in outliers.tsv.
import BuildError from '../BuildError.js';
import { DOTS } from './editions/typography.js';
import { letterCount } from './keys.js';
import { lengthsFit } from './lengths.js';

const MOST_LISTED = 12;

// Digits, editors' marks, a stray capital numeral, or a broken bracket of our own.
const DEBRIS = /[\d*+§&=_{}<>|]|\b[IVXL]{2,}\b|\bp\. |paragraph continues|⟦[^⟧]*(?:⟦|$)/;

const plainEnglish = (text) =>
  text
    .normalize('NFD')
    .replace(/\p{M}|[()]/gu, '')
    .toLowerCase();

/** `avestan` lists the stems of a name in plain letters; `english` lists what the translators call it. */
const readNames = (rows) =>
  rows.map(({ name, avestan, english }) => ({
    name,
    inAvestan: new RegExp(`^(?:${avestan.split(', ').join('|')})`),
    inEnglish: new RegExp(english.split(', ').join('|')),
    itself: new RegExp(`\\b${plainEnglish(name)}\\b`),
  }));

/** Borrowed passages are checked in the verse that lends them, so a verse answers for its own part. */
const nameFindings = ({ english, keys, rest, restKeys }, names) => {
  const [all, own] = [english.text, rest.text].map(plainEnglish);
  return names.flatMap(({ name, inAvestan, inEnglish, itself }) => {
    const has = (some) => some.some((key) => inAvestan.test(key));
    if (has(restKeys) && !inEnglish.test(all)) return `lacks ${name}`;
    return itself.test(own) && !has(keys) ? `adds ${name}` : [];
  });
};

/** What is wrong or unusual in one verse, in the words that outliers.tsv uses. */
const findingsOf = (draft, names) => {
  const { fields, gaps, rest, restKeys, translator } = draft;
  const flags = {
    untranslated: !fields.english || gaps.length > 0,
    surplus: restKeys.length === 0 && rest.text !== '',
    dots: rest.text.includes(DOTS),
    debris: DEBRIS.test(fields.english),
    length: !lengthsFit(rest.text.length, letterCount(restKeys), translator),
  };
  return [...Object.keys(flags).filter((flag) => flags[flag]), ...nameFindings(draft, names)];
};

/** Every finding that is not recorded, and every record that has no finding, as messages. */
export const findFaults = ({ drafts, strays }, content) => {
  const names = readNames(content.names);
  const found = new Set(
    drafts.flatMap((draft) => findingsOf(draft, names).map((finding) => `${draft.id}: ${finding}`)),
  );
  const keyOf = ({ verse, finding }) => `${verse}: ${finding}`;
  const recorded = new Set(content.outliers.filter(({ reason }) => reason).map(keyOf));
  return [
    ...strays.map((id) => `${id}: printed, but the Avestan has no such verse`),
    ...[...found].filter((finding) => !recorded.has(finding)),
    ...content.outliers
      .filter((row) => !found.has(keyOf(row)))
      .map((row) => `${row.where}: ${keyOf(row)} no longer applies`),
  ];
};

export const checkEnglish = (assembly, content) => {
  const faults = findFaults(assembly, content);
  if (faults.length === 0) return;
  const more = faults.length > MOST_LISTED ? [`and ${faults.length - MOST_LISTED} more`] : [];
  throw new BuildError(
    'content/english',
    [
      'mend these verses, or record in outliers.tsv why they are right',
      ...faults.slice(0, MOST_LISTED),
      ...more,
    ].join('\n  '),
  );
};
