import { NAMES } from '@/content/names';
import { searchNames } from '@/domain/search';
import { getPrefixes, searchIds } from '@test/support/nameQueries';

/** Declares one test per query, each expecting its id as the first result. */
function testFirstResults(expectedIdByQuery) {
  test.each(Object.entries(expectedIdByQuery))('%s ranks name %i first', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });
}

describe('a complete name', () => {
  test.each([
    ['rahman', [1]],
    ['raheem', [2]],
    ['mou’min', [6]],
    ['djabbar', [9]],
    ['ach chahid', [50]],
    ['ghafoor', [34]],
    ['majid', [48, 65]],
    ['الاخر', [74]],
    ['الرحمان', [1]],
    ['الرؤوف', [83]],
  ])('%s returns only %j', (query, expectedIds) => {
    expect(searchIds(query)).toEqual(expectedIds);
  });

  test.each(['phonetic', 'arabic', 'arabicPlain'])('returns at most 3 rows as its %s', (field) => {
    expect(NAMES.filter((name) => searchNames(name[field]).length > 3)).toEqual([]);
  });
});

describe('Latin spellings', () => {
  describe('articles', () => {
    testFirstResults({ alnour: 93, 'en nour': 93, annour: 93, 'EL-KARIM': 42, ashshakur: 35 });
  });
  describe('apostrophes', () => {
    testFirstResults({ "mu'min": 6, 'mu`min': 6, muʾmin: 6, mumin: 6, ʿaziz: 8 });
  });
  describe('vowels', () => {
    testFirstResults({ wadoud: 47, wadood: 47, wadud: 47, jaleel: 41, salaam: 5 });
  });
  describe('consonants', () => {
    testFirstResults({ madjid: 48, rashid: 98, rasyid: 98, kayoum: 63, adhim: 33, muzill: 25 });
  });
  describe('doubled letters', () => {
    testFirstResults({ razaq: 17, bassir: 27, muakkhir: 72, muakhir: 72 });
  });
  describe('silent e and case endings', () => {
    testFirstResults({ rahmane: 1, 'ar-rahmanu': 1, 'al-hakamou': 28, 'ya aleemo': 19 });
  });
  describe('ya and abd', () => {
    testFirstResults({ 'ya rahman': 1, 'yâ karîm': 42, 'ya aziz': 8, abdelkader: 69 });
  });
  describe('regional conventions', () => {
    testFirstResults({ 'Eş-Şekûr': 35, Hâlık: 11, Ghoddoos: 4, Shomad: 68, Waris: 97, ra7im: 2 });
  });
  describe('compound names', () => {
    testFirstResults({ 'malik-ul-mulk': 84, mulk: 84, 'zul jalal wal ikram': 85, ikraam: 85 });
  });

  test.each([
    ['al-rahmaan', 1],
    ['ash-shakoor', 35],
    ['ya khaliqu', 11],
    ['abd ar-razzaq', 17],
    ['abdoul djabbar', 9],
    ['يا لطيف', 30],
    ['عبد الكريم', 42],
  ])('every prefix of %s keeps name %i visible', (query, expectedId) => {
    const failedPrefixes = getPrefixes(query).filter(
      (prefix) => !searchIds(prefix).includes(expectedId),
    );
    expect(failedPrefixes).toEqual([]);
  });

  test('an article is assimilated only before a sun letter', () => {
    expect(searchIds('ahad')).toEqual([67]);
  });
});

describe('Arabic spellings', () => {
  describe('alef, hamza and ya forms', () => {
    testFirstResults({ ٱلاول: 73, المومن: 6, الباقى: 96, ٱلسَّلَٰمُ: 5 });
  });
  describe('Persian and Urdu letters', () => {
    testFirstResults({ الملک: 3, کریم: 42, وہاب: 16, ھادی: 94 });
  });
  describe('tatweel and presentation forms', () => {
    testFirstResults({ النـــور: 93, ﺍﻟﻨﻮﺭ: 93 });
  });
});

describe('numbers', () => {
  testFirstResults({ 7: 7, '07': 7, '٧': 7, '۴۲': 42, '99.': 99 });

  test('a number above 99 matches nothing', () => {
    expect(searchIds('100')).toEqual([]);
  });
});

describe('translations', () => {
  test('accents and case are ignored', () => {
    expect(searchIds('MISERICORDIEUX')).toEqual(expect.arrayContaining([1, 2]));
  });

  test('words match in any order', () => {
    expect(searchIds('paix source')).toEqual([5]);
  });

  test('a fragment inside a word matches', () => {
    expect(searchIds('ricordi')).toEqual(expect.arrayContaining([1, 2]));
  });
});

describe('ranking', () => {
  test('an exact name precedes a prefix, which precedes a substring', () => {
    expect(searchIds('ali').filter((id) => [3, 19, 36].includes(id))).toEqual([36, 19, 3]);
  });

  test('an exact number precedes a prefix, which precedes a substring', () => {
    expect(searchIds('7').filter((id) => [7, 17, 70].includes(id))).toEqual([7, 70, 17]);
  });

  test('a whole translation precedes one that contains it', () => {
    expect(searchIds('the one')[0]).toBe(66);
  });

  test('a common spelling precedes a regional one', () => {
    expect(searchIds('hafiz')).toEqual([38, 22]);
  });

  test('an Arabic name precedes a gloss that contains it', () => {
    const [firstName, ...otherNames] = searchNames('حكم');
    expect(firstName.id).toBe(28);
    expect(otherNames).not.toHaveLength(0);
  });

  describe('vowel length', () => {
    testFirstResults({ maajid: 65, majeed: 48, waali: 77, waliyy: 55, hakeem: 46 });
  });
});

describe('typos', () => {
  describe('one edit', () => {
    testFirstResults({ rhman: 1, muqtadxir: 70, jabbzr: 9, rahmna: 1, lumeire: 93, المهيمت: 7 });
  });
  describe('a mistyped article or a list number', () => {
    testFirstResults({ 'la malik': 3, '1. Ar-Rahman': 1 });
  });

  test('none is tolerated when something else matches', () => {
    expect(searchIds('halim')).toEqual([32]);
  });

  test('two are not tolerated', () => {
    expect(searchIds('rxhmxn')).toEqual([]);
  });
});

describe('queries that select nothing', () => {
  test.each(['', '   ', '\t\n', '‘', 'a', 'al', 'Al-', 'el ', 'ya', 'abd', 'abdul', 'ال'])(
    '%j returns NAMES itself',
    (query) => {
      expect(searchNames(query)).toBe(NAMES);
    },
  );

  test.each(['zzz', '(', '.*', '^.+$', '\\', '😀', '\ud83d', 'constructor'])(
    '%j returns no name',
    (query) => {
      expect(searchIds(query)).toEqual([]);
    },
  );

  test('10,000 pasted characters return no name', () => {
    expect(searchNames('ar-rahman '.repeat(1000))).toEqual([]);
  });
});
