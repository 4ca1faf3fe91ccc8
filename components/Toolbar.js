import { StyleSheet, View } from 'react-native';
import { COLUMN } from '../theme/shapes.js';

/** The controls that stay above a page's list. */
const Toolbar = ({ children }) => <View style={styles.toolbar}>{children}</View>;

const styles = StyleSheet.create({
  toolbar: { ...COLUMN, padding: 10, gap: 10 },
});

export default Toolbar;
