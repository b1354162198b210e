import { Canvas, LABEL_STOCK } from '../../../printing/canvas';
import { makePdf } from '../../../printing/document';
import { typefaceFor } from '../../../printing/typeface';
import { drawFace, type LabelFace } from './face';

export default function draw(face: LabelFace): Promise<Uint8Array> {
  return makePdf(`Label ${face.trackingNumber}`, async (document) => {
    const canvas = new Canvas(await typefaceFor(document, face), LABEL_STOCK);
    drawFace(canvas, face);
    canvas.addTo(document);
  });
}
