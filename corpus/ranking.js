import { distance } from 'fastest-levenshtein';
import { englishStem, exactSpelling, glossKey, looksAvestan, looseKey, normalize } from '../avestan/keys.js';

export const MAX_RESULTS = 200;
export const MAX_QUERY_LENGTH = 200;
const MAX_SUGGESTIONS = 6;

// The order of results. Each language keeps its own order when the two are merged.
const TIERS = [
  'headword',
  'gloss',
  'glossInflected',
  'headwordStart',
  'headwordPart',
  'looseHeadword',
  'form',
  'glossWord',
  'glossWordInflected',
  'looseStart',
  'glossPart',
  'loosePart',
];
const TIER = Object.fromEntries(TIERS.map((name, rank) => [name, rank]));
const NO_MATCH = TIERS.length;

/** Which languages a query searches. With no `mode`, script or diacritics mean Avestan alone. */
export const languagesFor = (query, mode) => ({
  avestan: mode !== 'english',
  english: mode ? mode === 'english' : !looksAvestan(query),
});

const avestanTier = (query, forms) => {
  const key = normalize(query);
  const loose = looseKey(query);
  if (!key) return () => NO_MATCH;
  const [looseWhole, looseStart] = [`| ${loose} |`, `| ${loose}`];
  return ({ id, normHead, looseHeads }) => {
    const at = normHead.indexOf(key);
    if (at > 0) return TIER.headwordPart;
    if (at === 0) return normHead.length === key.length ? TIER.headword : TIER.headwordStart;
    const isLoose = looseHeads.includes(loose) && !loose.includes('|');
    if (isLoose && looseHeads.includes(looseWhole)) return TIER.looseHeadword;
    if (forms.has(id)) return TIER.form;
    if (!isLoose) return NO_MATCH;
    return looseHeads.includes(looseStart) ? TIER.looseStart : TIER.loosePart;
  };
};

const englishTier = (query) => {
  const key = glossKey(query);
  if (!key || key.includes('|')) return () => NO_MATCH;
  const stem = key.split(' ').map(englishStem).join(' ');
  const [whole, word, stemWord] = [`| ${key} |`, ` ${key} `, ` ${stem} `];
  // A stem may have lost a letter of the plain word: hors(e), bodi for body.
  const plainWords = [stem, `${stem}e`, stem.replace(/i$/, 'y')].map((plain) => `| ${plain} |`);
  const isInflected = stem !== key && !plainWords.includes(whole);
  return ({ normEnglish, englishStems }) => {
    const hasKey = normEnglish.includes(key);
    if (hasKey && normEnglish.includes(whole)) return TIER.gloss;
    const hasStem = englishStems.includes(stemWord);
    if (hasStem && isInflected && plainWords.some((plain) => normEnglish.includes(plain)))
      return TIER.glossInflected;
    if (hasKey && normEnglish.includes(word)) return TIER.glossWord;
    if (hasStem) return TIER.glossWordInflected;
    return hasKey ? TIER.glossPart : NO_MATCH;
  };
};

/** For each entry, the attested form that is nearest to what was typed, with its parses. */
const formsByEntry = (readings, typed, key) => {
  const closeness = ({ form }) => Number(exactSpelling(form) === typed) + Number(normalize(form) === key);
  const forms = new Map();
  for (const reading of [...readings].sort((a, b) => closeness(b) - closeness(a) || b.count - a.count)) {
    if (!forms.has(reading.entryId))
      forms.set(reading.entryId, { form: reading.form, parses: [], rank: forms.size });
    const { form, parses } = forms.get(reading.entryId);
    if (form === reading.form && reading.parse && !parses.includes(reading.parse)) parses.push(reading.parse);
  }
  return forms;
};

/**
 * Ranks `rows`, the search index with the commonest word first. `readings` are those of the forms that share
 * the query's loose key. A result has `inflection` when it was found as an inflected form.
 */
export const rankEntries = (rows, readings, query, languages) => {
  const typed = exactSpelling(query);
  const forms = formsByEntry(readings, typed, normalize(query));
  const inAvestan = languages.avestan ? avestanTier(query, forms) : () => NO_MATCH;
  const inEnglish = languages.english ? englishTier(query) : () => NO_MATCH;

  const tiers = TIERS.map(() => []);
  for (const row of rows) tiers[Math.min(inAvestan(row), inEnglish(row))]?.push(row);
  tiers[TIER.form].sort((a, b) => forms.get(a.id).rank - forms.get(b.id).rank);

  const toResult = (row) => {
    const inflection = forms.get(row.id);
    const isInflected = inflection && looseKey(inflection.form) !== looseKey(row.headword);
    return isInflected ? { ...row, inflection } : row;
  };
  const results = [];
  tiers.forEach((tier, rank) => {
    if (results.length >= MAX_RESULTS) return;
    const asTyped = (row) => TIERS[rank].startsWith('headword') && row.spelling.includes(typed);
    const ordered = [...tier.filter(asTyped), ...tier.filter((row) => !asTyped(row))];
    results.push(...ordered.slice(0, MAX_RESULTS - results.length).map(toResult));
  });

  const [likeliestId] = forms.keys();
  const likeliest = likeliestId && rows.find(({ id }) => id === likeliestId);
  return {
    results,
    total: tiers.reduce((sum, tier) => sum + tier.length, 0),
    // A short form such as tē is part of hundreds of headwords, which all rank before it.
    inflected: likeliest ? { ...likeliest, inflection: forms.get(likeliestId) } : null,
  };
};

/** Entries whose headword or gloss is a slip or two away from the query. */
export const nearSpellings = (rows, query) => {
  const [loose, english] = [looseKey(query), glossKey(query)];
  if (loose.length < 3) return [];
  const limit = loose.length > 6 ? 2 : 1;
  const gap = (key, other) => (Math.abs(key.length - other.length) > limit ? Infinity : distance(key, other));
  const first = (joined) => joined.slice(2, joined.indexOf(' |'));
  return rows
    .map((row) => ({
      row,
      slips: Math.min(gap(loose, first(row.looseHeads)), gap(english, first(row.normEnglish))),
    }))
    .filter(({ slips }) => slips <= limit)
    .sort((a, b) => a.slips - b.slips)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ row }) => row);
};
