// Bytes 85 and A0 were once taken for white space and lost. These are the letters that they ended.
const LOST_BYTES = [
  [/\xC4 /g, '\xC4\x85 '], // ą
  [/\xC5 /g, '\xC5\xA0 '], // Š
  [/\xE2\x80 /g, '\xE2\x80\xA0 '], // †
];

/** Decodes avestan.txt, which was encoded as UTF-8 twice. */
export const decodeSource = (bytes) => {
  const once = LOST_BYTES.reduce(
    (text, [broken, whole]) => text.replace(broken, whole),
    bytes.toString('utf8'),
  );
  return Buffer.from(once, 'latin1').toString('utf8');
};
