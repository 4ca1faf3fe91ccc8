import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider.js';
import Type from './Type.js';

const GroupHeading = ({ children }) => {
  const colors = useTheme();
  return (
    <Type
      variant="strong"
      tone="heading"
      role="heading"
      style={[styles.heading, { backgroundColor: colors.chip }]}
    >
      {children}
    </Type>
  );
};

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 15, paddingVertical: 4 },
});

export default GroupHeading;
