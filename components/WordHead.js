import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { TEXT_STYLES, fittedSize } from '../theme/typography.js';
import Type from './Type.js';

const MARGINS = 60;

/** The top of a word card: the script, then the transliteration, then the grammar. */
const WordHead = ({ script, translit, grammar }) => {
  const { width, fontScale } = useWindowDimensions();
  const fitted = (variant, line) => ({
    fontSize: fittedSize(TEXT_STYLES[variant].fontSize, line, translit, (width - MARGINS) / fontScale),
  });
  return (
    <View style={styles.head}>
      <Type variant="script" style={[styles.centered, fitted('script', 'script')]} aria-hidden>
        {script}
      </Type>
      <Type variant="display" tone="translit" style={[styles.centered, fitted('display', 'translit')]}>
        {translit}
      </Type>
      <Type variant="note" tone="grammar" style={styles.centered}>
        {grammar}
      </Type>
    </View>
  );
};

const styles = StyleSheet.create({
  head: { alignItems: 'center' },
  centered: { textAlign: 'center' },
});

export default WordHead;
