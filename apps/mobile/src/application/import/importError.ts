/** A file that cannot be imported at all. The message is for the user. */
export class ImportError extends Error {
  override name = 'ImportError';
}
