import { useCallback } from 'react';
import MatchList from '../components/MatchList.js';
import Page from '../components/Page.js';
import { PAGE_SIZE } from '../components/usePages.js';
import { counted } from '../components/wording.js';
import { useCorpus, useLoaded } from '../corpus/hooks.js';

const OccurrencesPage = ({ route }) => {
  const corpus = useCorpus();
  const id = route.params?.id ?? '';
  const entry = useLoaded(useCallback(() => corpus.getEntry(id), [corpus, id]));
  const loadPage = useCallback((offset) => corpus.getOccurrences(entry, PAGE_SIZE, offset), [corpus, entry]);
  const headingOf = useCallback(({ seq }) => corpus.catalog.bookAt(seq).title, [corpus]);
  return (
    <Page
      title={entry ? `${entry.headword} in ${counted(entry.verseCount, 'verse')}` : 'Occurs in'}
      tone="page"
    >
      {entry && (
        <MatchList key={entry.id} loadPage={loadPage} total={entry.verseCount} headingOf={headingOf} />
      )}
    </Page>
  );
};

export default OccurrencesPage;
