import fc from 'fast-check';

import {
  applyAnswer,
  applyInteraction,
  getMasteryState,
  getProgress,
  markAsLearned,
  markForReview,
} from '@/domain/mastery';
import { buildProgress } from '@test/builders';

const NOW = new Date('2027-03-10T08:00:00Z');
const MASTERED = buildProgress({ state: 'mastered', correctStreak: 3 });
const MARKED = buildProgress({ state: 'mastered', manualMark: true });

const applyAnswers = (answers, initialProgress = buildProgress()) =>
  answers.reduce((progress, isCorrect) => applyAnswer(progress, isCorrect, NOW), initialProgress);

test('a name without a record is new', () => {
  expect(getProgress({}, 5)).toEqual(buildProgress({ nameId: 5 }));
  expect(getMasteryState({}, 5)).toBe('new');
});

describe('an answer', () => {
  test.each([true, false])('(correct: %s) makes a new name learning and seen', (isCorrect) => {
    expect(applyAnswers([isCorrect])).toMatchObject({
      state: 'learning',
      lastSeenAt: '2027-03-10T08:00:00.000Z',
    });
  });

  test('masters a name when it is the third correct one in a row', () => {
    expect(applyAnswers([true, true]).state).toBe('learning');
    expect(applyAnswers([true, true, true]).state).toBe('mastered');
  });

  test('returns a mastered name to learning when it is wrong', () => {
    expect(applyAnswers([false], MASTERED)).toMatchObject({ state: 'learning', correctStreak: 0 });
  });

  test('keeps a manually mastered name mastered when it is correct', () => {
    expect(applyAnswers([true], MARKED)).toMatchObject({ state: 'mastered', manualMark: true });
  });

  test('clears the manual mark when it is wrong', () => {
    expect(applyAnswers([false], MARKED)).toMatchObject({ state: 'learning', manualMark: false });
  });

  test('does not mutate its input', () => {
    const progress = buildProgress();
    applyAnswer(progress, true, NOW);
    expect(progress).toEqual(buildProgress());
  });
});

describe('an interaction', () => {
  test('makes a new name learning without counting as a correct answer', () => {
    expect(applyInteraction(buildProgress(), NOW)).toMatchObject({
      state: 'learning',
      correctStreak: 0,
    });
  });

  test('only updates lastSeenAt on a mastered name', () => {
    expect(applyInteraction(MASTERED, NOW)).toEqual({ ...MASTERED, lastSeenAt: NOW.toISOString() });
  });
});

describe('a manual mark', () => {
  test('as learned masters a new name', () => {
    expect(markAsLearned(buildProgress(), NOW)).toMatchObject({
      state: 'mastered',
      correctStreak: 0,
      manualMark: true,
    });
  });

  test('for review clears the correct streak and the mark', () => {
    expect(markForReview({ ...MASTERED, manualMark: true }, NOW)).toMatchObject({
      state: 'learning',
      correctStreak: 0,
      manualMark: false,
    });
  });
});

test('after any events, the state follows from those since the last miss or review mark', () => {
  const rules = {
    correct: (progress) => applyAnswer(progress, true, NOW),
    wrong: (progress) => applyAnswer(progress, false, NOW),
    interaction: (progress) => applyInteraction(progress, NOW),
    learned: (progress) => markAsLearned(progress, NOW),
    review: (progress) => markForReview(progress, NOW),
  };
  const eventName = fc.constantFrom('correct', 'correct', ...Object.keys(rules));

  fc.assert(
    fc.property(fc.array(eventName, { minLength: 1, maxLength: 20 }), (events) => {
      const lastResetIndex = events.findLastIndex((event) => ['wrong', 'review'].includes(event));
      const recentEvents = events.slice(lastResetIndex + 1);
      const correctStreak = recentEvents.filter((event) => event === 'correct').length;
      const manualMark = recentEvents.includes('learned');
      const state = manualMark || correctStreak >= 3 ? 'mastered' : 'learning';

      const result = events.reduce((progress, event) => rules[event](progress), buildProgress());
      expect(result).toMatchObject({ state, correctStreak, manualMark });
    }),
  );
});
