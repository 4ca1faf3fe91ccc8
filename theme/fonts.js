import Ionicons from '@expo/vector-icons/Ionicons';
import gentiumRegular from '@expo-google-fonts/gentium-book-plus/400Regular/GentiumBookPlus_400Regular.ttf';
import gentiumItalic from '@expo-google-fonts/gentium-book-plus/400Regular_Italic/GentiumBookPlus_400Regular_Italic.ttf';
import gentiumBold from '@expo-google-fonts/gentium-book-plus/700Bold/GentiumBookPlus_700Bold.ttf';
import { loadAsync } from 'expo-font';
import avestan from '../assets/fonts/NotoSansAvestan-Regular.ttf';
import { FONTS } from './typography.js';

// Each file is imported by its own path: the packages' indexes would bundle every weight and icon set.
export const loadFonts = () =>
  loadAsync({
    [FONTS.regular]: gentiumRegular,
    [FONTS.italic]: gentiumItalic,
    [FONTS.bold]: gentiumBold,
    [FONTS.avestan]: avestan,
    ...Ionicons.font,
  });
