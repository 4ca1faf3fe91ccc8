import BuildError from '../BuildError.js';
import { findPhrases } from './phrases.js';
import { contextKeys, positionOf } from './readings.js';

const UNLINKED = { entryId: null, parse: '', sense: '', doubtful: false, attachedIds: [] };

const flatWords = (verse) =>
  verse.lines.flatMap(({ words }, line) => words.map((word) => ({ ...word, line })));

const decisionsOf = (words, rows = []) => {
  const decisions = new Map();
  for (const row of rows) {
    const position = positionOf(words, row.word, row.where);
    if (decisions.has(position))
      throw new BuildError(row.where, `“${row.word}” is settled twice in this verse`);
    const verbAt = row.verb ? positionOf(words, row.verb, row.where) : null;
    const verb = row.verb
      ? { offset: verbAt - position, form: words[verbAt].form, sense: row.together }
      : null;
    decisions.set(position, { reading: row.reading, verb });
  }
  return decisions;
};

const readingOf = (word, decision, { forms, pazandGlosses }) => {
  if (word.language === 'pazand') return { ...UNLINKED, sense: pazandGlosses.get(word.form) ?? '' };
  const known = forms.get(word.form) ?? [UNLINKED];
  if (!decision) return known[0];
  const { entryId } = decision.reading;
  const { attachedIds } = known.find((reading) => reading.entryId === entryId) ?? known[0];
  return { ...decision.reading, attachedIds: attachedIds.filter((id) => id !== entryId) };
};

const separatedVerbs = (words, decisions) =>
  decisions.flatMap((decision, at) => {
    const verb = decision?.verb;
    const verbWord = verb && words[at + verb.offset];
    if (!verbWord?.reading.entryId || verbWord.form !== verb.form) return [];
    const positions = [at, at + verb.offset].sort((a, b) => a - b);
    return [{ positions, entryId: verbWord.reading.entryId, sense: verb.sense }];
  });

// A quotation follows the place that it quotes, even where that comes later.
const precedentsOf = (passages) => {
  const precedents = new Map();
  for (const quoted of [false, true]) {
    for (const { verse, words, keys, own } of passages) {
      keys.forEach((key, at) => {
        if (verse.lines[words[at].line].quoted === quoted && !precedents.has(key))
          precedents.set(key, own.get(at));
      });
    }
  }
  return precedents;
};

/**
 * Gives each verse `words`, each with its reading, and `phrases`. A word takes the reading settled for it in
 * its verse, else the one settled where it first stands among the same neighbours, else its form's usual one.
 */
export const analyseVerses = (verses, lexicon) => {
  const passages = verses.map((verse) => {
    const words = flatWords(verse);
    const own = decisionsOf(words, lexicon.verseReadings.get(verse.id));
    return { verse, words, own, keys: contextKeys(words, verse.lines) };
  });
  const precedents = precedentsOf(passages);

  return passages.map((passage) => {
    const decisions = passage.keys.map((key, at) => passage.own.get(at) ?? precedents.get(key));
    const words = passage.words.map((word, at) => ({
      ...word,
      reading: readingOf(word, decisions[at], lexicon),
    }));
    const phrases = [...findPhrases(words, lexicon.phrases), ...separatedVerbs(words, decisions)];
    return { ...passage.verse, words, phrases };
  });
};

/** Fails on a reading whose verse the full edition lacks. */
export const checkReadingsApply = (verses, { verseReadings }) => {
  const ids = new Set(verses.map(({ id }) => id));
  for (const [id, [row]] of verseReadings) {
    if (!ids.has(id)) throw new BuildError(row.where, `there is no verse ${id}`);
  }
};
