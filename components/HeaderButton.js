import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider.js';
import { RADIUS } from '../theme/shapes.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

const HeaderButton = ({ icon, ...props }) => {
  const colors = useTheme();
  return (
    <Tappable style={styles.button} {...props}>
      <View style={[styles.pill, { backgroundColor: colors.pill }]}>
        <Icon name={icon} tone="onPrimary" size={20} />
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  pill: { width: 38, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});

export default HeaderButton;
