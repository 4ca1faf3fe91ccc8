import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Header from './Header.js';
import { useTheme } from '../theme/ThemeProvider.js';

/** The shared header over a screen. A tab's page has no way back. */
const Page = ({ title, isTab, actions, tone = 'backdrop', children }) => {
  const colors = useTheme();
  const navigation = useNavigation();
  const { left, right } = useSafeAreaInsets();
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'));
  return (
    <View style={[styles.page, { backgroundColor: colors[tone], paddingLeft: left, paddingRight: right }]}>
      <Header title={title} onBack={isTab ? undefined : goBack}>
        {actions}
      </Header>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
});

export default Page;
