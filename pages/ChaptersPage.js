import { StyleSheet, View } from 'react-native';
import { citation, titleParts } from '../avestan/references.js';
import Icon from '../components/Icon.js';
import Notice from '../components/Notice.js';
import Page from '../components/Page.js';
import Row from '../components/Row.js';
import RowList from '../components/RowList.js';
import Type from '../components/Type.js';
import { counted } from '../components/wording.js';
import { useCorpus } from '../corpus/hooks.js';
import { POSITION_KEY } from '../storage/history.js';
import { useRecord } from '../storage/hooks.js';

const ChaptersPage = ({ navigation, route }) => {
  const { catalog } = useCorpus();
  const position = useRecord(POSITION_KEY);
  const book = catalog.book(route.params?.id);
  const lastRead = position && catalog.locate(position)?.section;

  const renderSection = ({ item: section }) => {
    const { label, name } = titleParts(section.title);
    const isLastRead = section.textId === lastRead?.textId;
    const verse = isLastRead ? position.verseId : undefined;
    return (
      <Row onPress={() => navigation.navigate('Reader', { section: section.id, verse })}>
        <Type>
          <Type variant="strong" tone="heading">
            {label}
          </Type>
          {` · ${name}`}
        </Type>
        <View style={styles.details}>
          <Type variant="small" tone="muted">
            {counted(section.verseCount, 'verse')}
          </Type>
          {isLastRead && (
            <View style={styles.marker}>
              <Icon name="bookmark" tone="translit" size={14} />
              <Type variant="label" tone="translit">{`Last read: ${citation(verse)}`}</Type>
            </View>
          )}
        </View>
      </Row>
    );
  };

  return (
    <Page title={book?.title ?? 'Library'} tone="page">
      <RowList
        data={catalog.sectionsOf(book?.id)}
        keyExtractor={({ id }) => id}
        renderItem={renderSection}
        ListEmptyComponent={<Notice text="There is no such book. Go back to the Library." />}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  marker: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});

export default ChaptersPage;
