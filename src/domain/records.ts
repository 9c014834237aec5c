import type { Language, ThemeId } from '../content/types';

// Dates are local calendar dates ("YYYY-MM-DD"); timestamps are ISO 8601 strings in UTC.

export const MASTERY_STATES = ['mastered', 'learning', 'new'] as const;
export const QUIZ_DIRECTIONS = ['arToMeaning', 'meaningToAr'] as const;
export const PAIRS_LEVELS = [4, 6, 8] as const;
export const REVIEW_KINDS = ['firstTime', 'due', 'early'] as const;
export const REMINDER_MODES = ['fixed', 'nextToLearn'] as const;
export const GAP_OPTIONS = [0, 1, 3] as const;

export type MasteryState = (typeof MASTERY_STATES)[number];
export type QuizDirection = (typeof QUIZ_DIRECTIONS)[number];
export type PairsLevel = (typeof PAIRS_LEVELS)[number];
export type ReviewKind = (typeof REVIEW_KINDS)[number];
export type GapSeconds = (typeof GAP_OPTIONS)[number];

export type ByNameId<Entry> = Readonly<Record<number, Entry>>;

export interface NameProgress {
  readonly nameId: number;
  readonly state: MasteryState;
  readonly correctStreak: number;
  readonly lastSeenAt: string | null;
  readonly manualMark: boolean;
}

export interface ActivityDay {
  readonly date: string;
  readonly actions: number;
}

export interface Streak {
  readonly current: number;
  readonly best: number;
  readonly lastActiveDate: string | null;
}

export interface QuizResult {
  readonly id: string;
  /** The timestamp at which the quiz ended. */
  readonly date: string;
  readonly direction: QuizDirection;
  readonly total: number;
  readonly correct: number;
  readonly missedIds: readonly number[];
}

export interface PairsResult {
  readonly level: PairsLevel;
  readonly moves: number;
  readonly seconds: number;
}

export interface PairsBest {
  readonly level: PairsLevel;
  readonly bestMoves: number;
  readonly bestSeconds: number;
}

export interface FlashcardResult {
  /** The timestamp at which the session ended. */
  readonly date: string;
  readonly total: number;
  readonly known: number;
}

export interface LastResults {
  readonly flashcards: FlashcardResult | null;
  readonly pairs: PairsResult | null;
  readonly themeId: ThemeId | null;
}

/** The FSRS memory state of a name that has been answered. */
export interface ReviewMemory {
  readonly stability: number;
  readonly difficulty: number;
  readonly lastReviewDate: string;
  /** What the name was on `lastReviewDate`: never met, due, or answered ahead of its due date. */
  readonly lastReviewKind: ReviewKind;
}

export interface ReviewEntry {
  readonly nameId: number;
  readonly dueDate: string;
  /** Null for a name that was marked by hand and never answered. */
  readonly memory: ReviewMemory | null;
}

export interface Reminder {
  readonly enabled: boolean;
  readonly hour: number;
  readonly minute: number;
  readonly mode: (typeof REMINDER_MODES)[number];
  /** The chosen name in "fixed" mode; null in "nextToLearn" mode. */
  readonly nameId: number | null;
  readonly scheduledNotificationId: string | null;
}

export interface Settings {
  readonly language: Language;
  readonly gapSeconds: GapSeconds;
  /** The zero-based position at which continuous playback resumes. */
  readonly lastIndex: number;
}

/** The records that a reset deletes. */
export interface LearningRecords {
  readonly progress: ByNameId<NameProgress>;
  readonly activity: readonly ActivityDay[];
  readonly streak: Streak;
  /** Oldest first. */
  readonly quizResults: readonly QuizResult[];
  readonly pairsBests: readonly PairsBest[];
  readonly lastResults: LastResults;
  readonly reviewSchedule: ByNameId<ReviewEntry>;
}

export interface Records extends LearningRecords {
  readonly reminder: Reminder | null;
  readonly settings: Settings;
}

export const INITIAL_LEARNING_RECORDS: LearningRecords = {
  progress: {},
  activity: [],
  streak: { current: 0, best: 0, lastActiveDate: null },
  quizResults: [],
  pairsBests: [],
  lastResults: { flashcards: null, pairs: null, themeId: null },
  reviewSchedule: {},
};

export const INITIAL_RECORDS: Records = {
  ...INITIAL_LEARNING_RECORDS,
  reminder: null,
  settings: { language: 'fr', gapSeconds: 1, lastIndex: 0 },
};
