import { Fragment, createContext, memo, useContext, useMemo } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider.js';
import VerseEnglish from './VerseEnglish.js';
import VerseLabel from './VerseLabel.js';
import WordLine from './WordLine.js';
import { verseLines } from './verseLines.js';

/** The marked word reaches the verses by context, so that a tap does not draw the list again. */
export const SelectionContext = createContext(null);

const VerseRow = ({ verse, look, glossary, actions }) => {
  const colors = useTheme();
  const selection = useContext(SelectionContext);
  const lines = useMemo(() => verseLines(verse, look, glossary), [verse, look, glossary]);
  const selectionIn = ({ first, end }) =>
    selection?.verseId === verse.id && selection.position >= first && selection.position < end
      ? selection
      : null;

  const words = (line, form) => (
    <WordLine
      verseId={verse.id}
      line={form}
      words={line[form]}
      look={look}
      actions={actions}
      selection={selectionIn(line)}
    />
  );
  const rubric = (line, form) =>
    line.rubric !== '' && (
      <Text style={[look.rubric, form === 'script' && styles.right]}>({line.rubric})</Text>
    );

  const stacked = () =>
    look.lines.map((form) => (
      <View key={form}>
        {lines.map((line, at) => (
          <Fragment key={at}>
            {words(line, form)}
            {form === look.glossedLine && rubric(line, form)}
          </Fragment>
        ))}
      </View>
    ));

  // Side by side, each line of script stays level with its transliteration.
  const level = () => (
    <View style={{ width: (look.columnWidth + look.gutter) * look.lines.length - look.gutter }}>
      {lines.map((line, at) => (
        <View key={at} style={[styles.columns, { gap: look.gutter }]}>
          {look.lines.map((form) => (
            <View key={form} style={styles.column}>
              {words(line, form)}
              {form === look.glossedLine && rubric(line, form)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );

  return (
    <Pressable
      testID={`verse-${verse.id}`}
      accessible={false}
      tabIndex={-1}
      onPressIn={actions.pressStarted}
      onPress={actions.deselect}
      onLongPress={() => actions.hold(verse.id)}
      style={styles.verse}
    >
      <View style={[look.page, styles.ruled, { borderColor: colors.rule }]}>
        <VerseLabel verseId={verse.id} onPress={actions.openActions} />
        <View style={look.isWide ? [styles.columns, { gap: look.gutter }] : styles.stack}>
          {look.isWide ? level() : stacked()}
          {look.showEnglish && (
            <View style={look.isWide && styles.column}>
              <VerseEnglish verse={verse} look={look} />
            </View>
          )}
        </View>
        {verse.note !== '' && <Text style={[look.rubric, styles.note]}>{verse.note}</Text>}
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  // A browser would otherwise take a sideways swipe for itself.
  verse: Platform.select({
    web: { touchAction: 'pan-y', cursor: 'auto', outlineStyle: 'none' },
    default: {},
  }),
  ruled: { paddingBottom: 20, borderBottomWidth: StyleSheet.hairlineWidth },
  stack: { gap: 10 },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  right: { textAlign: 'right' },
  note: { marginTop: 5 },
});

export default memo(VerseRow);
