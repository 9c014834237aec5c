import { NAME_IDS } from '../content/names';
import { addDistinctNames } from './distinctNames';
import { type GetRandomNumber, shuffleItems } from './random';
import type { QuizDirection } from './records';

const OPTION_COUNT = 4;

export const QUIZ_LENGTHS = [10, 20] as const;

export const DEFAULT_QUIZ_SETTINGS: { direction: QuizDirection; questionCount: number } = {
  direction: 'arToMeaning',
  questionCount: QUIZ_LENGTHS[0],
};

export interface QuizQuestion {
  nameId: number;
  optionIds: number[];
}

interface CreateQuizParameters {
  sourceIds: readonly number[];
  questionCount: number;
  getRandomNumber: GetRandomNumber;
}

export function createQuiz({
  sourceIds,
  questionCount,
  getRandomNumber,
}: CreateQuizParameters): QuizQuestion[] {
  function addOptions(selectedIds: number[], candidateIds: readonly number[]): number[] {
    return addDistinctNames({
      selectedIds,
      candidateIds,
      targetCount: OPTION_COUNT,
      getRandomNumber,
    });
  }

  return shuffleItems([...new Set(sourceIds)], getRandomNumber)
    .slice(0, questionCount)
    .map((nameId) => {
      const sourceOptionIds = addOptions([nameId], sourceIds);
      const optionIds = addOptions(sourceOptionIds, NAME_IDS);
      return { nameId, optionIds: shuffleItems(optionIds, getRandomNumber) };
    });
}

/** `chosenIds` holds the chosen option of each question, in order. */
export function getMissedIds(
  questions: readonly QuizQuestion[],
  chosenIds: readonly number[],
): number[] {
  return questions
    .filter((question, index) => chosenIds[index] !== question.nameId)
    .map((question) => question.nameId);
}

/** "locked" is an option that was neither chosen nor correct. */
export type OptionStatus = 'open' | 'locked' | 'correct' | 'wrong';

export function getOptionStatus(
  question: QuizQuestion,
  optionId: number,
  chosenId: number | undefined,
): OptionStatus {
  if (chosenId === undefined) return 'open';
  if (optionId === question.nameId) return 'correct';
  return optionId === chosenId ? 'wrong' : 'locked';
}
