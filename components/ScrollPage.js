import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN } from '../theme/shapes.js';

/** A page of cards. */
const ScrollPage = ({ isUnderToolbar, children }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingTop: isUnderToolbar ? 0 : 10, paddingBottom: bottom + 20 },
      ]}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { ...COLUMN, paddingHorizontal: 10, gap: 10 },
});

export default ScrollPage;
