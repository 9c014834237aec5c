import { NAME_IDS } from '@/content/names';
import {
  advanceSession,
  createDailyDeck,
  createFreeDeck,
  DECK_SIZES,
  getCurrentCard,
  getSessionOutcome,
  startSession,
} from '@/domain/flashcards';
import { buildIdRange, createSeededRandom } from '@test/builders';

const getNameIds = ({ cards }) => cards.map((card) => card.nameId);
const answerCards = (deck, answers) => answers.reduce(advanceSession, startSession(deck));

describe('a free deck', () => {
  test('holds 10, 20 or all distinct names', () => {
    const decks = DECK_SIZES.map((size) => createFreeDeck(NAME_IDS, createSeededRandom(), size));
    expect(decks.map((deck) => new Set(getNameIds(deck)).size)).toEqual([10, 20, 99]);
  });

  test('holds the whole source when that is smaller than the card count', () => {
    expect(getNameIds(createFreeDeck([4, 5, 6], createSeededRandom(), 10)).sort()).toEqual([
      4, 5, 6,
    ]);
  });

  test('is drawn from the whole source, not from its start', () => {
    const deck = createFreeDeck(NAME_IDS, createSeededRandom(), 10);
    expect(Math.max(...getNameIds(deck))).toBeGreaterThan(10);
  });
});

describe('a free session of 7 known and 3 missed cards', () => {
  const deck = createFreeDeck(buildIdRange(1, 10), createSeededRandom());
  const session = answerCards(deck, [...Array(7).fill(true), ...Array(3).fill(false)]);

  test('ends without asking a name again', () => {
    expect(getCurrentCard(session)).toBeUndefined();
  });

  test('reports 7 known names and the 3 missed ones', () => {
    const missedIds = getNameIds(deck).slice(7);
    expect(getSessionOutcome(session)).toEqual({ knownCount: 7, missedIds });
  });

  test('ignores a further answer', () => {
    expect(advanceSession(session, false)).toBe(session);
  });
});

describe('a daily session', () => {
  test('asks the reviews in order, then introduces the first-time names before asking them', () => {
    const { cards } = createDailyDeck([9, 4], [1, 2]);
    expect(cards.map(({ kind, nameId }) => `${kind} ${nameId}`)).toEqual([
      'question 9',
      'question 4',
      'introduction 1',
      'introduction 2',
      'question 1',
      'question 2',
    ]);
  });

  test('asks a missed name again after the other cards', () => {
    expect(getNameIds(answerCards(createDailyDeck([9, 4], []), [false]))).toEqual([9, 4, 9]);
  });

  test('asks each missed name again at most twice', () => {
    const session = answerCards(createDailyDeck([9, 4], []), Array(10).fill(false));
    expect(getNameIds(session)).toEqual([9, 4, 9, 4, 9, 4]);
  });

  test('counts a name as missed once, even when its retry is correct', () => {
    const session = answerCards(createDailyDeck([9, 4], []), [false, true, false, true]);
    expect(getSessionOutcome(session)).toEqual({ knownCount: 1, missedIds: [9] });
  });

  test('does not count an introduction as an answer', () => {
    const session = answerCards(createDailyDeck([], [1]), [false, true]);
    expect(getSessionOutcome(session)).toEqual({ knownCount: 1, missedIds: [] });
  });
});
