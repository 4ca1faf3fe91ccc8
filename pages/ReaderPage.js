import { useEffect } from 'react';
import { titleParts } from '../avestan/references.js';
import HeaderButton from '../components/HeaderButton.js';
import Page from '../components/Page.js';
import ReadingOptions from '../components/ReadingOptions.js';
import { useCorpus } from '../corpus/hooks.js';
import SheetModal from '../modals/SheetModal.js';
import { useSheet } from '../modals/useSheet.js';
import SectionReader from './SectionReader.js';

/** Opens at `verse`, within `section` where that names the book being read, with `word` highlighted. */
const ReaderPage = ({ navigation, route }) => {
  const { section: sectionId, verse: verseId, word } = route.params ?? {};
  const place = useCorpus().catalog.locate({ sectionId, verseId });
  const options = useSheet();
  const isMissing = place === null;

  useEffect(() => {
    if (isMissing) navigation.popTo('Tabs', { screen: 'Library' });
  }, [isMissing, navigation]);
  if (isMissing) return null;

  return (
    <Page
      title={titleParts(place.section.title).label}
      tone="page"
      actions={<HeaderButton icon="text" label="Lines and text size" onPress={() => options.open()} />}
    >
      <SectionReader
        key={`${place.section.id} ${verseId}`}
        section={place.section}
        firstIndex={place.index}
        highlight={word === undefined ? null : { verseId, position: Number(word) }}
      />
      <SheetModal {...options.modal} title="Lines and text size">
        <ReadingOptions />
      </SheetModal>
    </Page>
  );
};

export default ReaderPage;
