export const LANGUAGES = ['fr', 'en', 'ar'] as const;

/** The language of translations and meanings. The interface is always French. */
export type Language = (typeof LANGUAGES)[number];

export const THEME_IDS = [
  'mercy',
  'power',
  'knowledge',
  'creation',
  'justice',
  'providence',
  'oneness',
  'protection',
  'majesty',
] as const;

export type ThemeId = (typeof THEME_IDS)[number];

/** Whether a verse contains the name, contains a word of the same root, or conveys its sense. */
export type VerseRelation = 'name' | 'derived' | 'meaning';

export interface Name {
  readonly id: number;
  readonly arabic: string;
  readonly arabicPlain: string;
  readonly phonetic: string;
  readonly translationFr: string;
  readonly translationEn: string;
  readonly translationAr: string;
  readonly meaningFr: string;
  readonly meaningEn: string;
  readonly meaningAr: string;
  readonly invocationAr: string;
  readonly invocationPhonetic: string;
  readonly invocationFr: string;
  readonly invocationEn: string;
  readonly verseAr: string;
  readonly verseFr: string;
  readonly verseEn: string;
  /** "sura:verse", for example "2:255". */
  readonly verseRef: string;
  readonly verseRelation: VerseRelation;
  /** The substring of `verseAr` to emphasise; null when `verseRelation` is "meaning". */
  readonly verseHighlight: string | null;
  /** The transliterated name of the sura. */
  readonly suraName: string;
  readonly audioFile: string;
  readonly themeIds: readonly ThemeId[];
}

export interface Theme {
  readonly id: ThemeId;
  readonly titleFr: string;
  readonly titleEn: string;
  readonly titleAr: string;
  readonly descriptionFr: string;
  readonly order: number;
  readonly nameIds: readonly number[];
}
