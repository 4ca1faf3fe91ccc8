import { englishStem, looseKey, matchWords, wordsOf } from '../avestan/keys.js';
import { excerpt } from './excerpt.js';
import { SLOTS_PER_VERSE, unpackSlots } from './format.js';
import { languagesFor } from './ranking.js';

const KEY_OF = { english: englishStem, avestan: looseKey };
const MIN_PREFIX = 3;

const TERMS = `
  SELECT language, Term.key, slots FROM json_each(?) AS wanted
  JOIN Term ON language = wanted.value ->> 0 AND Term.key = wanted.value ->> 1`;
const TERMS_STARTING = `SELECT slots FROM Term WHERE language = ?1 AND key >= ?2 AND key < ?2 || char(1114111)`;
const VERSES = `SELECT seq, id, translit, english FROM Verse WHERE seq IN (SELECT value FROM json_each(?))`;

/** The slots of `starts` that have one of `slots` at `distance` after them. Both lists rise. */
const followedBy = (starts, slots, distance) => {
  let at = 0;
  return starts.filter((start) => {
    while (slots[at] < start + distance) at += 1;
    return slots[at] === start + distance;
  });
};

const phraseStarts = (slotLists) => slotLists.reduce(followedBy);

const toMatch = (verse, { language, offset, length }) => {
  const text = language === 'english' ? verse.english : verse.translit;
  const words = matchWords(text);
  const position =
    language === 'english' ? undefined : text.slice(0, words[offset].index).split(/\s/).length - 1;
  return {
    seq: verse.seq,
    verseId: verse.id,
    language,
    position,
    excerpt: excerpt(text, words, offset, length),
  };
};

/** Search of the verses for a word or a phrase, through the Term index. */
export const textSearch = (query) => {
  const wholeWords = async (searches) => {
    const wanted = searches.flatMap(({ language, keys }) => [...new Set(keys)].map((key) => [language, key]));
    const terms = await query(TERMS, [JSON.stringify(wanted)]);
    return searches.map(({ language, keys }) =>
      keys.map((key) =>
        unpackSlots(terms.find((term) => term.language === language && term.key === key)?.slots ?? '[]'),
      ),
    );
  };

  const withLastWordUnfinished = async ({ language, keys }, slotLists) => {
    if (keys.at(-1).length < MIN_PREFIX) return [];
    const terms = await query(TERMS_STARTING, [language, keys.at(-1)]);
    const slots = terms.flatMap((term) => unpackSlots(term.slots)).sort((a, b) => a - b);
    return phraseStarts([...slotLists.slice(0, -1), slots]);
  };

  return {
    /** One hit for each verse that has the words, in reading order. */
    searchText: async (text) => {
      const words = wordsOf(text);
      if (words.length === 0) return [];
      const languages = languagesFor(text);
      const searches = Object.entries(KEY_OF)
        .filter(([language]) => languages[language])
        .map(([language, keyOf]) => ({ language, keys: words.map((word) => keyOf(word)) }));

      const slotLists = await wholeWords(searches);
      let starts = slotLists.map(phraseStarts);
      if (starts.every((found) => found.length === 0)) {
        starts = await Promise.all(
          searches.map((search, at) => withLastWordUnfinished(search, slotLists[at])),
        );
      }

      const hits = new Map();
      searches.forEach(({ language }, at) => {
        for (const slot of starts[at]) {
          const seq = Math.floor(slot / SLOTS_PER_VERSE);
          if (!hits.has(seq))
            hits.set(seq, { seq, language, offset: slot % SLOTS_PER_VERSE, length: words.length });
        }
      });
      return [...hits.values()].sort((a, b) => a.seq - b.seq);
    },

    /** The hits in their context. */
    getMatches: async (hits) => {
      const verses = await query(VERSES, [JSON.stringify(hits.map(({ seq }) => seq))]);
      const verseAt = new Map(verses.map((verse) => [verse.seq, verse]));
      return hits.map((hit) => toMatch(verseAt.get(hit.seq), hit));
    },
  };
};
