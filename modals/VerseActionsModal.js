import { citation } from '../avestan/references.js';
import Button from '../components/Button.js';
import { copyText, shareText } from '../components/sharing.js';
import { useBookmark } from '../components/useBookmark.js';
import { verseText } from '../corpus/plainText.js';
import SheetModal from './SheetModal.js';

const VerseActionsModal = ({ sheet, verse, onExplain }) => {
  const { isBookmarked, toggle } = useBookmark('verse', verse.id);
  const closeAfter = (action) => () => {
    action();
    sheet.modal.onClose();
  };
  return (
    <SheetModal {...sheet.modal} title={citation(verse.id)}>
      <Button
        icon="bookmark"
        title={isBookmarked ? 'Remove bookmark' : 'Bookmark'}
        onPress={closeAfter(toggle)}
      />
      <Button icon="copy-outline" title="Copy" onPress={closeAfter(() => copyText(verseText(verse)))} />
      <Button
        icon="share-outline"
        title="Share"
        onPress={() => sheet.closeThen(() => shareText(verseText(verse)))}
      />
      {onExplain && (
        <Button
          isQuiet
          icon="book-outline"
          title="Word meanings"
          onPress={() => sheet.closeThen(onExplain)}
        />
      )}
    </SheetModal>
  );
};

export default VerseActionsModal;
