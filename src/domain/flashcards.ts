import { NAME_COUNT } from '../content/names';
import { type GetRandomNumber, shuffleItems } from './random';

const DAILY_RETRY_LIMIT = 2;

/** The largest size takes every name of the source. */
export const DECK_SIZES = [10, 20, NAME_COUNT] as const;

export interface Flashcard {
  readonly nameId: number;
  /** An introduction presents a first-time name and takes no answer. */
  readonly kind: 'question' | 'introduction';
}

export interface FlashcardDeck {
  readonly kind: 'free' | 'daily';
  readonly cards: readonly Flashcard[];
}

export interface FlashcardSession extends FlashcardDeck {
  readonly cardIndex: number;
  /** One entry per "À revoir", so a name can occur several times. */
  readonly missedIds: readonly number[];
}

export interface FlashcardOutcome {
  readonly knownCount: number;
  readonly missedIds: readonly number[];
}

function createCards(nameIds: readonly number[], kind: Flashcard['kind']): Flashcard[] {
  return nameIds.map((nameId) => ({ nameId, kind }));
}

export function createFreeDeck(
  sourceIds: readonly number[],
  getRandomNumber: GetRandomNumber,
  cardCount: number = sourceIds.length,
): FlashcardDeck {
  const nameIds = shuffleItems(sourceIds, getRandomNumber).slice(0, cardCount);
  return { kind: 'free', cards: createCards(nameIds, 'question') };
}

/** All the introductions come before their questions, so that no answer is still on the screen. */
export function createDailyDeck(
  reviewIds: readonly number[],
  firstTimeIds: readonly number[],
): FlashcardDeck {
  return {
    kind: 'daily',
    cards: [
      ...createCards(reviewIds, 'question'),
      ...createCards(firstTimeIds, 'introduction'),
      ...createCards(firstTimeIds, 'question'),
    ],
  };
}

export function startSession(deck: FlashcardDeck): FlashcardSession {
  return { ...deck, cardIndex: 0, missedIds: [] };
}

/** Undefined once the session is finished. */
export function getCurrentCard(session: FlashcardSession): Flashcard | undefined {
  return session.cards[session.cardIndex];
}

export function advanceSession(session: FlashcardSession, isKnown: boolean): FlashcardSession {
  const card = getCurrentCard(session);
  if (card === undefined) {
    return session;
  }
  const cardIndex = session.cardIndex + 1;
  if (isKnown || card.kind === 'introduction') {
    return { ...session, cardIndex };
  }
  const missedIds = [...session.missedIds, card.nameId];
  const missCount = missedIds.filter((nameId) => nameId === card.nameId).length;
  const shouldRetry = session.kind === 'daily' && missCount <= DAILY_RETRY_LIMIT;
  const cards = shouldRetry ? [...session.cards, card] : session.cards;
  return { ...session, cards, cardIndex, missedIds };
}

/** A name counts as known only when it was never missed during the session. */
export function getSessionOutcome(session: FlashcardSession): FlashcardOutcome {
  const nameCount = new Set(session.cards.map((card) => card.nameId)).size;
  const missedIds = [...new Set(session.missedIds)];
  return { knownCount: nameCount - missedIds.length, missedIds };
}
