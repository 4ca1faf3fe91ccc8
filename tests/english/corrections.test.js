import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { edition } from './support.js';

const VERSES = {
  'Vd.1.1': ['aēuua', 'One sun. Two moons.'],
  'Vd.1.2': ['duua', 'Three stars.'],
  'Vd.1.3': ['ϑrī', 'Four winds, four seas.', 'mills'],
};
const corrected = (...corrections) => edition(VERSES, { corrections });

test('a verse starts at an anchor in the verse before or in itself', () => {
  const earlier = corrected(['Vd.1.2', 'start', 'Two']);
  assert.deepEqual(
    [earlier.english('Vd.1.1'), earlier.english('Vd.1.2')],
    ['One sun.', 'Two moons.\nThree stars.'],
  );
  const later = corrected(['Vd.1.2', 'start', 'stars']);
  assert.deepEqual(
    [later.english('Vd.1.1'), later.english('Vd.1.2')],
    ['One sun. Two moons.\nThree', 'stars.'],
  );
});

test('moving a limit never loses or reorders a word', () => {
  const words = ['ant', 'bee', 'cow', 'dog', 'elk', 'fox'];
  const cuts = fc.uniqueArray(fc.integer({ min: 1, max: 5 }), { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(cuts, ([printedAt, movedTo]) => {
      const { english } = edition(
        {
          'Y.1.1': ['aēuua', words.slice(0, printedAt).join(' ')],
          'Y.1.2': ['duua', words.slice(printedAt).join(' ')],
        },
        { corrections: [['Y.1.2', 'start', words[movedTo]]] },
      );
      assert.deepEqual(english('Y.1.1').split(/\s/), words.slice(0, movedTo));
      assert.deepEqual(english('Y.1.2').split(/\s/), words.slice(movedTo));
    }),
    { seed: 1880 },
  );
});

test('renumbering moves verses all at once', () => {
  const { english } = corrected(['Vd.1.1', 'renumber', 'Vd.1.2'], ['Vd.1.2', 'renumber', 'Vd.1.1']);
  assert.deepEqual([english('Vd.1.1'), english('Vd.1.2')], ['Three stars.', 'One sun. Two moons.']);
});

test("a splice takes the other verse's corrected words and credits their translator", () => {
  const { fields } = corrected(
    ['Vd.1.1', 'replace', 'Two ~ .', '{Vd.1.3: four ~ $}'],
    ['Vd.1.3', 'replace', 'seas', 'lakes'],
  );
  assert.deepEqual(fields['Vd.1.1'], {
    english: 'One sun. four lakes.',
    englishSource: 'darmesteter',
    englishAlso: ['mills'],
  });
});

test('model-written words are bracketed, unless they are the whole verse', () => {
  const { fields } = corrected(
    ['Vd.1.1', 'replace', '$', '⟦Five.¶Six.⟧'],
    ['Vd.1.2', 'replace', '*', '⟦All new.⟧'],
  );
  assert.deepEqual(fields['Vd.1.1'], {
    english: 'One sun. Two moons. ⟦Five.⟧\n⟦Six.⟧',
    englishSource: 'darmesteter+model',
    englishAlso: [],
  });
  assert.deepEqual(fields['Vd.1.2'], { english: 'All new.', englishSource: 'model', englishAlso: [] });
});

for (const [fault, rows, message] of [
  ['an anchor that is gone', [['Vd.1.1', 'replace', 'Nine', '']], /row 1: the English has no "Nine"/],
  ['an anchor that is not unique', [['Vd.1.3', 'replace', 'our', '']], /has "our" twice/],
  ['a limit that is already there', [['Vd.1.2', 'start', 'Three']], /already starts there/],
  ['a change to the same words', [['Vd.1.2', 'replace', 'stars', 'stars']], /changes nothing/],
  ['an unknown verse', [['Vd.1.9', 'replace', '*', '']], /there is no verse Vd.1.9/],
  ['an unknown action', [['Vd.1.1', 'swap', '*']], /the action must be/],
  ['unmarked new wording', [['Vd.1.1', 'replace', '*', 'Words of my own here']], /belongs between ⟦ and ⟧/],
  ['an open bracket', [['Vd.1.1', 'replace', '*', '⟦New']], /has no partner/],
  [
    'a circle',
    [
      ['Vd.1.1', 'replace', '$', '{Vd.1.2}'],
      ['Vd.1.2', 'replace', '$', '{Vd.1.1}'],
    ],
    /take from each other/,
  ],
]) {
  test(`${fault} stops the build`, () => assert.throws(() => corrected(...rows), message));
}
