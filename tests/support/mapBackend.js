/** A storage backend on a Map. A call throws while `failing` holds its name, or its name and key ("get settings"). */
export const createMapBackend = (stored = {}) => {
  const texts = new Map(Object.entries(stored));
  const failing = new Set();
  const call = (name, action) => async (key, text) => {
    if (failing.has(name) || failing.has(`${name} ${key}`)) throw new Error(`${name} failed`);
    return action(key, text);
  };
  return {
    texts,
    failing,
    get: call('get', (key) => texts.get(key) ?? null),
    set: call('set', (key, text) => void texts.set(key, text)),
    remove: call('remove', (key) => void texts.delete(key)),
    keys: call('keys', () => [...texts.keys()]),
  };
};
