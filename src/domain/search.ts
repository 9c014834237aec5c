import { NAMES } from '../content/names';
import type { Name } from '../content/types';
import { getSpellingCost, NO_MATCH, PREFIX_COST } from './phonemeMatch';
import { getSearchIndex, type IndexedText, type IndexEntry } from './searchIndex';
import { isSharedPrefix, parseQuery, type SearchQuery } from './searchQuery';
import { isWithinOneEdit } from './searchText';

/** Lower ranks first. A spelling's cost, a small number, orders the matches within one rank. */
const RANK = {
  exactName: 0,
  exactTranslation: PREFIX_COST / 2,
  namePrefix: PREFIX_COST,
  laterNameWord: 200,
  translationWord: 400,
  translationWordPrefix: 500,
  nameSubstring: 600,
  translationSubstring: 700,
  /** Added to the translation ranks for the Arabic gloss. */
  gloss: 1000,
};

/** Over twice the length of the longest indexed field; a longer query returns no name. */
const MAX_QUERY_LENGTH = 80;
/** One typo turns almost any shorter text into a word. */
const MIN_TYPO_LENGTH = 4;
/** A shorter stem with a typo must be a complete name in common spellings. */
const MIN_LOOSE_TYPO_LENGTH = 5;
/** A short first word before a longer rest: a mistyped or foreign article, or a list number. */
const SHORT_FIRST_WORD = /^\S{1,3}[\s-]+(?=\S{3})/;
/** Blank, or only what may precede a name's first letter, such as the apostrophe of ‘Azîz. */
const BLANK_QUERY = /^[\s'`´‘’ʻʼʾʿ\u0621\u0640\u200b-\u200f-]*$/;
const NUMBER_QUERY = /^\d+$/;

function scoreNumber({ name }: IndexEntry, digits: string): number {
  if (name.id === Number(digits)) return RANK.exactName;
  if (String(name.id).startsWith(digits)) return RANK.namePrefix;
  return String(name.id).includes(digits) ? RANK.nameSubstring : NO_MATCH;
}

function scoreLatinName(entry: IndexEntry, query: SearchQuery): number {
  let score = entry.phonetic.includes(query.text) ? RANK.nameSubstring : NO_MATCH;
  for (const stem of query.latinStems) {
    score = Math.min(score, getSpellingCost(stem, entry.pronunciation, false));
    for (const laterWord of entry.laterWords) {
      score = Math.min(score, RANK.laterNameWord + getSpellingCost(stem, laterWord, false));
    }
  }
  return score;
}

function scoreArabicName({ arabicForms }: IndexEntry, { arabicName }: SearchQuery): number {
  if (!arabicForms.some((form) => form.includes(arabicName))) return NO_MATCH;
  if (arabicForms.includes(arabicName)) return RANK.exactName;
  return arabicForms.some((form) => form.startsWith(arabicName))
    ? RANK.namePrefix
    : RANK.nameSubstring;
}

function scoreTranslation({ text, words, bareText }: IndexedText, query: SearchQuery): number {
  if (!query.words.every((queryWord) => text.includes(queryWord))) return NO_MATCH;
  if (query.text === text || query.text === bareText) return RANK.exactTranslation;
  if (query.words.every((queryWord) => words.includes(queryWord))) return RANK.translationWord;
  if (query.words.every((queryWord) => words.some((word) => word.startsWith(queryWord)))) {
    return RANK.translationWordPrefix;
  }
  return text.includes(query.text) ? RANK.translationSubstring : NO_MATCH;
}

function scoreEntry(entry: IndexEntry, query: SearchQuery): number {
  if (query.arabicName !== '') {
    const glossScore = RANK.gloss + scoreTranslation(entry.gloss, query);
    return Math.min(scoreArabicName(entry, query), glossScore);
  }
  let score = scoreLatinName(entry, query);
  for (const translation of entry.translations) {
    score = Math.min(score, scoreTranslation(translation, query));
  }
  return score;
}

function hasTypoMatch(words: readonly string[], queryWord: string): boolean {
  if (queryWord.length < MIN_TYPO_LENGTH) return words.includes(queryWord);
  return words.some((word) => isWithinOneEdit(word, queryWord));
}

function scoreEntryWithTypo(entry: IndexEntry, query: SearchQuery): number {
  if (query.arabicName !== '') {
    return hasTypoMatch(entry.arabicForms, query.arabicName) ? RANK.exactName : NO_MATCH;
  }
  const hasTranslationMatch = entry.translations.some(({ words }) =>
    query.words.every((queryWord) => hasTypoMatch(words, queryWord)),
  );
  let score = hasTranslationMatch ? RANK.exactTranslation : NO_MATCH;
  for (const stem of query.latinStems) {
    const cost = getSpellingCost(stem, entry.pronunciation, true);
    if (cost === 0 || stem.letters.length >= MIN_LOOSE_TYPO_LENGTH) score = Math.min(score, cost);
  }
  return score;
}

function rankNames(getScore: (entry: IndexEntry) => number): Name[] {
  const matches: { name: Name; score: number }[] = [];
  for (const entry of getSearchIndex()) {
    const score = getScore(entry);
    if (score !== NO_MATCH) matches.push({ name: entry.name, score });
  }
  return matches
    .sort((first, second) => first.score - second.score || first.name.id - second.name.id)
    .map(({ name }) => name);
}

/** Returns the names that match `query`, best match first. A blank query returns NAMES itself. */
export function searchNames(query: string): readonly Name[] {
  const input = query.trim();
  if (input.length > MAX_QUERY_LENGTH) return [];
  if (BLANK_QUERY.test(input)) return NAMES;

  const parsedQuery = parseQuery(input);
  const { text } = parsedQuery;
  if (text === '') return [];
  if (NUMBER_QUERY.test(text)) return rankNames((entry) => scoreNumber(entry, text));
  if (isSharedPrefix(parsedQuery)) return NAMES;

  const matches = rankNames((entry) => scoreEntry(entry, parsedQuery));
  if (matches.length > 0 || text.length < MIN_TYPO_LENGTH) return matches;

  const typoMatches = rankNames((entry) => scoreEntryWithTypo(entry, parsedQuery));
  if (typoMatches.length > 0 || !SHORT_FIRST_WORD.test(input)) return typoMatches;

  const shortenedQuery = parseQuery(input.replace(SHORT_FIRST_WORD, ''));
  return shortenedQuery.text === '' ? [] : rankNames((entry) => scoreEntry(entry, shortenedQuery));
}
