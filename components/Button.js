import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider.js';
import { RADIUS } from '../theme/shapes.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';
import Type from './Type.js';

const Button = ({ title, icon, isQuiet, style, ...props }) => {
  const colors = useTheme();
  const tone = isQuiet ? 'heading' : 'onPrimary';
  return (
    <Tappable
      label={title}
      style={[styles.button, { backgroundColor: isQuiet ? colors.chip : colors.primary }, style]}
      {...props}
    >
      {icon && <Icon name={icon} tone={tone} size={20} />}
      <Type variant="strong" tone={tone} style={styles.title}>
        {title}
      </Type>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 15,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
  },
  title: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
