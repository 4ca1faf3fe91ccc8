import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider.js';
import { RADIUS } from '../theme/shapes.js';
import Tappable from './Tappable.js';
import Type from './Type.js';

/** A segmented control. `options` maps each value to its title. */
const Segments = ({ label, options, value, onChange }) => {
  const colors = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.chip }]}>
      {Object.entries(options).map(([option, title]) => (
        <Tappable
          key={option}
          role="radio"
          label={title}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && { backgroundColor: colors.selected }]}
        >
          <Type variant="strong" tone={option === value ? 'onSelected' : 'heading'} style={styles.title}>
            {title}
          </Type>
        </Tappable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.card },
  segment: { flex: 1, borderRadius: RADIUS.card },
  title: { textAlign: 'center' },
});

export default Segments;
