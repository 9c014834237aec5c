import fc from 'fast-check';

import { NAMES } from '@/content/names';
import { searchNames } from '@/domain/search';
import { getPrefixes, searchIds } from '@test/support/nameQueries';

const removeAccents = (text) => text.normalize('NFD').replace(/\p{M}/gu, '');

describe.each([
  'phonetic',
  'arabic',
  'arabicPlain',
  'translationFr',
  'translationEn',
  'translationAr',
  'id',
])('the %s field', (field) => {
  test('ranks its own name first, for every name', () => {
    const firstIds = NAMES.map((name) => searchIds(String(name[field]))[0]);
    expect(firstIds).toEqual(NAMES.map((name) => name.id));
  });

  test('keeps its name visible after every keystroke', () => {
    const failedPrefixes = NAMES.flatMap((name) =>
      getPrefixes(String(name[field])).filter((prefix) => !searchNames(prefix).includes(name)),
    );
    expect(failedPrefixes).toEqual([]);
  });
});

describe('properties', () => {
  const nameArbitrary = fc.constantFrom(...NAMES);
  const queryArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'aeioulrhmdsky -’7الرحمي'), maxLength: 8 }),
  );

  test('any text returns distinct members of NAMES', () => {
    fc.assert(
      fc.property(queryArbitrary, (query) => {
        const results = searchNames(query);
        expect(NAMES.filter((name) => results.includes(name))).toHaveLength(results.length);
      }),
    );
  });

  test('case and surrounding spaces change nothing', () => {
    fc.assert(
      fc.property(nameArbitrary, fc.nat(12), ({ phonetic }, length) => {
        const query = phonetic.slice(0, length);
        expect(searchIds(`  ${query.toUpperCase()} `)).toEqual(searchIds(query));
      }),
    );
  });

  test('any fragment of a field finds its name', () => {
    const fieldArbitrary = fc.constantFrom(
      'phonetic',
      'arabicPlain',
      'translationFr',
      'translationEn',
    );
    fc.assert(
      fc.property(nameArbitrary, fieldArbitrary, fc.nat(), fc.nat(9), (name, field, seed, size) => {
        const start = seed % name[field].length;
        expect(searchNames(name[field].slice(start, start + size))).toContain(name);
      }),
    );
  });

  test('any combination of spelling variants keeps the name in the first 3', () => {
    const variantsArbitrary = fc.subarray([
      [/^A\w+-/, ''],
      [/[‘’]/g, "'"],
      [/-/g, ' '],
      [/ou/g, 'u'],
      [/oû/g, 'oo'],
      [/î/g, 'ee'],
      [/â/g, 'aa'],
      [/j/gi, 'dj'],
      [/ch/gi, 'sh'],
      [/q/gi, 'k'],
      [/dh/gi, 'z'],
      [/([^aeiou])\1/g, '$1'],
    ]);
    fc.assert(
      fc.property(nameArbitrary, variantsArbitrary, (name, variants) => {
        const query = variants.reduce(
          (text, [pattern, replacement]) => text.replace(pattern, replacement),
          name.phonetic,
        );
        expect(searchIds(removeAccents(query)).slice(0, 3)).toContain(name.id);
      }),
    );
  });
});
