import { AxeBuilder } from '@axe-core/playwright';

import { SCENES, showScene } from './support/scenes';
import { expect, test } from './support/test';

for (const [sceneName, scene] of Object.entries(SCENES)) {
  test(`axe reports no violation on ${sceneName}, light and dark`, async ({ page }) => {
    await showScene(page, scene);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect(
        violations.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
      ).toEqual([]);
    }
  });
}
