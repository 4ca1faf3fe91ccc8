import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { fittedSize } from '../theme/typography.js';

// Each word is a view of its own. It can't split across lines, and it can be measured and reached by a
// screen reader, which nested text can't on a phone.
const Word = memo(function Word({
  verseId,
  position,
  line,
  text,
  form,
  gloss,
  look,
  actions,
  isMarked,
  isAnchor,
}) {
  const type = look[line];
  const fontSize = fittedSize(type.fontSize, line, form, look.wordRoom);
  const word = (
    <Text
      testID={`word-${verseId}-${position}-${line}`}
      ref={isAnchor ? actions.anchor : undefined}
      accessible={line === look.glossedLine}
      suppressHighlighting
      onPressIn={actions.pressStarted}
      onPress={() => actions.select({ verseId, position, line })}
      onLongPress={() => actions.hold(verseId)}
      style={[type, fontSize < type.fontSize && { fontSize }, isMarked && look.marked]}
    >
      {text}
    </Text>
  );
  if (gloss === undefined) return word;
  return (
    <View style={styles.cell}>
      {word}
      <Text style={[look.gloss, styles.gloss]}>{gloss}</Text>
    </View>
  );
});

/** One metrical line of a verse, in script or transliteration. `selection` is the marked word, if it is here. */
const WordLine = ({ verseId, line, words, look, actions, selection }) => (
  <View style={[line === 'script' ? styles.rightToLeft : styles.leftToRight, look.lineStyles[line].row]}>
    <View style={look.lineStyles[line].outdent} />
    {words.map((word, at) => (
      <Word
        key={at}
        {...word}
        verseId={verseId}
        line={line}
        look={look}
        actions={actions}
        isMarked={selection?.position === word.position}
        isAnchor={selection?.position === word.position && selection.line === line}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  leftToRight: { flexDirection: 'row', flexWrap: 'wrap' },
  rightToLeft: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  cell: { alignItems: 'center', maxWidth: '100%', paddingBottom: 6 },
  gloss: { maxWidth: 130, marginTop: -3, textAlign: 'center' },
});

export default memo(WordLine);
