import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { mock, test } from 'node:test';
import {
  MAX_NOTE_LENGTH,
  addBookmark,
  changeNote,
  listBookmarks,
  removeBookmarks,
} from '../../storage/bookmarks.js';
import { rememberSearch } from '../../storage/history.js';
import { changeSettings } from '../../storage/settings.js';
import { createUserStore } from '../../storage/userStore.js';
import { createMapBackend } from '../support/mapBackend.js';

// Data as the first release saved it. Never edit this file: a new format gets a sample of its own.
const SAMPLE = JSON.parse(readFileSync(new URL('format1.json', import.meta.url), 'utf8'));
const NOTED_KEY = 'bookmark:verse:Y28.1';
const DAMAGED = ['{"format":1,"val', 'null', '{"format":1,"value":7}', '{"format":2,"value":{}}'];

const bookmark = (targetId, note = '') => ({
  id: `id-${targetId}`,
  kind: 'verse',
  targetId,
  note,
  createdAt: '2027-02-01T00:00:00.000Z',
});

const open = async (backend, onSaveFailed) => {
  const store = createUserStore(backend, onSaveFailed);
  await store.load();
  return store;
};
const reopened = async (backend) => (await open(backend)).records();

test('a saved sample of the first format loads whole', async () => {
  const records = await reopened(createMapBackend(SAMPLE));
  assert.deepEqual(
    records,
    new Map(Object.entries(SAMPLE).map(([key, text]) => [key, JSON.parse(text).value])),
  );
  assert.deepEqual(
    listBookmarks(records).map(({ note }) => note),
    ['', 'Learn 𐬀 first'],
  );
});

test('a failed write is reported and keeps the state, and the next good write saves all', async () => {
  const backend = createMapBackend(SAMPLE);
  const onSaveFailed = mock.fn();
  const store = await open(backend, onSaveFailed);
  backend.failing.add('set').add('remove');
  await addBookmark(store, bookmark('Y30.1'));
  await removeBookmarks(store, [store.records().get('bookmark:word:za1')]);
  assert.equal(onSaveFailed.mock.callCount(), 2);
  assert.deepEqual(
    listBookmarks(store.records()).map(({ targetId }) => targetId),
    ['Y30.1', 'Y28.1'],
  );
  assert.deepEqual(Object.fromEntries(backend.texts), SAMPLE);

  backend.failing.clear();
  await rememberSearch(store, 'water');
  assert.equal(onSaveFailed.mock.callCount(), 2);
  assert.deepEqual(await reopened(backend), store.records());
});

for (const calls of [['get'], ['keys'], ['get', 'keys']]) {
  test(`after a failure of ${calls.join(' and ')} at the start, writes add to what was stored`, async () => {
    const backend = createMapBackend(SAMPLE);
    calls.forEach((call) => backend.failing.add(call));
    const store = await open(backend);
    await changeSettings(store, { fontStep: 0 });
    await addBookmark(store, bookmark('Y28.1'));
    backend.failing.clear();
    await rememberSearch(store, 'water');

    const records = await reopened(backend);
    assert.deepEqual(records.get('settings'), { theme: 'dark', fontStep: 0, showScript: false });
    assert.deepEqual(records.get('searchHistory'), ['water', 'mazdā', 'fire']);
    assert.equal(records.get(NOTED_KEY).note, 'Learn 𐬀 first');
    assert.equal(records.size, 5);
  });
}

for (const text of DAMAGED) {
  test(`a record that holds ${text} is copied aside before it is replaced`, async () => {
    const backend = createMapBackend({ settings: text });
    await changeSettings(await open(backend), { theme: 'light' });
    const copies = [...backend.texts].filter(([key]) => key.startsWith('unreadable:settings:'));
    assert.deepEqual(
      copies.map(([, copy]) => copy),
      [text],
    );
    assert.deepEqual(await reopened(backend), new Map([['settings', { theme: 'light' }]]));
  });
}

test('one damaged or unreadable record costs no other', async () => {
  for (const key of Object.keys(SAMPLE)) {
    const unreadable = createMapBackend(SAMPLE);
    unreadable.failing.add(`get ${key}`);
    for (const backend of [
      unreadable,
      ...DAMAGED.map((text) => createMapBackend({ ...SAMPLE, [key]: text })),
    ]) {
      assert.deepEqual(
        [...(await reopened(backend)).keys()],
        Object.keys(SAMPLE).filter((other) => other !== key),
      );
    }
  }
});

test('changes made while earlier ones are being saved are all kept, in order', async () => {
  const backend = createMapBackend();
  const store = await open(backend);
  const queries = Array.from({ length: 20 }, (_, at) => `query ${at}`);
  const saves = [];
  for (const query of queries) {
    saves.push(rememberSearch(store, query), addBookmark(store, bookmark(query)));
    await Promise.resolve();
  }
  await Promise.all(saves);
  const records = await reopened(backend);
  assert.deepEqual(records.get('searchHistory'), queries.toReversed());
  assert.equal(listBookmarks(records).length, 20);
  assert.deepEqual(records, store.records());
});

test('1,000 bookmarks with full notes come back, each in a small value', async () => {
  const backend = createMapBackend();
  const store = await open(backend);
  const note = '𐬀'.repeat(MAX_NOTE_LENGTH);
  const bookmarks = Array.from({ length: 1000 }, (_, at) => bookmark(`Y1.${at}`, note));
  await Promise.all(bookmarks.map((each) => addBookmark(store, each)));
  assert.deepEqual(listBookmarks(await reopened(backend)), bookmarks);
  assert.ok([...backend.texts.values()].every((text) => Buffer.byteLength(text) < 4096));
  assert.throws(() => changeNote(store, bookmarks[0], `${note}a`), RangeError);
});

test('starring and unstarring a verse spares its stored bookmark that could not be read', async () => {
  const backend = createMapBackend(SAMPLE);
  backend.failing.add('get');
  const store = await open(backend);
  const fresh = bookmark(JSON.parse(SAMPLE[NOTED_KEY]).value.targetId);
  await addBookmark(store, fresh);
  await removeBookmarks(store, [fresh]);
  backend.failing.clear();
  await rememberSearch(store, 'water');
  assert.equal((await reopened(backend)).get(NOTED_KEY).note, 'Learn 𐬀 first');
});
