import { useEffect, useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { DOUBLE_TAP_MS } from '@/constants/timing';
import {
  advanceSession,
  type FlashcardDeck,
  type FlashcardOutcome,
  type FlashcardSession,
  getCurrentCard,
  getSessionOutcome,
  startSession,
} from '@/domain/flashcards';

import { useAppStores } from './useAppStores';
import { useGetNewlyMasteredIds } from './useGetNewlyMasteredIds';

export interface FlashcardSummary extends FlashcardOutcome {
  newlyMasteredIds: readonly number[];
}

interface UndoStep {
  session: FlashcardSession;
  restoreRecords: () => void;
}

interface SessionState {
  session: FlashcardSession;
  /** The answer of the card that is leaving the screen. Other input is ignored meanwhile. */
  pendingAnswer: boolean | null;
  undoSteps: readonly UndoStep[];
  summary: FlashcardSummary | null;
}

interface FlashcardControls extends Omit<SessionState, 'undoSteps'> {
  canUndo: boolean;
  /** Also dismisses an introduction, for which `isKnown` is not recorded. */
  answerCard: (isKnown: boolean) => void;
  undoAnswer: () => void;
}

export function useFlashcardSession(deck: FlashcardDeck): FlashcardControls {
  const { learningActions } = useAppStores();
  const getNewlyMasteredIds = useGetNewlyMasteredIds();
  // A store, unlike React state, is current for a second event that precedes the next render.
  const [store] = useState(() =>
    createStore<SessionState>(() => ({
      session: startSession(deck),
      pendingAnswer: null,
      undoSteps: [],
      summary: null,
    })),
  );
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function showNextCard(isKnown: boolean): void {
    const session = advanceSession(store.getState().session, isKnown);
    if (getCurrentCard(session)) {
      store.setState({ session, pendingAnswer: null });
      return;
    }
    const outcome = getSessionOutcome(session);
    learningActions.finishFlashcards(outcome);
    store.setState({ summary: { ...outcome, newlyMasteredIds: getNewlyMasteredIds() } });
  }

  function answerCard(isKnown: boolean): void {
    const { session, pendingAnswer, undoSteps } = store.getState();
    const card = getCurrentCard(session);
    if (!card || pendingAnswer !== null) {
      return;
    }
    if (card.kind === 'question') {
      const restoreRecords = learningActions.recordAnswer(card.nameId, isKnown);
      store.setState({ undoSteps: [...undoSteps, { session, restoreRecords }] });
    }
    store.setState({ pendingAnswer: isKnown });
    timerRef.current = setTimeout(() => showNextCard(isKnown), DOUBLE_TAP_MS);
  }

  function undoAnswer(): void {
    const { pendingAnswer, undoSteps } = store.getState();
    const lastStep = undoSteps.at(-1);
    if (!lastStep || pendingAnswer !== null) {
      return;
    }
    lastStep.restoreRecords();
    store.setState({ session: lastStep.session, undoSteps: undoSteps.slice(0, -1) });
  }

  const { undoSteps, ...state } = useStore(store);
  return { ...state, canUndo: undoSteps.length > 0, answerCard, undoAnswer };
}
