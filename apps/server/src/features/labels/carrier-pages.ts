import {
  decodePDFRawStream,
  PDFArray,
  PDFDocument,
  PDFObjectCopier,
  type PDFRawStream,
  type PDFPage,
  type PDFRef,
  type TransformationMatrix,
} from 'pdf-lib';
import type { Box, Size } from '../../printing/canvas';

/** A page of the carrier's PDF as a form on the unit square, with its true size in points. */
export interface CarrierPage extends Size {
  form: PDFRef;
}

/** Maps a box onto the unit square, turned clockwise. */
function ontoUnitSquare({ x, y, width, height }: Box, quarterTurns: number): TransformationMatrix {
  const [across, up, left, bottom] = [1 / width, 1 / height, x / width, y / height];
  if (quarterTurns === 1) return [0, -across, up, 0, -bottom, 1 + left];
  if (quarterTurns === 2) return [-across, 0, 0, -up, 1 + left, 1 + bottom];
  if (quarterTurns === 3) return [0, across, -up, 0, 1 + bottom, -left];
  return [across, 0, 0, up, -left, -bottom];
}

function operatorsOf({ node, doc }: PDFPage): Uint8Array {
  const contents = node.Contents();
  const streams = contents instanceof PDFArray ? contents.asArray() : [contents];
  const parts = streams.map((stream) =>
    decodePDFRawStream(doc.context.lookup(stream) as PDFRawStream).decode(),
  );
  return Buffer.concat(parts.flatMap((part) => [part, Buffer.from('\n')]));
}

// pdf-lib's own embedPage ignores rotation, and compresses each page again at great cost.
function embed({ context }: PDFDocument, page: PDFPage, copier: PDFObjectCopier): CarrierPage {
  const box = page.getCropBox();
  const shownTurns = (((page.getRotation().angle / 90) % 4) + 4) % 4;
  const shownWide = shownTurns % 2 === 0 ? box.width > box.height : box.height > box.width;
  // Label stock and our sheet are both upright, so a wide page is stood on its end.
  const quarterTurns = (shownTurns + (shownWide ? 3 : 0)) % 4;
  const resources = page.node.Resources();
  const form = context.stream(operatorsOf(page), {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [box.x, box.y, box.x + box.width, box.y + box.height],
    Matrix: ontoUnitSquare(box, quarterTurns),
    Resources: resources ? copier.copy(resources) : {},
  });
  return {
    form: context.register(form),
    width: Math.min(box.width, box.height),
    height: Math.max(box.width, box.height),
  };
}

export async function embedCarrierPages(document: PDFDocument, pdf: Uint8Array): Promise<CarrierPage[]> {
  const source = await PDFDocument.load(pdf, { parseSpeed: Infinity, updateMetadata: false });
  const copier = PDFObjectCopier.for(source.context, document.context);
  return source.getPages().map((page) => embed(document, page, copier));
}

/** Centred in the space, at true size unless that would not fit. */
export function placedIn(space: Box, page: Size): Box {
  const scale = Math.min(1, space.width / page.width, space.height / page.height);
  const [width, height] = [page.width * scale, page.height * scale];
  return { x: space.x + (space.width - width) / 2, y: space.y + (space.height - height) / 2, width, height };
}
