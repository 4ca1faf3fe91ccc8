export const SETTINGS_KEY = 'settings';
export const THEMES = ['system', 'light', 'dark'];
export const LINES = ['showScript', 'showTranslit', 'showEnglish'];
export const MAX_FONT_STEP = 4;

const DEFAULTS = {
  theme: 'system',
  showScript: true,
  showTranslit: true,
  showEnglish: true,
  wordByWord: false,
  easySpelling: false,
  fontStep: 2,
};

const isSound = (name, value) => {
  if (name === 'theme') return THEMES.includes(value);
  if (name === 'fontStep') return Number.isInteger(value) && value >= 0 && value <= MAX_FONT_STEP;
  return typeof value === 'boolean';
};

export const isSettingsRecord = (value) => value?.constructor === Object;

/** The stored settings, with the default for each one that is missing or unsound. */
export const toSettings = (record = {}) => {
  const settings = Object.fromEntries(
    Object.entries(DEFAULTS).map(([name, fallback]) => [
      name,
      isSound(name, record[name]) ? record[name] : fallback,
    ]),
  );
  return LINES.some((line) => settings[line]) ? settings : { ...settings, showTranslit: true };
};

export const changeSettings = (store, changes) =>
  store.update([SETTINGS_KEY], (record) => ({ ...record, ...changes }));

export const nextTheme = (theme) => THEMES[(THEMES.indexOf(theme) + 1) % THEMES.length];

export const isLastLine = (settings, line) => LINES.every((other) => settings[other] === (other === line));
