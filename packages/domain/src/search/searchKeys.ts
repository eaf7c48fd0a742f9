import { disassemble, getChoseong } from 'es-hangul';

/** Delimits the names inside one key. `normalizeText` removes it, so no query can hold it. */
export const NAME_SEPARATOR = '|';

const IGNORED_CHARACTERS = /[^0-9a-zㄱ-ㅣ가-힣]+/g;
const HANGUL_CHARACTERS = /[ㄱ-ㅣ가-힣]/g;
const HANGUL_SYLLABLES = /[가-힣]/g;
const HANGUL_VOWEL_OR_SYLLABLE = /[ㅏ-ㅣ가-힣]/;

/** A whole market's names use under 1,000 distinct syllables, so each is converted only once. */
function memoizeConversion(convert: (character: string) => string): (character: string) => string {
  const results = new Map<string, string>();
  return (character) => {
    let result = results.get(character);
    if (result === undefined) {
      result = convert(character);
      results.set(character, result);
    }
    return result;
  };
}

const disassembleCharacter = memoizeConversion(disassemble);
const getInitialConsonant = memoizeConversion(getChoseong);

/** Composes Hangul, folds case, and removes spaces and punctuation: `BRK.B` → `brkb`. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').toLowerCase().replace(IGNORED_CHARACTERS, '');
}

/** `삼성` → `ㅅㅏㅁㅅㅓㅇ`. A name that is still being composed is a prefix of the finished one. */
export function convertToJamo(text: string): string {
  return text.replace(HANGUL_CHARACTERS, disassembleCharacter);
}

/** `sk하이닉스` → `skㅎㅇㄴㅅ`. */
export function convertToInitials(text: string): string {
  return text.replace(HANGUL_SYLLABLES, getInitialConsonant);
}

export function hasHangulVowel(text: string): boolean {
  return HANGUL_VOWEL_OR_SYLLABLE.test(text);
}
