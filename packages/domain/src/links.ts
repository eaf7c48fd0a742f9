/** Only http and https links are stored or opened. Hermes has no complete `URL`, hence the pattern. */
export function isWebUrl(url: string): boolean {
  return /^https?:\/\/[^\s/?#]+\S*$/i.test(url);
}
