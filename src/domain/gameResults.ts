import type { PairsBest, PairsLevel, PairsResult, QuizResult } from './records';

const MAX_QUIZ_RESULT_COUNT = 200;
export const RECENT_QUIZ_RESULT_COUNT = 5;

export function addQuizResult(results: readonly QuizResult[], result: QuizResult): QuizResult[] {
  return [...results, result].slice(-MAX_QUIZ_RESULT_COUNT);
}

export function getRecentQuizResults(results: readonly QuizResult[]): QuizResult[] {
  return results.slice(-RECENT_QUIZ_RESULT_COUNT);
}

export function findPairsBest(
  bests: readonly PairsBest[],
  level: PairsLevel,
): PairsBest | undefined {
  return bests.find((best) => best.level === level);
}

export function isNewPairsBest(bests: readonly PairsBest[], result: PairsResult): boolean {
  const best = findPairsBest(bests, result.level);
  return (
    best === undefined ||
    result.moves < best.bestMoves ||
    (result.moves === best.bestMoves && result.seconds < best.bestSeconds)
  );
}

export function updatePairsBests(
  bests: readonly PairsBest[],
  result: PairsResult,
): readonly PairsBest[] {
  if (!isNewPairsBest(bests, result)) {
    return bests;
  }
  return [
    ...bests.filter((best) => best.level !== result.level),
    { level: result.level, bestMoves: result.moves, bestSeconds: result.seconds },
  ];
}
