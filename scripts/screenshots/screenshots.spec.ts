import type { Page } from '@playwright/test';

import { NAME_IDS } from '@/content/names';

import { openApp, openName } from '../../e2e/support/actions';
import { SCENES, showScene } from '../../e2e/support/scenes';
import { test } from '../../e2e/support/test';

const OUTPUT_DIRECTORY = 'screenshots';

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

const LANGUAGE_NAMES = { fr: undefined, en: 'English', ar: 'العربية' };

async function setSafeArea(page: Page, insets: { top: number; bottom: number }): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

for (const [deviceName, { viewport, insets }] of Object.entries(DEVICES)) {
  for (const [language, languageName] of Object.entries(LANGUAGE_NAMES)) {
    const variant = `${deviceName}-${language}`;
    test.describe(variant, () => {
      test.use({ viewport });

      for (const [sceneName, scene] of Object.entries(SCENES)) {
        test(sceneName, async ({ page }) => {
          await setSafeArea(page, insets);
          await showScene(page, scene, languageName);
          for (const colorScheme of ['light', 'dark'] as const) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(150);
            await page.screenshot({
              path: `${OUTPUT_DIRECTORY}/${variant}/${sceneName}-${colorScheme}.png`,
            });
          }
        });
      }
    });
  }
}

test.describe('details', () => {
  // Tall enough for the longest verse without scrolling.
  test.use({ viewport: { width: 390, height: 1900 }, deviceScaleFactor: 1 });

  for (const nameId of NAME_IDS) {
    test(`name ${nameId}`, async ({ page }) => {
      await openApp(page);
      await openName(page, nameId);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/details/${nameId}.png` });
    });
  }
});
