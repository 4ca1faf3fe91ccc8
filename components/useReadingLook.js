import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSettings } from '../storage/hooks.js';
import { useTheme } from '../theme/ThemeProvider.js';
import { COLUMN, RADIUS } from '../theme/shapes.js';
import { readingType } from '../theme/typography.js';

const MARGIN = 20;
const GUTTER = 30;
const WIDEST_PAGE = 1400;
// Narrower than this, in ems, a column would break every metrical line.
const NARROWEST_COLUMN = 14;

/** How verses are set, from the settings, the theme and the window. `key` changes whenever their heights do. */
export const useReadingLook = () => {
  const colors = useTheme();
  const { showScript, showTranslit, showEnglish, wordByWord, easySpelling, fontStep } = useSettings();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const width = windowWidth - left - right;

  return useMemo(() => {
    const type = readingType(fontStep);
    const size = type.translit.fontSize;
    const lines = [showScript && 'script', showTranslit && 'translit'].filter(Boolean);
    const count = lines.length + Number(showEnglish);
    const sideBySide = (Math.min(width, WIDEST_PAGE) - 2 * MARGIN - (count - 1) * GUTTER) / count;
    const isWide = count > 1 && sideBySide >= NARROWEST_COLUMN * size * fontScale;
    const pageWidth = Math.min(width, isWide ? WIDEST_PAGE : COLUMN.maxWidth) - 2 * MARGIN;
    const glossedLine = lines.at(-1);
    const gapOf = (line) => size * (wordByWord && line === glossedLine ? 0.7 : 0.27);
    // A hanging indent tells a wrapped line from the next metrical line. A spacer pulls the first word out.
    const lineStyles = (line, side) =>
      StyleSheet.create({
        row: { columnGap: gapOf(line), [`padding${side}`]: size },
        outdent: { [`margin${side}`]: -size - gapOf(line) },
      });
    return {
      key: [width, fontScale, fontStep, lines, showEnglish, wordByWord, easySpelling].join(),
      width,
      lines,
      showEnglish,
      wordByWord,
      easySpelling,
      glossedLine,
      isWide,
      gutter: GUTTER,
      columnWidth: sideBySide,
      // In unscaled points, as font sizes are.
      wordRoom: ((isWide ? sideBySide : pageWidth) - size) / fontScale,
      lineStyles: { script: lineStyles('script', 'Right'), translit: lineStyles('translit', 'Left') },
      ...StyleSheet.create({
        page: { width: pageWidth, alignSelf: 'center' },
        script: { ...type.script, color: colors.text },
        translit: { ...type.translit, color: colors.translit },
        english: { ...type.english, color: colors.text },
        modelEnglish: { fontFamily: type.rubric.fontFamily },
        gloss: { ...type.gloss, color: colors.grammar },
        rubric: { ...type.rubric, color: colors.muted },
        marked: { backgroundColor: colors.highlight, color: colors.text, borderRadius: RADIUS.chip },
      }),
    };
  }, [colors, width, fontScale, fontStep, showScript, showTranslit, showEnglish, wordByWord, easySpelling]);
};
