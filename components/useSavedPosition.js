import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { savePosition } from '../storage/history.js';
import { useStore } from '../storage/hooks.js';

const AFTER_SCROLLING_MS = 1000;

/** Saves the top verse while the Reader is in front. Returns what to call on each scroll. */
export const useSavedPosition = (section, topIndex) => {
  const store = useStore();
  const save = useCallback(
    () =>
      savePosition(store, {
        sectionId: section.id,
        verseId: `${section.textId}.${section.verseNumbers[topIndex.current]}`,
      }),
    [store, section, topIndex],
  );
  const saveSoon = useDebouncedCallback(save, AFTER_SCROLLING_MS);

  useFocusEffect(
    useCallback(() => {
      save();
      const subscription = AppState.addEventListener('change', (state) => state !== 'active' && save());
      return () => {
        subscription.remove();
        if (saveSoon.isPending()) save();
        saveSoon.cancel();
      };
    }, [save, saveSoon]),
  );
  return saveSoon;
};
