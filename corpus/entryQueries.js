import { excerpt } from './excerpt.js';

const ENTRY = 'SELECT * FROM Entry WHERE id = ?';
const ENTRIES_BY_ID = `
  SELECT Entry.id, headword, headwordScript, pos, translations ->> 0 AS gloss
  FROM json_each(?) AS wanted JOIN Entry ON Entry.id = wanted.value ORDER BY wanted.key`;
const FORMS = `
  SELECT json_group_array(json_object('form', form, 'parse', parse, 'count', count)) AS forms FROM (
    SELECT form, parse, sum(count) AS count FROM Reading JOIN Form ON Form.seq = formSeq
    WHERE entryId = ? AND count > 0 GROUP BY form, parse ORDER BY 3 DESC, form
  )`;
const OCCURRENCES = `
  SELECT seq, id, translit, position
  FROM (SELECT verseSeq, position FROM Occurrence WHERE entrySeq = ? ORDER BY verseSeq LIMIT ? OFFSET ?)
  JOIN Verse ON seq = verseSeq ORDER BY seq`;

const toEntry = (row) => ({
  ...row,
  translations: JSON.parse(row.translations),
  relatedIds: JSON.parse(row.relatedIds),
  partIds: JSON.parse(row.partIds),
});

const toOccurrence = ({ seq, id, translit, position }) => ({
  seq,
  verseId: id,
  position,
  excerpt: excerpt(translit, [...translit.matchAll(/\S+/g)], position),
});

export const entryQueries = (query) => ({
  getEntry: async (id) => (await query(ENTRY, [id])).map(toEntry)[0] ?? null,

  /** What a list shows of each entry, in the order asked. Unknown ids are left out. */
  getEntriesById: (ids) => query(ENTRIES_BY_ID, [JSON.stringify(ids)]),

  getForms: async (entry) => JSON.parse((await query(FORMS, [entry.id]))[0].forms),

  getOccurrences: async (entry, limit, offset = 0) =>
    (await query(OCCURRENCES, [entry.seq, limit, offset])).map(toOccurrence),
});
