import { StyleSheet, View } from 'react-native';
import { COLUMN } from '../theme/shapes.js';
import Type from './Type.js';

/** An empty or failed state, with any ways onward as children. */
const Notice = ({ title, text, children }) => (
  <View style={styles.notice} aria-live="polite">
    {title && (
      <Type variant="title" tone="heading" style={styles.centered}>
        {title}
      </Type>
    )}
    {text && (
      <Type tone="muted" style={styles.centered}>
        {text}
      </Type>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  notice: { ...COLUMN, paddingHorizontal: 20, paddingVertical: 30, gap: 10 },
  centered: { textAlign: 'center' },
});

export default Notice;
