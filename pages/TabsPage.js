import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon.js';
import Type from '../components/Type.js';
import { useTheme } from '../theme/ThemeProvider.js';
import { CHROME_FONT_SCALE } from '../theme/typography.js';
import BookmarksPage from './BookmarksPage.js';
import DictionaryPage from './DictionaryPage.js';
import LibraryPage from './LibraryPage.js';
import TodayPage from './TodayPage.js';

const Tab = createBottomTabNavigator();

const ICONS = { Today: 'today', Library: 'library', Dictionary: 'search', Bookmarks: 'bookmarks' };
const BAR_HEIGHT = 58;

const toneOf = (focused) => (focused ? 'translit' : 'muted');

const TabsPage = () => {
  const colors = useTheme();
  const { bottom } = useSafeAreaInsets();
  const options = ({ route: { name } }) => ({
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarAccessibilityLabel: name,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: BAR_HEIGHT + bottom, backgroundColor: colors.card, borderColor: colors.rule },
    tabBarIcon: ({ focused }) => (
      <Icon name={`${ICONS[name]}${focused ? '' : '-outline'}`} tone={toneOf(focused)} />
    ),
    tabBarLabel: ({ focused }) => (
      <Type
        variant="label"
        tone={toneOf(focused)}
        numberOfLines={1}
        maxFontSizeMultiplier={CHROME_FONT_SCALE}
        style={styles.label}
      >
        {name}
      </Type>
    ),
  });
  return (
    <Tab.Navigator screenOptions={options}>
      <Tab.Screen name="Today" component={TodayPage} />
      <Tab.Screen name="Library" component={LibraryPage} />
      <Tab.Screen name="Dictionary" component={DictionaryPage} />
      <Tab.Screen name="Bookmarks" component={BookmarksPage} />
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  label: { fontSize: 12 },
});

export default TabsPage;
