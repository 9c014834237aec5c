import {
  countMasteryStates,
  getNameIdsInState,
  getNewlyMasteredIds,
  getPercent,
  hasLearningHistory,
} from '@/domain/progressSummary';
import {
  buildIdRange,
  buildMasteredProgress,
  buildPairsBest,
  buildProgress,
  buildQuizResult,
  buildRecords,
  buildStreak,
} from '@test/builders';

const LEARNING_PROGRESS = { 3: buildProgress({ nameId: 3, state: 'learning' }) };
const PROGRESS = { ...buildMasteredProgress([1, 2]), ...LEARNING_PROGRESS };

test('the counts cover the 99 names', () => {
  expect(countMasteryStates({})).toEqual({ mastered: 0, learning: 0, new: 99 });
  expect(countMasteryStates(PROGRESS)).toEqual({ mastered: 2, learning: 1, new: 96 });
});

test('the counts of a theme cover its names only', () => {
  expect(countMasteryStates(PROGRESS, [2, 4])).toEqual({ mastered: 1, learning: 0, new: 1 });
});

test('the names of a state are listed in order', () => {
  expect(getNameIdsInState(PROGRESS, 'mastered')).toEqual([1, 2]);
  expect(getNameIdsInState(PROGRESS, 'new')).toEqual(buildIdRange(4, 99));
});

test('newly mastered names leave out those already mastered and those lost', () => {
  expect(getNewlyMasteredIds(PROGRESS, buildMasteredProgress([2, 3, 4]))).toEqual([3, 4]);
});

test.each([
  [0, 0],
  [50, 50],
  [98, 98],
  [99, 100],
])('%i of 99 rounds down to %i percent', (count, expectedPercent) => {
  expect(getPercent(count, 99)).toBe(expectedPercent);
});

test('a fresh install has no learning history, even after a theme is opened', () => {
  const lastResults = { flashcards: null, pairs: null, themeId: 'mercy' };
  expect(hasLearningHistory(buildRecords({ lastResults }))).toBe(false);
});

test.each([
  ['progress', LEARNING_PROGRESS],
  ['activity', [{ date: '2027-03-01', actions: 1 }]],
  ['streak', buildStreak()],
  ['quizResults', [buildQuizResult()]],
  ['pairsBests', [buildPairsBest()]],
])('the %s record alone is a learning history', (name, value) => {
  expect(hasLearningHistory(buildRecords({ [name]: value }))).toBe(true);
});
