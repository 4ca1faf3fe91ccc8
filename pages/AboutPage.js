import Card from '../components/Card.js';
import Page from '../components/Page.js';
import ScrollPage from '../components/ScrollPage.js';
import StarterCard from '../components/StarterCard.js';
import Type from '../components/Type.js';
import { counted } from '../components/wording.js';
import { useCorpus } from '../corpus/hooks.js';

const TOPICS = {
  Privacy: [
    'No data leaves your device. The app has no account, no ads and no tracking, and makes no network requests. Your bookmarks, notes, searches and place are stored only here.',
  ],
  'What is model-written': [
    'The dictionary entries are model-written after Bartholomae. The link and the parse of each word are model-labelled. So are the corrections to the text and the choice of collections and daily items. No scholar has reviewed them.',
    'Where no printed English exists, the translation is model-written, and is marked so where it stands.',
  ],
  'The Avestan': [
    'The editions of K. F. Geldner (1886–96) and N. L. Westergaard (1852–54), in the digital text of TITUS, Frankfurt (Sonja Fritz, Jost Gippert, H. Kumamoto, M. de Vaan). Its lines follow Humbach (1991) in the Gathas and Gershevitch (1967) in Yasht 10. It may not be republished without the permission of TITUS.',
    'The script is generated from the transliteration.',
  ],
  'The English': [
    'James Darmesteter and L. H. Mills, Sacred Books of the East 4, 23 and 31, scanned at sacred-texts.com by J. B. Hare. This copy is for non-commercial use, with this notice of attribution kept.',
    'The Gathas after Christian Bartholomae, in J. H. Moulton’s English of 1913 as I. J. S. Taraporewala reprinted it, from avesta.org (J. H. Peterson), for non-commercial use.',
  ],
  'Works consulted': [
    'Christian Bartholomae, Altiranisches Wörterbuch (1904), and Geldner’s Yasna and Visperad, both as keyed by the Corpus Avesticum Berolinense. Uesugi and Catt, Old Avestan Dictionary (2024, CC BY 4.0). IE-CoR (Heggarty, Anderson, Scarborough and others, CC BY 4.0). The Ocean library’s copy of the Sacred Books of the East.',
  ],
  Type: [
    'Noto Sans Avestan (Google) and Gentium Book Plus (SIL), under the SIL Open Font License. Ionicons, under the MIT License.',
  ],
};

const AboutPage = () => {
  const { version, edition, verseCount, entryCount } = useCorpus().catalog.meta;
  const contents = `Corpus version ${version}, ${edition} edition: ${counted(verseCount, 'verse')} and ${counted(entryCount, 'entry', 'entries')}.`;
  return (
    <Page title="About">
      <ScrollPage>
        <StarterCard />
        {Object.entries({ 'Avestan Scripture Dictionary': [contents], ...TOPICS }).map(
          ([heading, paragraphs]) => (
            <Card key={heading} heading={heading}>
              {paragraphs.map((paragraph) => (
                <Type key={paragraph}>{paragraph}</Type>
              ))}
            </Card>
          ),
        )}
      </ScrollPage>
    </Page>
  );
};

export default AboutPage;
