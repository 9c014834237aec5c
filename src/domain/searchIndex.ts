import { NAMES } from '../content/names';
import type { Name } from '../content/types';
import { parsePronunciation, type Pronunciation } from './phonemes';
import { normalizeText, removeSpaces } from './searchText';

export interface IndexedText {
  readonly text: string;
  readonly words: readonly string[];
  /** `text` without a leading French or English article. */
  readonly bareText: string;
}

/** The searchable fields of one name, normalised. */
export interface IndexEntry {
  readonly name: Name;
  readonly pronunciation: Pronunciation;
  /** For the two compound names, the pronunciation from each later word on: "Moulk", "Ikrâm". */
  readonly laterWords: readonly Pronunciation[];
  readonly phonetic: string;
  /** The Arabic name without spaces, with and without its article. */
  readonly arabicForms: readonly string[];
  readonly translations: readonly IndexedText[];
  readonly gloss: IndexedText;
}

function indexText(source: string): IndexedText {
  const text = normalizeText(source);
  return { text, words: text.split(' '), bareText: text.replace(/^(?:le|la|l|the) /, '') };
}

function getArabicForms(name: Name): string[] {
  // The two differ where `arabic` has a superscript alef, which gives both الرحمن and الرحمان.
  const spellings = new Set([normalizeText(name.arabicPlain), normalizeText(name.arabic)]);
  return [...spellings].flatMap((spelling) => {
    const stem = removeSpaces(spelling).replace(/^ال/, '');
    return [stem, `ال${stem}`];
  });
}

function createEntry(name: Name): IndexEntry {
  const words = name.arabic.split(' ');
  return {
    name,
    pronunciation: parsePronunciation(words),
    laterWords: words.slice(1).map((_, index) => parsePronunciation(words.slice(index + 1))),
    phonetic: normalizeText(name.phonetic),
    arabicForms: getArabicForms(name),
    translations: [indexText(name.translationFr), indexText(name.translationEn)],
    gloss: indexText(name.translationAr),
  };
}

let searchIndex: readonly IndexEntry[] | undefined;

/** Builds the index on first use, so that the launch does not pay for it. */
export function getSearchIndex(): readonly IndexEntry[] {
  searchIndex ??= NAMES.map(createEntry);
  return searchIndex;
}
