import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeProvider.js';
import { COLUMN } from '../theme/shapes.js';

// Otherwise a row added at the top would come in out of sight.
const FOLLOW_DATA = { disabled: true };

/** A long list of rows on a plain page. */
const RowList = (props) => {
  const colors = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={FOLLOW_DATA}
        contentContainerStyle={{ paddingBottom: bottom }}
        {...props}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  page: { ...COLUMN, flex: 1, height: '100%' },
});

export default RowList;
