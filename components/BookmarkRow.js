import { memo, useCallback, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from '../theme/ThemeProvider.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import Tappable from './Tappable.js';
import Type from './Type.js';
import { useSideSwipe } from './useSideSwipe.js';

/** `snippet` is null when the bookmark's target is no longer in the corpus. */
const BookmarkRow = ({ bookmark, title, snippet, onOpen, onEdit, onDelete }) => {
  const colors = useTheme();
  const [shift] = useState(() => new Animated.Value(0));
  const swipe = useSideSwipe(
    useCallback((direction) => direction === 1 && onDelete(bookmark), [onDelete, bookmark]),
    useCallback((distance) => shift.setValue(Math.min(0, distance)), [shift]),
  );
  const isMissing = snippet === null;

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View
        collapsable={false}
        style={[styles.frame, { backgroundColor: colors.translit, borderColor: colors.rule }]}
      >
        <View style={styles.behind}>
          <Icon name="trash" tone="page" />
        </View>
        <Animated.View
          style={[styles.row, { backgroundColor: colors.page, transform: [{ translateX: shift }] }]}
        >
          <Tappable
            aria-disabled={isMissing}
            onPress={() => !isMissing && onOpen(bookmark)}
            style={styles.text}
          >
            <Type variant="strong" tone={isMissing ? 'muted' : 'heading'}>
              {title}
            </Type>
            <Type variant="small" tone={isMissing ? 'muted' : 'text'} numberOfLines={2}>
              {snippet ?? 'Reference no longer available'}
            </Type>
            {bookmark.note !== '' && (
              <Type variant="note" tone="root" numberOfLines={3}>
                {bookmark.note}
              </Type>
            )}
          </Tappable>
          <IconButton
            icon="create-outline"
            label={`Edit note on ${title}`}
            onPress={() => onEdit(bookmark)}
          />
          <IconButton icon="trash-outline" label={`Delete ${title}`} onPress={() => onDelete(bookmark)} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderBottomWidth: StyleSheet.hairlineWidth },
  behind: { position: 'absolute', top: 0, right: 20, bottom: 0, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 15, paddingRight: 5, paddingVertical: 8 },
  text: { flex: 1 },
});

export default memo(BookmarkRow);
