import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useCorpus, useLoaded } from '../corpus/hooks.js';
import Button from './Button.js';
import EntryRow from './EntryRow.js';
import Notice from './Notice.js';
import Row from './Row.js';
import RowList from './RowList.js';
import Type from './Type.js';
import { counted, describeInflection } from './wording.js';

const ROWS_IN_SIGHT = 6;

const keyOf = ({ id }) => id;

const EntryResults = ({ query, mode, onMode, onOpen }) => {
  const corpus = useCorpus();
  const found = useLoaded(
    useCallback(
      async () => ({ key: `${mode} ${query}`, ...(await corpus.searchDictionary(query, mode)) }),
      [corpus, query, mode],
    ),
  );
  const renderResult = useCallback(
    ({ item }) => <EntryRow entry={item} onOpen={onOpen} headwordTestID="search-headword" />,
    [onOpen],
  );
  if (!found) return null;
  const { key, results, total, inflected, suggestions } = found;

  if (total === 0) {
    const heading = (
      <Notice title="No matches">
        {mode !== 'english' && <Button isQuiet title="Search English" onPress={() => onMode('english')} />}
        {mode !== 'avestan' && <Button isQuiet title="Search Avestan" onPress={() => onMode('avestan')} />}
        {suggestions.length > 0 && (
          <Type variant="label" tone="muted" style={styles.near}>
            Near spellings
          </Type>
        )}
      </Notice>
    );
    return (
      <RowList
        key={key}
        data={suggestions}
        keyExtractor={keyOf}
        ListHeaderComponent={heading}
        renderItem={({ item }) => <EntryRow entry={item} onOpen={onOpen} />}
      />
    );
  }

  const isOutOfSight = inflected && !results.slice(0, ROWS_IN_SIGHT).some(({ id }) => id === inflected.id);
  const heading = (
    <>
      <Type variant="small" tone="muted" aria-live="polite" style={styles.total}>
        {total > results.length ? `The first ${results.length} of ` : ''}
        {counted(total, 'match', 'matches')}
      </Type>
      {isOutOfSight && (
        <Row onPress={() => onOpen(inflected.id)}>
          <Type variant="small" tone="root">{`${describeInflection(inflected)} ‘${inflected.gloss}’`}</Type>
        </Row>
      )}
    </>
  );
  return (
    <RowList
      key={key}
      data={results}
      keyExtractor={keyOf}
      ListHeaderComponent={heading}
      renderItem={renderResult}
    />
  );
};

const styles = StyleSheet.create({
  total: { paddingHorizontal: 15, paddingTop: 8 },
  near: { marginTop: 10, marginBottom: -25 },
});

export default EntryResults;
