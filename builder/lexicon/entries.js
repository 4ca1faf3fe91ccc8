import { isWellFormed } from '../../avestan/letters.js';
import BuildError from '../BuildError.js';
import { readTables } from '../content/table.js';

const COLUMNS = [
  'id',
  'headword',
  'bartholomae',
  'airwb',
  'column',
  'period',
  'pos',
  'translations',
  'definition',
  'grammar',
  'etymology',
  'parts',
  'related',
];
const PERIODS = { old: 'Old Avestan', young: 'Young Avestan', both: 'Old and Young Avestan' };
const PARTS_OF_SPEECH = new Set(
  `noun adjective verb name pronoun numeral adverb preposition conjunction particle infinitive prefix
  interjection phrase`.split(/\s+/),
);

export const splitList = (cell, separator = ',') =>
  cell
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);

// A semicolon inside brackets belongs to its translation.
const splitTranslations = (cell) => splitList(cell, /;(?![^(]*\))/);

const faultOf = (row) => {
  if (!/^[a-z]+\d*$/.test(row.id))
    return `the id “${row.id}” must be lower-case letters, then perhaps a number`;
  if (!row.headword.replace(/-$/, '').split(' ').every(isWellFormed)) {
    return `the headword “${row.headword}” has a letter outside Hoffmann’s alphabet, or a hyphen inside`;
  }
  if (!/^\d*$/.test(row.airwb) || !/^\d*$/.test(row.column))
    return 'airwb and column must be whole numbers or empty';
  if (!Object.hasOwn(PERIODS, row.period)) return `the period “${row.period}” must be old, young or both`;
  if (!row.pos || !splitList(row.pos).every((pos) => PARTS_OF_SPEECH.has(pos))) {
    return `the part of speech “${row.pos}” must be among ${[...PARTS_OF_SPEECH].join(', ')}`;
  }
  if (splitTranslations(row.translations).length === 0) return 'the entry has no translation';
  return null;
};

const toEntry = (row) => ({
  id: row.id,
  headword: row.headword,
  bartholomae: row.bartholomae,
  airwb: row.airwb ? Number(row.airwb) : null,
  column: row.column ? Number(row.column) : null,
  period: PERIODS[row.period],
  pos: splitList(row.pos).join(', '),
  translations: splitTranslations(row.translations),
  definition: row.definition,
  grammar: row.grammar,
  etymology: row.etymology,
  partIds: splitList(row.parts),
  relatedIds: splitList(row.related),
  where: row.where,
});

export const requireEntries = (entries, ids, where) => {
  const unknown = ids.find((id) => !entries.has(id));
  if (unknown !== undefined) throw new BuildError(where, `the lexicon has no entry with the id “${unknown}”`);
  return ids;
};

// A prefix such as a- ‘un-’ is part of hundreds of words, which say nothing about it.
const linkBothWays = (entries) => {
  const links = new Map(
    [...entries.values()].map((entry) => [entry.id, [...entry.partIds, ...entry.relatedIds]]),
  );
  for (const entry of entries.values()) {
    for (const id of requireEntries(entries, [...entry.partIds, ...entry.relatedIds], entry.where)) {
      if (entries.get(id).pos !== 'prefix') links.get(id).push(entry.id);
    }
  }
  for (const entry of entries.values()) {
    entry.relatedIds = [...new Set(links.get(entry.id))].filter((id) => id !== entry.id);
  }
};

/** The lexicon, as a Map from id to entry. */
export const readEntries = (folder) => {
  const entries = new Map();
  for (const row of readTables('lexicon', COLUMNS, folder)) {
    const twin = entries.get(row.id);
    const fault = twin ? `the id “${row.id}” is already used at ${twin.where}` : faultOf(row);
    if (fault) throw new BuildError(row.where, fault);
    entries.set(row.id, toEntry(row));
  }
  linkBothWays(entries);
  return entries;
};
