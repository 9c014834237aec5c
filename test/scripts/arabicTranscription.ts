// Derives the pausal pronunciation from vowelled Arabic by rule. It shares no code or data with
// the phoneme table, which it checks.

// prettier-ignore
const CONSONANTS = {
  ء: 'ʔ', أ: 'ʔ', إ: 'ʔ', ؤ: 'ʔ', ئ: 'ʔ', ب: 'b', ت: 't', ث: 'θ', ج: 'dʒ', ح: 'ħ', خ: 'χ',
  د: 'd', ذ: 'ð', ر: 'r', ز: 'z', س: 's', ش: 'ʃ', ص: 's', ض: 'dˤ', ط: 't̪', ظ: 'ð', ع: 'ʕ',
  غ: 'ɣ', ف: 'f', ق: 'q', ك: 'k', ل: 'l', م: 'm', ن: 'n', ه: 'h', و: 'w', ي: 'j',
};
const VOWELS = { '\u064E': 'a', '\u0650': 'i', '\u064F': 'u' };
const LONG_VOWEL_LETTERS = { a: 'ا', i: 'ي', u: 'و' };
const SHADDA = '\u0651';
const DAGGER_ALIF = '\u0670';
const EMPHATIC_LETTERS = 'صضطظ';
const LETTERS_THAT_DARKEN_A = 'قخغر';
const QALQALA_LETTERS = 'قطبجد';

/** Returns the consonants of `arabic`, each with the vowel that follows it. */
function parseSegments(arabic) {
  const spelling = arabic
    .normalize('NFC')
    .replaceAll('آ', 'ءَا')
    // The article: its alif sounds only at the start, and its lam assimilates to a doubled letter.
    .replace(/^ال/, 'ءَال')
    .replace(/ال(?=\p{L}\p{M}*\u0651)/u, '')
    .replace(/^ءَال/, 'ءَل')
    // Before a joined article, a long vowel is shortened and the alif is silent.
    .replace(/و? ال/, 'ل')
    .replace(/ وَال/, 'وَل');

  const segments = [];
  for (const [, letter, marks] of spelling.matchAll(/(\p{L})(\p{M}*)/gu)) {
    const previous = segments.at(-1);
    if (marks === '' && letter === LONG_VOWEL_LETTERS[previous?.vowel]) {
      previous.isLong = true;
    } else {
      segments.push({
        letter,
        isDoubled: marks.includes(SHADDA),
        vowel: [...marks].map((mark) => VOWELS[mark]).find(Boolean),
        isLong: marks.includes(DAGGER_ALIF),
      });
    }
  }

  const last = segments.at(-1);
  if (!last.isLong) last.vowel = undefined;
  return segments;
}

/** A superheavy last syllable, else a heavy penultimate, else the one before; never the article. */
function findStressedSegment(segments) {
  const syllables = segments.flatMap((segment, index) => {
    if (!segment.vowel) return [];
    const next = segments[index + 1];
    const nextVowelIndex = segments.findIndex((other, position) => position > index && other.vowel);
    const codaEnd = nextVowelIndex === -1 ? segments.length : nextVowelIndex;
    const codaCount = codaEnd - index - 1 + (next?.isDoubled ? 1 : 0);
    return [{ segment, weight: (segment.isLong ? 2 : 1) + codaCount }];
  });
  const [last, penultimate, antepenultimate] = syllables.slice(1).reverse();
  if (last.weight >= 3 || !penultimate) return last.segment;
  return penultimate.weight >= 2 || !antepenultimate
    ? penultimate.segment
    : antepenultimate.segment;
}

function isVowelDark(segment, nextSegment) {
  return (
    EMPHATIC_LETTERS.includes(segment.letter) ||
    (segment.vowel === 'a' && LETTERS_THAT_DARKEN_A.includes(segment.letter)) ||
    (nextSegment !== undefined &&
      !nextSegment.vowel &&
      EMPHATIC_LETTERS.includes(nextSegment.letter))
  );
}

/** Returns espeak-ng's IPA: "." marks a dark vowel, and only the last word's stress is marked. */
export function transcribeArabic(arabic) {
  const segments = parseSegments(arabic);
  const stressedSegment = findStressedSegment(segments);
  return segments
    .map((segment, index) => {
      const nextSegment = segments[index + 1];
      const consonant = CONSONANTS[segment.letter].repeat(segment.isDoubled ? 2 : 1);
      if (!segment.vowel) {
        const isFinalHamza = consonant === 'ʔ' && !nextSegment;
        return consonant + (QALQALA_LETTERS.includes(segment.letter) || isFinalHamza ? 'ə' : '');
      }
      return [
        consonant,
        segment === stressedSegment ? 'ˈ' : '',
        segment.vowel,
        isVowelDark(segment, nextSegment) ? '.' : '',
        segment.isLong ? 'ː' : '',
      ].join('');
    })
    .join('');
}
