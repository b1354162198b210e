// Redraws the shop's product pictures: npx tsx scripts/draw-products.ts [path to Chromium]
import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import * as accessory from './product-pictures/accessories';
import * as bag from './product-pictures/bags';
import { picture } from './product-pictures/shapes';

const PIXELS = 900;
const [NAVY, SLATE, OLIVE, PINE] = ['#27406B', '#565D68', '#8A7B52', '#2F6650'];
const [SAGE, CRIMSON, AMBER] = ['#8FB5AE', '#C22B2B', '#E39A2D'];

/** Two views for each SKU. */
const VIEWS = {
  's1-weekender': [bag.weekender(NAVY), bag.packed(NAVY, 210, 290)],
  's1-voyager': [bag.softUpright(SLATE), bag.packed(SLATE, 245, 370)],
  's1-semester': [bag.trunk(OLIVE), bag.packed(OLIVE, 250, 440)],
  's1-fairway': [bag.golfBag(PINE), bag.packedClubs(PINE)],
  's2-meridian-24': [bag.hardShell(SAGE, 220, 300), bag.packed(SAGE, 225, 330)],
  's2-meridian-29': [bag.hardShell(CRIMSON, 264, 360), bag.packed(CRIMSON, 255, 390)],
  's2-summit': [bag.skiCase(AMBER), bag.packedSkis(AMBER)],
  'ac-sleeves': [accessory.sleeves(), accessory.sleeveOnBag()],
  'ac-scale': [accessory.scale(), accessory.scaleInUse()],
  'ac-cubes': [accessory.cubesStacked(), accessory.cubesLaidOut()],
  'ac-strap': [accessory.strapCoiled(), accessory.strapOnBag()],
};

// Phones draw SVG filters and patterns unevenly, so the app ships bitmaps.
const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage({ viewport: { width: 600, height: 600 } });
const devTools = await page.context().newCDPSession(page);
for (const [sku, views] of Object.entries(VIEWS)) {
  for (const [at, drawing] of views.entries()) {
    await page.setContent(`<body style="margin:0;overflow:hidden">${picture(drawing)}`);
    const { data } = await devTools.send('Page.captureScreenshot', {
      format: 'webp',
      quality: 82,
      clip: { x: 0, y: 0, width: 600, height: 600, scale: PIXELS / 600 },
    });
    await writeFile(
      new URL(`../apps/mobile/assets/products/${sku}-${at + 1}.webp`, import.meta.url),
      data,
      'base64',
    );
  }
}
await browser.close();
