import { screen, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { buildPairsBest } from '@test/builders';
import {
  advanceTime,
  getLastAnnouncement,
  getRowIds,
  pressControl,
  pressOnSummary,
  trackRenders,
} from '@test/support/actions';
import {
  countFaceDownCards,
  flipCards,
  getPairs,
  getPairsCards,
  solvePairs,
  startPairs,
} from '@test/support/drills';
import { renderApp } from '@test/support/renderApp';

async function renderGame(records = {}) {
  const app = await renderApp({ records });
  await startPairs(4);
  return { app, pairs: getPairs() };
}

describe('a game', () => {
  test.each([6, 8])('level %i deals twice as many face-down cards', async (level) => {
    await renderApp();

    await startPairs(level);

    expect(countFaceDownCards()).toBe(2 * level);
  });

  test('a match stays open, with a haptic, and leaves correctStreak at 0', async () => {
    const { app, pairs } = await renderGame();

    await flipCards(...pairs[0].cards);
    await advanceTime(2000);

    expect(countFaceDownCards()).toBe(6);
    expect(impactAsync).toHaveBeenCalledTimes(1);
    expect(Object.values(app.getStoredRecord('progress'))).toMatchObject([
      { nameId: pairs[0].name.id, state: 'learning', correctStreak: 0 },
    ]);
  });

  test('a non-match is one move, and flips back after 1 s', async () => {
    const { pairs } = await renderGame();

    await flipCards(pairs[0].cards[0], pairs[1].cards[0]);
    await advanceTime(999);
    expect(countFaceDownCards()).toBe(6);

    await advanceTime(1);
    expect(countFaceDownCards()).toBe(8);
    expect(screen.getByText('1 coup')).toBeOnTheScreen();
  });

  test('a third tap is ignored while a non-match shows', async () => {
    const { pairs } = await renderGame();

    await flipCards(pairs[0].cards[0], pairs[1].cards[0], pairs[0].cards[1]);

    expect(pairs[0].cards[1]).toHaveAccessibleName(/face cachée$/);
  });

  test('the same card twice is not a move', async () => {
    const { pairs } = await renderGame();

    await flipCards(pairs[0].cards[0], pairs[0].cards[0]);

    expect(screen.getByText('0 coup')).toBeOnTheScreen();
    expect(countFaceDownCards()).toBe(7);
  });

  test('leaving asks first, and records neither an activity nor a result', async () => {
    const { app, pairs } = await renderGame();
    await flipCards(pairs[0].cards[0], pairs[1].cards[0]);

    await app.pressAndroidBack();
    await pressControl('Quitter');
    await advanceTime(2000);

    expect(screen.getByLabelText('Paires, À découvrir')).toBeOnTheScreen();
    expect(app.getStoredRecord('activity')).toEqual([]);
  });
});

describe('the timer', () => {
  test('it starts at the first flip and stops in the background', async () => {
    const { app, pairs } = await renderGame();
    await advanceTime(10_000);
    await flipCards(pairs[0].cards[0]);
    await advanceTime(3000);

    await app.enterBackground();
    await advanceTime(60_000);
    await app.enterForeground();
    await advanceTime(2000);

    expect(screen.getByText('0:05')).toBeOnTheScreen();
  });

  test('a tick re-renders no card', async () => {
    const { pairs } = await renderGame();
    await flipCards(pairs[0].cards[0]);
    const getRenderedLabels = trackRenders(getPairsCards());

    await advanceTime(3000);

    expect(screen.getByText('0:03')).toBeOnTheScreen();
    expect(getRenderedLabels()).toEqual([]);
  });
});

describe('with a screen reader', () => {
  test('a face-down card reveals only its position', async () => {
    await renderGame();

    getPairsCards().forEach((card, index) => {
      expect(card).toHaveAccessibleName(`Carte ${index + 1}, face cachée`);
      expect(within(card).queryByText(/./)).toBeNull();
    });
  });

  test('flips, matches and non-matches are announced', async () => {
    const { pairs } = await renderGame();
    const { name, cards } = pairs[0];

    await flipCards(cards[0]);
    expect([name.phonetic, name.translationFr]).toContain(getLastAnnouncement());
    await flipCards(cards[1]);
    expect(getLastAnnouncement()).toMatch(/Paire trouvée\.$/);
    await flipCards(pairs[1].cards[0], pairs[2].cards[0]);
    expect(getLastAnnouncement()).toMatch(/Ce n’est pas une paire\.$/);
  });
});

describe('the end screen', () => {
  test('acceptance check 9: a finished game shows moves and time, and saves the best', async () => {
    const { app } = await renderGame();

    await solvePairs(12);
    expect(screen.getByLabelText('4 coups')).toBeOnTheScreen();
    expect(screen.getByLabelText('0:12 de jeu')).toBeOnTheScreen();

    await app.restart();
    await pressControl('Progrès');
    expect(screen.getByLabelText('4 paires, Record : 4 coups · 0:12')).toBeOnTheScreen();
    expect(screen.getByText('1 jour de suite')).toBeOnTheScreen();
  });

  test.each([
    { seconds: 9, title: 'Nouveau record', bestTime: '0:09' },
    { seconds: 11, title: 'Toutes les paires sont réunies', bestTime: '0:10' },
  ])(
    'a tie on moves in $seconds s against 10 s shows $title',
    async ({ seconds, title, bestTime }) => {
      await renderGame({ pairsBests: [buildPairsBest({ bestMoves: 4, bestSeconds: 10 })] });

      await solvePairs(seconds);

      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(screen.getByText(`Record : 4 coups · ${bestTime}`)).toBeOnTheScreen();
    },
  );

  test('it lists the names played, and closes onto the updated Learn card', async () => {
    const { pairs } = await renderGame();

    await solvePairs(3);
    expect(getRowIds()).toEqual(pairs.map((pair) => pair.name.id));

    await pressOnSummary('Terminer');
    expect(screen.getByLabelText('Paires, 4 coups · 0:03')).toBeOnTheScreen();
  });

  test('"Rejouer" deals a new game of the same level', async () => {
    await renderGame();
    await solvePairs(3);

    await pressOnSummary('Rejouer');

    expect(countFaceDownCards()).toBe(8);
    expect(screen.getByText('0:00')).toBeOnTheScreen();
  });
});
