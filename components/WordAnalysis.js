import { StyleSheet, View } from 'react-native';
import Fact from './Fact.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';
import Type from './Type.js';

const FLAG_NOTES = {
  emended: 'The edition emends this word.',
  doubtful: 'The edition marks this word as doubtful.',
};

const glossed = ({ headword, translations }) => `${headword} ‘${translations[0]}’`;

const cautionsOf = ({ flag, isPazand, isDoubtful, entry, sense }) =>
  [
    isPazand && 'Pazand (Middle Persian in Avestan letters).',
    FLAG_NOTES[flag],
    isDoubtful && entry && 'This reading is doubtful.',
    (entry || sense) && 'Model-written analysis.',
  ]
    .filter(Boolean)
    .join(' ');

/** What a word means in its verse and why it has its form. */
const WordAnalysis = ({ word, onOpenEntry }) => {
  const { entry, sense, otherSenses, parse, attached, parts, phrases, alternatives } = word;
  const cautions = cautionsOf(word);
  return (
    <View style={styles.analysis}>
      {sense !== '' && (
        <Type>
          <Type variant="title" tone="heading">
            {sense}
          </Type>
          {otherSenses.length > 0 && `  ·  ${otherSenses.join('; ')}`}
        </Type>
      )}
      {entry ? (
        <Type>
          <Type variant="strong" tone="root">
            {entry.headword}
          </Type>
          <Type
            variant="small"
            tone="grammar"
          >{`  ${[entry.pos, parse].filter(Boolean).join('  ·  ')}`}</Type>
        </Type>
      ) : (
        <Type tone="muted">No dictionary entry for this form</Type>
      )}
      {attached.length > 0 && <Fact label="With">{attached.map(glossed).join(' + ')}</Fact>}
      {parts.length > 0 && <Fact label="Parts">{parts.map(glossed).join(' + ')}</Fact>}
      {phrases.map(({ entryId, text, sense: together }) => (
        <Tappable
          key={text}
          label={`Together: ${text}, ${together}`}
          onPress={() => onOpenEntry(entryId)}
          style={styles.phrase}
        >
          <View style={styles.phraseText}>
            <Fact label="Together">{`${text} ‘${together}’`}</Fact>
          </View>
          <Icon name="chevron-forward" size={16} />
        </Tappable>
      ))}
      {alternatives.length > 0 && (
        <Fact label="This form can also be" tone="muted">
          {alternatives
            .map((other) =>
              other.entry === entry
                ? other.parse
                : `${other.entry.headword} ‘${other.sense}’${other.parse ? ` (${other.parse})` : ''}`,
            )
            .join('; ')}
        </Fact>
      )}
      {cautions !== '' && (
        <Type variant="note" tone="muted">
          {cautions}
        </Type>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  analysis: { gap: 2 },
  phrase: { flexDirection: 'row', alignItems: 'center', marginVertical: -6 },
  phraseText: { flex: 1 },
});

export default WordAnalysis;
