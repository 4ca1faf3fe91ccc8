const TRANSLATORS = {
  darmesteter: { name: 'Darmesteter', work: 'James Darmesteter (Sacred Books of the East 4 and 23)' },
  mills: { name: 'Mills', work: 'L. H. Mills (Sacred Books of the East 31)' },
  bartholomae: { name: 'Bartholomae', work: 'Christian Bartholomae, in J. H. Moulton’s English (1913)' },
};

const sourcesOf = (verses) => [
  ...new Set(
    verses.flatMap(({ englishSource, englishAlso }) => [...englishSource.split('+'), ...englishAlso]),
  ),
];

const creditBy = (field) => (verses) => {
  const sources = sourcesOf(verses);
  const printed = sources.filter((source) => source !== 'model').map((source) => TRANSLATORS[source][field]);
  if (printed.length === 0) return 'English: model-translated';
  return `English: ${printed.join(', ')}${sources.includes('model') ? '; in part model-translated' : ''}`;
};

export const shortCredit = creditBy('name');

export const fullCredit = creditBy('work');
