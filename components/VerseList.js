import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { HEADER_HEIGHT, TOUCH_TARGET } from '../theme/shapes.js';
import VerseRow from './VerseRow.js';

// A verse with no more than its bottom margin in view is no longer the top one.
const SLIVER = 24;

const keyOf = ({ id }) => id;

/**
 * The verses of a section, opened with the one at `topIndexRef.current` on top. A new `look.key` needs a new list:
 * the heights that this one has measured would all be wrong.
 */
const VerseList = ({ ref, verses, look, glossary, actions, topIndexRef, onScrolled, ending }) => {
  const list = useRef(null);
  // eslint-disable-next-line react-hooks/refs -- Read once, on mounting. As state, every scroll would redraw the page.
  const [firstIndex] = useState(() => topIndexRef.current);
  const { height } = useWindowDimensions();

  useImperativeHandle(ref, () => ({
    scrollBy: (distance) =>
      list.current.scrollToOffset({
        offset: list.current.getAbsoluteLastScrollOffset() + distance,
        animated: false,
      }),
  }));

  const renderVerse = useCallback(
    ({ item, index }) => {
      const row = <VerseRow verse={item} look={look} glossary={glossary} actions={actions} />;
      if (index < verses.length - 1) return row;
      // The last verse fills the page, or it could never be scrolled to the top.
      return (
        <View style={{ minHeight: height - HEADER_HEIGHT - TOUCH_TARGET }}>
          {row}
          {ending}
        </View>
      );
    },
    [verses, look, glossary, actions, height, ending],
  );

  const followScroll = ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
    if (layoutMeasurement.height === 0) return;
    const endOf = (index) => list.current.getLayout(index).y + list.current.getLayout(index).height;
    let index = topIndexRef.current;
    while (index > 0 && endOf(index - 1) > contentOffset.y + SLIVER) index -= 1;
    while (index < verses.length - 1 && endOf(index) <= contentOffset.y + SLIVER) index += 1;
    onScrolled(index);
  };

  return (
    <View style={[styles.frame, { width: look.width }]}>
      <FlashList
        ref={list}
        testID="reader-list"
        data={verses}
        keyExtractor={keyOf}
        renderItem={renderVerse}
        initialScrollIndex={firstIndex}
        onScroll={followScroll}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
});

export default memo(VerseList);
