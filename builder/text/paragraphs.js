import BuildError from '../BuildError.js';
import { isSpeakerCue } from './rubrics.js';

const LEVEL = /^Level (\d) [\w ]+: (\S+) ?(.*)$/;
const LINE_LABEL = /^(?:[QRC]\d*[A-Z]?(?:_R\d)?(?:[a-z]{0,2}|\d)|[a-z]{1,2})$/;
const PAGE_FRAME_START = /^This text is part of/;
const PAGE_FRAME_END = /^Part No\b/;
const HEADING = /^\(?[A-Z]/;
const ORNAMENT = /^[:\s\uFFFD]+$/;
const RUN_ON_WORDS = /^\p{Ll}\S* \. /u;

// These have Pahlavi and Sanskrit versions between the Avestan lines, unlabelled or labelled C.
const INTERLINEAR = /^Y\.9\.[0-5]$/;

const afterCrossReference = (text) => text.replace(/^.*\}/, '').trim();

/** The priest's cue or other rubric that stands beside a heading, as a line without words. */
const cuesIn = (text, where) => {
  const cue = afterCrossReference(text).replace(/[†\d]/g, '').trim();
  return isSpeakerCue(cue) || /^\(\p{Ll}/u.test(cue) ? [{ label: '', text: cue, where }] : [];
};

/** The numbered lines of the file, without the frame that each of its web pages had. */
const contentLines = (source, file) => {
  let inFrame = false;
  return source.split('\n').flatMap((line, index) => {
    const text = line.trim();
    if (PAGE_FRAME_START.test(text)) inFrame = true;
    const kept = text !== '' && !inFrame;
    if (PAGE_FRAME_END.test(text)) inFrame = false;
    return kept ? [{ text, where: `${file}:${index + 1}` }] : [];
  });
};

/**
 * Cuts the decoded source into paragraphs, for the texts that `textIds` names (Y, Yt …):
 * `{ sectionId, label, where, lines: [{ label, text, where }] }`.
 */
export const readParagraphs = (source, textIds, file) => {
  const paragraphs = [];
  let textId, sectionId, paragraph;
  let waitingCues = [];

  const isInterlinear = () => paragraph && INTERLINEAR.test(`${sectionId}.${paragraph.label}`);

  const addLabelled = (label, text, where) => {
    if (!paragraph) throw new BuildError(where, 'the line stands outside any paragraph');
    if (!LINE_LABEL.test(label)) throw new BuildError(where, `"${label}" is not a line label`);
    if (!(isInterlinear() && label.startsWith('C'))) paragraph.lines.push({ label, text, where });
  };

  const addUnlabelled = (text, where) => {
    if (isInterlinear() && !RUN_ON_WORDS.test(text)) return;
    const cues = cuesIn(text, where);
    const previous = paragraph?.lines.findLast(({ label }) => label);
    if (cues.length > 0) (paragraph?.lines ?? waitingCues).push(...cues);
    else if (!previous || text.includes('}') || HEADING.test(text) || ORNAMENT.test(text)) return;
    else if (RUN_ON_WORDS.test(text)) paragraph.lines.push({ label: previous.label, text, where });
    else throw new BuildError(where, `"${text}" is not a verse line, a rubric or a heading`);
  };

  for (const { text, where } of contentLines(source, file)) {
    const [, level, label, rest] = text.match(LEVEL) ?? [];
    if (level === '2') [textId, sectionId, paragraph] = [label, label, undefined];
    else if (!textIds.has(textId)) continue;
    else if (level === '3') {
      [sectionId, paragraph] = [`${textId}.${label}`, undefined];
      waitingCues.push(...cuesIn(rest, where));
    } else if (level === '4') {
      paragraph = { sectionId, label, where, lines: [...waitingCues, ...cuesIn(rest, where)] };
      paragraphs.push(paragraph);
      waitingCues = [];
    } else if (level === '5') addLabelled(label, rest, where);
    else if (text.startsWith('Level ')) throw new BuildError(where, `"${text}" is not a known level`);
    else addUnlabelled(text, where);
  }
  return paragraphs;
};
