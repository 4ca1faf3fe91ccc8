import Button from '../components/Button.js';
import { THEME_TITLES } from '../components/Header.js';
import ReadingOptions from '../components/ReadingOptions.js';
import Segments from '../components/Segments.js';
import Type from '../components/Type.js';
import { listBookmarks, removeBookmarks } from '../storage/bookmarks.js';
import { clearHistory } from '../storage/history.js';
import { useSettings, useStore } from '../storage/hooks.js';
import { changeSettings } from '../storage/settings.js';
import ConfirmModal from './ConfirmModal.js';
import SheetModal from './SheetModal.js';
import { useSheet } from './useSheet.js';

const SettingsModal = ({ sheet, onAbout }) => {
  const store = useStore();
  const { theme } = useSettings();
  const confirmation = useSheet();

  const askToClearHistory = () =>
    confirmation.open({
      question: 'Clear reading history?',
      consequence: 'Your place in the text and your recent searches will be forgotten.',
      answer: 'Clear',
      onConfirm: () => clearHistory(store),
    });
  const askToDeleteBookmarks = () =>
    confirmation.open({
      question: 'Delete all bookmarks?',
      consequence: 'Every bookmark and its note will be deleted. This can’t be undone.',
      answer: 'Delete',
      onConfirm: () => removeBookmarks(store, listBookmarks(store.records())),
    });

  return (
    <SheetModal {...sheet.modal} title="Settings">
      <Type variant="label" tone="muted">
        Theme
      </Type>
      <Segments
        label="Theme"
        options={THEME_TITLES}
        value={theme}
        onChange={(chosen) => changeSettings(store, { theme: chosen })}
      />
      <Type variant="label" tone="muted">
        Reader
      </Type>
      <ReadingOptions />
      <Button isQuiet title="Clear reading history" onPress={askToClearHistory} />
      <Button isQuiet title="Delete all bookmarks" onPress={askToDeleteBookmarks} />
      <Button title="About" onPress={() => sheet.closeThen(onAbout)} />
      <ConfirmModal sheet={confirmation} />
    </SheetModal>
  );
};

export default SettingsModal;
