import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import AboutPage from './pages/AboutPage.js';
import ChaptersPage from './pages/ChaptersPage.js';
import CollectionPage from './pages/CollectionPage.js';
import CollectionsPage from './pages/CollectionsPage.js';
import OccurrencesPage from './pages/OccurrencesPage.js';
import ReaderPage from './pages/ReaderPage.js';
import TabsPage from './pages/TabsPage.js';
import WordPage from './pages/WordPage.js';
import { useTheme } from './theme/ThemeProvider.js';

const Stack = createStackNavigator();

const LINKING = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Today: '', Library: 'library', Dictionary: 'dictionary', Bookmarks: 'bookmarks' } },
      Chapters: 'book',
      Reader: 'read',
      Word: 'word',
      Occurrences: 'occurrences',
      Collections: 'collections',
      Collection: 'collection',
      About: 'about',
    },
  },
};

// Each page draws the shared header itself, since its title and buttons come from the page's own state.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const DOCUMENT_TITLE = { formatter: () => 'Avestan Scripture Dictionary' };

const Navigator = ({ initialState }) => {
  const colors = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: colors.isDark,
    colors: { ...DefaultTheme.colors, background: colors.backdrop },
  };
  return (
    <NavigationContainer
      theme={theme}
      linking={LINKING}
      initialState={initialState}
      direction="ltr"
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabsPage} />
        <Stack.Screen name="Chapters" component={ChaptersPage} />
        <Stack.Screen name="Reader" component={ReaderPage} />
        <Stack.Screen name="Word" component={WordPage} />
        <Stack.Screen name="Occurrences" component={OccurrencesPage} />
        <Stack.Screen name="Collections" component={CollectionsPage} />
        <Stack.Screen name="Collection" component={CollectionPage} />
        <Stack.Screen name="About" component={AboutPage} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigator;
