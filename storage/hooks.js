import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import { listBookmarks } from './bookmarks.js';
import { SETTINGS_KEY, toSettings } from './settings.js';

export const StoreContext = createContext(null);

export const useStore = () => useContext(StoreContext);

export const useRecord = (key) => {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => store.records().get(key));
};

export const useSettings = () => {
  const record = useRecord(SETTINGS_KEY);
  return useMemo(() => toSettings(record), [record]);
};

export const useBookmarks = () => {
  const store = useStore();
  const records = useSyncExternalStore(store.subscribe, store.records);
  return useMemo(() => listBookmarks(records), [records]);
};
