import { Canvas, INCH, LABEL_STOCK, LETTER, type Box } from '../../printing/canvas';
import { makePdf } from '../../printing/document';
import { typefaceFor } from '../../printing/typeface';
import { embedCarrierPages, placedIn, type CarrierPage } from './carrier-pages';
import { drawCutLine, drawLetterPage, drawReturnMark, LABEL_SPACE } from './letter-page';
import type { PrintJob } from './printable';

const MARGIN = INCH / 4;
const WHOLE_LETTER = {
  x: MARGIN,
  y: MARGIN,
  width: LETTER.width - 2 * MARGIN,
  height: LETTER.height - 2 * MARGIN,
};

const MARK_HEIGHT = 14;

function fitsBesideGuide({ width, height }: CarrierPage): boolean {
  return width <= LABEL_SPACE.width && height <= LABEL_SPACE.height;
}

export default function compose({ paper, trip, labels }: PrintJob): Promise<Uint8Array> {
  return makePdf(`Labels for trip ${trip.reference}`, async (document) => {
    const typeface = await typefaceFor(
      document,
      paper === 'letter' ? [trip, labels.map(({ bag }) => bag)] : [],
    );
    const addAlone = (page: CarrierPage, space: Box): void => {
      const canvas = new Canvas(typeface, paper === 'letter' ? LETTER : LABEL_STOCK);
      const place = placedIn(space, page);
      if (trip.isReturn) {
        // Only the height gives way, so that each bar stays a whole number of a label printer's dots wide.
        const y = Math.max(place.y, space.y + MARK_HEIGHT);
        const height = Math.min(place.height, space.height - MARK_HEIGHT);
        canvas.form(page.form, { ...place, y, height });
        drawReturnMark(canvas, { ...space, height: MARK_HEIGHT });
      } else {
        canvas.form(page.form, place);
      }
      canvas.addTo(document);
    };

    for (const { bag, pdf } of labels) {
      const pages = await embedCarrierPages(document, pdf);
      if (paper === '4x6') {
        for (const page of pages) addAlone(page, { x: 0, y: 0, ...LABEL_STOCK });
        continue;
      }
      // Shrinking a large page to fit beside the guide would spoil its barcodes, so it gets a sheet of its own.
      const beside = pages.find(fitsBesideGuide);
      for (const page of pages) if (page !== beside) addAlone(page, WHOLE_LETTER);
      const canvas = new Canvas(typeface, LETTER);
      if (beside) {
        const place = placedIn(LABEL_SPACE, beside);
        canvas.form(beside.form, place);
        drawCutLine(canvas, place);
      } else {
        canvas.text('The label is on the page before this one.', {
          ...LABEL_SPACE,
          y: 270,
          size: 12,
          align: 'center',
        });
      }
      drawLetterPage(canvas, trip, bag);
      canvas.addTo(document);
    }
  });
}
