import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider.js';
import Tappable from './Tappable.js';

const Row = ({ style, ...props }) => {
  const colors = useTheme();
  return <Tappable style={[styles.row, { borderColor: colors.rule }, style]} {...props} />;
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: 15, paddingVertical: 8, borderBottomWidth: StyleSheet.hairlineWidth },
});

export default Row;
