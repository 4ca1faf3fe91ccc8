// Finds the English of refrains, prayers and repeated chapters by their Avestan, over the whole corpus.
import { completeVerse } from './complete.js';
import { EMPTY, MODEL, lengthBy } from './credited.js';
import { indexPassages, tile } from './tiling.js';
import { says, shareIn } from './wording.js';

// A verse completed in one round lends to others in the next. The third round changes the last few.
const ROUNDS = 3;
const CUT_PARAGRAPH = /^.*….*$/gm;
const FEWEST_WORDS_TO_LEND = 3;
const CUT_FROM_FORMULA = 0.85;

// What a word costs in a tiling when it is not by the verse's own translator.
const COST = { otherTranslator: 0.5, model: 2, otherSection: 0.3, otherBook: 0.1 };

export const bookOf = (id) => id.split('.')[0];

const costFor = (verse, ownText) => (passage) => {
  // A twin verse says nothing new, and would hide a refrain that both of them lack.
  if (passage.id && (passage.id === verse.id || says(ownText, passage.english.text))) return Infinity;
  const { english, keys, id, sectionId } = passage;
  const [own, model] = [verse.translator, MODEL].map(
    (author) => lengthBy(english, author) / english.text.length,
  );
  const distance = id
    ? COST.otherSection * (sectionId !== verse.sectionId) + COST.otherBook * (bookOf(id) !== bookOf(verse.id))
    : 0;
  return keys.length * (COST.otherTranslator * (1 - own) + COST.model * model) + distance;
};

/** Gives each passage the `wordings` of all that have the same Avestan. */
const withWordings = (passages) => {
  const wordings = new Map();
  return passages.map((passage) => {
    const avestan = passage.keys.join('');
    if (!wordings.has(avestan)) wordings.set(avestan, []);
    const known = wordings.get(avestan);
    if (!known.includes(passage.english.text)) known.push(passage.english.text);
    return { ...passage, wordings: known };
  });
};

/**
 * Completes `verses` ({ id, sectionId, keys, setOff, translator }) from their `own` English, the
 * `formulas` named in content, and one another. The results are `completeVerse`'s, in the same order.
 */
export const matchVerses = (verses, own, formulas) => {
  const verdicts = new Map();
  const isCutFormula = (text) => {
    if (!verdicts.has(text)) {
      verdicts.set(
        text,
        formulas.some(({ english }) => shareIn(text, english.text) >= CUT_FROM_FORMULA),
      );
    }
    return verdicts.get(text);
  };

  let results = [];
  for (let round = 0; round < ROUNDS; round += 1) {
    const cores = results
      .map(
        ({ core }, position) =>
          core && { ...core, id: verses[position].id, sectionId: verses[position].sectionId },
      )
      .filter((core) => core && core.keys.length >= FEWEST_WORDS_TO_LEND);
    const index = indexPassages(withWordings([...formulas, ...cores]));
    results = verses.map((verse) => {
      const english = own.get(verse.id) ?? EMPTY;
      const uncut = english.text.replace(CUT_PARAGRAPH, '');
      return completeVerse(verse, english, tile(verse.keys, index, costFor(verse, uncut)), isCutFormula);
    });
  }
  return results;
};
