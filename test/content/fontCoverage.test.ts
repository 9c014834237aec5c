import { execFileSync } from 'node:child_process';

import { NAMES } from '@/content/names';
import { THEMES } from '@/content/themes';

/** fontkit is an ES module, which Jest cannot load before Node 24.9, so it runs in a subprocess. */
function readFontCharacters(fontPath) {
  const scriptArguments = [
    require.resolve('./printFontCodePoints.mjs'),
    require.resolve(`@expo-google-fonts/${fontPath}`),
  ];
  const codePoints = JSON.parse(
    execFileSync(process.execPath, scriptArguments, { encoding: 'utf8' }),
  );
  return new Set(codePoints.map((codePoint) => String.fromCodePoint(codePoint)));
}

function collectTexts(records, fields) {
  return records.flatMap((record) => fields.map((field) => record[field]));
}

const ARABIC_TEXTS = [
  ...collectTexts(NAMES, ['arabic', 'translationAr', 'meaningAr', 'invocationAr']),
  ...collectTexts(THEMES, ['titleAr']),
];
const LATIN_TEXTS = [
  ...collectTexts(NAMES, [
    'phonetic',
    'translationFr',
    'translationEn',
    'meaningFr',
    'meaningEn',
    'invocationPhonetic',
    'invocationFr',
    'invocationEn',
    'verseFr',
    'verseEn',
    'verseRef',
    'suraName',
  ]),
  ...collectTexts(THEMES, ['titleFr', 'titleEn', 'descriptionFr']),
];

describe('bundled fonts', () => {
  test.each([
    ['amiri-quran/400Regular/AmiriQuran_400Regular.ttf', collectTexts(NAMES, ['verseAr'])],
    [
      'scheherazade-new/600SemiBold/ScheherazadeNew_600SemiBold.ttf',
      collectTexts(NAMES, ['arabic']),
    ],
    ['scheherazade-new/400Regular/ScheherazadeNew_400Regular.ttf', ARABIC_TEXTS],
    ['lora/600SemiBold/Lora_600SemiBold.ttf', LATIN_TEXTS],
    ['figtree/400Regular/Figtree_400Regular.ttf', LATIN_TEXTS],
    ['figtree/600SemiBold/Figtree_600SemiBold.ttf', LATIN_TEXTS],
    ['figtree/700Bold/Figtree_700Bold.ttf', LATIN_TEXTS],
  ])('%s has a glyph for every character displayed in it', (fontPath, texts) => {
    const fontCharacters = readFontCharacters(fontPath);
    const characters = [...new Set(texts.join(''))];

    expect(characters.filter((character) => !fontCharacters.has(character))).toEqual([]);
  });
});
