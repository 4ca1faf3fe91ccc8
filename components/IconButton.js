import { StyleSheet } from 'react-native';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

const IconButton = ({ icon, tone, style, ...props }) => (
  <Tappable style={[styles.button, style]} {...props}>
    <Icon name={icon} tone={tone} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});

export default IconButton;
