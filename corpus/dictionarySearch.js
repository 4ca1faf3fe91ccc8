import { looseKey } from '../avestan/keys.js';
import { languagesFor, nearSpellings, rankEntries } from './ranking.js';

// One JSON cell crosses from SQLite to JavaScript many times faster than thousands of rows.
const INDEX = `
  SELECT json_group_array(json_array(seq, id, headword, pos, gloss, normHead, looseHeads, normEnglish, englishStems)) AS rows
  FROM (
    SELECT seq, id, headword, pos, translations ->> 0 AS gloss, Entry.normHead, looseHeads, normEnglish, englishStems
    FROM Entry JOIN EntrySearch USING (seq) ORDER BY wordCount DESC, seq
  )`;

const FORMS = `
  SELECT form, entryId, parse, count FROM Form JOIN Reading ON formSeq = Form.seq
  WHERE looseKey = ? AND entryId IS NOT NULL`;

const toRow = ([seq, id, headword, pos, gloss, normHead, looseHeads, normEnglish, englishStems]) => ({
  seq,
  id,
  headword,
  pos,
  gloss,
  normHead,
  looseHeads,
  normEnglish,
  englishStems,
  spelling: headword.replace(/[-.]/g, ''),
});

/** Dictionary search and browsing. No SQL index serves a substring, so the keys are read once and kept. */
export const dictionarySearch = (query) => {
  let index;
  const loadIndex = async () => (index ??= JSON.parse((await query(INDEX))[0].rows).map(toRow));

  const searchDictionary = async (text, mode) => {
    const languages = languagesFor(text, mode);
    const rows = await loadIndex();
    const readings = languages.avestan ? await query(FORMS, [looseKey(text)]) : [];
    const ranked = rankEntries(rows, readings, text, languages);
    return { ...ranked, suggestions: ranked.total === 0 ? nearSpellings(rows, text) : [] };
  };

  return {
    searchDictionary,
    searchAvestan: (text) => searchDictionary(text, 'avestan'),
    searchEnglish: (text) => searchDictionary(text, 'english'),
    getHeadwords: async () => [...(await loadIndex())].sort((a, b) => a.seq - b.seq),
  };
};
