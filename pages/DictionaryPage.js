import { useCallback, useState } from 'react';
import Button from '../components/Button.js';
import EntryResults from '../components/EntryResults.js';
import HeadwordBrowser from '../components/HeadwordBrowser.js';
import Notice from '../components/Notice.js';
import Page from '../components/Page.js';
import RecentSearches from '../components/RecentSearches.js';
import SearchField from '../components/SearchField.js';
import Segments from '../components/Segments.js';
import Toolbar from '../components/Toolbar.js';
import { TOO_LONG, isTooLong, toQuery, useTypedQuery } from '../components/useTypedQuery.js';
import { rememberSearch } from '../storage/history.js';
import { useStore } from '../storage/hooks.js';

const MODES = { auto: 'Both', avestan: 'Avestan', english: 'English' };

const DictionaryPage = ({ navigation }) => {
  const store = useStore();
  const { text, query, type, flush } = useTypedQuery();
  const [mode, setMode] = useState('auto');

  const remember = useCallback(
    (searched) => searched && !isTooLong(searched) && rememberSearch(store, searched),
    [store],
  );
  const openEntry = useCallback(
    (id) => {
      remember(query);
      navigation.navigate('Word', { id });
    },
    [remember, query, navigation],
  );
  const changeText = (typed) => {
    // A language chosen for one search would silently narrow the next.
    if (typed === '') setMode('auto');
    type(typed);
  };

  return (
    <Page isTab title="Dictionary">
      <Toolbar>
        <SearchField
          testID="search-field"
          label="Search in Avestan or English"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => {
            flush();
            remember(toQuery(text));
          }}
        />
        {query === '' ? (
          <>
            <RecentSearches
              onPick={(searched) => {
                type(searched);
                flush();
              }}
            />
            <Button
              icon="albums-outline"
              title="Collections"
              onPress={() => navigation.navigate('Collections')}
            />
          </>
        ) : (
          <Segments label="Language to search" options={MODES} value={mode} onChange={setMode} />
        )}
      </Toolbar>
      {query === '' && <HeadwordBrowser onOpen={openEntry} />}
      {isTooLong(query) && <Notice text={TOO_LONG} />}
      {query !== '' && !isTooLong(query) && (
        <EntryResults
          query={query}
          mode={mode === 'auto' ? undefined : mode}
          onMode={setMode}
          onOpen={openEntry}
        />
      )}
    </Page>
  );
};

export default DictionaryPage;
