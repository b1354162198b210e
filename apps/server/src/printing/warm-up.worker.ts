import { makePdf } from './document';
import { typefaceFor } from './typeface';

/** Loading the PDF library and the font metrics takes far longer than drawing a label. */
export default function warmUp(): Promise<Uint8Array> {
  return makePdf('', async (document) => void (await typefaceFor(document, {})));
}
