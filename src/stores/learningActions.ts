import type { ThemeId } from '@/content/types';
import { addActivity } from '@/domain/activity';
import { toLocalDate } from '@/domain/dates';
import type { FlashcardOutcome } from '@/domain/flashcards';
import { addQuizResult, updatePairsBests } from '@/domain/gameResults';
import {
  applyAnswer,
  applyInteraction,
  getProgress,
  markAsLearned,
  markForReview,
} from '@/domain/mastery';
import type {
  ByNameId,
  LastResults,
  LearningRecords,
  NameProgress,
  PairsResult,
  QuizResult,
} from '@/domain/records';
import { scheduleAnswer, scheduleForToday } from '@/domain/review';
import { advanceStreak } from '@/domain/streak';

import type { RecordStore } from './recordStore';

/** Everything a learner does that changes the learning records. */
export interface LearningActions {
  /** Returns the function that undoes the answer. */
  recordAnswer: (nameId: number, isCorrect: boolean) => () => void;
  recordInteraction: (nameId: number) => void;
  /** A name detail was open long enough to count as an interaction and as an activity. */
  recordReading: (nameId: number) => void;
  markNameAsLearned: (nameId: number) => void;
  markNameForReview: (nameId: number) => void;
  recordThemeVisit: (themeId: ThemeId) => void;
  finishFlashcards: (outcome: FlashcardOutcome) => void;
  finishQuiz: (quiz: Pick<QuizResult, 'direction' | 'total' | 'missedIds'>) => QuizResult;
  finishPairs: (result: PairsResult) => void;
}

/** An undefined `entry` removes the name. */
function replaceEntry<Entry>(
  entries: ByNameId<Entry>,
  nameId: number,
  entry: Entry | undefined,
): ByNameId<Entry> {
  const { [nameId]: _previousEntry, ...otherEntries } = entries;
  return entry === undefined ? otherEntries : { ...otherEntries, [nameId]: entry };
}

export function createLearningActions(
  { getState, setState }: RecordStore,
  getNow: () => Date,
): LearningActions {
  function getProgressChange(
    nameId: number,
    applyRule: (progress: NameProgress, now: Date) => NameProgress,
  ): Pick<LearningRecords, 'progress'> {
    const { progress } = getState();
    const nameProgress = applyRule(getProgress(progress, nameId), getNow());
    return { progress: replaceEntry(progress, nameId, nameProgress) };
  }

  function getActivityChange(): Pick<LearningRecords, 'activity' | 'streak'> {
    const { activity, streak } = getState();
    const today = toLocalDate(getNow());
    return { activity: addActivity(activity, today), streak: advanceStreak(streak, today) };
  }

  function getLastResultsChange(
    changes: Partial<LastResults>,
  ): Pick<LearningRecords, 'lastResults'> {
    return { lastResults: { ...getState().lastResults, ...changes } };
  }

  return {
    recordAnswer(nameId, isCorrect) {
      const { progress, reviewSchedule } = getState();
      const now = getNow();
      const previousProgress = getProgress(progress, nameId);
      const nameProgress = applyAnswer(previousProgress, isCorrect, now);
      const reviewEntry = scheduleAnswer({
        entry: reviewSchedule[nameId],
        previousProgress,
        isCorrect,
        isMastered: nameProgress.state === 'mastered',
        today: toLocalDate(now),
      });
      setState({
        progress: replaceEntry(progress, nameId, nameProgress),
        reviewSchedule: replaceEntry(reviewSchedule, nameId, reviewEntry),
      });

      return () =>
        setState((records) => ({
          progress: replaceEntry(records.progress, nameId, progress[nameId]),
          reviewSchedule: replaceEntry(records.reviewSchedule, nameId, reviewSchedule[nameId]),
        }));
    },

    recordInteraction(nameId) {
      setState(getProgressChange(nameId, applyInteraction));
    },

    recordReading(nameId) {
      setState({ ...getProgressChange(nameId, applyInteraction), ...getActivityChange() });
    },

    markNameAsLearned(nameId) {
      setState(getProgressChange(nameId, markAsLearned));
    },

    markNameForReview(nameId) {
      const { reviewSchedule } = getState();
      const reviewEntry = scheduleForToday(reviewSchedule[nameId], nameId, toLocalDate(getNow()));
      setState({
        ...getProgressChange(nameId, markForReview),
        reviewSchedule: replaceEntry(reviewSchedule, nameId, reviewEntry),
      });
    },

    recordThemeVisit(themeId) {
      setState(getLastResultsChange({ themeId }));
    },

    finishFlashcards({ knownCount, missedIds }) {
      const flashcards = {
        date: getNow().toISOString(),
        total: knownCount + missedIds.length,
        known: knownCount,
      };
      setState({ ...getLastResultsChange({ flashcards }), ...getActivityChange() });
    },

    finishQuiz(quiz) {
      const date = getNow().toISOString();
      const result = { id: date, date, ...quiz, correct: quiz.total - quiz.missedIds.length };
      setState({
        quizResults: addQuizResult(getState().quizResults, result),
        ...getActivityChange(),
      });
      return result;
    },

    finishPairs(result) {
      setState({
        pairsBests: updatePairsBests(getState().pairsBests, result),
        ...getLastResultsChange({ pairs: result }),
        ...getActivityChange(),
      });
    },
  };
}
