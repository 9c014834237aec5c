import fc from 'fast-check';

import { areNearSynonyms } from '@/content/nameRelations';
import { getName } from '@/content/names';
import {
  createPairsGame,
  getCardStatus,
  getCardText,
  getElapsedMs,
  getPairsResult,
  isGameFinished,
  reducePairsGame,
} from '@/domain/pairs';
import { buildIdRange, createSeededRandom } from '@test/builders';

/** Cards 0 and 1 match, as do 2 and 3, and so on. */
const NEW_GAME = {
  ...createPairsGame(4, createSeededRandom()),
  cards: [1, 3, 11, 19].flatMap((nameId) => [
    { nameId, side: 'name' },
    { nameId, side: 'meaning' },
  ]),
};
const HIDE_MISMATCH = { type: 'hideMismatch' };

const flipCard = (cardIndex, now = 0) => ({ type: 'flip', cardIndex, now });
const flipCards = (cardIndexes, now = 0) => cardIndexes.map((index) => flipCard(index, now));
const pauseGame = (now) => ({ type: 'pause', now });
const resumeGame = (now) => ({ type: 'resume', now });
const playGame = (actions) => actions.reduce(reducePairsGame, NEW_GAME);
const getStatuses = (game, cardIndexes) => cardIndexes.map((index) => getCardStatus(game, index));
const getNameIds = (game, side) =>
  game.cards.filter((card) => card.side === side).map((card) => card.nameId);

describe.each([4, 6, 8])('a grid of level %i', (level) => {
  const games = buildIdRange(1, 400).map((seed) =>
    createPairsGame(level, createSeededRandom(seed)),
  );

  test('has a name card and a meaning card for that many distinct names', () => {
    for (const game of games) {
      expect(game.cards).toHaveLength(level * 2);
      expect(new Set(getNameIds(game, 'name')).size).toBe(level);
      expect(getNameIds(game, 'meaning').sort()).toEqual(getNameIds(game, 'name').sort());
    }
  });

  test('holds no two near-synonyms', () => {
    const invalidGrids = games
      .map((game) => getNameIds(game, 'name'))
      .filter((ids) => ids.some((id) => ids.some((otherId) => areNearSynonyms(id, otherId))));
    expect(invalidGrids).toEqual([]);
  });

  test('draws from all 99 names', () => {
    expect(new Set(games.flatMap((game) => getNameIds(game, 'name'))).size).toBe(99);
  });

  test('can put the match of the first card at any other index', () => {
    const matchIndexes = games.map(({ cards }) =>
      cards.findLastIndex((card) => card.nameId === cards[0].nameId),
    );
    expect(new Set(matchIndexes).size).toBe(level * 2 - 1);
  });
});

test('a card reads as the phonetic form, or as the translation in the selected language', () => {
  expect(getCardText({ nameId: 3, side: 'name' }, 'en')).toBe(getName(3).phonetic);
  expect(getCardText({ nameId: 3, side: 'meaning' }, 'en')).toBe(getName(3).translationEn);
});

describe('flipping cards', () => {
  test('counts one move per two cards', () => {
    const moveCounts = [[0], [0, 1], [0, 1, 2], [0, 1, 2, 4]].map(
      (cardIndexes) => playGame(flipCards(cardIndexes)).moveCount,
    );
    expect(moveCounts).toEqual([0, 1, 1, 2]);
  });

  test('leaves a match open', () => {
    const game = playGame([...flipCards([0, 1]), HIDE_MISMATCH]);
    expect(getStatuses(game, [0, 1, 2])).toEqual(['matched', 'matched', 'faceDown']);
  });

  test('shows a non-match until it is hidden', () => {
    const game = playGame(flipCards([0, 3]));
    expect(getStatuses(game, [0, 3])).toEqual(['faceUp', 'faceUp']);
    const nextGame = reducePairsGame(game, HIDE_MISMATCH);
    expect(getStatuses(nextGame, [0, 3])).toEqual(['faceDown', 'faceDown']);
  });

  test.each([
    ['a third tap during a non-match', [0, 3], flipCard(1)],
    ['a second tap on the same card', [0], flipCard(0)],
    ['a tap on a matched card', [0, 1], flipCard(1)],
    ['an index outside the grid', [], flipCard(8)],
    ['a late hideMismatch during the next move', [0], HIDE_MISMATCH],
  ])('ignores %s', (_, cardIndexes, action) => {
    const game = playGame(flipCards(cardIndexes));
    expect(reducePairsGame(game, action)).toBe(game);
  });

  test('does not finish a game that is left with one pair to find', () => {
    const game = playGame([...flipCards(buildIdRange(0, 6)), pauseGame(0)]);
    expect(isGameFinished(game)).toBe(false);
  });

  test('finishes at the last match, with the moves and the whole seconds', () => {
    const mismatch = [...flipCards([0, 3], 1000), HIDE_MISMATCH];
    const game = playGame([...mismatch, ...flipCards(buildIdRange(0, 7), 13_999)]);
    expect(isGameFinished(game)).toBe(true);
    expect(getPairsResult(game)).toEqual({ level: 4, moves: 5, seconds: 12 });
  });

  test('in any order, makes one move per two accepted flips and never matches a name twice', () => {
    const action = fc.oneof(fc.nat(7).map(flipCard), fc.constant(HIDE_MISMATCH));
    fc.assert(
      fc.property(fc.array(action, { minLength: 60 }), (actions) => {
        let game = NEW_GAME;
        let flipCount = 0;
        for (const nextAction of actions) {
          const nextGame = reducePairsGame(game, nextAction);
          flipCount += Number(nextAction.type === 'flip' && nextGame !== game);
          game = nextGame;
        }
        expect(game.moveCount).toBe(Math.floor(flipCount / 2));
        expect(new Set(game.matchedIds).size).toBe(game.matchedIds.length);
      }),
    );
  });
});

describe('the timer', () => {
  test.each([
    ['waits for the first flip', [pauseGame(1000), resumeGame(2000)], 0],
    ['starts at the first flip', [flipCard(0, 4000), flipCard(1, 5000), flipCard(2, 6000)], 6000],
    ['stops in the background', [flipCard(0), pauseGame(3000)], 3000],
    ['continues in the foreground', [flipCard(0), pauseGame(3000), resumeGame(9000)], 4000],
    ['ignores a repeated pause', [flipCard(0), pauseGame(3000), pauseGame(5000)], 3000],
    ['ignores a resume while it runs', [flipCard(0), resumeGame(5000)], 10_000],
    ['is not negative after the clock is set back', [flipCard(0, 20_000)], 0],
    [
      'stays stopped after the last match',
      [flipCard(0), ...flipCards(buildIdRange(1, 7), 5000), resumeGame(7000)],
      5000,
    ],
  ])('%s', (_, actions, expectedMs) => {
    expect(getElapsedMs(playGame(actions).timer, 10_000)).toBe(expectedMs);
  });
});
