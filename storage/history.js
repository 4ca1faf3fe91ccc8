import { DateTime } from 'luxon';

export const POSITION_KEY = 'readingPosition';
export const SEARCHES_KEY = 'searchHistory';
const MAX_SEARCHES = 20;

export const timestamp = () => DateTime.utc({ locale: 'en' }).toISO();

export const isPosition = (value) =>
  typeof value?.sectionId === 'string' && typeof value.verseId === 'string';

export const isSearchList = (value) =>
  Array.isArray(value) && value.every((query) => typeof query === 'string');

export const savePosition = (store, { sectionId, verseId }) => {
  const position = { sectionId, verseId, updatedAt: timestamp() };
  return store.update([POSITION_KEY], () => position);
};

export const rememberSearch = (store, query) =>
  store.update([SEARCHES_KEY], (searches = []) =>
    [query, ...searches.filter((earlier) => earlier.toLowerCase() !== query.toLowerCase())].slice(
      0,
      MAX_SEARCHES,
    ),
  );

export const clearHistory = (store) => store.update([POSITION_KEY, SEARCHES_KEY], () => undefined);
