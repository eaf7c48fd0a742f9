/** A refusal to publish, raised before the refused day or feed is written. */
export class PublishError extends Error {
  override name = 'PublishError';
}
