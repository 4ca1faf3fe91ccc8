import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider.js';
import { RADIUS, TOUCH_TARGET } from '../theme/shapes.js';
import { FONTS } from '../theme/typography.js';
import { hasScript } from '../avestan/script.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

const SearchField = ({ label, value, onChangeText, ...props }) => {
  const colors = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.card, borderColor: colors.muted }]}>
      <Icon name="search" tone="muted" size={18} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        keyboardAppearance={colors.isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={[
          styles.input,
          { color: colors.text, fontFamily: hasScript(value) ? FONTS.avestan : FONTS.regular },
        ]}
        {...props}
      />
      {value !== '' && (
        <IconButton icon="close-circle" tone="muted" label="Clear search" onPress={() => onChangeText('')} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

export default SearchField;
