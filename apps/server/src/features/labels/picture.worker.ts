import { PDFiumLibrary } from '@hyzyla/pdfium';
import { PNG } from 'pngjs';

/** Sharp on a phone: 1,218 pixels across a 4 in label, and a whole number for each dot of a label printer. */
const DPI = 304.5;
const GREY = { colorType: 0, inputColorType: 0, inputHasAlpha: false, filterType: 2 } as const;

const library = PDFiumLibrary.init();

/** The first page of a PDF as a PNG. */
export default async function picture(pdf: Uint8Array): Promise<Uint8Array> {
  const document = await (await library).loadDocument(pdf);
  try {
    const { width, height, data } = await document
      .getPage(0)
      .render({ scale: DPI / 72, colorSpace: 'Gray', render: 'bitmap' });
    return PNG.sync.write({ width, height, data: Buffer.from(data) } as PNG, GREY);
  } finally {
    document.destroy();
  }
}
