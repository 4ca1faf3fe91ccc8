/** The content that ships with the app is missing or damaged. Only reinstalling mends this. */
export class ContentError extends Error {
  name = 'ContentError';
}

/** Another browser tab holds the files of the SQLite worker. */
export class OpenElsewhereError extends Error {
  name = 'OpenElsewhereError';
}
