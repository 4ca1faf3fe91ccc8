import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCorpus, useLoaded } from '../corpus/hooks.js';
import { COLUMN } from '../theme/shapes.js';
import EntryRow from './EntryRow.js';
import GroupHeading from './GroupHeading.js';
import IndexRail from './IndexRail.js';
import RowList from './RowList.js';

const isLetter = (item) => typeof item === 'string';
const keyOf = (item) => item.id ?? item;

const withLetters = (entries) =>
  entries.flatMap((entry, at) =>
    entry.normHead[0] === entries[at - 1]?.normHead[0] ? [entry] : [entry.normHead[0].toUpperCase(), entry],
  );

/** Every headword from A to Z. */
const HeadwordBrowser = ({ onOpen }) => {
  const entries = useLoaded(useCorpus().getHeadwords);
  const items = useMemo(() => withLetters(entries ?? []), [entries]);
  const letters = useMemo(() => items.filter(isLetter), [items]);
  const [jump, setJump] = useState({ index: 0, count: 0 });

  const jumpTo = useCallback(
    (letter) => setJump(({ count }) => ({ index: items.indexOf(letter), count: count + 1 })),
    [items],
  );
  const renderItem = useCallback(
    ({ item }) =>
      isLetter(item) ? <GroupHeading>{item}</GroupHeading> : <EntryRow entry={item} onOpen={onOpen} />,
    [onOpen],
  );

  if (!entries) return null;
  return (
    <View style={styles.browser}>
      {/* A new list opens at its row at once, where scrollToIndex draws its way there in steps. */}
      <RowList
        key={jump.count}
        data={items}
        keyExtractor={keyOf}
        getItemType={isLetter}
        renderItem={renderItem}
        initialScrollIndex={jump.index}
      />
      <IndexRail letters={letters} onPick={jumpTo} />
    </View>
  );
};

const styles = StyleSheet.create({
  browser: { ...COLUMN, flex: 1, flexDirection: 'row' },
});

export default HeadwordBrowser;
