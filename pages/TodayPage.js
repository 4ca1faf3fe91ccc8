import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { citation } from '../avestan/references.js';
import Card from '../components/Card.js';
import DayVerseCard from '../components/DayVerseCard.js';
import HeaderButton from '../components/HeaderButton.js';
import MenuCard from '../components/MenuCard.js';
import Page from '../components/Page.js';
import ScrollPage from '../components/ScrollPage.js';
import StarterCard from '../components/StarterCard.js';
import Type from '../components/Type.js';
import WordHead from '../components/WordHead.js';
import { useToday } from '../components/useToday.js';
import { itemOfDay } from '../corpus/daily.js';
import { useCorpus, useLoaded } from '../corpus/hooks.js';
import SettingsModal from '../modals/SettingsModal.js';
import { useSheet } from '../modals/useSheet.js';
import { POSITION_KEY } from '../storage/history.js';
import { useRecord } from '../storage/hooks.js';

const TodayPage = ({ navigation }) => {
  const corpus = useCorpus();
  const day = useToday();
  const position = useRecord(POSITION_KEY);
  const settings = useSheet();
  const daily = useLoaded(
    useCallback(async () => {
      const pick = async (kind, get) => get(itemOfDay(await corpus.getDailyPool(kind), day));
      const [entry, verse] = await Promise.all([
        pick('word', corpus.getEntry),
        pick('verse', corpus.getVerse),
      ]);
      return { entry, verse };
    }, [corpus, day]),
  );

  return (
    <Page
      isTab
      title="Today"
      actions={<HeaderButton icon="settings-sharp" label="Settings" onPress={() => settings.open()} />}
    >
      <ScrollPage>
        <StarterCard />
        {position && (
          <MenuCard
            title="Continue reading"
            count={citation(position.verseId)}
            description={
              corpus.catalog.locate(position)?.section.title ?? 'This section is no longer available'
            }
            onPress={() =>
              navigation.navigate('Reader', { section: position.sectionId, verse: position.verseId })
            }
          />
        )}
        {daily && (
          <>
            <Card
              heading="Word of the Day"
              onPress={() => navigation.navigate('Word', { id: daily.entry.id })}
            >
              <WordHead
                script={daily.entry.headwordScript}
                translit={daily.entry.headword}
                grammar={daily.entry.pos}
              />
              <Type style={styles.gloss}>{daily.entry.translations.join('; ')}</Type>
            </Card>
            <DayVerseCard
              verse={daily.verse}
              onPress={() => navigation.navigate('Reader', { verse: daily.verse.id })}
            />
          </>
        )}
      </ScrollPage>
      <SettingsModal sheet={settings} onAbout={() => navigation.navigate('About')} />
    </Page>
  );
};

const styles = StyleSheet.create({
  gloss: { textAlign: 'center' },
});

export default TodayPage;
