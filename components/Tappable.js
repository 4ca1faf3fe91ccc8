import { StyleSheet, TouchableOpacity } from 'react-native';
import { TOUCH_TARGET } from '../theme/shapes.js';

/** The base of every control: a button of a thumb's size that shows its press. */
const Tappable = ({ label, style, disabled, ...props }) => (
  <TouchableOpacity
    role="button"
    aria-label={label}
    activeOpacity={0.6}
    disabled={disabled}
    style={[styles.target, style, disabled && styles.disabled]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});

export default Tappable;
