import { NAMES } from '@/content/names';
import { THEMES } from '@/content/themes';

// Verse translations are excluded: they keep the typography of their edition.
const FRENCH_TEXTS = [
  ...NAMES.flatMap((name) => [name.translationFr, name.meaningFr]),
  ...THEMES.flatMap((theme) => [theme.titleFr, theme.descriptionFr]),
];
const ENGLISH_TEXTS = NAMES.flatMap((name) => [name.translationEn, name.meaningEn]);
const ARABIC_TEXTS = [
  ...NAMES.flatMap((name) => [name.arabic, name.translationAr, name.meaningAr]),
  ...THEMES.map((theme) => theme.titleAr),
];

describe('typography', () => {
  test('uses no straight quote or apostrophe', () => {
    expect([...FRENCH_TEXTS, ...ENGLISH_TEXTS].filter((text) => /['"]/.test(text))).toEqual([]);
  });

  test('puts a no-break space before French double punctuation', () => {
    expect(FRENCH_TEXTS.filter((text) => /(?<!\u00A0)[:;?!]/.test(text))).toEqual([]);
  });

  test('puts no-break spaces inside French guillemets', () => {
    expect(FRENCH_TEXTS.filter((text) => /«(?!\u00A0)|(?<!\u00A0)»/.test(text))).toEqual([]);
  });

  test('capitalises English masculine pronouns, which refer only to God', () => {
    expect(ENGLISH_TEXTS.filter((text) => /\b(he|him|his|himself)\b/.test(text))).toEqual([]);
  });

  test('keeps Latin letters and commas out of Arabic text', () => {
    expect(ARABIC_TEXTS.filter((text) => /[^\u0600-\u06FF .:]/.test(text))).toEqual([]);
  });
});
