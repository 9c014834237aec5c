import {
  findPairs,
  flipCards,
  getButton,
  openApp,
  openMode,
  openTab,
  playQuiz,
  pressButton,
} from './support/actions';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => openApp(page));

test('a quiz played to its end appears in Progress', async ({ page }) => {
  await openMode(page, 'Quiz');
  await pressButton(page, 'Commencer');

  await playQuiz(page, [true, true, false, true, true, true, false, true, true, true]);
  await pressButton(page, 'Terminer');
  await openTab(page, 'Progrès');

  await expect(getButton(page, 'Quiz, aujourd’hui, 8 sur 10')).toBeVisible();
});

test('a game of Pairs played to its end appears in Progress', async ({ page }) => {
  await openMode(page, 'Paires');
  await pressButton(page, /^4 paires/);
  const pairs = await findPairs(page);

  await flipCards([pairs[0][0], pairs[1][0]]);
  await expect(getButton(page, /face cachée$/)).toHaveCount(8);
  await flipCards(pairs.flat());
  await pressButton(page, 'Terminer');
  await openTab(page, 'Progrès');

  await expect(getButton(page, /^4 paires, Record\s: 5 coups/)).toBeVisible();
});

test('leaving a quiz takes a confirmation', async ({ page }) => {
  await openMode(page, 'Quiz');
  await pressButton(page, 'Commencer');

  await pressButton(page, 'Fermer');
  await pressButton(page, 'Quitter');

  await expect(page.getByRole('heading', { name: 'Apprendre' })).toBeVisible();
});
