const expo = require('eslint-config-expo/flat');
const globals = require('globals');

module.exports = [
  { ignores: ['dist/', 'android/', 'ios/', '.expo/', '.cache/'] },
  ...expo,
  {
    files: ['builder/**', 'scripts/**', 'tests/**', 'plugins/**', '*.cjs'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/screens/**'], languageOptions: { globals: globals.jest } },
  // The plugin's resolver does not read the "exports" of a package, which Node does.
  { rules: { 'import/no-unresolved': ['error', { ignore: ['^csv-parse/', '\\.db$'] }] } },
  // fast-check and iconv-lite are documented to be used through their default export.
  { rules: { 'import/no-named-as-default-member': 'off' } },
];
