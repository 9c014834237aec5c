import { createHash } from 'node:crypto';

import {
  getMeaning,
  getName,
  getTranslation,
  isNameId,
  NAME_COUNT,
  NAME_IDS,
  NAMES,
} from '@/content/names';
import { LANGUAGES } from '@/content/types';
import { findNameIds } from '@test/support/nameQueries';

const INVALID_IDS = [0, 100, -1, 1.5, NaN, Infinity];

function stripDiacritics(text) {
  return text.replace(/\p{M}/gu, '');
}

describe('the list', () => {
  test('numbers the names from 1 to 99', () => {
    expect(NAME_IDS).toEqual(Array.from({ length: 99 }, (_, index) => index + 1));
  });

  test('counts 99 names', () => {
    expect(NAME_COUNT).toBe(99);
  });

  test.each([
    [1, 'الرحمن'],
    [67, 'الأحد'],
    [84, 'مالك الملك'],
    [99, 'الصبور'],
  ])('follows the common numbering at id %i', (id, arabicPlain) => {
    expect(getName(id).arabicPlain).toBe(arabicPlain);
  });

  test('does not count "Allah" among the 99', () => {
    expect(findNameIds((name) => name.arabicPlain === 'الله')).toEqual([]);
  });

  // An editor can reorder Arabic marks with no visible difference. Update after a deliberate edit.
  test('keeps the vowelled Arabic byte for byte', () => {
    const digest = createHash('sha256')
      .update(NAMES.map((name) => name.arabic).join('\n'))
      .digest('hex');

    expect(digest).toBe('6bc7fd722b85e4c8e91775e9f70c10905e3af371238148da7cefc4072a62efc2');
  });

  test('leaves no text field empty', () => {
    expect(findNameIds((name) => Object.values(name).includes(''))).toEqual([]);
  });

  test('has no stray whitespace in a text field', () => {
    const hasStrayWhitespace = (value) => typeof value === 'string' && /^\s|\s$|\s{2}/.test(value);

    expect(findNameIds((name) => Object.values(name).some(hasStrayWhitespace))).toEqual([]);
  });

  test('derives arabicPlain by removing every diacritic', () => {
    expect(findNameIds((name) => name.arabicPlain !== stripDiacritics(name.arabic))).toEqual([]);
  });

  test.each([
    [1, '001.mp3'],
    [42, '042.mp3'],
  ])('names the audio file of id %i %s', (id, audioFile) => {
    expect(getName(id).audioFile).toBe(audioFile);
  });
});

describe('phonetic forms', () => {
  test('are all distinct', () => {
    expect(new Set(NAMES.map((name) => name.phonetic)).size).toBe(99);
  });

  test.each([
    [1, 'Ar-Rahmân'],
    [4, 'Al-Qouddoûs'],
    [6, 'Al-Mou’min'],
    [8, 'Al-‘Azîz'],
    [35, 'Ach-Chakoûr'],
    [48, 'Al-Majîd'],
    [55, 'Al-Waliyy'],
    [65, 'Al-Mâjid'],
    [77, 'Al-Wâlî'],
  ])('spell id %i as %s', (id, phonetic) => {
    expect(getName(id).phonetic).toBe(phonetic);
  });

  test('use only the characters of the convention', () => {
    expect(findNameIds((name) => !/^[a-zâîû‘’ -]+$/i.test(name.phonetic))).toEqual([]);
  });

  test('write "ou" and "ch", never "u" or "sh"', () => {
    expect(findNameIds((name) => /(?<!o)[uû]|sh/i.test(name.phonetic))).toEqual([]);
  });

  test('write ‘ exactly where the Arabic has an ayn', () => {
    expect(findNameIds((name) => name.phonetic.includes('‘'))).toEqual(
      findNameIds((name) => name.arabicPlain.includes('ع')),
    );
  });

  test('write ’ exactly where the Arabic has a non-initial hamza', () => {
    expect(findNameIds((name) => name.phonetic.includes('’'))).toEqual(
      findNameIds((name) => /[ءؤئ]/.test(name.arabicPlain)),
    );
  });

  test('assimilate the article exactly before a sun letter', () => {
    expect(findNameIds((name) => /^A(\w+)-\1/i.test(name.phonetic))).toEqual(
      findNameIds((name) => /^ال[تثدذرزسشصضطظلن]/.test(name.arabicPlain)),
    );
  });

  test('have no final case ending', () => {
    expect(findNameIds((name) => /(ou|a|i)$/.test(name.phonetic))).toEqual([]);
  });
});

