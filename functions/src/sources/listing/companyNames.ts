const LEGAL_SUFFIX =
  /[\s,.]+(?:(?:&|and) )?(?:co|company|corp|corporation|inc|incorporated|incorporation|ltd|limited|coltd|plc|llc|n\.v)$/i;
/** A suffix typed without a space, as in `HanaCo`. The capital tells it from `Speco`. */
const ATTACHED_LEGAL_SUFFIX = /(?<=[a-z]{3})(?:Co|CO|Inc|Corp|Corporation|Incorporated)$/;

const ACRONYM_MAXIMUM_LENGTH = 3;
const LONG_ACRONYMS = new Set('KEPCO POSCO REIT SPAC KOSDAQ NICE AMD NVIDIA'.split(' '));
const SHORT_WORDS = new Set(
  'AIR ALL ART BIO CAR DAE ECO GAS HAN HAE HWA INK JIN KIA LAB MED NET NEW NO OIL ONE PAN PET PRO SAM SEA SUN TEC THE TOP WON WOO YOO'.split(
    ' ',
  ),
);
const CONNECTIVES = new Set(['AND', 'OF', 'FOR']);

function removeLegalSuffixes(name: string): string {
  const shorterName = name
    .replace(/\s*\(The\)$|[\s,.]+$/, '')
    .replace(LEGAL_SUFFIX, '')
    .replace(ATTACHED_LEGAL_SUFFIX, '');
  return shorterName === name ? name : removeLegalSuffixes(shorterName);
}

function isAcronym(word: string, koreanName: string): boolean {
  // A company that writes a word in Latin capitals in its Korean name means those capitals.
  if (koreanName.match(/[A-Z]+/g)?.includes(word)) return true;
  if (word.length <= ACRONYM_MAXIMUM_LENGTH) return !SHORT_WORDS.has(word);
  return LONG_ACRONYMS.has(word) || !/[AEIOUY]/.test(word);
}

function recaseCapitalizedWord(word: string, koreanName: string): string {
  if (CONNECTIVES.has(word)) return word.toLowerCase();
  return isAcronym(word, koreanName) ? word : word.charAt(0) + word.slice(1).toLowerCase();
}

/**
 * The display form of a registered English name: `SAMSUNG ELECTRONICS CO,.LTD` becomes
 * `Samsung Electronics`. Acronyms and deliberate mixed case (`SK hynix`) are kept.
 */
export function cleanCompanyName(registeredName: string, koreanName = ''): string {
  return removeLegalSuffixes(registeredName.trim().replace(/\s+/g, ' ')).replace(
    /\b[A-Z]{2,}\b/g,
    (word) => recaseCapitalizedWord(word, koreanName),
  );
}
