import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/**
 * Marks a screen or state worth checking: axe must find nothing serious.
 * Under `npm run screenshots` it is also saved as `screenshots/<name>.png`.
 */
export async function checkView(page: Page, name: string) {
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: `screenshots/${name}.png`, animations: 'disabled' });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html.slice(0, 200)).join(' | ')}`),
      name,
    )
    .toEqual([]);
}
