import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSettings, useStore } from '../storage/hooks.js';
import { changeSettings, nextTheme } from '../storage/settings.js';
import { useTheme } from '../theme/ThemeProvider.js';
import { HEADER_HEIGHT, RADIUS } from '../theme/shapes.js';
import { CHROME_FONT_SCALE } from '../theme/typography.js';
import HeaderButton from './HeaderButton.js';
import Type from './Type.js';

export const THEME_TITLES = { system: 'System', light: 'Light', dark: 'Dark' };
const THEME_ICONS = { system: 'contrast', light: 'sunny', dark: 'moon' };

const Header = ({ title, onBack, children }) => {
  const colors = useTheme();
  const store = useStore();
  const { theme } = useSettings();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[styles.bar, { backgroundColor: colors.header, paddingTop: top, height: top + HEADER_HEIGHT }]}
    >
      {onBack && <HeaderButton icon="chevron-back" label="Back" onPress={onBack} />}
      <View style={[styles.pill, { backgroundColor: colors.pill }]}>
        <Type
          variant="strong"
          tone="onPrimary"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={CHROME_FONT_SCALE}
        >
          {title}
        </Type>
      </View>
      <View style={styles.actions}>
        {children}
        <HeaderButton
          icon={THEME_ICONS[theme]}
          label={`Theme: ${THEME_TITLES[theme]}`}
          onPress={() => changeSettings(store, { theme: nextTheme(theme) })}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 7 },
  pill: {
    flexShrink: 1,
    height: 32,
    justifyContent: 'center',
    marginHorizontal: 3,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
  },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
});

export default Header;
