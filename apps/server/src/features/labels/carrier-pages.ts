import { PDFDocument, type PDFEmbeddedPage, type PDFPage, type TransformationMatrix } from '@cantoo/pdf-lib';
import type { Box, Size } from '../../printing/canvas';

/** A page of the carrier's PDF as a form on the unit square, with its true size in points. */
export interface CarrierPage extends Size {
  form: PDFEmbeddedPage;
}

/** Maps a box onto the unit square, turned clockwise. */
function ontoUnitSquare({ x, y, width, height }: Box, quarterTurns: number): TransformationMatrix {
  const [across, up, left, bottom] = [1 / width, 1 / height, x / width, y / height];
  if (quarterTurns === 1) return [0, -across, up, 0, -bottom, 1 + left];
  if (quarterTurns === 2) return [-across, 0, 0, -up, 1 + left, 1 + bottom];
  if (quarterTurns === 3) return [0, across, -up, 0, 1 + bottom, -left];
  return [across, 0, 0, up, -left, -bottom];
}

/** The library ignores a page's crop box and rotation, so it is told both. */
async function embed(document: PDFDocument, page: PDFPage): Promise<CarrierPage> {
  const box = page.getCropBox();
  const shownTurns = (((page.getRotation().angle / 90) % 4) + 4) % 4;
  const shownWide = shownTurns % 2 === 0 ? box.width > box.height : box.height > box.width;
  // Label stock and our sheet are both upright, so a wide page is stood on its end.
  const quarterTurns = (shownTurns + (shownWide ? 3 : 0)) % 4;
  const bounds = { left: box.x, bottom: box.y, right: box.x + box.width, top: box.y + box.height };
  return {
    form: await document.embedPage(page, bounds, ontoUnitSquare(box, quarterTurns)),
    width: Math.min(box.width, box.height),
    height: Math.max(box.width, box.height),
  };
}

export async function embedCarrierPages(document: PDFDocument, pdf: Uint8Array): Promise<CarrierPage[]> {
  const source = await PDFDocument.load(pdf, { parseSpeed: Infinity, updateMetadata: false });
  return Promise.all(source.getPages().map((page) => embed(document, page)));
}

/** Centred in the space, at true size unless that would not fit. */
export function placedIn(space: Box, page: Size): Box {
  const scale = Math.min(1, space.width / page.width, space.height / page.height);
  const [width, height] = [page.width * scale, page.height * scale];
  return { x: space.x + (space.width - width) / 2, y: space.y + (space.height - height) / 2, width, height };
}
