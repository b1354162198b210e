import { PDFDocument, PrintScaling } from '@cantoo/pdf-lib';

/** A PDF that asks to be printed at its true size. */
export async function makePdf(
  title: string,
  draw: (document: PDFDocument) => Promise<void>,
): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(title);
  document.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  await draw(document);
  return document.save({ useObjectStreams: false, objectsPerTick: Infinity, updateFieldAppearances: false });
}
