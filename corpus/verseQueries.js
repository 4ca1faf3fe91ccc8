const VERSE_COLUMNS = 'id, number, translit, script, english, englishSource, annotations';
const VERSES_BETWEEN = `SELECT ${VERSE_COLUMNS} FROM Verse WHERE seq BETWEEN ? AND ? ORDER BY seq`;
const VERSE = `SELECT ${VERSE_COLUMNS} FROM Verse WHERE id = ?`;
const SNIPPETS = `
  SELECT json_group_array(json_object('id', id, 'english', substr(english, 1, 240))) AS snippets
  FROM Verse WHERE id IN (SELECT value FROM json_each(?))`;

// Everything that a tap in the section can ask for, as three JSON cells.
const ANALYSIS = `
  WITH Words AS MATERIALIZED (
    SELECT readingSeq FROM Word WHERE verseSeq BETWEEN ?1 AND ?2 ORDER BY verseSeq, position
  ), Readings AS MATERIALIZED (
    SELECT * FROM Reading
    WHERE formSeq IN (SELECT formSeq FROM Reading WHERE seq IN Words) ORDER BY count DESC, seq
  ), Linked AS MATERIALIZED (
    SELECT entryId AS id FROM Readings
    UNION SELECT value FROM Readings, json_each(attachedIds)
    UNION SELECT value ->> 'entryId' FROM Verse, json_each(annotations, '$.phrases') WHERE seq BETWEEN ?1 AND ?2
  )
  SELECT
    (SELECT json_group_array(readingSeq) FROM Words) AS words,
    (SELECT json_group_array(json_array(seq, formSeq, entryId, parse, sense, json(attachedIds), doubtful))
      FROM Readings) AS readings,
    (SELECT json_group_array(json_array(id, headword, pos, json(translations), json(partIds))) FROM Entry
      WHERE id IN (
        SELECT id FROM Linked UNION SELECT value FROM Entry, json_each(partIds) WHERE Entry.id IN Linked
      )) AS entries`;

const toVerse = ({ annotations, ...verse }) => ({
  note: '',
  rubrics: [],
  pazand: [],
  flags: [],
  phrases: [],
  modelRanges: [],
  englishAlso: [],
  ...verse,
  ...JSON.parse(annotations),
});

const toReading = ([seq, formSeq, entryId, parse, sense, attachedIds, doubtful]) => ({
  seq,
  formSeq,
  entryId,
  parse,
  sense,
  attachedIds,
  doubtful: doubtful === 1,
});

const toEntry = ([id, headword, pos, translations, partIds]) => ({
  id,
  headword,
  pos,
  translations,
  partIds,
});

export const verseQueries = (query, catalog) => {
  const rangeOf = (sectionId) => {
    const { firstSeq, verseCount } = catalog.section(sectionId);
    return [firstSeq, firstSeq + verseCount - 1];
  };

  return {
    getVerses: async (sectionId) => (await query(VERSES_BETWEEN, rangeOf(sectionId))).map(toVerse),

    getVerse: async (id) => (await query(VERSE, [id])).map(toVerse)[0] ?? null,

    /** The opening English of each verse. Unknown ids are left out. */
    getSnippets: async (ids) => JSON.parse((await query(SNIPPETS, [JSON.stringify(ids)]))[0].snippets),

    /** `words` has the reading number of each word of the section, in order. */
    getAnalysis: async (sectionId) => {
      const [{ words, readings, entries }] = await query(ANALYSIS, rangeOf(sectionId));
      return {
        words: JSON.parse(words),
        readings: JSON.parse(readings).map(toReading),
        entries: JSON.parse(entries).map(toEntry),
      };
    },
  };
};
