import { StyleSheet, View } from 'react-native';
import { hasScript } from '../avestan/script.js';
import { useTheme } from '../theme/ThemeProvider.js';
import { RADIUS } from '../theme/shapes.js';
import { FONTS } from '../theme/typography.js';
import Tappable from './Tappable.js';
import Type from './Type.js';

const Chip = ({ title, ...props }) => {
  const colors = useTheme();
  return (
    <Tappable style={styles.target} {...props}>
      <View style={[styles.chip, { backgroundColor: colors.chip }]}>
        <Type variant="small" tone="heading" style={hasScript(title) && styles.script}>
          {title}
        </Type>
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  target: { maxWidth: 300 },
  chip: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: RADIUS.chip },
  script: { fontFamily: FONTS.avestan },
});

export default Chip;
