// The browser tests visit every screen and state. With SCREENSHOTS set, they save each one.
import { readFileSync } from 'node:fs';
import { findChromium } from './lib/chromium.mjs';
import { buildServer, buildWeb, install, run } from './lib/steps.mjs';

const FOR_README = [
  'prices-need-by',
  'home-round-trip',
  'collection-dropoff',
  'screen-Rates',
  'screen-TripDetail',
];

install();
await buildServer();
await buildWeb();
run('npx playwright test', { env: { SCREENSHOTS: '1' } });

// Imported here, since a fresh clone has it only after the install.
const { chromium } = await import('@playwright/test');
const pictures = FOR_README.map((name) => readFileSync(`screenshots/${name}.png`, 'base64'));
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
await page.setContent(`
  <style>
    main { display: flex; gap: 28px; width: max-content; padding: 36px; background: #f4f4f4 }
    img { padding: 10px 0; border: 1px solid #d1d5db; border-radius: 28px; background: white }
  </style>
  <main>${pictures.map((data) => `<img src="data:image/png;base64,${data}">`).join('')}</main>`);
await page.locator('main').screenshot({ path: 'docs/images/app-screens.png' });
await browser.close();
