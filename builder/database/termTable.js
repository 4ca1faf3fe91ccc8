import { englishStem, looseKey, wordsOf } from '../../avestan/keys.js';
import { SLOTS_PER_VERSE, packSlots } from '../../corpus/format.js';
import BuildError from '../BuildError.js';
import { groupBy } from '../groupBy.js';

const ENCLITIC = /c(?:[aā]|[iī]t̰)$/u;

/** The keys of each member of a word. It is also found whole, without its enclitic, and by its headword. */
const avestanKeys = ({ form, reading }, entries) => {
  const host = reading.attachedIds.length > 0 ? form.replace(ENCLITIC, '') : form;
  const hostMembers = wordsOf(host);
  const wholes = [form, host, entries.get(reading.entryId)?.headword];
  return wordsOf(form).map((member, at) =>
    [member, hostMembers[at], ...(at === 0 ? wholes : [])].filter(Boolean).map(looseKey),
  );
};

const termRows = (language, verses, keysOfWords) => {
  const places = verses.flatMap((verse, verseSeq) => {
    const words = keysOfWords(verse, verseSeq);
    if (words.length >= SLOTS_PER_VERSE)
      throw new BuildError(verse.id, 'the verse is too long for the search index');
    return words.flatMap((keys, offset) =>
      [...new Set(keys)].map((key) => ({ key, slot: verseSeq * SLOTS_PER_VERSE + offset })),
    );
  });
  return [...groupBy(places, ({ key }) => key)].map(([key, own]) => ({
    language,
    key,
    slots: packSlots(own.map(({ slot }) => slot)),
  }));
};

export const termTable = (verses, verseRows, entries) => [
  ...termRows('avestan', verses, ({ words }) => words.flatMap((word) => avestanKeys(word, entries))),
  ...termRows('english', verseRows, ({ english }) => wordsOf(english).map((word) => [englishStem(word)])),
];
