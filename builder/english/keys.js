// The same formula is spelled a little differently from place to place, so Avestan is compared by key.

const PLAIN_LETTERS = { ə: 'e', ϑ: 'th', δ: 'd', γ: 'g', β: 'w', ŋ: 'ng', ᵛ: 'v' };

/** A word in plain letters: vouru.gaoiiaoitīm → vouru.gaoyaoitim. */
export const plainForm = (form) =>
  form
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replaceAll('ii', 'y')
    .replaceAll('uu', 'v')
    .replace(/[əϑδγβŋᵛ]/g, (letter) => PLAIN_LETTERS[letter]);

/** One key for each member of a compound, since the copies join and part them freely. */
export const keysOf = (text) => plainForm(text).split(/[. ]+/).filter(Boolean);

/** A verse as its keys, and for each whether it is set off from the text as a quotation or as Pazand. */
export const keyVerse = ({ lines }) => {
  const marked = lines.flatMap(({ words, quoted }) =>
    words.flatMap(({ form, language }) =>
      keysOf(form).map((key) => ({ key, setOff: Boolean(quoted) || language === 'pazand' })),
    ),
  );
  return { keys: marked.map(({ key }) => key), setOff: marked.map(({ setOff }) => setOff) };
};

export const letterCount = (keys) => keys.reduce((sum, key) => sum + key.length, 0);

export const consonants = (key) => key.replace(/[aeiouyvw]/g, '');

const withinEdits = (a, b, edits) => {
  if (Math.abs(a.length - b.length) > edits) return false;
  let same = 0;
  while (same < a.length && a[same] === b[same]) same += 1;
  if (same === a.length && same === b.length) return true;
  const [restA, restB] = [a.slice(same + 1), b.slice(same + 1)];
  return (
    edits > 0 &&
    (withinEdits(restA, restB, edits - 1) ||
      withinEdits(restA, b.slice(same), edits - 1) ||
      withinEdits(a.slice(same), restB, edits - 1))
  );
};

const SHORTEST_WORD = 3;
const LONG_WORD = 7;

/**
 * Whether two keys are one word: a letter apart, or two in a long word whose consonants agree.
 * The first letter must agree, for it alone parts barəšti from jarəšti and "clean" from "unclean".
 */
export const isVariant = (a, b) => {
  const length = Math.max(a.length, b.length);
  if (a[0] !== b[0] || length < SHORTEST_WORD) return a === b;
  return (
    withinEdits(a, b, 1) || (length >= LONG_WORD && withinEdits(a, b, 2) && consonants(a) === consonants(b))
  );
};
