import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toScript } from '../avestan/script.js';
import Button from '../components/Button.js';
import IconButton from '../components/IconButton.js';
import Type from '../components/Type.js';
import WordAnalysis from '../components/WordAnalysis.js';
import { useDismissKeys } from '../components/useDismissKeys.js';
import { useTheme } from '../theme/ThemeProvider.js';
import { RADIUS, SHADOW } from '../theme/shapes.js';

const MAX_WIDTH = 420;
const GAP = 8;
// With this much room the popover stays at the foot of the page, where the thumb is.
const AMPLE_ROOM = 330;

const placeIn = ({ above, below, center, width: pageWidth }, bottomInset) => {
  const width = Math.min(MAX_WIDTH, pageWidth - 2 * GAP);
  const left = Math.min(Math.max(center - width / 2, GAP), pageWidth - width - GAP);
  const roomBelow = below - bottomInset;
  return roomBelow >= Math.min(above, AMPLE_ROOM)
    ? { width, left, bottom: bottomInset + GAP, maxHeight: roomBelow - 2 * GAP }
    : { width, left, top: GAP, maxHeight: above - 2 * GAP };
};

/** A word's meaning, in the room above or below it. It is no modal, so another word can be tapped at once. */
const WordPopover = ({ word, position, room, onStep, onOpenEntry, onClose }) => {
  const colors = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { form, sense, entry, wordCount } = word;
  useDismissKeys(onClose);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${form}: ${sense || 'no dictionary entry'}`);
  }, [form, sense]);

  return (
    <View
      testID="word-popover"
      role="dialog"
      aria-label={`Meaning of ${form}`}
      aria-live="polite"
      onAccessibilityEscape={onClose}
      style={[
        styles.popover,
        { backgroundColor: colors.card, borderColor: colors.rule },
        placeIn(room, bottom),
      ]}
    >
      <ScrollView key={position} contentContainerStyle={styles.content}>
        <View style={styles.head}>
          <Type variant="script" aria-hidden style={[styles.script, form.length > 16 && styles.longScript]}>
            {toScript(form)}
          </Type>
          <Type variant="title" tone="translit" style={styles.form}>
            {form}
          </Type>
        </View>
        <WordAnalysis word={word} onOpenEntry={onOpenEntry} />
      </ScrollView>
      <View style={styles.controls}>
        <IconButton
          icon="arrow-back"
          label="Previous word"
          disabled={position === 0}
          onPress={() => onStep(-1)}
        />
        <IconButton
          icon="arrow-forward"
          label="Next word"
          disabled={position === wordCount - 1}
          onPress={() => onStep(1)}
        />
        <View style={styles.middle}>
          {entry && <Button title="Full entry" onPress={() => onOpenEntry(entry.id)} />}
        </View>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  popover: { position: 'absolute', borderWidth: 1, borderRadius: RADIUS.modal, ...SHADOW },
  content: { paddingHorizontal: 15, paddingTop: 8 },
  head: { alignItems: 'center', marginBottom: 4 },
  script: { fontSize: 24, lineHeight: 38, textAlign: 'center' },
  longScript: { fontSize: 16 },
  form: { textAlign: 'center' },
  controls: { flexDirection: 'row', alignItems: 'center', padding: 6 },
  middle: { flex: 1, paddingHorizontal: 10 },
});

export default WordPopover;
