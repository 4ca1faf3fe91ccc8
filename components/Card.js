import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider.js';
import { RADIUS, SHADOW } from '../theme/shapes.js';
import Tappable from './Tappable.js';
import Type from './Type.js';

const Card = ({ heading, onPress, children, ...props }) => {
  const colors = useTheme();
  const Frame = onPress ? Tappable : View;
  return (
    <Frame style={[styles.card, { backgroundColor: colors.card }]} {...(onPress && { onPress })} {...props}>
      {heading && (
        <Type variant="label" tone="muted" role={onPress ? undefined : 'heading'}>
          {heading}
        </Type>
      )}
      {children}
    </Frame>
  );
};

const styles = StyleSheet.create({
  card: { padding: 15, gap: 5, borderRadius: RADIUS.card, ...SHADOW },
});

export default Card;
