import { NAME_IDS } from '@/content/names';
import { createDailyPlan } from '@/domain/dailyPlan';
import { toLocalDate } from '@/domain/dates';
import {
  advanceSession,
  createDailyDeck,
  getCurrentCard,
  getSessionOutcome,
  startSession,
} from '@/domain/flashcards';
import { getNameIdsInState } from '@/domain/progressSummary';
import { createSeededRandom } from '@test/builders';

import { createLearner } from './learningHarness';

const getPlan = (learner) => createDailyPlan(learner.getRecords(), toLocalDate(learner.getNow()));
const getMasteredIds = (learner) => getNameIdsInState(learner.getRecords().progress, 'mastered');
const countDueNames = (learner) =>
  Object.values(learner.getRecords().reviewSchedule).filter(
    (entry) => entry.dueDate <= toLocalDate(learner.getNow()),
  ).length;

/** Plays what the banner offers to its end. */
function playSession(learner, isAnswerCorrect = () => true) {
  const dueCount = countDueNames(learner);
  const plan = getPlan(learner);
  let session = startSession(createDailyDeck(plan.reviewIds, plan.firstTimeIds));
  for (let card = getCurrentCard(session); card; card = getCurrentCard(session)) {
    const isCorrect = isAnswerCorrect();
    if (card.kind === 'question') {
      learner.actions.recordAnswer(card.nameId, isCorrect);
    }
    session = advanceSession(session, isCorrect);
  }
  learner.actions.finishFlashcards(getSessionOutcome(session));
  const nextStatus = getPlan(learner).status;
  return { ...plan, dueCount, nextStatus, masteredIds: getMasteredIds(learner) };
}

function playDays(learner, dayCount, isAnswerCorrect) {
  return Array.from({ length: dayCount }, () => {
    const day = playSession(learner, isAnswerCorrect);
    learner.advanceDays(1);
    return day;
  });
}

describe('a beginner who answers correctly', () => {
  test('masters the first names on day 3', () => {
    const days = playDays(createLearner(), 3);
    expect(days.map((day) => day.masteredIds)).toEqual([[], [], [1, 2, 3]]);
  });

  test('masters all 99 names on day 35', () => {
    const days = playDays(createLearner(), 35);
    expect(days.slice(-2).map((day) => day.masteredIds.length)).toEqual([96, 99]);
  });
});

describe.each([
  [100, 1],
  [90, 2],
  [80, 3],
])('a learner who does each session with %i percent of correct answers', (percent, seed) => {
  const DAY_COUNT = 150;
  const learner = createLearner();
  let days;

  beforeAll(() => {
    const getRandomNumber = createSeededRandom(seed);
    days = playDays(learner, DAY_COUNT, () => getRandomNumber() * 100 < percent);
  });

  test('meets each of the 99 names once, in list order', () => {
    expect(days.flatMap((day) => day.firstTimeIds)).toEqual(NAME_IDS);
  });

  test('masters each of the 99 names at some point', () => {
    expect(new Set(days.flatMap((day) => day.masteredIds)).size).toBe(99);
  });

  test('never gets more than 20 reviews or 3 first-time names', () => {
    expect(Math.max(...days.map((day) => day.reviewIds.length))).toBeLessThanOrEqual(20);
    expect(Math.max(...days.map((day) => day.firstTimeIds.length))).toBe(3);
  });

  test('is done for the day after one session', () => {
    expect(new Set(days.map((day) => day.nextStatus))).toEqual(new Set(['done']));
  });

  test('has something to do every day, and keeps the streak', () => {
    expect(days.filter((day) => day.reviewIds.length + day.firstTimeIds.length === 0)).toEqual([]);
    expect(learner.getRecords().streak.current).toBe(DAY_COUNT);
  });
});

describe('after 25 days of sessions and 60 days away', () => {
  let days;

  beforeAll(() => {
    const learner = createLearner();
    playDays(learner, 25);
    learner.advanceDays(60);
    days = playDays(learner, 10);
  });

  test('the backlog is spread over several days of 20 reviews', () => {
    expect(days[0].dueCount).toBeGreaterThan(60);
    expect(days.slice(0, 3).map((day) => day.reviewIds.length)).toEqual([20, 20, 20]);
  });

  test('new names wait while more than 20 are due, then resume', () => {
    expect(days.map((day) => day.firstTimeIds.length)).toEqual(
      days.map((day) => (day.dueCount > 20 ? 0 : 3)),
    );
    expect(days.at(-1).firstTimeIds).toHaveLength(3);
  });
});

test('an abandoned session resumes with the names that were not answered', () => {
  const learner = createLearner();
  playDays(learner, 1);
  learner.actions.recordAnswer(1, true);
  expect(getPlan(learner)).toMatchObject({ reviewIds: [2, 3], firstTimeIds: [4, 5, 6] });
});

test('a name marked for review after the session reopens the day until it is answered', () => {
  const learner = createLearner();
  playSession(learner);
  learner.actions.markNameForReview(2);
  expect(playSession(learner)).toMatchObject({
    status: 'due',
    reviewIds: [2],
    firstTimeIds: [],
    nextStatus: 'done',
  });
});

test('99 names marked as learned are all checked in 5 days', () => {
  const learner = createLearner();
  NAME_IDS.forEach((nameId) => learner.actions.markNameAsLearned(nameId));
  const checkedIds = playDays(learner, 5).flatMap((day) => day.reviewIds);
  expect(new Set(checkedIds).size).toBe(99);
});
