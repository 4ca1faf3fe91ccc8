import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import Button from '../components/Button.js';
import Type from '../components/Type.js';
import { MAX_NOTE_LENGTH, changeNote, noteLength } from '../storage/bookmarks.js';
import { useStore } from '../storage/hooks.js';
import { useTheme } from '../theme/ThemeProvider.js';
import { RADIUS } from '../theme/shapes.js';
import { TEXT_STYLES } from '../theme/typography.js';
import SheetModal from './SheetModal.js';

/** Edits a bookmark's note. Every way out but “Discard changes” saves it, so typed text is never lost unasked. */
const NoteModal = ({ bookmark, title, onClose }) => {
  const colors = useTheme();
  const store = useStore();
  const [note, setNote] = useState(bookmark.note);
  const excess = noteLength(note) - MAX_NOTE_LENGTH;

  const save = () => {
    if (excess > 0) return;
    if (note !== bookmark.note) changeNote(store, bookmark, note.trim());
    onClose();
  };

  return (
    <SheetModal visible title={`Note on ${title}`} onClose={save}>
      <TextInput
        aria-label="Note"
        autoFocus
        multiline
        value={note}
        onChangeText={setNote}
        keyboardAppearance={colors.isDark ? 'dark' : 'light'}
        style={[
          styles.input,
          { color: colors.text, borderColor: excess > 0 ? colors.translit : colors.muted },
        ]}
      />
      <Type variant="small" tone={excess > 0 ? 'translit' : 'muted'} aria-live="polite">
        {excess > 0
          ? `A note has at most ${MAX_NOTE_LENGTH} characters. Remove ${excess}.`
          : `${noteLength(note)} of ${MAX_NOTE_LENGTH} characters`}
      </Type>
      <Button title="Save" disabled={excess > 0} onPress={save} />
      <Button isQuiet title="Discard changes" onPress={onClose} />
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  input: {
    ...TEXT_STYLES.body,
    height: 120,
    padding: 10,
    textAlignVertical: 'top',
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});

export default NoteModal;
