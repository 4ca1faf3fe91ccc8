/** A fault in the build's input. The command prints its message alone, with no stack. */
export default class BuildError extends Error {
  constructor(where, cause) {
    super(`${where}: ${cause}`);
    this.name = 'BuildError';
  }
}
