import { useCallback, useMemo, useState } from 'react';
import { citation } from '../avestan/references.js';
import BookmarkRow from '../components/BookmarkRow.js';
import Notice from '../components/Notice.js';
import Page from '../components/Page.js';
import RowList from '../components/RowList.js';
import Segments from '../components/Segments.js';
import Toolbar from '../components/Toolbar.js';
import { removeWithUndo } from '../components/useBookmark.js';
import { useCorpus, useLoaded } from '../corpus/hooks.js';
import NoteModal from '../modals/NoteModal.js';
import { useBookmarks, useStore } from '../storage/hooks.js';

const KINDS = { verse: 'Verses', word: 'Words' };

/** A Map from each id to its title and snippet. A target that the corpus lacks has no snippet. */
const describeTargets = async (corpus, kind, ids) => {
  const titleOf = kind === 'verse' ? citation : String;
  const found =
    kind === 'verse'
      ? (await corpus.getSnippets(ids)).map(({ id, english }) => [
          id,
          { title: citation(id), snippet: english },
        ])
      : (await corpus.getEntriesById(ids)).map(({ id, headword, gloss }) => [
          id,
          { title: headword, snippet: gloss },
        ]);
  return new Map([...ids.map((id) => [id, { title: titleOf(id), snippet: null }]), ...found]);
};

const BookmarksPage = ({ navigation }) => {
  const corpus = useCorpus();
  const store = useStore();
  const [kind, setKind] = useState('verse');
  const [edited, setEdited] = useState(null);
  const all = useBookmarks();
  const bookmarks = useMemo(() => all.filter((bookmark) => bookmark.kind === kind), [all, kind]);
  // As text, so that a change to a note or to the reading position asks the corpus nothing.
  const ids = JSON.stringify(bookmarks.map(({ targetId }) => targetId));
  const targets = useLoaded(
    useCallback(() => describeTargets(corpus, kind, JSON.parse(ids)), [corpus, kind, ids]),
  );

  const open = useCallback(
    ({ targetId }) =>
      kind === 'verse'
        ? navigation.navigate('Reader', { verse: targetId })
        : navigation.navigate('Word', { id: targetId }),
    [kind, navigation],
  );
  const remove = useCallback((bookmark) => removeWithUndo(store, bookmark), [store]);

  return (
    <Page isTab title="Bookmarks">
      <Toolbar>
        <Segments label="Kind of bookmark" options={KINDS} value={kind} onChange={setKind} />
      </Toolbar>
      {bookmarks.length === 0 ? (
        <Notice text="No bookmarks yet. Long-press a verse or tap the star on a word." />
      ) : (
        <RowList
          key={kind}
          data={bookmarks.filter(({ targetId }) => targets?.has(targetId))}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <BookmarkRow
              bookmark={item}
              {...targets.get(item.targetId)}
              onOpen={open}
              onEdit={setEdited}
              onDelete={remove}
            />
          )}
        />
      )}
      {edited && (
        <NoteModal
          bookmark={edited}
          title={targets.get(edited.targetId)?.title}
          onClose={() => setEdited(null)}
        />
      )}
    </Page>
  );
};

export default BookmarksPage;
