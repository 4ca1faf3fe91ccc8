import { englishStem, glossKey, looseKey, normalize } from '../../avestan/keys.js';
import { headwordToScript } from '../../avestan/script.js';
import { joinGlosses } from '../../corpus/format.js';
import { groupBy } from '../groupBy.js';

const compare = (a, b) => Number(a > b) - Number(a < b);

const usesOf = (verses) =>
  verses.flatMap(({ words, phrases }, verseSeq) => [
    ...words.flatMap(({ reading }, position) =>
      [reading.entryId, ...reading.attachedIds].map((entryId) => ({ entryId, verseSeq, position })),
    ),
    // A separated verb is already counted as a word.
    ...phrases
      .filter(({ entryId, positions }) => positions.every((at) => words[at].reading.entryId !== entryId))
      .map(({ entryId, positions }) => ({ entryId, verseSeq, position: positions[0] })),
  ]);

const searchRow = ({ seq, id, normHead, headword, bartholomae, translations }) => {
  // "to grow" is found as "grow", and a remark in brackets does not keep a gloss from matching whole.
  const wordings = translations.flatMap((gloss) => [gloss, gloss.replace(/^to |\(.*?\)/g, '')]);
  const glosses = [...new Set(wordings.map(glossKey))].filter(Boolean);
  const spellings = [headword, bartholomae.replace(/[¹²³⁴-⁹°]/g, '')].map(looseKey).filter(Boolean);
  return {
    seq,
    entryId: id,
    normHead,
    normEnglish: joinGlosses(glosses),
    looseHeads: joinGlosses([...new Set(spellings)]),
    englishStems: joinGlosses(glosses.map((gloss) => gloss.split(' ').map(englishStem).join(' '))),
  };
};

export const entryTables = (entries, verses) => {
  const uses = groupBy(usesOf(verses), ({ entryId }) => entryId);
  const sorted = [...entries.values()]
    .map((entry) => ({ ...entry, normHead: normalize(entry.headword) }))
    .sort(
      (a, b) => compare(a.normHead, b.normHead) || compare(a.headword, b.headword) || compare(a.id, b.id),
    );

  const occurrences = sorted.map(({ id }, entrySeq) =>
    [...groupBy(uses.get(id) ?? [], ({ verseSeq }) => verseSeq).values()].map(([{ verseSeq, position }]) => ({
      entrySeq,
      verseSeq,
      position,
    })),
  );
  const Entry = sorted.map(({ where, column, ...entry }, seq) => ({
    seq,
    ...entry,
    headwordScript: headwordToScript(entry.headword),
    airwbColumn: column,
    wordCount: uses.get(entry.id)?.length ?? 0,
    verseCount: occurrences[seq].length,
    author: entry.airwb === null ? 'model-written' : 'model-written after Bartholomae',
  }));
  return { Entry, EntrySearch: Entry.map(searchRow), Occurrence: occurrences.flat() };
};
