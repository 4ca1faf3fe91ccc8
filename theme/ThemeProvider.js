import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useSettings } from '../storage/hooks.js';
import { DARK, LIGHT } from './palettes.js';

const ThemeContext = createContext(LIGHT);

export const useTheme = () => useContext(ThemeContext);

const ThemeProvider = ({ children }) => {
  const { theme } = useSettings();
  const deviceScheme = useColorScheme();
  const colors = (theme === 'system' ? deviceScheme : theme) === 'dark' ? DARK : LIGHT;

  useEffect(() => {
    setBackgroundColorAsync(colors.backdrop);
  }, [colors]);

  return (
    <ThemeContext value={colors}>
      <StatusBar style={colors.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;
