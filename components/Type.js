import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../theme/ThemeProvider.js';
import { TEXT_STYLES } from '../theme/typography.js';

/** Text in one of the theme's styles (`variant`) and colours (`tone`). */
const Type = ({ variant = 'body', tone = 'text', style, ...props }) => {
  const colors = useTheme();
  return <Text style={[styles[variant], { color: colors[tone] }, style]} {...props} />;
};

const styles = StyleSheet.create(TEXT_STYLES);

export default Type;
