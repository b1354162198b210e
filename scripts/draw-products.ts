// Redraws the shop's pictures and the bag tiles: npx tsx scripts/draw-products.ts [path to Chromium]
import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import * as accessory from './product-pictures/accessories';
import * as bag from './product-pictures/bags';
import * as own from './product-pictures/own-bags';
import { picture } from './product-pictures/shapes';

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

const TILES = {
  'carry-on': own.hardCase(AMBER, 196, 250, 160),
  suitcase: own.softCase(NAVY, 240, 330),
  'large-suitcase': own.hardCase('#3F8791', 296, 392, 78),
  golf: own.golfClubs(PINE),
  skis: own.skis(CRIMSON),
  snowboard: own.snowboard('#3B76B8'),
  'small-box': own.carton(230, 170, 80),
  'medium-box': own.carton(280, 250, 112),
  'large-box': own.carton(380, 300, 124),
};

// Phones draw SVG filters and patterns unevenly, so the app ships bitmaps.
const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage({ viewport: { width: 600, height: 600 } });
const devTools = await page.context().newCDPSession(page);

async function save(name: string, drawing: string, pixels: number): Promise<void> {
  await page.setContent(`<body style="margin:0;overflow:hidden">${picture(drawing)}`);
  const { data } = await devTools.send('Page.captureScreenshot', {
    format: 'webp',
    quality: 82,
    clip: { x: 0, y: 0, width: 600, height: 600, scale: pixels / 600 },
  });
  await writeFile(new URL(`../apps/mobile/assets/${name}.webp`, import.meta.url), data, 'base64');
}

for (const [sku, views] of Object.entries(VIEWS)) {
  for (const [at, drawing] of views.entries()) await save(`products/${sku}-${at + 1}`, drawing, 900);
}
for (const [id, drawing] of Object.entries(TILES)) await save(`bags/${id}`, drawing, 300);
await browser.close();
