import { makePdf } from '../../printing/document';
import { typefaceFor } from '../../printing/typeface';

/** The text as a label's own typeface sets it, in UTF-8. */
export default async function spell(text: string): Promise<Uint8Array> {
  let printed = '';
  await makePdf('', async (document) => {
    printed = (await typefaceFor(document, [text]))(text, 'bold').text;
  });
  return new TextEncoder().encode(printed);
}
