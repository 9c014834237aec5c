import { buildRecords } from '@test/builders';

import { createLearner } from './learningHarness';

const TODAY = '2027-03-10';
const QUIZ = { direction: 'meaningToAr', total: 10, missedIds: [4, 7] };
const PAIRS_RESULT = { level: 4, moves: 6, seconds: 30 };

let actions, getRecords, getNow, advanceDays;

beforeEach(() => {
  ({ actions, getRecords, getNow, advanceDays } = createLearner());
});

const recordAnswers = (nameId, answers) =>
  answers.map((isCorrect) => actions.recordAnswer(nameId, isCorrect));

describe('an answer', () => {
  test('updates the progress and the schedule of its name at once', () => {
    actions.recordAnswer(5, true);
    expect(getRecords().progress).toMatchObject({ 5: { state: 'learning', correctStreak: 1 } });
    expect(getRecords().reviewSchedule).toMatchObject({ 5: { nameId: 5, dueDate: '2027-03-11' } });
  });

  test('changes the memory state only when it is the first of the day', () => {
    actions.recordAnswer(5, true);
    const { memory } = getRecords().reviewSchedule[5];
    actions.recordAnswer(5, false);
    expect(getRecords().reviewSchedule[5].memory).toEqual(memory);
  });

  test('that masters a name schedules it later than tomorrow', () => {
    recordAnswers(5, [true, true]);
    advanceDays(1);
    actions.recordAnswer(5, true);
    expect(getRecords().reviewSchedule[5].dueDate > '2027-03-12').toBe(true);
  });
});

describe('undo', () => {
  test('of a first answer leaves no record of the name', () => {
    actions.recordAnswer(5, true)();
    expect(getRecords()).toStrictEqual(buildRecords());
  });

  test('restores the whole progress, manual mark included, and the schedule', () => {
    actions.recordAnswer(5, true);
    actions.markNameAsLearned(5);
    const previousRecords = getRecords();
    advanceDays(1);
    actions.recordAnswer(5, false)();
    expect(getRecords()).toEqual(previousRecords);
  });

  test('keeps what changed for other names since the answer', () => {
    const undoAnswer = actions.recordAnswer(5, true);
    actions.recordAnswer(6, true);
    undoAnswer();
    expect(Object.keys(getRecords().progress)).toEqual(['6']);
    expect(Object.keys(getRecords().reviewSchedule)).toEqual(['6']);
  });
});

describe.each(['recordInteraction', 'recordReading'])('%s', (actionName) => {
  test('makes a new name learning, and does not schedule it', () => {
    actions[actionName](5);
    expect(getRecords().progress[5].state).toBe('learning');
    expect(getRecords().reviewSchedule).toEqual({});
  });

  test('keeps the correct streak', () => {
    recordAnswers(5, [true, true]);
    actions[actionName](5);
    expect(getRecords().progress[5].correctStreak).toBe(2);
  });
});

describe('a manual mark', () => {
  test('as learned masters the name', () => {
    actions.markNameAsLearned(5);
    expect(getRecords().progress[5]).toMatchObject({ state: 'mastered', manualMark: true });
  });

  test('for review makes a mastered name learning and due today, with its memory state', () => {
    recordAnswers(5, [true, true, true]);
    const { memory } = getRecords().reviewSchedule[5];
    actions.markNameForReview(5);
    expect(getRecords().progress[5]).toMatchObject({ state: 'learning', correctStreak: 0 });
    expect(getRecords().reviewSchedule[5]).toEqual({ nameId: 5, dueDate: TODAY, memory });
  });

  test('for review makes a name that was never answered due today', () => {
    actions.markNameAsLearned(5);
    actions.markNameForReview(5);
    expect(getRecords().reviewSchedule[5]).toEqual({ nameId: 5, dueDate: TODAY, memory: null });
  });
});

describe.each([
  ['finishFlashcards', { knownCount: 7, missedIds: [1, 2, 3] }],
  ['finishQuiz', QUIZ],
  ['finishPairs', PAIRS_RESULT],
  ['recordReading', 5],
])('%s', (actionName, argument) => {
  test('extends the streak of yesterday', () => {
    actions[actionName](argument);
    advanceDays(1);
    actions[actionName](argument);
    expect(getRecords().streak).toEqual({ current: 2, best: 2, lastActiveDate: '2027-03-11' });
  });

  test('twice in a day counts two actions and one day of streak', () => {
    actions[actionName](argument);
    actions[actionName](argument);
    expect(getRecords().activity).toEqual([{ date: TODAY, actions: 2 }]);
    expect(getRecords().streak.current).toBe(1);
  });
});

test('an abandoned drill, a matched pair or a mark records no activity and no result', () => {
  recordAnswers(5, [true, false]);
  actions.recordInteraction(6);
  actions.markNameAsLearned(7);
  actions.markNameForReview(7);
  expect({ ...getRecords(), progress: {}, reviewSchedule: {} }).toEqual(buildRecords());
});

test('a finished quiz is added to the history with its score', () => {
  const result = actions.finishQuiz(QUIZ);
  expect(result).toMatchObject({ ...QUIZ, correct: 8, date: getNow().toISOString() });
  expect(getRecords().quizResults).toEqual([result]);
});

test('a worse Pairs game is the last result and leaves the best', () => {
  actions.finishPairs(PAIRS_RESULT);
  actions.finishPairs({ ...PAIRS_RESULT, moves: 9 });
  expect(getRecords().lastResults.pairs.moves).toBe(9);
  expect(getRecords().pairsBests).toEqual([{ level: 4, bestMoves: 6, bestSeconds: 30 }]);
});

test('the last flashcard result, Pairs result and theme are kept side by side', () => {
  actions.finishFlashcards({ knownCount: 7, missedIds: [1, 2, 3] });
  actions.finishPairs(PAIRS_RESULT);
  actions.recordThemeVisit('justice');
  expect(getRecords().lastResults).toEqual({
    flashcards: { date: getNow().toISOString(), total: 10, known: 7 },
    pairs: PAIRS_RESULT,
    themeId: 'justice',
  });
});

test('opening a theme is not an activity', () => {
  actions.recordThemeVisit('justice');
  expect(getRecords().activity).toEqual([]);
});
