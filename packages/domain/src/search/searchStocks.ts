import type { ScreenerRow } from '../documents/screener';
import { STOCK_ALIASES } from './aliases';
import {
  convertToInitials,
  convertToJamo,
  hasHangulVowel,
  NAME_SEPARATOR,
  normalizeText,
} from './searchKeys';

interface SearchEntry {
  row: ScreenerRow;
  /** The position by market cap within the row's region, whose currency no other region shares. */
  sizeRank: number;
  /** Each key holds the code, names and aliases, with a separator on both sides of each. */
  jamoKey: string;
  initialsKey: string;
}

/** Entries in the order that equally good matches are listed: largest companies first. */
export type SearchIndex = SearchEntry[];

function createEntry(row: ScreenerRow, sizeRank: number): SearchEntry {
  const names = ['', row.code, row.name, row.nameKo, ...(STOCK_ALIASES[row.code] ?? []), ''];
  const key = names.map(normalizeText).join(NAME_SEPARATOR);
  return { row, sizeRank, jamoKey: convertToJamo(key), initialsKey: convertToInitials(key) };
}

export function buildSearchIndex(rowsByRegion: ScreenerRow[][]): SearchIndex {
  return rowsByRegion
    .flatMap((rows) =>
      [...rows]
        .sort((first, second) => (second.marketCap ?? 0) - (first.marketCap ?? 0))
        .map(createEntry),
    )
    .sort((first, second) => first.sizeRank - second.sizeRank);
}

/** Exact matches come first, then names that start with `query`, then names that contain it. */
export function searchStocks(index: SearchIndex, query: string): ScreenerRow[] {
  const text = normalizeText(query);
  if (text === '') return [];

  const keyName = hasHangulVowel(text) ? 'jamoKey' : 'initialsKey';
  // This also splits the consonant clusters that a keyboard forms from initials: ㄹ, ㄱ → ㄺ.
  const substring = convertToJamo(text);
  const prefix = NAME_SEPARATOR + substring;
  const wholeName = prefix + NAME_SEPARATOR;

  const exactMatches: ScreenerRow[] = [];
  const prefixMatches: ScreenerRow[] = [];
  const substringMatches: ScreenerRow[] = [];
  for (const entry of index) {
    const key = entry[keyName];
    if (!key.includes(substring)) continue;
    if (key.includes(wholeName)) exactMatches.push(entry.row);
    else if (key.includes(prefix)) prefixMatches.push(entry.row);
    else substringMatches.push(entry.row);
  }
  return exactMatches.concat(prefixMatches, substringMatches);
}
