export const BOOKMARK_KIND = 'bookmark';
export const MAX_NOTE_LENGTH = 500;

// One key for each bookmark: Android can't read a value over about 2 MB, and one bad record costs no other.
export const bookmarkKey = ({ kind, targetId }) => `${BOOKMARK_KIND}:${kind}:${targetId}`;

export const isBookmark = (value) =>
  ['verse', 'word'].includes(value?.kind) &&
  ['id', 'targetId', 'note', 'createdAt'].every((field) => typeof value[field] === 'string');

/** Counts characters, not UTF-16 units: an Avestan letter is two of those. */
export const noteLength = (note) => [...note.normalize('NFC')].length;

/** Newest first. */
export const listBookmarks = (records) =>
  [...records]
    .filter(([key]) => key.startsWith(`${BOOKMARK_KIND}:`))
    .map(([, bookmark]) => bookmark)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

/** Adds a new bookmark or restores a deleted one, unless its target already has one. */
export const addBookmark = (store, bookmark) =>
  store.update([bookmarkKey(bookmark)], (stored) => stored ?? bookmark);

/** Removes just these. A stored bookmark on the same target that could not be read earlier stays. */
export const removeBookmarks = (store, bookmarks) => {
  const ids = new Set(bookmarks.map(({ id }) => id));
  return store.update(bookmarks.map(bookmarkKey), (stored) => (ids.has(stored?.id) ? undefined : stored));
};

export const changeNote = (store, bookmark, note) => {
  if (noteLength(note) > MAX_NOTE_LENGTH)
    throw new RangeError(`A note has at most ${MAX_NOTE_LENGTH} characters`);
  return store.update([bookmarkKey(bookmark)], (stored) => ({ ...(stored ?? bookmark), note }));
};
