import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from './Row.js';
import Type from './Type.js';
import { describeInflection } from './wording.js';

const EntryRow = ({ entry, onOpen, headwordTestID }) => (
  <Row onPress={() => onOpen(entry.id)}>
    <View style={styles.head}>
      <Type variant="title" tone="translit" testID={headwordTestID} style={styles.headword}>
        {entry.headword}
      </Type>
      <Type variant="note" tone="grammar">
        {entry.pos}
      </Type>
    </View>
    <Type>{entry.gloss}</Type>
    {entry.inflection && (
      <Type variant="small" tone="root">
        {describeInflection(entry)}
      </Type>
    )}
  </Row>
);

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  headword: { maxWidth: '100%' },
});

export default memo(EntryRow);
