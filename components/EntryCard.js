import { StyleSheet, View } from 'react-native';
import { entryCredit, entryText } from '../corpus/plainText.js';
import Card from './Card.js';
import IconButton from './IconButton.js';
import Type from './Type.js';
import WordHead from './WordHead.js';
import { copyText } from './sharing.js';
import { useBookmark } from './useBookmark.js';

const EntryCard = ({ entry }) => {
  const { isBookmarked, toggle } = useBookmark('word', entry.id);
  const fields = {
    Definition: entry.definition,
    Grammar: [entry.grammar, entry.period].filter(Boolean).join('. '),
    Etymology: entry.etymology,
  };
  return (
    <Card>
      <WordHead script={entry.headwordScript} translit={entry.headword} grammar={entry.pos} />
      <Type variant="title" tone="heading" style={styles.translations}>
        {entry.translations.join('; ')}
      </Type>
      <View style={styles.actions}>
        <IconButton
          icon={isBookmarked ? 'star' : 'star-outline'}
          label={isBookmarked ? 'Remove bookmark' : 'Bookmark'}
          onPress={toggle}
        />
        <IconButton icon="copy-outline" label="Copy" onPress={() => copyText(entryText(entry))} />
      </View>
      {Object.entries(fields)
        .filter(([, text]) => text)
        .map(([name, text]) => (
          <View key={name} style={styles.field}>
            <Type variant="label" tone="muted" role="heading">
              {name}
            </Type>
            <Type selectable>{text}</Type>
          </View>
        ))}
      <Type variant="note" tone="muted">
        {entryCredit(entry)}
      </Type>
    </Card>
  );
};

const styles = StyleSheet.create({
  translations: { textAlign: 'center' },
  actions: { flexDirection: 'row', justifyContent: 'center', gap: 10 },
  field: { marginBottom: 5 },
});

export default EntryCard;
