import { useCallback } from 'react';
import EntryRow from '../components/EntryRow.js';
import Notice from '../components/Notice.js';
import Page from '../components/Page.js';
import RowList from '../components/RowList.js';
import { useCorpus, useLoaded } from '../corpus/hooks.js';

const CollectionPage = ({ navigation, route }) => {
  const corpus = useCorpus();
  const id = route.params?.id;
  const collection = useLoaded(
    useCallback(async () => {
      const found = (await corpus.getCollections()).find((other) => other.id === id);
      return found ? { ...found, entries: await corpus.getEntriesById(found.entryIds) } : null;
    }, [corpus, id]),
  );
  const openEntry = useCallback((entryId) => navigation.push('Word', { id: entryId }), [navigation]);

  return (
    <Page title={collection?.title ?? 'Collection'} tone="page">
      {collection === null && <Notice text="There is no such collection. Go back to choose another." />}
      {collection && (
        <RowList
          data={collection.entries}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item }) => <EntryRow entry={item} onOpen={openEntry} />}
        />
      )}
    </Page>
  );
};

export default CollectionPage;
