import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import EntryCard from '../components/EntryCard.js';
import MatchRow from '../components/MatchRow.js';
import Notice from '../components/Notice.js';
import Page from '../components/Page.js';
import Row from '../components/Row.js';
import ScrollPage from '../components/ScrollPage.js';
import ShortList from '../components/ShortList.js';
import Type from '../components/Type.js';
import { PAGE_SIZE } from '../components/usePages.js';
import { counted } from '../components/wording.js';
import { useCorpus, useLoaded } from '../corpus/hooks.js';

const renderForm = ({ form, parse, count }) => (
  <View key={`${form} ${parse}`} style={styles.form}>
    <Type tone="translit" style={styles.grows}>
      {form}
      <Type variant="small" tone="grammar">{`  ${parse ?? ''}`}</Type>
    </Type>
    <Type variant="small" tone="muted">{`×${count}`}</Type>
  </View>
);

const WordPage = ({ navigation, route }) => {
  const corpus = useCorpus();
  const id = route.params?.id ?? '';
  const entry = useLoaded(useCallback(() => corpus.getEntry(id), [corpus, id]));
  // The entry is drawn first, and the longer lists under it follow.
  const lists = useLoaded(
    useCallback(async () => {
      if (!entry) return null;
      const [related, forms, occurrences] = await Promise.all([
        corpus.getEntriesById(entry.relatedIds),
        corpus.getForms(entry),
        corpus.getOccurrences(entry, PAGE_SIZE),
      ]);
      return { related, forms, occurrences };
    }, [corpus, entry]),
  );

  const renderRelated = ({ id: relatedId, headword, gloss }) => (
    <Row
      key={relatedId}
      role="link"
      style={styles.flush}
      onPress={() => navigation.push('Word', { id: relatedId })}
    >
      <Type>
        <Type variant="strong" tone="root">
          {headword}
        </Type>
        {`  ${gloss}`}
      </Type>
    </Row>
  );

  return (
    <Page title="Word">
      {entry === null && (
        <Notice title="No such entry" text="This word is not in the dictionary. Go back and search for it." />
      )}
      {entry && (
        <ScrollPage>
          <EntryCard entry={entry} />
          {lists?.related.length > 0 && (
            <Card heading="Related words">
              <ShortList items={lists.related} renderItem={renderRelated} noun="related words" />
            </Card>
          )}
          {lists?.forms.length > 0 && (
            <Card heading="Attested forms">
              <ShortList items={lists.forms} renderItem={renderForm} noun="forms" />
            </Card>
          )}
          {lists && (
            <Card heading="Occurs in">
              <Type variant="small">
                {entry.verseCount === 0
                  ? 'No verse of this edition has it as a word of its own.'
                  : counted(entry.verseCount, 'verse')}
              </Type>
              <View>
                {lists.occurrences.map((match) => (
                  <MatchRow key={match.verseId} match={match} style={styles.flush} />
                ))}
              </View>
              {entry.verseCount > PAGE_SIZE && (
                <Button
                  title={`See all ${counted(entry.verseCount, 'verse')}`}
                  onPress={() => navigation.push('Occurrences', { id })}
                />
              )}
            </Card>
          )}
        </ScrollPage>
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  form: { flexDirection: 'row', alignItems: 'baseline', gap: 10 },
  grows: { flex: 1 },
  flush: { paddingHorizontal: 0 },
});

export default WordPage;
