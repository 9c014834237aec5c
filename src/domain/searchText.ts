import { toWesternDigits } from './digits';

/** Letters that Unicode decomposition leaves apart from the letter that people type instead. */
const LETTER_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/ı/g, 'i'],
  [/œ/g, 'oe'],
  [/[\u0670\u0671]/g, 'ا'], // Superscript alef, alef wasla.
  [/[ىیےې]/g, 'ي'],
  [/[کڪ]/g, 'ك'],
  [/[ةہھەۃ]/g, 'ه'],
];

/** Accents, Arabic vowel marks, hamza (decomposition turns most into marks) and tatweel. */
const IGNORED_CHARACTERS = /[\p{M}\u0621\u0640]/gu;
/** A hamza's seat may double a long vowel: الرؤوف and الرءوف are the same word. */
const REPEATED_ARABIC_VOWELS = /([اوي])\1+/g;
const SEPARATORS = /[^a-z0-9\u0627-\u064a]+/g;

/** Reduces `text` to words of plain lowercase Latin or Arabic letters and digits, single-spaced. */
export function normalizeText(text: string): string {
  let result = toWesternDigits(text).normalize('NFKD').toLowerCase();
  for (const [pattern, replacement] of LETTER_REPLACEMENTS) {
    result = result.replace(pattern, replacement);
  }
  return result
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPEATED_ARABIC_VOWELS, '$1')
    .replace(SEPARATORS, ' ')
    .trim();
}

export function removeSpaces(text: string): string {
  return text.replace(/ /g, '');
}

/** The set of Latin letters in `text`, one bit each. Digits are left out. */
export function getLetterMask(text: string): number {
  let mask = 0;
  for (let index = 0; index < text.length; index += 1) {
    const alphabetIndex = text.charCodeAt(index) - 'a'.charCodeAt(0);
    if (alphabetIndex >= 0) mask |= 1 << alphabetIndex;
  }
  return mask;
}

/** Whether at most one insertion, deletion, substitution or transposition separates two words. */
export function isWithinOneEdit(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;

  let start = 0;
  while (start < first.length && first[start] === second[start]) start += 1;
  let firstEnd = first.length;
  let secondEnd = second.length;
  while (firstEnd > start && secondEnd > start && first[firstEnd - 1] === second[secondEnd - 1]) {
    firstEnd -= 1;
    secondEnd -= 1;
  }

  // Only the characters from `start` to each end differ.
  if (firstEnd - start <= 1 && secondEnd - start <= 1) return true;
  return (
    firstEnd - start === 2 &&
    secondEnd - start === 2 &&
    first[start] === second[start + 1] &&
    first[start + 1] === second[start]
  );
}
