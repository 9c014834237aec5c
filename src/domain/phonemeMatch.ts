import type { Phoneme, Pronunciation } from './phonemes';
import type { Stem } from './searchQuery';

export const NO_MATCH = Infinity;
/** Added when the text stops before the last phoneme. Exceeds any sum of spelling costs. */
export const PREFIX_COST = 100;

function swapLetters(text: string, offset: number): string {
  return text.slice(0, offset) + text.charAt(offset + 1) + text[offset] + text.slice(offset + 2);
}

/** The lowest cost of reading `text` from `offset` as `phonemes` from `index`. */
function getCost(
  text: string,
  offset: number,
  phonemes: readonly Phoneme[],
  index: number,
  allowsTypo: boolean,
): number {
  const remainingLength = text.length - offset;
  const phoneme = phonemes[index];
  if (!phoneme) return remainingLength <= (allowsTypo ? 1 : 0) ? 0 : NO_MATCH;

  let lowestCost = NO_MATCH;
  const nextLetter = text.charAt(offset);
  for (const { letters, cost } of phoneme) {
    // Nearly every spelling fails on its first letter, and this test costs less than startsWith.
    if (letters !== '' && nextLetter !== '' && letters[0] !== nextLetter) continue;

    if (text.startsWith(letters, offset)) {
      const restCost = getCost(text, offset + letters.length, phonemes, index + 1, allowsTypo);
      lowestCost = Math.min(lowestCost, cost + restCost);
    } else if (letters.startsWith(text.slice(offset))) {
      // The text ends before or inside this spelling. Inside ranks lower: "d" may not become "dj".
      lowestCost = Math.min(lowestCost, PREFIX_COST + cost + remainingLength);
    }
  }
  if (!allowsTypo) return lowestCost;

  const missingLetterCost = getCost(text, offset, phonemes, index + 1, false);
  if (remainingLength === 0) return Math.min(lowestCost, missingLetterCost);

  const extraLetterCost = getCost(text, offset + 1, phonemes, index, false);
  const wrongLetterCost = getCost(text, offset + 1, phonemes, index + 1, false);
  const swappedLettersCost = getCost(swapLetters(text, offset), offset, phonemes, index, false);
  return Math.min(
    lowestCost,
    missingLetterCost,
    extraLetterCost,
    wrongLetterCost,
    swappedLettersCost,
  );
}

/**
 * Reads `stem` as a Latin spelling of `pronunciation`. Returns the number of regional spellings
 * that this takes, plus PREFIX_COST if `stem` is incomplete, or NO_MATCH.
 */
export function getSpellingCost(
  stem: Stem,
  pronunciation: Pronunciation,
  allowsTypo: boolean,
): number {
  // Most names are rejected here, which is several times faster than trying their spellings.
  const unmatchedLetterMask = stem.letterMask & ~pronunciation.letterMask;
  const hasSeveralForeignLetters = (unmatchedLetterMask & (unmatchedLetterMask - 1)) !== 0;
  if (allowsTypo ? hasSeveralForeignLetters : unmatchedLetterMask !== 0) return NO_MATCH;
  if (stem.needsSunLetter && !pronunciation.startsWithSunLetter) return NO_MATCH;

  return getCost(stem.letters, 0, pronunciation.phonemes, 0, allowsTypo);
}
