import { getLetterMask } from './searchText';

/** One way to write a phoneme in Latin letters. Empty `letters` leave the phoneme unwritten. */
interface Spelling {
  readonly letters: string;
  /** 0 for a common spelling, 1 for a regional or loose one. */
  readonly cost: number;
}

export type Phoneme = readonly Spelling[];

export interface Pronunciation {
  readonly phonemes: readonly Phoneme[];
  /** Every letter that some spelling of `phonemes` uses. */
  readonly letterMask: number;
  /** Whether the article assimilates to the first consonant, as in Ar-Rahmân. */
  readonly startsWithSunLetter: boolean;
}

/** `common` and `regional` list spellings separated by spaces; "-" is the empty spelling. */
function createPhoneme(common: string, regional = ''): Phoneme {
  const parseSpellings = (list: string, cost: number): Spelling[] =>
    (list.match(/\S+/g) ?? []).map((letters) => ({ letters: letters.replace('-', ''), cost }));
  return [...parseSpellings(common, 0), ...parseSpellings(regional, 1)];
}

/** Adds the doubled form of each digraph ("khkh"). Queries have no doubled single consonant. */
function createConsonant(common: string, regional = ''): Phoneme {
  const spellings = createPhoneme(common, regional);
  const doubledSpellings = spellings
    .filter(({ letters }) => letters.length > 1)
    .map(({ letters, cost }) => ({ letters: letters + letters, cost }));
  return [...spellings, ...doubledSpellings];
}

const FATHA = '\u064e';
const DAMMA = '\u064f';
const KASRA = '\u0650';
const SUPERSCRIPT_ALEF = '\u0670';

const HAMZA = createPhoneme('-', 'w y 2');
const LONG_A = createPhoneme('a aa', 'o e');

/**
 * The Latin spellings of each Arabic letter and vowel in French, English, Indonesian, Turkish,
 * Urdu, Persian and chat (digit) conventions, without accents: "s" also stands for ş, š and ṣ.
 */
const PHONEMES: Readonly<Record<string, Phoneme>> = {
  [FATHA]: createPhoneme('a', 'e o aa'),
  [KASRA]: createPhoneme('i e', 'ee ii y ay ai'),
  [DAMMA]: createPhoneme('u ou', 'o oo uu oe'),
  [`${FATHA}ا`]: LONG_A,
  [FATHA + SUPERSCRIPT_ALEF]: LONG_A,
  آ: LONG_A,
  [`${KASRA}ي`]: createPhoneme('i ii ee iy', 'e y ie ei ea iiy eey'),
  [`${DAMMA}و`]: createPhoneme('u ou uu oo uw ouw', 'o w oe uv ov ow oow uuw'),
  ء: HAMZA,
  أ: HAMZA,
  إ: HAMZA,
  ؤ: HAMZA,
  ئ: HAMZA,
  ب: createConsonant('b', 'p'),
  ت: createConsonant('t'),
  ث: createConsonant('th', 's t ts'),
  ج: createConsonant('j dj', 'c g dz dzh dsch'),
  ح: createConsonant('h', '7'),
  خ: createConsonant('kh', 'h k x ch 5'),
  د: createConsonant('d', 't dh'),
  ذ: createConsonant('dh z', 'd dz th zh'),
  ر: createConsonant('r'),
  ز: createConsonant('z', 's dh dz'),
  س: createConsonant('s', 'c'),
  ش: createConsonant('sh ch sy', 's sch sj'),
  ص: createConsonant('s', 'sh c sw'),
  ض: createConsonant('d dh', 'z dl dz zh th'),
  ط: createConsonant('t', 'th'),
  ظ: createConsonant('z dh', 'd zh dz th'),
  ع: createPhoneme('-', 'a e y 3'),
  غ: createConsonant('gh', 'g q'),
  ف: createConsonant('f', 'ph'),
  ق: createConsonant('q k', 'gh g c ck kh qu 9'),
  ك: createConsonant('k', 'q c ck'),
  ل: createConsonant('l'),
  م: createConsonant('m'),
  ن: createConsonant('n'),
  ه: createConsonant('h'),
  و: createPhoneme('w', 'v ou u o uw ouw'),
  ي: createPhoneme('y i', 'iy j -'),
};

/** A case ending or a silent French "e". */
const WORD_ENDING = createPhoneme('-', 'u ou o oo uu a i e');
/** The article of a later word, as in Mâlik al-Moulk and Mâlikoul-Moulk. */
const INNER_ARTICLE = createPhoneme('l al el ul oul', '- il ol');

const ARTICLE = /^ال/;
const CONJUNCTION_AND_ARTICLE = /^و\u064eال/;
const SUN_LETTER = /^(?:ال)?[تثدذرزسشصضطظلن]/;
const SHADDA_AND_SUKUN = /[\u0651\u0652]/g;
const CASE_VOWEL = /[\u064e-\u0650]$/;
/** A long vowel is a vowel mark and the letter after it; every other phoneme is one character. */
const PHONEME_KEYS = /\u064e[ا\u0670]|\u0650ي|\u064fو|./g;

function parseLetters(letters: string): Phoneme[] {
  return (letters.match(PHONEME_KEYS) ?? []).map((key) => {
    const phoneme = PHONEMES[key];
    if (!phoneme) throw new Error(`PHONEMES has no entry for "${key}" in "${letters}"`);
    return phoneme;
  });
}

function parseWord(word: string, wordIndex: number): Phoneme[] {
  const prefix = CONJUNCTION_AND_ARTICLE.exec(word) ?? ARTICLE.exec(word);
  const stem = word.slice(prefix?.[0].length).replace(CASE_VOWEL, '');
  const phonemes = [...parseLetters(stem), WORD_ENDING];
  if (wordIndex === 0) return phonemes;
  const conjunction = CONJUNCTION_AND_ARTICLE.test(word) ? parseLetters(`و${FATHA}`) : [];
  return [...conjunction, INNER_ARTICLE, ...phonemes];
}

/** Parses fully vowelled Arabic `words`, leaving out the article of the first. */
export function parsePronunciation(words: readonly string[]): Pronunciation {
  const plainWords = words.map((word) => word.replace(SHADDA_AND_SUKUN, ''));
  const phonemes = plainWords.flatMap(parseWord);
  const spellings = phonemes.flat().map(({ letters }) => letters);
  return {
    phonemes,
    letterMask: getLetterMask(spellings.join('')),
    startsWithSunLetter: SUN_LETTER.test(plainWords.join(' ')),
  };
}
