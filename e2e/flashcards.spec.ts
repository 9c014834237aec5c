import {
  answerFlashcards,
  dragHorizontally,
  getButton,
  getVisibleText,
  openApp,
  openMode,
  openTab,
  pressButton,
  selectRange,
  swipeScreen,
} from './support/actions';
import { expect, test } from './support/test';

async function startFlashcards(page, firstId, lastId) {
  await openMode(page, 'Flashcards');
  await selectRange(page, firstId, lastId);
  await pressButton(page, 'Commencer');
  await expect(getButton(page, 'Je sais')).toBeVisible();
}

test.beforeEach(({ page }) => openApp(page));

test('mastery and streak survive a reload', async ({ page }) => {
  for (let sessionIndex = 0; sessionIndex < 3; sessionIndex += 1) {
    await startFlashcards(page, 1, 2);
    await answerFlashcards(page, [true, true]);
    await pressButton(page, 'Terminer');
  }

  await page.reload();
  await openTab(page, 'Progrès');

  await expect(getButton(page, 'Maîtrisés, 2')).toBeVisible();
  await expect(getVisibleText(page, '1 jour de suite')).toBeVisible();
});

test('a swipe to the right is known and a swipe to the left is to review', async ({ page }) => {
  await startFlashcards(page, 1, 3);

  for (const [index, direction] of (['right', 'left', 'right'] as const).entries()) {
    await expect(getVisibleText(page, `${index + 1}/3`)).toBeVisible();
    await swipeScreen(page, direction);
  }

  await expect(page.getByRole('group', { name: '2 connus' })).toBeVisible();
  await expect(page.getByRole('group', { name: '1 à revoir' })).toBeVisible();
});

test('a card follows the pointer', async ({ page }) => {
  await startFlashcards(page, 1, 1);
  const face = page.getByTestId('flashcard-face');

  await dragHorizontally(page, 120);

  await expect.poll(async () => (await face.boundingBox()).x).toBeGreaterThan(80);
});

test('a drag that is taken back neither answers nor flips the card', async ({ page }) => {
  await startFlashcards(page, 1, 1);

  await dragHorizontally(page, 40);
  await page.waitForTimeout(300);
  await page.mouse.up();

  await expect(getButton(page, 'Annuler la dernière réponse')).toBeDisabled();
  await expect(page.getByTestId('flashcard-face')).not.toContainText('Le Tout Miséricordieux');
});

test('a card can be turned after a drag that is taken back', async ({ page }) => {
  await startFlashcards(page, 1, 1);
  await dragHorizontally(page, 40);
  await page.waitForTimeout(300);
  await page.mouse.up();
  await page.waitForTimeout(1000);

  await page.getByTestId('flashcard-face').click();

  await expect(getButton(page, /Le Tout Miséricordieux/)).toBeVisible();
});

test('a tap turns the card to its meaning', async ({ page }) => {
  await startFlashcards(page, 1, 1);

  await page.getByTestId('flashcard-face').click();

  await expect(getButton(page, /Le Tout Miséricordieux/)).toBeVisible();
});

test('the first daily session introduces three names, then asks them', async ({ page }) => {
  await openTab(page, 'Apprendre');
  await pressButton(page, 'Commencer');

  for (let cardIndex = 0; cardIndex < 3; cardIndex += 1) {
    await pressButton(page, 'Continuer');
  }
  await answerFlashcards(page, [true, true, true]);
  await pressButton(page, 'Terminer');

  await expect(getVisibleText(page, 'C’est fait pour aujourd’hui')).toBeVisible();
});
