import { getLetterMask, normalizeText, removeSpaces } from './searchText';

/** What may be the name itself in a Latin query, once a possible article is removed. */
export interface Stem {
  readonly letters: string;
  readonly letterMask: number;
  /** Whether the article was assimilated (ar-, ach-), which only a sun letter allows. */
  readonly needsSunLetter: boolean;
}

export interface SearchQuery {
  readonly text: string;
  readonly words: readonly string[];
  /** Empty for an Arabic query. */
  readonly latinStems: readonly Stem[];
  /** The query without spaces, "يا" or "عبد". Empty for a Latin query. */
  readonly arabicName: string;
}

/** "Yâ" calls on a name; "‘Abd" makes a given name of it. */
const LATIN_PARTICLE = /^(?:ya|abd)/;
const ARABIC_PARTICLE = /^(?:يا|عبد)/;
const ARTICLE_VOWEL = /^(?:ou|oo|[aeiou])/;
/** Doubled vowels stay: they mark a long vowel. */
const DOUBLED_CONSONANT = /([^aeiou])\1/g;
const ARABIC_LETTER = /[\u0627-\u064a]/;

/** The beginnings that every name shares: all or part of a particle and of the article. */
const SHARED_PREFIXES = [
  /^(?:y|ab|(?:yaa?)?(?:[ae]l?)?|abd(?:(?:ou|oo|[aeiou])l?)?)$/,
  /^(?:ي|عب?|(?:يا|عبد)?(?:ال?)?)$/,
];

export function isSharedPrefix(query: SearchQuery): boolean {
  const letters = removeSpaces(query.text);
  return SHARED_PREFIXES.some((pattern) => pattern.test(letters));
}

/** Writes â and î as aa and ii: only vowel length tells Al-Mâjid from Al-Majîd. */
function doubleLongVowels(text: string): string {
  return text.normalize('NFD').replace(/([ai])[\u0302\u0304]/gi, '$1$1');
}

function createStem(letters: string, needsSunLetter: boolean): Stem {
  return {
    letters: letters.replace(DOUBLED_CONSONANT, '$1'),
    letterMask: getLetterMask(letters),
    needsSunLetter,
  };
}

/** "alim" may be ‘Alîm, al-im or a-lim, so every reading is returned. */
function splitArticle(letters: string): Stem[] {
  const stems = [createStem(letters, false)];
  const afterVowel = letters.replace(ARTICLE_VOWEL, '');
  if (afterVowel === letters) return stems;

  // An assimilated article is a vowel and a doubled first consonant: a-rrahmân.
  stems.push(createStem(afterVowel, true));
  if (afterVowel.startsWith('l')) stems.push(createStem(afterVowel.slice(1), false));
  return stems;
}

function getLatinStems(input: string): Stem[] {
  const letters = removeSpaces(normalizeText(doubleLongVowels(input)));
  const stems = splitArticle(letters);
  if (LATIN_PARTICLE.test(letters)) {
    stems.push(...splitArticle(letters.replace(LATIN_PARTICLE, '')));
  }
  // The second "a" belongs to the name in "ya aziz" and to the particle in "yâ karîm".
  if (letters.startsWith('yaa')) stems.push(...splitArticle(letters.slice('yaa'.length)));
  return stems.filter((stem) => stem.letters !== '');
}

export function parseQuery(input: string): SearchQuery {
  const text = normalizeText(input);
  const isArabic = ARABIC_LETTER.test(text);
  return {
    text,
    words: text.split(' '),
    latinStems: isArabic ? [] : getLatinStems(input),
    arabicName: isArabic ? removeSpaces(text).replace(ARABIC_PARTICLE, '') : '',
  };
}
