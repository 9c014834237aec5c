import {
  getButton,
  getVisibleText,
  openApp,
  pressButton,
  searchNames,
  selectOption,
} from './support/actions';
import { expect, test } from './support/test';

/** Records each file that plays to its end; the audio elements are not in the document. */
function recordEndedFiles() {
  const { play } = HTMLMediaElement.prototype;
  window.endedFiles = [];
  HTMLMediaElement.prototype.play = function playAndRecord() {
    const fileName = this.src.split('/').at(-1).split('.')[0];
    this.addEventListener('ended', () => window.endedFiles.push(fileName), { once: true });
    return play.call(this);
  };
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(recordEndedFiles);
  await openApp(page);
});

test('a play button plays the file of its name', async ({ page }) => {
  await pressButton(page, 'Écouter Al-Malik');

  await expect.poll(() => page.evaluate(() => window.endedFiles)).toEqual(['003']);
});

test('the playlist advances through names and gaps, and stops at 99', async ({ page }) => {
  await pressButton(page, 'Écoute continue');
  await pressButton(page, 'Aller à un nom');
  await searchNames(page, '97');
  await selectOption(page, /^97\. /);

  await pressButton(page, 'Lecture');

  await expect(getVisibleText(page, '99/99')).toBeVisible();
  await expect(getButton(page, 'Lecture')).toBeVisible();
  const endedFiles = await page.evaluate(() => window.endedFiles);
  expect(endedFiles.slice(0, 5)).toEqual(['097', 'silence-1s', '098', 'silence-1s', '099']);
});

test('playback continues in the mini player after leaving the Player', async ({ page }) => {
  await pressButton(page, 'Écoute continue');
  await pressButton(page, 'Lecture');

  await pressButton(page, 'Réduire');

  await expect(getButton(page, 'Ouvrir le lecteur, Ar-Rahîm')).toBeVisible();
});
