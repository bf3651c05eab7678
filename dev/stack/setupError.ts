/** A problem with the developer's machine. The message is one line that names it and its fix. */
export class SetupError extends Error {
  override name = 'SetupError';
}
