import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { savePosition } from '../storage/history.js';
import { useStore } from '../storage/hooks.js';

const AFTER_SCROLLING_MS = 1000;

/** Saves the top verse while the Reader is in front. Returns what to call with the top index on each scroll. */
export const useSavedPosition = (section, topIndexRef) => {
  const store = useStore();
  const saveVerse = useCallback(
    (index) =>
      savePosition(store, {
        sectionId: section.id,
        verseId: `${section.textId}.${section.verseNumbers[index]}`,
      }),
    [store, section],
  );
  const saveSoon = useDebouncedCallback(saveVerse, AFTER_SCROLLING_MS);

  useFocusEffect(
    useCallback(() => {
      const save = () => saveVerse(topIndexRef.current);
      save();
      const subscription = AppState.addEventListener('change', (state) => state !== 'active' && save());
      return () => {
        subscription.remove();
        if (saveSoon.isPending()) save();
        saveSoon.cancel();
      };
    }, [saveVerse, saveSoon, topIndexRef]),
  );
  return saveSoon;
};
