import { StyleSheet, View } from 'react-native';
import { titleParts } from '../avestan/references.js';
import { useTheme } from '../theme/ThemeProvider.js';
import IconButton from './IconButton.js';
import Type from './Type.js';

/** The section's name and translators, between the ways to the sections around it. */
const SectionBar = ({ section, credit, onPrevious, onNext }) => {
  const colors = useTheme();
  return (
    <View style={[styles.bar, { borderColor: colors.rule }]}>
      <IconButton icon="chevron-back" label="Previous section" disabled={!onPrevious} onPress={onPrevious} />
      <View style={styles.titles}>
        <Type variant="label" tone="heading" numberOfLines={1} style={styles.centered}>
          {titleParts(section.title).name}
        </Type>
        <Type variant="note" tone="muted" numberOfLines={1} style={styles.centered}>
          {credit}
        </Type>
      </View>
      <IconButton icon="chevron-forward" label="Next section" disabled={!onNext} onPress={onNext} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
  titles: { flex: 1 },
  centered: { textAlign: 'center' },
});

export default SectionBar;
