import { useCallback } from 'react';
import { citation, resolveReference } from '../avestan/references.js';
import MenuCard from '../components/MenuCard.js';
import Notice from '../components/Notice.js';
import Page from '../components/Page.js';
import ScrollPage from '../components/ScrollPage.js';
import SearchField from '../components/SearchField.js';
import StarterCard from '../components/StarterCard.js';
import Toolbar from '../components/Toolbar.js';
import VerseResults from '../components/VerseResults.js';
import { TOO_LONG, isTooLong, toQuery, useTypedQuery } from '../components/useTypedQuery.js';
import { counted } from '../components/wording.js';
import { useCorpus, useLoaded } from '../corpus/hooks.js';

const placeOf = (query, { sections }) =>
  isTooLong(query) ? { message: TOO_LONG } : resolveReference(query, sections);

const LibraryPage = ({ navigation }) => {
  const corpus = useCorpus();
  const { text, query, type, flush } = useTypedQuery();
  const found = useLoaded(
    useCallback(async () => {
      const place = placeOf(query, corpus.catalog);
      return { query, place, hits: place?.message || place?.verseId ? [] : await corpus.searchText(query) };
    }, [corpus, query]),
  );

  const open = ({ section, verseId }) =>
    navigation.navigate('Reader', { section: section.id, verse: verseId });
  const submit = () => {
    flush();
    const place = placeOf(toQuery(text), corpus.catalog);
    if (place?.section) open(place);
  };

  const isSearching = query !== '' && Boolean(found?.query);
  const { place, hits } = isSearching ? found : {};
  return (
    <Page isTab title="Library">
      <Toolbar>
        <SearchField
          label="Go to a verse or search the text"
          value={text}
          onChangeText={type}
          onSubmitEditing={submit}
        />
        {place?.section && (
          <MenuCard
            title={place.verseId ? `Go to ${citation(place.verseId)}` : 'Go to this section'}
            count={corpus.catalog.book(place.section.bookId).title}
            description={place.section.title}
            onPress={() => open(place)}
          />
        )}
      </Toolbar>
      {place?.message && <Notice text={place.message} />}
      {hits?.length > 0 && <VerseResults key={found.query} hits={hits} />}
      {hits?.length === 0 && !place && (
        <Notice
          title="No matches"
          text="Try fewer words, in Avestan or English, or a reference such as Y 28.1."
        />
      )}
      {!isSearching && (
        <ScrollPage isUnderToolbar>
          <StarterCard />
          {corpus.getBooks().map(({ id, title, description, sectionCount }) => (
            <MenuCard
              key={id}
              title={title}
              count={counted(sectionCount, 'chapter')}
              description={description}
              onPress={() => navigation.navigate('Chapters', { id })}
            />
          ))}
        </ScrollPage>
      )}
    </Page>
  );
};

export default LibraryPage;
