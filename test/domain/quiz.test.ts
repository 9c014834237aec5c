import fc from 'fast-check';

import { areNearSynonyms } from '@/content/nameRelations';
import { getName, getTranslation, NAME_IDS } from '@/content/names';
import { THEMES } from '@/content/themes';
import { createQuiz, getMissedIds } from '@/domain/quiz';
import { buildIdRange, createSeededRandom } from '@test/builders';

const buildQuiz = (sourceIds, questionCount = 10, seed = 1) =>
  createQuiz({ sourceIds, questionCount, getRandomNumber: createSeededRandom(seed) });

// Small sources and themes are the ones that run out of compatible names.
const sourceArbitrary = fc.oneof(
  fc.shuffledSubarray([...NAME_IDS], { minLength: 1, maxLength: 6 }),
  fc.shuffledSubarray([...NAME_IDS], { minLength: 1 }),
  fc.constantFrom(NAME_IDS, ...THEMES.map((theme) => theme.nameIds)),
);

function assertForAnyQuiz(checkQuiz) {
  fc.assert(
    fc.property(sourceArbitrary, fc.constantFrom(10, 20), fc.nat(), (sourceIds, length, seed) => {
      checkQuiz(buildQuiz(sourceIds, length, seed), sourceIds, length);
    }),
  );
}

function assertForAnyQuestion(isValid) {
  assertForAnyQuiz((quiz, sourceIds) => {
    expect(quiz.filter((question) => !isValid(question, sourceIds))).toEqual([]);
  });
}

describe('a quiz', () => {
  test.each([10, 20])('of length %i is capped by the size of its source', (length) => {
    const lengths = NAME_IDS.map((size) => buildQuiz(buildIdRange(1, size), length).length);
    expect(lengths).toEqual(NAME_IDS.map((size) => Math.min(size, length)));
  });

  test('never repeats a name', () => {
    assertForAnyQuiz((quiz) => {
      expect(new Set(quiz.map((question) => question.nameId)).size).toBe(quiz.length);
    });
  });

  test('asks a name once when the source lists it twice', () => {
    expect(buildQuiz([7, 7])).toHaveLength(1);
  });

  test('reports the names whose chosen option is wrong, in order', () => {
    const questions = [9, 5, 3].map((nameId) => ({ nameId, optionIds: [3, 5, 9, 20] }));
    expect(getMissedIds(questions, [20, 5, 9])).toEqual([9, 3]);
  });
});

describe('a question', () => {
  test('asks a name of the source', () => {
    assertForAnyQuestion(({ nameId }, sourceIds) => sourceIds.includes(nameId));
  });

  test('has 4 options that include its name', () => {
    assertForAnyQuestion(
      ({ nameId, optionIds }) => optionIds.length === 4 && optionIds.includes(nameId),
    );
  });

  test.each([
    ['French translations', (name) => getTranslation(name, 'fr')],
    ['English translations', (name) => getTranslation(name, 'en')],
    ['Arabic translations', (name) => getTranslation(name, 'ar')],
    ['Arabic names', (name) => name.arabic],
    ['phonetic forms', (name) => name.phonetic],
  ])('shows 4 distinct %s', (_, getText) => {
    assertForAnyQuestion(
      ({ optionIds }) => new Set(optionIds.map((id) => getText(getName(id)))).size === 4,
    );
  });

  test('holds no two near-synonyms', () => {
    assertForAnyQuestion(({ optionIds }) =>
      optionIds.every((id) => optionIds.every((otherId) => !areNearSynonyms(id, otherId))),
    );
  });

  test('borrows from all 99 only when no remaining source name is compatible', () => {
    assertForAnyQuestion(({ optionIds }, sourceIds) => {
      const usedIds = optionIds.filter((id) => sourceIds.includes(id));
      const isExcluded = (id) => usedIds.some((used) => used === id || areNearSynonyms(id, used));
      return usedIds.length === 4 || sourceIds.every(isExcluded);
    });
  });
});

describe('over 4,000 questions', () => {
  const buildQuestions = (sourceIds) =>
    buildIdRange(1, 400).flatMap((seed) => buildQuiz(sourceIds, 10, seed));

  test.each([
    ['all names', NAME_IDS],
    ['a range of 10', buildIdRange(1, 10)],
  ])('from %s, the correct option is evenly spread over the 4 positions', (_, sourceIds) => {
    const counts = [0, 0, 0, 0];
    for (const { nameId, optionIds } of buildQuestions(sourceIds)) {
      counts[optionIds.indexOf(nameId)] += 1;
    }
    // The standard deviation of each count is 27.
    expect(Math.min(...counts)).toBeGreaterThan(900);
    expect(Math.max(...counts)).toBeLessThan(1100);
  });

  test('every name is asked, and every name is a wrong option', () => {
    const questions = buildQuestions(NAME_IDS);
    const wrongIds = questions.flatMap(({ nameId, optionIds }) =>
      optionIds.filter((id) => id !== nameId),
    );
    expect(new Set(questions.map((question) => question.nameId)).size).toBe(99);
    expect(new Set(wrongIds).size).toBe(99);
  });
});
