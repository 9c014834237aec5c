import { getName, getTranslation, NAME_IDS } from '../content/names';
import type { Language } from '../content/types';
import { addDistinctNames } from './distinctNames';
import { type GetRandomNumber, shuffleItems } from './random';
import type { PairsLevel, PairsResult } from './records';

export interface PairsCard {
  readonly nameId: number;
  readonly side: 'name' | 'meaning';
}

export type PairsCardStatus = 'faceDown' | 'faceUp' | 'matched';

export interface PairsTimer {
  /** The milliseconds counted before `runningSince`. */
  readonly accumulatedMs: number;
  readonly runningSince: number | null;
}

export interface PairsGame {
  readonly level: PairsLevel;
  readonly cards: readonly PairsCard[];
  /** The unmatched cards that are face up: none, the first of a move, or a non-match. */
  readonly faceUpIndexes: readonly number[];
  readonly matchedIds: readonly number[];
  readonly moveCount: number;
  readonly timer: PairsTimer;
}

/** `now` is in milliseconds. */
export type PairsAction =
  | { type: 'flip'; cardIndex: number; now: number }
  | { type: 'hideMismatch' }
  | { type: 'pause'; now: number }
  | { type: 'resume'; now: number };

export function createPairsGame(level: PairsLevel, getRandomNumber: GetRandomNumber): PairsGame {
  const nameIds = addDistinctNames({
    selectedIds: [],
    candidateIds: NAME_IDS,
    targetCount: level,
    getRandomNumber,
  });
  const cards = nameIds.flatMap((nameId): PairsCard[] => [
    { nameId, side: 'name' },
    { nameId, side: 'meaning' },
  ]);
  return {
    level,
    cards: shuffleItems(cards, getRandomNumber),
    faceUpIndexes: [],
    matchedIds: [],
    moveCount: 0,
    timer: { accumulatedMs: 0, runningSince: null },
  };
}

export function getCardText({ nameId, side }: PairsCard, language: Language): string {
  const name = getName(nameId);
  return side === 'name' ? name.phonetic : getTranslation(name, language);
}

export function getCardStatus(game: PairsGame, cardIndex: number): PairsCardStatus {
  if (game.matchedIds.some((nameId) => nameId === game.cards[cardIndex]?.nameId)) {
    return 'matched';
  }
  return game.faceUpIndexes.includes(cardIndex) ? 'faceUp' : 'faceDown';
}

function isGameStarted(game: PairsGame): boolean {
  return game.moveCount > 0 || game.faceUpIndexes.length > 0;
}

export function isGameFinished(game: PairsGame): boolean {
  return game.matchedIds.length === game.level;
}

export function isMismatchShowing(game: PairsGame): boolean {
  return game.faceUpIndexes.length === 2;
}

export function getElapsedMs({ accumulatedMs, runningSince }: PairsTimer, now: number): number {
  return accumulatedMs + (runningSince === null ? 0 : Math.max(0, now - runningSince));
}

export function getPairsResult({ level, moveCount, timer }: PairsGame): PairsResult {
  return { level, moves: moveCount, seconds: Math.floor(timer.accumulatedMs / 1000) };
}

function startTimer(timer: PairsTimer, now: number): PairsTimer {
  return timer.runningSince === null ? { ...timer, runningSince: now } : timer;
}

function stopTimer(timer: PairsTimer, now: number): PairsTimer {
  return { accumulatedMs: getElapsedMs(timer, now), runningSince: null };
}

function flipCard(game: PairsGame, cardIndex: number, now: number): PairsGame {
  const card = game.cards[cardIndex];
  if (
    card === undefined ||
    isMismatchShowing(game) ||
    getCardStatus(game, cardIndex) !== 'faceDown'
  ) {
    return game;
  }

  const [firstIndex] = game.faceUpIndexes;
  if (firstIndex === undefined) {
    return { ...game, faceUpIndexes: [cardIndex], timer: startTimer(game.timer, now) };
  }

  const moveCount = game.moveCount + 1;
  if (game.cards[firstIndex]?.nameId !== card.nameId) {
    return { ...game, moveCount, faceUpIndexes: [firstIndex, cardIndex] };
  }

  const matchedIds = [...game.matchedIds, card.nameId];
  const timer = matchedIds.length === game.level ? stopTimer(game.timer, now) : game.timer;
  return { ...game, moveCount, faceUpIndexes: [], matchedIds, timer };
}

/** Returns `game` itself for an action that is ignored. */
export function reducePairsGame(game: PairsGame, action: PairsAction): PairsGame {
  const isInProgress = isGameStarted(game) && !isGameFinished(game);
  switch (action.type) {
    case 'flip':
      return flipCard(game, action.cardIndex, action.now);
    case 'hideMismatch':
      return isMismatchShowing(game) ? { ...game, faceUpIndexes: [] } : game;
    case 'pause':
      return isInProgress ? { ...game, timer: stopTimer(game.timer, action.now) } : game;
    case 'resume':
      return isInProgress ? { ...game, timer: startTimer(game.timer, action.now) } : game;
  }
}
