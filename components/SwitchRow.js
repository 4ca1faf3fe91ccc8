import { StyleSheet } from 'react-native';
import Icon from './Icon.js';
import Tappable from './Tappable.js';
import Type from './Type.js';

const SwitchRow = ({ title, isOn, onChange, disabled }) => (
  <Tappable
    role="switch"
    label={title}
    aria-checked={isOn}
    disabled={disabled}
    onPress={() => onChange(!isOn)}
    style={styles.row}
  >
    <Type style={styles.title}>{title}</Type>
    <Icon name={isOn ? 'checkbox' : 'square-outline'} size={26} />
  </Tappable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});

export default SwitchRow;
