import type { ByNameId, MasteryState, NameProgress } from './records';

export const CORRECT_ANSWERS_TO_MASTER = 3;

export function getProgress(progress: ByNameId<NameProgress>, nameId: number): NameProgress {
  return (
    progress[nameId] ?? {
      nameId,
      state: 'new',
      correctStreak: 0,
      lastSeenAt: null,
      manualMark: false,
    }
  );
}

export function getMasteryState(progress: ByNameId<NameProgress>, nameId: number): MasteryState {
  return progress[nameId]?.state ?? 'new';
}

/** The steps done out of `CORRECT_ANSWERS_TO_MASTER`; a name marked by hand has them all. */
export function getMasteryStepCount({ state, correctStreak }: NameProgress): number {
  return state === 'mastered' ? CORRECT_ANSWERS_TO_MASTER : correctStreak;
}

export function applyInteraction(progress: NameProgress, now: Date): NameProgress {
  return {
    ...progress,
    state: progress.state === 'new' ? 'learning' : progress.state,
    lastSeenAt: now.toISOString(),
  };
}

export function applyAnswer(progress: NameProgress, isCorrect: boolean, now: Date): NameProgress {
  if (!isCorrect) {
    return markForReview(progress, now);
  }
  const correctStreak = progress.correctStreak + 1;
  const isMastered = progress.manualMark || correctStreak >= CORRECT_ANSWERS_TO_MASTER;
  return {
    ...applyInteraction(progress, now),
    state: isMastered ? 'mastered' : 'learning',
    correctStreak,
  };
}

export function markAsLearned(progress: NameProgress, now: Date): NameProgress {
  return { ...applyInteraction(progress, now), state: 'mastered', manualMark: true };
}

export function markForReview(progress: NameProgress, now: Date): NameProgress {
  return {
    ...applyInteraction(progress, now),
    state: 'learning',
    correctStreak: 0,
    manualMark: false,
  };
}
