import BuildError from '../BuildError.js';

// 20_R1 is the first repeat of paragraph 20. A remark in brackets may follow a number.
const PARAGRAPH_LABEL = /^(\d+)(_R\w*)?(?:_?\[.*\])?$/;

/** Names each paragraph as the rows do: Vd.2.9, and Vd.2.9#2 for the second with that label. */
const nameParagraphs = (paragraphs) => {
  const seen = new Map();
  return paragraphs.map((paragraph) => {
    const name = `${paragraph.sectionId}.${paragraph.label}`;
    seen.set(name, (seen.get(name) ?? 0) + 1);
    return { ...paragraph, name: seen.get(name) > 1 ? `${name}#${seen.get(name)}` : name };
  });
};

const matches = (pattern, name) =>
  pattern.endsWith('*') ? name.startsWith(pattern.slice(0, -1)) : name === pattern;

/**
 * Gives each paragraph its verse `number`, and `copy` if it only repeats another.
 * A row of `corrections` gives a paragraph another number, or with "none" leaves it out.
 */
export const numberParagraphs = (paragraphs, corrections) => {
  const unused = new Set(corrections);
  const numbered = nameParagraphs(paragraphs).flatMap((paragraph) => {
    const correction = corrections.find((row) => matches(row.paragraph, paragraph.name));
    const label = correction?.number ?? paragraph.label;
    if (label !== paragraph.label) unused.delete(correction);
    if (label === 'none') return [];
    const [, number, copy = ''] = label.match(PARAGRAPH_LABEL) ?? [];
    const where = correction?.where ?? paragraph.where;
    if (!number) throw new BuildError(where, `"${label}" is not a verse number`);
    if (!paragraph.lines.some((line) => line.label))
      throw new BuildError(where, `${paragraph.name} has no text`);
    return { ...paragraph, number: Number(number), copy };
  });
  const [stale] = unused;
  if (stale) throw new BuildError(stale.where, `the row changes nothing: see paragraph ${stale.paragraph}`);
  return numbered;
};
