import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { citation } from '../avestan/references.js';
import { bookmarkKey } from '../storage/bookmarks.js';
import { useRecord } from '../storage/hooks.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';
import Type from './Type.js';

/** A verse's reference. It is also the way to the verse's actions for those who can't long-press. */
const VerseLabel = ({ verseId, onPress }) => {
  const isBookmarked = useRecord(bookmarkKey({ kind: 'verse', targetId: verseId })) !== undefined;
  return (
    <Tappable
      label={`${citation(verseId)}${isBookmarked ? ', bookmarked' : ''}: verse actions`}
      onPress={() => onPress(verseId)}
      style={styles.label}
    >
      <Type variant="label" tone="muted" style={styles.reference}>
        {citation(verseId)}
      </Type>
      {isBookmarked && <Icon name="bookmark" tone="translit" size={16} />}
      <Icon name="ellipsis-horizontal" tone="muted" size={16} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  reference: { flex: 1 },
});

export default memo(VerseLabel);
