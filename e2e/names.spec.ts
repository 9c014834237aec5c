import {
  getButton,
  getVisibleText,
  openApp,
  openName,
  openTab,
  pressButton,
  scrollThroughNames,
  searchNames,
  selectOption,
  swipeScreen,
} from './support/actions';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => openApp(page));

test('the list scrolls through 99 names', async ({ page }) => {
  let rowCount = 0;

  await scrollThroughNames(page, async () => {
    rowCount += 1;
  });

  expect(rowCount).toBe(99);
});

test('a spelling variant finds its name', async ({ page }) => {
  await searchNames(page, 'ghafoor');

  await expect(getButton(page, /^\d+\. /).first()).toHaveAccessibleName(/^34\. /);
});

test('a swipe on the detail shows the next name', async ({ page }) => {
  await openName(page, 5);

  await swipeScreen(page, 'left');

  await expect(getVisibleText(page, '6 / 99')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Al-Mou’min' })).toBeInViewport();
});

test('quick presses of the next button end on the right page', async ({ page }) => {
  await openName(page, 5);

  await getButton(page, 'Nom suivant').focus();
  for (let pressCount = 0; pressCount < 3; pressCount += 1) {
    await page.keyboard.press('Enter');
  }

  await expect(page.getByRole('heading', { name: 'Al-‘Azîz' })).toBeInViewport({ ratio: 1 });
});

test('a tapped reminder opens its name', async ({ page }) => {
  // The dev panel, which fires the reminder, needs a wide window.
  await page.setViewportSize({ width: 1280, height: 844 });
  await openTab(page, 'Réglages');
  await pressButton(page, /^Nom, /);
  await selectOption(page, /^10\. /);
  await page.getByRole('switch').click();

  await pressButton(page, 'Fire the reminder');
  await pressButton(page, /^Nom du jour: /);

  await expect(page.getByRole('heading', { name: 'Al-Moutakabbir' })).toBeVisible();
});
