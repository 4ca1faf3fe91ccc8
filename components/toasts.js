const MESSAGE_MS = 3000;
const ACTION_MS = 5000;

let state = { toasts: [], hosts: [] };
let lastId = 0;
const listeners = new Set();

const change = (changes) => {
  state = { ...state, ...changes };
  listeners.forEach((listener) => listener());
};

export const toastState = () => state;

export const subscribeToToasts = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const dismissToast = (id) => change({ toasts: state.toasts.filter((toast) => toast.id !== id) });

/** Shows a message for a moment. `action` is `{ title, onPress }`. */
export const showToast = (text, action) => {
  const id = ++lastId;
  const others = state.toasts.filter((toast) => toast.action || toast.text !== text);
  change({ toasts: [...others, { id, text, action }] });
  setTimeout(() => dismissToast(id), action ? ACTION_MS : MESSAGE_MS);
};

/** A modal covers the app, so it hosts the toasts while it is open. Returns the way to stop hosting. */
export const hostToasts = (host) => {
  change({ hosts: [...state.hosts, host] });
  return () => change({ hosts: state.hosts.filter((other) => other !== host) });
};
