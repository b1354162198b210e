import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { isToastFadingIn, layoutFlaws, rawWords, scaleText } from './flaws';

const SIZES = [
  { label: 'tablet', width: 820, height: 1180, text: 1 },
  { label: 'narrow', width: 320, height: 568, text: 1 },
  { label: 'large-text', width: 320, height: 568, text: 2 },
];

/** Under `npm run screenshots`, saves the page as `screenshots/<name>.png`. */
async function save(page: Page, name: string) {
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: `screenshots/${name}.png`, animations: 'disabled' });
}

async function seriousViolations(page: Page) {
  // Loading axe costs as much as running it, so a page that has it is given an empty source.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html.slice(0, 200)).join(' | ')}`);
}

/** Marks a screen or state worth checking: for axe's findings, layout flaws and, unless it is staff's, raw words. */
export async function checkView(page: Page, name: string) {
  // A modal gets its role once it has faded in.
  await expect(page.locator('[aria-modal]:not([role=dialog])')).toHaveCount(0);
  await expect.poll(() => page.evaluate(isToastFadingIn), { intervals: [30] }).toBe(false);
  await save(page, name);
  const flaws = [
    ...(await page.evaluate(layoutFlaws)),
    ...(/admin/i.test(name) ? [] : await page.evaluate(rawWords)),
    ...(await seriousViolations(page)),
  ];
  expect.soft(flaws, name).toEqual([]);
}

/** Checks the layout on a tablet, on the smallest phone, and on that phone with text at 200%. */
export async function checkSizes(page: Page, name: string) {
  const usual = page.viewportSize();
  for (const { label, text, ...viewport } of SIZES) {
    await page.setViewportSize(viewport);
    await page.evaluate(scaleText, text);
    // Lists and maps measure themselves, and settle a few frames later.
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(layoutFlaws), {
        message: `${name}, ${label}`,
        timeout: 3_000,
        intervals: [30],
      })
      .toEqual([]);
    await save(page, `${name}-${label}`);
  }
  await page.evaluate(scaleText, 1);
  await page.setViewportSize(usual);
}
