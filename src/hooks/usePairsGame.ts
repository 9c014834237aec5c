import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, useStore } from 'zustand';

import { MISMATCH_MS, PAIRS_SUMMARY_DELAY_MS } from '@/constants/timing';
import type { Language } from '@/content/types';
import { isNewPairsBest } from '@/domain/gameResults';
import {
  createPairsGame,
  getCardText,
  getPairsResult,
  isGameFinished,
  isMismatchShowing,
  type PairsCard,
  type PairsGame,
  reducePairsGame,
} from '@/domain/pairs';
import type { PairsLevel } from '@/domain/records';
import { i18n } from '@/locales/i18n';
import { playLightHaptic } from '@/services/haptics';

import { useAppStores, useIsForeground, useLanguage } from './useAppStores';

interface PairsControls {
  game: PairsGame;
  isNewBest: boolean;
  /** True shortly after the last match, so that the completed grid is seen first. */
  isSummaryVisible: boolean;
  /** Stable, so that a move re-renders only the cards that it changes. */
  flipCard: (cardIndex: number) => void;
}

function announceFlip(game: PairsGame, card: PairsCard, language: Language): void {
  const text = getCardText(card, language);
  if (game.matchedIds.includes(card.nameId)) {
    AccessibilityInfo.announceForAccessibility(i18n.t('pairs.matchAnnouncement', { text }));
  } else if (isMismatchShowing(game)) {
    AccessibilityInfo.announceForAccessibility(i18n.t('pairs.mismatchAnnouncement', { text }));
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

export function usePairsGame(level: PairsLevel): PairsControls {
  const { learningActions, recordStore } = useAppStores();
  const language = useLanguage();
  const isForeground = useIsForeground();
  const [store] = useState(() => createStore(() => createPairsGame(level, Math.random)));
  const [previousBests] = useState(() => recordStore.getState().pairsBests);
  const [isSummaryVisible, setIsSummaryVisible] = useState(false);
  const game = useStore(store);
  const hasMismatch = isMismatchShowing(game);
  const isFinished = isGameFinished(game);

  useEffect(() => {
    const type = isForeground ? 'resume' : 'pause';
    store.setState((state) => reducePairsGame(state, { type, now: Date.now() }));
  }, [isForeground, store]);

  useEffect(() => {
    if (!hasMismatch) {
      return undefined;
    }
    const timer = setTimeout(
      () => store.setState((state) => reducePairsGame(state, { type: 'hideMismatch' })),
      MISMATCH_MS,
    );
    return () => clearTimeout(timer);
  }, [hasMismatch, store]);

  useEffect(() => {
    if (!isFinished) {
      return undefined;
    }
    const timer = setTimeout(() => setIsSummaryVisible(true), PAIRS_SUMMARY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFinished]);

  const flipCard = useCallback(
    (cardIndex: number) => {
      const previousGame = store.getState();
      const nextGame = reducePairsGame(previousGame, { type: 'flip', cardIndex, now: Date.now() });
      const card = nextGame.cards[cardIndex];
      if (nextGame === previousGame || !card) {
        return;
      }
      store.setState(nextGame);
      announceFlip(nextGame, card, language);
      if (nextGame.matchedIds.includes(card.nameId)) {
        playLightHaptic();
        learningActions.recordInteraction(card.nameId);
      }
      if (isGameFinished(nextGame)) {
        learningActions.finishPairs(getPairsResult(nextGame));
      }
    },
    [language, learningActions, store],
  );

  const isNewBest = isFinished && isNewPairsBest(previousBests, getPairsResult(game));
  return { game, isNewBest, isSummaryVisible, flipCard };
}
