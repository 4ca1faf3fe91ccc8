export const FONTS = {
  regular: 'Gentium',
  italic: 'GentiumItalic',
  bold: 'GentiumBold',
  avestan: 'NotoSansAvestan',
};

/** Header and tab labels grow only this far with the system's text size. Nothing else is capped. */
export const CHROME_FONT_SCALE = 1.2;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 36 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 28 },
  strong: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 25 },
  small: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  note: { fontFamily: FONTS.italic, fontSize: 14, lineHeight: 20 },
  script: { fontFamily: FONTS.avestan, fontSize: 28, lineHeight: 46, writingDirection: 'rtl' },
};

const READING_SIZES = [15, 17, 19, 22, 26];

/** The Reader's type at a font step. Both Avestan lines share a line height, so that columns stay level. */
export const readingType = (fontStep) => {
  const size = READING_SIZES[fontStep];
  const lineHeight = Math.round(size * 1.75);
  const minor = Math.round(size * 0.76);
  return {
    script: { ...TEXT_STYLES.script, fontSize: size, lineHeight },
    translit: { fontFamily: FONTS.regular, fontSize: size, lineHeight },
    english: { fontFamily: FONTS.regular, fontSize: size, lineHeight: Math.round(size * 1.5) },
    gloss: { fontFamily: FONTS.regular, fontSize: minor, lineHeight: Math.round(minor * 1.25) },
    rubric: { fontFamily: FONTS.italic, fontSize: minor, lineHeight: Math.round(minor * 1.5) },
  };
};

// The most room that a letter of a long word takes on average, in ems.
const LETTER_WIDTH = { script: 0.72, translit: 0.54 };

/** The font size at which a word stays whole within `width`. Only the longest compounds need a smaller one. */
export const fittedSize = (fontSize, line, translit, width) =>
  Math.min(fontSize, Math.floor(width / ((translit.length + 1) * LETTER_WIDTH[line])));
