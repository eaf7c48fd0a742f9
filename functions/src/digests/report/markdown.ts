import { buildStockLink } from '@yukgak/domain/deepLinks';
import type { Stock } from '@yukgak/domain/documents/stocks';
import { isWebUrl } from '@yukgak/domain/links';
import type { Language } from '@yukgak/domain/markets';

/** Makes outside text literal: CommonMark lets a backslash escape any ASCII punctuation. */
export function escapeMarkdown(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[!-/:-@[-`{-~]/g, '\\$&');
}

/** Percent-encodes the characters that could end a link destination or start markup within it. */
function formatLink(text: string, url: string): string {
  const destination = url.replace(
    /[()<>\\"'`*[\]]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
  return `[${escapeMarkdown(text)}](${destination})`;
}

export function formatWebLink(text: string, url: string): string {
  return isWebUrl(url) ? formatLink(text, url) : escapeMarkdown(text);
}

export function formatStockLink(
  stock: Pick<Stock, 'code' | 'name' | 'nameKo'>,
  language: Language,
): string {
  return formatLink(language === 'ko' ? stock.nameKo : stock.name, buildStockLink(stock.code));
}

/** Turns the sign of a formatted change into an arrow, which the app draws in the user's colours. */
export function markDirection(signedChange: string): string {
  return signedChange.replace(/^\+/, '▲').replace(/^-/, '▼');
}

export function formatList(items: string[]): string {
  return items.map((item) => `- ${item}`).join('\n');
}

/** Empty blocks are left out. */
export function joinBlocks(blocks: string[]): string {
  return blocks.filter((block) => block !== '').join('\n\n');
}

/** Empty when every block is. */
export function formatSection(heading: string, blocks: string[]): string {
  const body = joinBlocks(blocks);
  return body && joinBlocks([heading, body]);
}
