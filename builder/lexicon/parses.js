const CASE = 'nominative|accusative|instrumental|dative|ablative|genitive|locative|vocative';
const NUMBER = 'singular|dual|plural';
const VERB_WORD = [
  'causative|desiderative|intensive',
  'present|imperfect|aorist|perfect|future|past',
  'injunctive|subjunctive|optative|imperative',
  'active|middle|passive',
  'participle|gerundive|infinitive',
].join('|');

const CLAUSES = [
  `(${CASE})( (${NUMBER}))?( (masculine|feminine|neuter))?`,
  `(${VERB_WORD})( (${VERB_WORD}))*`,
  `(1st|2nd|3rd) person (${NUMBER})`,
  'comparative|superlative|indeclinable|preverb|used as an adverb|member of a compound|irregular ending',
];
const CLAUSE = new RegExp(`^(${CLAUSES.join('|')})$`);

/** Whether `parse` is one reading in the plain words that the app shows: “present middle, 1st person plural”. */
export const isPlainParse = (parse) => parse.split(', ').every((clause) => CLAUSE.test(clause));

const CASE_AND_NUMBER = new RegExp(`(${CASE}) (${NUMBER})`);

export const caseAndNumber = (parse) => parse.match(CASE_AND_NUMBER)?.[0] ?? null;
