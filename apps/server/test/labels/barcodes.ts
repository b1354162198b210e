import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });

const pdfium = PDFiumLibrary.init();

async function eachPage(pdf: Uint8Array, read) {
  const document = await (await pdfium).loadDocument(pdf);
  const pages = [];
  for (const page of document.pages()) pages.push(await read(page));
  document.destroy();
  return pages;
}

/** The barcodes in a PNG or in raw pixels, from the top down. */
export async function barcodesInPicture(picture) {
  const formats = ['Code128', 'QRCode'];
  const found = await readBarcodes(picture, { formats, tryInvert: false, tryDownscale: false });
  return found
    .toSorted((one, other) => one.position.topLeft.y - other.position.topLeft.y)
    .map(({ format, text, position }) => ({ format, text, position }));
}

/** Prints each page in pure black and white, as a thermal printer would, and gives the barcodes read on it. */
export function barcodesIn(pdf: Uint8Array, dpi: number) {
  return eachPage(pdf, async (page) => {
    const { width, height, data } = await page.render({
      scale: dpi / 72,
      colorSpace: 'Gray',
      render: 'bitmap',
    });
    const pixels = new Uint32Array(width * height);
    for (let at = 0; at < pixels.length; at++) pixels[at] = data[at] < 128 ? 0xff000000 : 0xffffffff;
    return barcodesInPicture({ width, height, data: new Uint8ClampedArray(pixels.buffer) });
  });
}

/** The text of each page. */
export function textIn(pdf: Uint8Array): Promise<string[]> {
  return eachPage(pdf, (page) => page.getText());
}
