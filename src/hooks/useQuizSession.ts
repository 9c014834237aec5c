import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import { createQuiz, getMissedIds, type QuizQuestion } from '@/domain/quiz';
import type { QuizResult } from '@/domain/records';
import type { StackParamList } from '@/navigation/routes';
import { playLightHaptic } from '@/services/haptics';

import { useAppStores } from './useAppStores';
import { useGetNewlyMasteredIds } from './useGetNewlyMasteredIds';

interface QuizState {
  questions: readonly QuizQuestion[];
  questionIndex: number;
  /** The chosen option of each answered question. */
  chosenIds: readonly number[];
  /** Saved with the last answer, and displayed once the learner moves past that question. */
  summary: { result: QuizResult; newlyMasteredIds: readonly number[] } | null;
}

interface QuizControls extends QuizState {
  chooseOption: (optionId: number) => void;
  showNextQuestion: () => void;
}

export function useQuizSession({
  sourceIds,
  questionCount,
  direction,
}: StackParamList['Quiz']): QuizControls {
  const { learningActions } = useAppStores();
  const getNewlyMasteredIds = useGetNewlyMasteredIds();
  const [store] = useState(() =>
    createStore<QuizState>(() => ({
      questions: createQuiz({ sourceIds, questionCount, getRandomNumber: Math.random }),
      questionIndex: 0,
      chosenIds: [],
      summary: null,
    })),
  );

  function finishQuiz(): void {
    const { questions, chosenIds } = store.getState();
    const missedIds = getMissedIds(questions, chosenIds);
    const result = learningActions.finishQuiz({ direction, total: questions.length, missedIds });
    store.setState({ summary: { result, newlyMasteredIds: getNewlyMasteredIds() } });
  }

  function chooseOption(optionId: number): void {
    const { questions, questionIndex, chosenIds } = store.getState();
    const question = questions[questionIndex];
    const isAnswered = chosenIds.length > questionIndex;
    if (!question || isAnswered) {
      return;
    }
    playLightHaptic();
    learningActions.recordAnswer(question.nameId, optionId === question.nameId);
    store.setState({ chosenIds: [...chosenIds, optionId] });
    if (questionIndex === questions.length - 1) {
      finishQuiz();
    }
  }

  function showNextQuestion(): void {
    store.setState(({ chosenIds }) => ({ questionIndex: chosenIds.length }));
  }

  return { ...useStore(store), chooseOption, showNextQuestion };
}
