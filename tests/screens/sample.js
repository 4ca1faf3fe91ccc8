const entry = (fields) => ({
  headwordScript: '',
  pos: 'noun',
  period: 'Old Avestan',
  definition: '',
  grammar: '',
  etymology: '',
  relatedIds: [],
  partIds: [],
  forms: [],
  occurrences: [],
  verseCount: 0,
  ...fields,
});

export const TRUTH = entry({
  id: 'asha',
  headword: 'aṣ̌a-',
  translations: ['truth', 'order'],
  definition: 'The right order of the world.',
  forms: [{ form: 'aṣ̌əm', parse: 'nom. sg.', count: 1 }],
  occurrences: [{ verseId: 'Y.27.14', position: 0, excerpt: { before: '', match: 'aṣ̌əm', after: ' vohū' } }],
  verseCount: 1,
});

export const SAMPLE = {
  books: [
    { id: 'yasna', order: 1, title: 'Yasna', description: 'The main liturgy', sectionCount: 72 },
    { id: 'vendidad', order: 2, title: 'Vendidad', description: 'Laws of purity', sectionCount: 22 },
  ],
  sections: [
    {
      id: 'Y.27',
      textId: 'Y.27',
      bookId: 'yasna',
      number: 27,
      title: 'Yasna 27',
      verseCount: 1,
      firstSeq: 1,
      verseNumbers: ['14'],
    },
  ],
  verses: [
    {
      id: 'Y.27.14',
      number: '14',
      translit: 'aṣ̌əm vohū',
      script: '',
      english: 'Truth is good.',
      englishSource: 'model',
      englishAlso: [],
      modelRanges: [],
    },
  ],
  entries: [TRUTH],
};
