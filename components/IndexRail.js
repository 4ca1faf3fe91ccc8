import { useMemo, useState } from 'react';
import { StyleSheet, TouchableOpacity, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from '../theme/ThemeProvider.js';
import { TOUCH_TARGET } from '../theme/shapes.js';
import Type from './Type.js';

/** The A–Z rail. It is one tall target: a tap or a slide along it picks a letter. */
const IndexRail = ({ letters, onPick }) => {
  const colors = useTheme();
  const [height, setHeight] = useState(0);
  const slide = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .onChange(({ y, changeY }) => {
          const letterAt = (offset) => letters[Math.floor((offset / height) * letters.length)];
          if (letterAt(y) && letterAt(y) !== letterAt(y - changeY)) onPick(letterAt(y));
        }),
    [letters, height, onPick],
  );
  const fontSize = Math.min(14, Math.floor(height / letters.length));

  return (
    <GestureDetector gesture={slide}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[styles.rail, { backgroundColor: colors.page }]}
      >
        {letters.map((letter) => (
          <TouchableOpacity
            key={letter}
            role="button"
            aria-label={`Jump to ${letter}`}
            onPress={() => onPick(letter)}
            style={styles.letter}
          >
            <Type
              variant="label"
              tone="heading"
              maxFontSizeMultiplier={1}
              style={fontSize > 0 && { fontSize, lineHeight: fontSize + 2 }}
            >
              {letter}
            </Type>
          </TouchableOpacity>
        ))}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  rail: { width: TOUCH_TARGET },
  letter: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

export default IndexRail;
