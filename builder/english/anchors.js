// How a row of content names a stretch of English, and the text to put there.
import BuildError from '../BuildError.js';
import { MODEL, credited, join, slice } from './credited.js';

/** Anchors may be typed with straight quotes, "..." and "¶". Both sides keep their length. */
const plain = (text) => text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/\n/g, ' ');
const typed = (text) => text.replace(/ ?¶ ?/g, '\n').replaceAll('...', '…');

export const hasAnchor = (text, anchor) => plain(text).includes(plain(typed(anchor)));

const findOnce = (text, anchor, where) => {
  if (anchor === '^') return [0, 0];
  if (anchor === '$') return [text.length, text.length];
  const [haystack, needle] = [plain(text), plain(typed(anchor))];
  const start = needle ? haystack.indexOf(needle) : -1;
  if (start < 0) throw new BuildError(where, `the English has no "${anchor}"`);
  if (haystack.includes(needle, start + 1)) throw new BuildError(where, `the English has "${anchor}" twice`);
  return [start, start + needle.length];
};

/**
 * The [start, end] of a stretch: "some words", "first words ~ last words" or "*" for all.
 * "^" and "$" are the two ends. The first words must be unique; the last are the next that follow.
 */
export const findStretch = (text, anchors, where) => {
  if (anchors === '*') return [0, text.length];
  const [first, last] = anchors.split(' ~ ');
  const [start, end] = findOnce(text, first, where);
  if (last === undefined) return [start, end];
  if (last === '$') return [start, text.length];
  const needle = plain(typed(last));
  const lastStart = plain(text).indexOf(needle, end);
  if (lastStart < 0) throw new BuildError(where, `the English has no "${last}" after "${first}"`);
  return [start, lastStart + needle.length];
};

const PIECE = /\{([^:{}]+)(?:: ([^{}]+))?\}|⟦([^⟦⟧]+)⟧|[^{}⟦⟧]+|./gu;
const MOST_PLAIN_WORDS = 3;

/** Builds text from "{Y.1.1}", "{Y.1.1: a stretch}", "⟦model-written words⟧" and plain mends. */
export const expand = (template, englishOf, where) =>
  join(
    [...template.matchAll(PIECE)].map(([piece, id, anchors = '*', written]) => {
      if (written) return credited(typed(written), MODEL);
      if (id) {
        const english = englishOf(id);
        if (!english?.text) throw new BuildError(where, `${id} has no English of its own to take`);
        return slice(english, ...findStretch(english.text, anchors, where));
      }
      if (/[{}⟦⟧]/.test(piece)) throw new BuildError(where, `"${piece}" has no partner`);
      if ((piece.match(/[\p{L}’-]{2,}/gu) ?? []).length > MOST_PLAIN_WORDS) {
        throw new BuildError(
          where,
          'new wording belongs between ⟦ and ⟧, so that it is marked as model-written',
        );
      }
      return credited(typed(piece));
    }),
  );
