import { easySpelling } from '../avestan/easySpelling.js';

/** A verse's lines as the Reader sets them: for each, its words in both forms and its notes. */
export const verseLines = (verse, look, glossary) => {
  const scriptLines = verse.script.split('\n');
  const rubricOf = new Map(verse.rubrics);
  const pazand = new Set(verse.pazand);
  let next = 0;

  const lines = verse.translit.split('\n').map((text, at) => {
    const forms = text.split(' ');
    const first = next;
    next += forms.length;
    const wordsOf = (line, texts) =>
      texts.map((shown, offset) => ({
        position: first + offset,
        text: shown,
        form: forms[offset],
        gloss: glossary && line === look.glossedLine ? glossary.shortGloss(verse, first + offset) : undefined,
      }));
    return {
      first,
      end: next,
      script: wordsOf('script', scriptLines[at].split(' ')),
      translit: wordsOf('translit', look.easySpelling ? forms.map(easySpelling) : forms),
      rubric: rubricOf.get(at),
      isPazand: forms.every((_, offset) => pazand.has(first + offset)),
    };
  });

  return lines.map((line, at) => {
    const endsPazand = line.isPazand && !lines[at + 1]?.isPazand;
    return { ...line, rubric: [endsPazand && 'in Pazand', line.rubric].filter(Boolean).join('; ') };
  });
};
