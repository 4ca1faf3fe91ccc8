import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider.js';
import { RADIUS, SHADOW } from '../theme/shapes.js';
import Tappable from './Tappable.js';
import Type from './Type.js';

const MenuCard = ({ title, count, description, onPress }) => {
  const colors = useTheme();
  return (
    <Tappable
      label={`${title}, ${count}`}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.primary }]}
    >
      <View style={styles.top}>
        <Type variant="title" tone="onPrimary" style={styles.title}>
          {title}
        </Type>
        <View style={[styles.chip, { backgroundColor: colors.page }]}>
          <Type variant="label" tone="heading">
            {count}
          </Type>
        </View>
      </View>
      <Type variant="small" tone="onPrimary">
        {description}
      </Type>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: 15, paddingVertical: 10, gap: 2, borderRadius: RADIUS.card, ...SHADOW },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
  },
  title: { flexShrink: 1 },
  chip: { paddingHorizontal: 8, paddingVertical: 1, borderRadius: RADIUS.chip },
});

export default MenuCard;