describe.each(LANGUAGES)('translations in %s', (language) => {
  test('have at most 32 characters', () => {
    expect(findNameIds((name) => getTranslation(name, language).length > 32)).toEqual([]);
  });

  test('mostly have fewer than 24 characters', () => {
    expect(
      findNameIds((name) => getTranslation(name, language).length < 24).length,
    ).toBeGreaterThan(75);
  });

  test('have no word too long for a pair card', () => {
    const isTooLong = (word) => word.length > 'Miséricordieux'.length;

    expect(
      findNameIds((name) => getTranslation(name, language).split(/[ -]/).some(isTooLong)),
    ).toEqual([]);
  });

  test('are all distinct', () => {
    expect(new Set(NAMES.map((name) => getTranslation(name, language))).size).toBe(99);
  });
});

describe('Arabic glosses', () => {
  test('do not contain their own name, with or without the article', () => {
    const containsOwnName = (name) =>
      stripDiacritics(name.translationAr).includes(name.arabicPlain.replace(/^ال/, ''));

    expect(findNameIds(containsOwnName)).toEqual([]);
  });

  test('do not use another of the 99 names as a word', () => {
    const plainNames = new Set(NAMES.map((name) => name.arabicPlain));
    const containsAnyName = (name) =>
      stripDiacritics(name.translationAr)
        .split(' ')
        .some((word) => plainNames.has(word));

    expect(findNameIds(containsAnyName)).toEqual([]);
  });
});

describe.each(LANGUAGES)('meanings in %s', (language) => {
  test('have one to three complete sentences', () => {
    expect(findNameIds((name) => !/^([^.]+\.){1,3}$/.test(getMeaning(name, language)))).toEqual([]);
  });

  test('fit the back of a flashcard', () => {
    expect(findNameIds((name) => getMeaning(name, language).length > 230)).toEqual([]);
  });

  test('are all distinct', () => {
    expect(new Set(NAMES.map((name) => getMeaning(name, language))).size).toBe(99);
  });

  test('never say that a name is absent from the Quran', () => {
    expect(findNameIds((name) => /Coran|Qur’?an|القرآن/.test(getMeaning(name, language)))).toEqual(
      [],
    );
  });
});

describe.each(['fr', 'en'])('cross-references in %s meanings', (language) => {
  test('spell each name as the list does', () => {
    const knownForms = new Set([...NAMES.map((name) => name.phonetic), 'Al-Mou‘tî']);
    const citedForms = NAMES.flatMap(
      (name) => getMeaning(name, language).match(/\bA(ch|[dlnrstz])-[\p{L}‘’]+/gu) ?? [],
    );

    expect(citedForms.filter((form) => !knownForms.has(form))).toEqual([]);
  });
});

describe('getName', () => {
  test('returns the name with the given id', () => {
    expect(NAME_IDS.map((id) => getName(id).id)).toEqual(NAME_IDS);
  });

  test.each(INVALID_IDS)('throws a RangeError for %p', (id) => {
    expect(() => getName(id)).toThrow(RangeError);
  });
});

describe('isNameId', () => {
  test('accepts every id', () => {
    expect(NAME_IDS.every(isNameId)).toBe(true);
  });

  test.each([...INVALID_IDS, '1', null, undefined, {}])('rejects %p', (value) => {
    expect(isNameId(value)).toBe(false);
  });
});

describe.each([
  ['fr', 'translationFr', 'meaningFr'],
  ['en', 'translationEn', 'meaningEn'],
  ['ar', 'translationAr', 'meaningAr'],
])('with language %s', (language, translationField, meaningField) => {
  const name = getName(1);

  test(`getTranslation returns ${translationField}`, () => {
    expect(getTranslation(name, language)).toBe(name[translationField]);
  });

  test(`getMeaning returns ${meaningField}`, () => {
    expect(getMeaning(name, language)).toBe(name[meaningField]);
  });
});
