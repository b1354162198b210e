// Redraws the app's icon, splash and favicon from its mark: npx tsx scripts/draw-icons.ts [path to Chromium]
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { MARK } from '../apps/mobile/src/kit/brand';
import { color } from '../apps/mobile/src/kit/tokens';

const tile = (radius: number): string => `<rect width="64" height="64" rx="${radius}" fill="${color.red}"/>`;

const pictures = [
  { name: 'icon', pixels: 1024, box: '0 0 64 64', ground: tile(0) },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'adaptive-icon', pixels: 1024, box: '-16 -16 96 96', ground: '' },
  { name: 'splash', pixels: 512, box: '0 0 64 64', ground: tile(16) },
  { name: 'favicon', pixels: 64, box: '0 0 64 64', ground: tile(16) },
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage();
for (const { name, pixels, box, ground } of pictures) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`<body style="margin:0"><svg style="display:block" viewBox="${box}">${ground}
    <path d="${MARK.outline}" fill="none" stroke="${color.onDark}" stroke-width="3" stroke-linecap="round"/>
    <path d="${MARK.solid}" fill="${color.onDark}" fill-rule="evenodd"/></svg>`);
  const path = fileURLToPath(new URL(`../apps/mobile/assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
