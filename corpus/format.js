// What the builder and the app must agree on.

export const SCHEMA_VERSION = 1;

/** A word's place in the text index is verse × SLOTS_PER_VERSE + its offset among the verse's words. */
export const SLOTS_PER_VERSE = 4096;

/** Glosses are stored as “| water | holy water |”, so that one `includes` finds a gloss or a whole word. */
export const joinGlosses = (glosses) => `| ${glosses.join(' | ')} |`;

/** Rising numbers are stored as the gaps between them, which take half the room. */
export const packSlots = (slots) => JSON.stringify(slots.map((slot, at) => slot - (slots[at - 1] ?? 0)));

export const unpackSlots = (packed) => {
  let slot = 0;
  return JSON.parse(packed).map((gap) => (slot += gap));
};
