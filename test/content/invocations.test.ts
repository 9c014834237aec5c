import { INVOCATIONS } from '@/content/invocations';
import { NAME_ENTRIES } from '@/content/nameEntries';

const NAME_IDS = Array.from({ length: 99 }, (_, index) => index + 1);
const PAIRS = [
  [20, 21],
  [22, 23],
  [24, 25],
  [60, 61],
  [71, 72],
  [73, 74],
  [75, 76],
  [81, 82],
  [91, 92],
];
const FIELDS = ['invocationAr', 'invocationPhonetic', 'invocationFr', 'invocationEn'] as const;
const LATIN_FIELDS = ['invocationPhonetic', 'invocationFr', 'invocationEn'] as const;

/** Names in the construct state, whose vocative is accusative. */
const CONSTRUCT_VOCATIVES = new Map([
  [84, { arabic: 'مَالِكَ الْمُلْكِ', phonetic: 'Mâlika l-Moulk' }],
  [85, { arabic: 'ذَا الْجَلَالِ وَالْإِكْرَامِ', phonetic: 'Dhal-Jalâli wal-Ikrâm' }],
]);

const SHADDA = '\u0651';
const VOWEL_OR_SUKUN = /[\u064B-\u0650\u0652]/;
const LETTER_WITH_MARKS = /[\u0621-\u064A][\u064B-\u0652\u0670]*/g;

function getVocative(name) {
  const nameWithoutArticle = name.arabic.startsWith('الْ')
    ? name.arabic.slice('الْ'.length)
    : name.arabic.slice('ال'.length).replace(SHADDA, '');
  return (
    CONSTRUCT_VOCATIVES.get(name.id) ?? {
      arabic: nameWithoutArticle.normalize('NFC'),
      phonetic: name.phonetic.replace(/^A\w+-/, ''),
    }
  );
}

/** Only an alif, a long vowel and the lam of an assimilated article may have no vowel or sukun. */
function isFullyVowelled(word) {
  const letters = word.match(LETTER_WITH_MARKS) ?? [];
  return letters.every(
    (letter, index) =>
      VOWEL_OR_SUKUN.test(letter) ||
      ['ا', 'آ', 'ى'].includes(letter) ||
      (letter === 'و' && letters[index - 1]?.includes('\u064F')) ||
      (letter === 'ي' && letters[index - 1]?.includes('\u0650')) ||
      (letter === 'ل' && letters[index + 1]?.includes(SHADDA)),
  );
}

function getTexts(...fields: (typeof FIELDS)[number][]) {
  return Object.values(INVOCATIONS).flatMap((invocation) =>
    fields.map((field) => invocation[field]),
  );
}

function findMatches(texts, pattern) {
  return texts.filter((text) => pattern.test(text));
}

function findMismatches(texts, pattern) {
  return texts.filter((text) => !pattern.test(text));
}

describe('INVOCATIONS', () => {
  test('has exactly the ids 1 to 99', () => {
    expect(Object.keys(INVOCATIONS).map(Number)).toEqual(NAME_IDS);
  });

  test.each(FIELDS)('repeats an %s value only within a pair', (field) => {
    expect(new Set(getTexts(field)).size).toBe(NAME_IDS.length - PAIRS.length);
  });

  test.each(PAIRS)('shares one invocation between names %i and %i', (firstId, secondId) => {
    expect(INVOCATIONS[firstId]).toBe(INVOCATIONS[secondId]);
  });

  test('invokes name 90 together with Al-Mou‘tî', () => {
    expect(INVOCATIONS[90]).toMatchObject({
      invocationAr: expect.stringContaining('يَا مُعْطِي،'),
      invocationPhonetic: expect.stringContaining('Yâ Mou‘tî,'),
    });
  });

  test('contains no digits', () => {
    expect(findMatches(getTexts(...FIELDS), /\p{N}/u)).toEqual([]);
  });
});

describe('Arabic text', () => {
  const texts = getTexts('invocationAr');

  test('contains its name in the vocative', () => {
    for (const name of NAME_ENTRIES) {
      expect(INVOCATIONS[name.id]?.invocationAr).toContain(`يَا ${getVocative(name).arabic}،`);
    }
  });

  test('contains only Arabic letters, vowel marks and punctuation', () => {
    expect(findMismatches(texts, /^[\u0621-\u063A\u0641-\u0652\u0670، ]+\.$/)).toEqual([]);
  });

  test('is fully vowelled', () => {
    const words = texts.flatMap((text) => text.split(' '));
    expect(words.filter((word) => !isFullyVowelled(word))).toEqual([]);
  });

  test('is in NFC', () => {
    expect(texts.filter((text) => text !== text.normalize('NFC'))).toEqual([]);
  });
});

describe('phonetic text', () => {
  const texts = getTexts('invocationPhonetic');

  test('spells its name as the name entry does', () => {
    for (const name of NAME_ENTRIES) {
      const invocation = INVOCATIONS[name.id]?.invocationPhonetic.replace(/^Yâ/, 'yâ');
      expect(invocation).toContain(`yâ ${getVocative(name).phonetic},`);
    }
  });

  test('uses only the phonetic alphabet', () => {
    expect(findMismatches(texts, /^(?:o[uû]|[cg]h|[aâiîbdfhjklmnqrstwyz‘’, -])+\.$/i)).toEqual([]);
  });

  test('ends in the pausal form', () => {
    const textsWithShortFinalVowel = Object.values(INVOCATIONS)
      .filter(({ invocationAr }) => !/ة\p{M}\.$/u.test(invocationAr))
      .map(({ invocationPhonetic }) => invocationPhonetic)
      .filter((text) => /[aiu]\.$/.test(text));
    expect(textsWithShortFinalVowel).toEqual([]);
  });
});

describe('typography', () => {
  test.each([
    ['invocationAr', /^يَا [^.]+\.$/],
    ['invocationPhonetic', /^Yâ [^.]+\.$/],
    ['invocationFr', /^Ô [^.]+\.$/],
    ['invocationEn', /^O [^.]+\.$/],
  ] as const)('writes %s as one sentence that starts with the vocative', (field, pattern) => {
    expect(findMismatches(getTexts(field), pattern)).toEqual([]);
  });

  test('contains no straight quotes', () => {
    expect(findMatches(getTexts(...LATIN_FIELDS), /['"]/)).toEqual([]);
  });

  test('contains no consecutive spaces or space before a comma or full stop', () => {
    expect(findMatches(getTexts(...FIELDS), /\s[\s,،.]/)).toEqual([]);
  });

  test('puts U+00A0 before French double punctuation', () => {
    expect(findMatches(getTexts('invocationFr'), /[^\u00A0][:;?!]/)).toEqual([]);
  });

  test('capitalises French pronouns that refer to God', () => {
    expect(
      findMatches(getTexts('invocationFr'), /[ -](?:(?:tu|te|toi|ton|ta|tes)[ ,.]|t’)/),
    ).toEqual([]);
  });

  test('addresses God in the French singular', () => {
    expect(findMatches(getTexts('invocationFr'), /\b(?:vous|votre|vos)\b/i)).toEqual([]);
  });

  test('capitalises English pronouns that refer to God', () => {
    expect(findMatches(getTexts('invocationEn'), /\byou(?:rs?|rself)?\b/)).toEqual([]);
  });
});
