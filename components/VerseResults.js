import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCorpus } from '../corpus/hooks.js';
import Chip from './Chip.js';
import MatchList from './MatchList.js';
import Type from './Type.js';
import { PAGE_SIZE } from './usePages.js';
import { counted } from './wording.js';

/** The hits of a text search, grouped by book. A book's chip narrows them to it. */
const VerseResults = ({ hits }) => {
  const corpus = useCorpus();
  const [onlyBook, setOnlyBook] = useState(null);
  const bookOf = useCallback(({ seq }) => corpus.catalog.bookAt(seq), [corpus]);
  const counts = useMemo(() => {
    const byBook = new Map();
    hits.map(bookOf).forEach((book) => byBook.set(book, (byBook.get(book) ?? 0) + 1));
    return byBook;
  }, [hits, bookOf]);
  const shown = useMemo(
    () => (onlyBook ? hits.filter((hit) => bookOf(hit) === onlyBook) : hits),
    [hits, onlyBook, bookOf],
  );

  const loadPage = useCallback(
    (offset) => corpus.getMatches(shown.slice(offset, offset + PAGE_SIZE)),
    [corpus, shown],
  );
  const headingOf = useCallback(
    (match) => `${bookOf(match).title} · ${counted(counts.get(bookOf(match)), 'verse')}`,
    [bookOf, counts],
  );

  const header = (
    <View style={styles.summary}>
      <Type variant="strong" tone="heading" aria-live="polite">
        {counted(hits.length, 'verse')}
      </Type>
      {onlyBook && <Chip title="All books" onPress={() => setOnlyBook(null)} />}
      {!onlyBook &&
        counts.size > 1 &&
        [...counts].map(([book, count]) => (
          <Chip key={book.id} title={`${book.title} ${count}`} onPress={() => setOnlyBook(book)} />
        ))}
    </View>
  );
  return (
    <MatchList
      key={onlyBook?.id}
      loadPage={loadPage}
      total={shown.length}
      headingOf={headingOf}
      header={header}
    />
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: 44,
    columnGap: 10,
    paddingHorizontal: 15,
  },
});

export default VerseResults;
