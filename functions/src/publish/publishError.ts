/** Invalid input to a publish. It is thrown before the day or feed is written. */
export class PublishError extends Error {
  override name = 'PublishError';
}
