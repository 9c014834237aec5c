import { INVOCATIONS } from './invocations';
import { MEANINGS } from './meanings';
import { NAME_ENTRIES, type NameEntry } from './nameEntries';
import type { Language, Name } from './types';
import { VERSE_REFERENCES } from './verseReferences';
import generatedVerses from './verses.generated.json';

type Verse = Pick<Name, 'verseAr' | 'verseFr' | 'verseEn' | 'suraName'>;

const VERSES: Readonly<Record<string, Verse>> = generatedVerses;

/** Tanwin, short vowels, shadda, sukun and the dagger alif. */
const ARABIC_DIACRITICS = /[\u064B-\u0652\u0670]/g;

const TRANSLATION_FIELDS = {
  fr: 'translationFr',
  en: 'translationEn',
  ar: 'translationAr',
} as const;
const MEANING_FIELDS = { fr: 'meaningFr', en: 'meaningEn', ar: 'meaningAr' } as const;

function getRequiredValue<Key extends string | number, Value>(
  table: Readonly<Record<Key, Value>>,
  key: Key,
  tableName: string,
): Value {
  const value = table[key];
  if (value === undefined) {
    throw new RangeError(`${tableName} has no entry for key ${key}`);
  }
  return value;
}

function createName(entry: NameEntry): Name {
  const verseReference = getRequiredValue(VERSE_REFERENCES, entry.id, 'VERSE_REFERENCES');

  return {
    ...entry,
    ...getRequiredValue(MEANINGS, entry.id, 'MEANINGS'),
    ...getRequiredValue(INVOCATIONS, entry.id, 'INVOCATIONS'),
    ...verseReference,
    ...getRequiredValue(VERSES, verseReference.verseRef, 'verses.generated.json'),
    arabicPlain: entry.arabic.replace(ARABIC_DIACRITICS, ''),
    audioFile: `${String(entry.id).padStart(3, '0')}.mp3`,
  };
}

/** Ordered by id, from 1. */
export const NAMES: readonly Name[] = NAME_ENTRIES.map(createName);

export const NAME_COUNT: number = NAMES.length;

export const NAME_IDS: readonly number[] = NAMES.map((name) => name.id);

export function isNameId(value: unknown): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= 1 && value <= NAME_COUNT;
}

export function getName(id: number): Name {
  const name = NAMES[id - 1];
  if (!name) {
    throw new RangeError(`id must be an integer from 1 to ${NAME_COUNT}, received ${id}`);
  }
  return name;
}

export function getTranslation(name: Name, language: Language): string {
  return name[TRANSLATION_FIELDS[language]];
}

export function getMeaning(name: Name, language: Language): string {
  return name[MEANING_FIELDS[language]];
}

/** Null in Arabic, where a translation would repeat the text. */
export function getInvocationTranslation(name: Name, language: Language): string | null {
  return { fr: name.invocationFr, en: name.invocationEn, ar: null }[language];
}

/** Null in Arabic, where a translation would repeat the text. */
export function getVerseTranslation(name: Name, language: Language): string | null {
  return { fr: name.verseFr, en: name.verseEn, ar: null }[language];
}
