const MAX_ALTERNATIVES = 4;

export const formsOfVerse = (text) => text.split(/\s/);

/** Answers a tap on any word of a section from memory. */
export const createGlossary = (verses, { words, readings, entries }) => {
  const readingAt = new Map(readings.map((reading) => [reading.seq, reading]));
  const entryOf = new Map(entries.map((entry) => [entry.id, entry]));
  const firstWordOf = new Map();
  let wordCount = 0;
  for (const { id, translit } of verses) {
    firstWordOf.set(id, wordCount);
    wordCount += formsOfVerse(translit).length;
  }

  const readingOf = (verse, position) => readingAt.get(words[firstWordOf.get(verse.id) + position]);
  const senseOf = ({ sense, entryId }) => sense || (entryOf.get(entryId)?.translations[0] ?? '');

  // A parse that differs only by naming the gender is not another reading.
  const isSame = (a, b) =>
    a.entryId === b.entryId &&
    ((a.parse ?? '').startsWith(b.parse ?? '') || (b.parse ?? '').startsWith(a.parse ?? ''));

  const alternativesTo = (chosen) =>
    readings
      .filter((other) => other.formSeq === chosen.formSeq && other.entryId && !isSame(other, chosen))
      .filter((other, at, others) => others.findIndex((earlier) => isSame(earlier, other)) === at)
      .slice(0, MAX_ALTERNATIVES)
      .map((other) => ({ entry: entryOf.get(other.entryId), parse: other.parse, sense: senseOf(other) }));

  return {
    /** The few words that stand under a word in the interlinear text. */
    shortGloss: (verse, position) => {
      const reading = readingOf(verse, position);
      const attached = reading.attachedIds.map((id) => entryOf.get(id).translations[0]);
      return [senseOf(reading), ...attached].filter(Boolean).join(' + ');
    },

    explain: (verse, position) => {
      const reading = readingOf(verse, position);
      const entry = entryOf.get(reading.entryId) ?? null;
      const forms = formsOfVerse(verse.translit);
      const sense = senseOf(reading);
      return {
        form: forms[position],
        wordCount: forms.length,
        entry,
        sense,
        otherSenses: entry?.translations.filter((translation) => translation !== sense) ?? [],
        parse: reading.parse,
        attached: reading.attachedIds.map((id) => entryOf.get(id)),
        parts: entry?.partIds.map((id) => entryOf.get(id)) ?? [],
        phrases: verse.phrases
          .filter(({ positions }) => positions.includes(position))
          .map(({ positions, entryId, sense: together }) => ({
            entryId,
            sense: together,
            text: positions.map((at) => forms[at]).join(positions[1] - positions[0] > 1 ? ' … ' : ' '),
          })),
        alternatives: alternativesTo(reading),
        isPazand: verse.pazand.includes(position),
        flag: verse.flags.find(([at]) => at === position)?.[1] ?? null,
        isDoubtful: reading.doubtful,
      };
    },
  };
};
