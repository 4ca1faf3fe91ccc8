const FORMAT = 1;

const encode = (value) => JSON.stringify({ format: FORMAT, value });

/**
 * The user's data: records under separate keys, held in memory and saved in the background.
 *
 * A change is a function of the record. It is applied at once in memory, and again to what the backend holds
 * just before the write, so a record that could not be read at the start is never overwritten blindly.
 *
 * `backend` has async get, set, remove and keys. `kinds` maps the part of a key before any colon to a function
 * that says whether a value is sound.
 */
export const createStore = (backend, kinds, onSaveFailed = () => {}) => {
  let records = new Map();
  let saving = Promise.resolve();
  const unsaved = new Map();
  const listeners = new Set();

  const checkOf = (key) => (Object.hasOwn(kinds, key.split(':')[0]) ? kinds[key.split(':')[0]] : null);

  const decode = (key, text) => {
    try {
      const { format, value } = JSON.parse(text);
      return format === FORMAT && checkOf(key)(value) ? value : undefined;
    } catch {
      return undefined;
    }
  };

  const publish = (changed) => {
    records = new Map(records);
    for (const [key, value] of changed) {
      if (value === undefined) records.delete(key);
      else records.set(key, value);
    }
    listeners.forEach((listener) => listener());
  };

  const applyAll = (changes, value) => changes.reduce((current, change) => change(current), value);

  const saveRecord = async (key) => {
    const changes = [...unsaved.get(key)];
    const text = await backend.get(key);
    const stored = decode(key, text);
    if (text && stored === undefined) await backend.set(`unreadable:${key}:${Date.now()}`, text);

    const value = applyAll(changes, stored);
    await (value === undefined ? backend.remove(key) : backend.set(key, encode(value)));

    const later = unsaved.get(key).slice(changes.length);
    if (later.length > 0) unsaved.set(key, later);
    else unsaved.delete(key);
    const current = applyAll(later, value);
    if (JSON.stringify(current) !== JSON.stringify(records.get(key))) publish([[key, current]]);
  };

  const saveAll = async () => {
    let hasFailed = false;
    for (const key of [...unsaved.keys()]) {
      try {
        await saveRecord(key);
      } catch {
        hasFailed = true;
      }
    }
    if (hasFailed) onSaveFailed();
  };

  return {
    load: async () => {
      const keys = await backend.keys().catch(() => Object.keys(kinds));
      const read = async (key) => [key, decode(key, await backend.get(key).catch(() => null))];
      publish(await Promise.all(keys.filter(checkOf).map(read)));
    },

    /** Applies `change` to the record under each key. Returning undefined removes it. */
    update: (keys, change) => {
      for (const key of keys) unsaved.set(key, [...(unsaved.get(key) ?? []), change]);
      publish(keys.map((key) => [key, change(records.get(key))]));
      saving = saving.then(saveAll);
      return saving;
    },

    records: () => records,

    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
