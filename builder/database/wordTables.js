import { looseKey } from '../../avestan/keys.js';
import { toScript } from '../../avestan/script.js';

const numbered = (rows, key, create) => {
  if (!rows.has(key)) rows.set(key, { seq: rows.size, ...create() });
  return rows.get(key);
};

/** The Form, Reading and Word tables: each distinct form and analysis is stored once. */
export const wordTables = (verses, knownForms) => {
  const forms = new Map();
  const readings = new Map();

  const readingRow = (form, language, { entryId, parse, sense, attachedIds, doubtful }) => {
    const formSeq = numbered(forms, `${form} ${language}`, () => ({
      form,
      script: toScript(form),
      language,
      looseKey: looseKey(form),
    })).seq;
    const fields = { formSeq, entryId, parse: parse || null, sense, attachedIds, doubtful: Number(doubtful) };
    return numbered(readings, JSON.stringify(fields), () => ({ ...fields, count: 0 }));
  };

  const Word = verses.flatMap(({ words }, verseSeq) =>
    words.map(({ form, language, reading, flag }, position) => {
      const row = readingRow(form, language, reading);
      row.count += 1;
      return { verseSeq, position, readingSeq: row.seq, flag };
    }),
  );
  for (const [form, alternatives] of knownForms) {
    alternatives.forEach((reading) => readingRow(form, 'avestan', reading));
  }
  return { Form: [...forms.values()], Reading: [...readings.values()], Word };
};
