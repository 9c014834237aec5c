import {
  addQuizResult,
  findPairsBest,
  getRecentQuizResults,
  isNewPairsBest,
  updatePairsBests,
} from '@/domain/gameResults';
import { buildIdRange, buildPairsBest, buildQuizResult } from '@test/builders';

const buildResults = (firstId, lastId) =>
  buildIdRange(firstId, lastId).map((id) => buildQuizResult({ id: String(id) }));

test('the quiz history keeps the latest 200 results', () => {
  const results = addQuizResult(buildResults(1, 200), buildQuizResult({ id: '201' }));
  expect(results).toEqual(buildResults(2, 201));
});

test('the recent quiz results are the last 5', () => {
  expect(getRecentQuizResults(buildResults(1, 7))).toEqual(buildResults(3, 7));
});

describe('against a best of 6 moves in 30 s at level 4', () => {
  const bests = [buildPairsBest({ level: 4, bestMoves: 6, bestSeconds: 30 })];

  test.each([
    [5, 90],
    [6, 29],
  ])('%i moves in %i s replace it', (moves, seconds) => {
    expect(updatePairsBests(bests, { level: 4, moves, seconds })).toEqual([
      { level: 4, bestMoves: moves, bestSeconds: seconds },
    ]);
  });

  test.each([
    [6, 30],
    [6, 31],
    [7, 10],
  ])('%i moves in %i s are not a new best', (moves, seconds) => {
    expect(isNewPairsBest(bests, { level: 4, moves, seconds })).toBe(false);
    expect(updatePairsBests(bests, { level: 4, moves, seconds })).toEqual(bests);
  });

  test('the first game of another level becomes the best of that level only', () => {
    const nextBests = updatePairsBests(bests, { level: 6, moves: 20, seconds: 99 });
    expect(findPairsBest(nextBests, 6)).toEqual({ level: 6, bestMoves: 20, bestSeconds: 99 });
    expect(findPairsBest(nextBests, 4)).toEqual(bests[0]);
  });
});
