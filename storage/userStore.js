import { BOOKMARK_KIND, isBookmark } from './bookmarks.js';
import { POSITION_KEY, SEARCHES_KEY, isPosition, isSearchList } from './history.js';
import { SETTINGS_KEY, isSettingsRecord } from './settings.js';
import { createStore } from './store.js';

const KINDS = {
  [BOOKMARK_KIND]: isBookmark,
  [POSITION_KEY]: isPosition,
  [SEARCHES_KEY]: isSearchList,
  [SETTINGS_KEY]: isSettingsRecord,
};

export const createUserStore = (backend, onSaveFailed) => createStore(backend, KINDS, onSaveFailed);
