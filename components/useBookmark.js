import { randomUUID } from 'expo-crypto';
import { addBookmark, bookmarkKey, removeBookmarks } from '../storage/bookmarks.js';
import { timestamp } from '../storage/history.js';
import { useRecord, useStore } from '../storage/hooks.js';
import { showToast } from './toasts.js';

export const removeWithUndo = (store, bookmark) => {
  removeBookmarks(store, [bookmark]);
  showToast('Bookmark removed', { title: 'Undo', onPress: () => addBookmark(store, bookmark) });
};

export const useBookmark = (kind, targetId) => {
  const store = useStore();
  const bookmark = useRecord(bookmarkKey({ kind, targetId }));
  const toggle = () => {
    if (bookmark) removeWithUndo(store, bookmark);
    else addBookmark(store, { id: randomUUID(), kind, targetId, note: '', createdAt: timestamp() });
  };
  return { isBookmarked: bookmark !== undefined, toggle };
};
