import { openApp, openTab, scrollThroughNames, selectOption, startPairs } from './support/actions';
import { expect, test } from './support/test';

/** Runs in the page. Lists the words in `container` that are broken or lie outside it. */
function findMisplacedWords(container) {
  const bounds = container.getBoundingClientRect();
  const walker = document.createTreeWalker(container, NodeFilter.SHOW_TEXT);
  const misplacedWords = [];
  while (walker.nextNode()) {
    for (const match of walker.currentNode.data.matchAll(/[^\s-]+/g)) {
      const range = new Range();
      range.setStart(walker.currentNode, match.index);
      range.setEnd(walker.currentNode, match.index + match[0].length);
      const rects = [...range.getClientRects()];
      const isBroken = new Set(rects.map((rect) => Math.round(rect.top))).size > 1;
      const { left, right, top, bottom } = range.getBoundingClientRect();
      // An Arabic font's box is much taller than its letters, so only its middle is compared.
      const margin = (bottom - top) / 4;
      const isOutside =
        left < bounds.left ||
        right > bounds.right ||
        top + margin < bounds.top ||
        bottom - margin > bounds.bottom;
      if (isBroken || isOutside) misplacedWords.push(match[0]);
    }
  }
  return misplacedWords;
}

test('no row of the list breaks a word at 320 × 568', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);

  await scrollThroughNames(page, async (row) => {
    expect(await row.evaluate(findMisplacedWords)).toEqual([]);
  });
});

test.describe('Pairs at 360 × 640', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  for (const level of [4, 6, 8]) {
    test(`${level} pairs fit without scrolling`, async ({ page }) => {
      await openApp(page);

      await startPairs(page, level, 0);

      await expect(page.getByTestId('pairs-card').last()).toBeInViewport({ ratio: 1 });
    });

    for (const languageName of ['Français', 'English', 'العربية']) {
      test(`${level} pairs hold the longest texts in ${languageName}`, async ({ page }) => {
        // The grids around names 1 ("Miséricordieux"), 10, 40 and 85.
        for (const randomNumber of [0, 0.095, 0.4, 0.86]) {
          await openApp(page);
          await openTab(page, 'Réglages');
          await selectOption(page, languageName);

          await startPairs(page, level, randomNumber);

          for (const card of await page.getByTestId('pairs-card').all()) {
            expect(await card.evaluate(findMisplacedWords)).toEqual([]);
          }
        }
      });
    }
  }
});
