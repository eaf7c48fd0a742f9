import type { Language } from '@yukgak/domain/markets';

/** One language of a table of names that the app shares with the server's reports. */
export function selectLanguage<TId extends string>(
  names: Record<TId, Record<Language, string>>,
  language: Language,
): Record<TId, string> {
  const entries = (Object.keys(names) as TId[]).map((id) => [id, names[id][language]]);
  return Object.fromEntries(entries);
}
