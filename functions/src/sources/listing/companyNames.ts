const LEGAL_SUFFIX =
  /[\s,.]+(?:(?:&|and) )?(?:co|company|corp|corporation|inc|incorporated|incorporation|ltd|limited|coltd|plc|llc|n\.v)$/i;
/** A suffix typed without a space, as in `HanaCo`. The capital tells it from `Speco`. */
const ATTACHED_LEGAL_SUFFIX =
  /(?<=[\w.]\w)(?:Co|Company|Corp|Corporation|Inc|Incorporated|Limited|Ltd)$|(?<=[a-z]{3})(?:CO|INC|corporation)$/;

/** As in `HD-Hyundai Marine Engine`. A two-part brand such as `KL-Net` keeps its hyphen. */
const GROUP_PREFIX_HYPHEN = /(?<=^[A-Z]{2})-(?=\w+ \w+ \w)/;

const ACRONYM_MAXIMUM_LENGTH = 3;
const LONG_ACRONYMS = new Set('KEPCO POSCO REIT SPAC KOSDAQ NICE AMD NVIDIA'.split(' '));
const SHORT_WORDS = new Set(
  `AID AIR ALL ART BIO BUK CAP CAR DAE DIE DUK ECO ENG GAS HAE HAN HWA IND INK INT JIN KIA KUK KYE LAB
   LOK MED MFG NAM NET NEW NO OIL ONE PAN PET PIE PRO RUN SAE SAM SAN SEA SUH SUN SYS TEA TEC TEK THE
   TOP WON WOO YAK YOO`.split(/\s+/),
);
const CONNECTIVES = new Set(['AND', 'OF', 'FOR']);

function removeLegalSuffixes(name: string): string {
  const shorterName = name
    .replace(/\s*\(The\)$|[\s,.;]+$/, '')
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
  return removeLegalSuffixes(registeredName.trim().replace(/\s+/g, ' '))
    .replace(GROUP_PREFIX_HYPHEN, ' ')
    .replace(/\b[A-Z]{2,}\b/g, (word) => recaseCapitalizedWord(word, koreanName));
}
