import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import SectionBar from '../components/SectionBar.js';
import SectionEnding from '../components/SectionEnding.js';
import VerseList from '../components/VerseList.js';
import { SelectionContext } from '../components/VerseRow.js';
import { useReadingLook } from '../components/useReadingLook.js';
import { useSavedPosition } from '../components/useSavedPosition.js';
import { useSideSwipe } from '../components/useSideSwipe.js';
import { useWordSelection } from '../components/useWordSelection.js';
import { fullCredit, shortCredit } from '../corpus/credits.js';
import { useCorpus, useSection } from '../corpus/hooks.js';
import VerseActionsModal from '../modals/VerseActionsModal.js';
import WordPopover from '../modals/WordPopover.js';
import { useSheet } from '../modals/useSheet.js';

/** The body of the Reader for one section. */
const SectionReader = ({ section, firstIndex, highlight }) => {
  const navigation = useNavigation();
  const { catalog } = useCorpus();
  const look = useReadingLook();
  const { verses, glossary } = useSection(section.id);
  const frame = useRef(null);
  const list = useRef(null);
  const topIndexRef = useRef(firstIndex);
  const saveSoon = useSavedPosition(section, topIndexRef);
  const verseActions = useSheet();
  const { selection, room, actions } = useWordSelection({
    frame,
    list,
    layoutKey: look.key,
    initial: highlight,
    onOpenActions: verseActions.open,
  });

  const turn = useCallback(
    (step) => {
      const neighbour = catalog.neighbour(section, step);
      if (neighbour) navigation.replaceParams({ section: neighbour.id });
    },
    [catalog, section, navigation],
  );
  const turnIfPossible = (step) => catalog.neighbour(section, step) && (() => turn(step));
  const swipe = useSideSwipe(turn);

  const onScrolled = useCallback(
    (index) => {
      topIndexRef.current = index;
      saveSoon(index);
      actions.scrolled();
    },
    [saveSoon, actions],
  );
  const ending = useMemo(
    () =>
      verses && (
        <SectionEnding
          section={section}
          credit={fullCredit(verses)}
          next={catalog.neighbour(section, 1)}
          onNext={() => turn(1)}
        />
      ),
    [verses, section, catalog, turn],
  );
  const credit = useMemo(() => (verses ? shortCredit(verses) : ' '), [verses]);

  const verseOf = (id) => verses.find((verse) => verse.id === id);
  const isExplained = glossary && room && look.lines.includes(selection?.line);
  const explainFirstWord = () =>
    actions.explain({ verseId: verseActions.subject, position: 0, line: look.glossedLine });

  return (
    <>
      <SectionBar
        section={section}
        credit={credit}
        onPrevious={turnIfPossible(-1)}
        onNext={turnIfPossible(1)}
      />
      <View ref={frame} collapsable={false} style={styles.fill}>
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View collapsable={false} style={styles.fill}>
            {verses && (glossary || !look.wordByWord) && (
              <SelectionContext value={selection}>
                <VerseList
                  key={look.key}
                  ref={list}
                  verses={verses}
                  look={look}
                  glossary={look.wordByWord ? glossary : null}
                  actions={actions}
                  topIndexRef={topIndexRef}
                  onScrolled={onScrolled}
                  ending={ending}
                />
              </SelectionContext>
            )}
          </View>
        </GestureDetector>
        {isExplained && (
          <WordPopover
            word={glossary.explain(verseOf(selection.verseId), selection.position)}
            position={selection.position}
            room={room}
            onStep={(step) => actions.explain({ ...selection, position: selection.position + step })}
            onOpenEntry={(id) => {
              actions.close();
              navigation.push('Word', { id });
            }}
            onClose={actions.close}
          />
        )}
      </View>
      {verseActions.subject && (
        <VerseActionsModal
          sheet={verseActions}
          verse={verseOf(verseActions.subject)}
          onExplain={look.glossedLine && explainFirstWord}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});

export default SectionReader;
