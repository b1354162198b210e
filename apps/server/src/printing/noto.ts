import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { Readable } from 'node:stream';
import type { Font } from 'fontkit';
import type { PDFDocument, PDFFont } from 'pdf-lib';

const FILES = { regular: '400Regular/NotoSans_400Regular.ttf', bold: '700Bold/NotoSans_700Bold.ttf' };

export type Weight = keyof typeof FILES;

const parsed: Partial<Record<Weight, Promise<Font>>> = {};

async function parse(weight: Weight): Promise<Font> {
  const { create } = await import('fontkit');
  const path = createRequire(import.meta.url).resolve(`@expo-google-fonts/noto-sans/${FILES[weight]}`);
  return create(await readFile(path)) as Font;
}

/** Noto Sans, read on first use and parsed once. */
export function noto(weight: Weight): Promise<Font> {
  return (parsed[weight] ??= parse(weight));
}

/** Embeds the glyphs in use. pdf-lib's own fork of fontkit loses glyphs, so it is handed the current one. */
export async function embedNoto(document: PDFDocument, weight: Weight): Promise<PDFFont> {
  const font = await noto(weight);
  const forPdfLib: unknown = Object.create(font, {
    // Latin, Greek and Cyrillic need no shaping, which is most of the cost of laying out a line.
    layout: { value: (text: string) => ({ glyphs: font.glyphsForString(text) }) },
    createSubset: {
      value: () => {
        const subset = font.createSubset();
        return Object.assign(subset, { encodeStream: () => Readable.from([subset.encode()]) });
      },
    },
  });
  document.registerFontkit({ create: () => forPdfLib as never });
  return document.embedFont(new Uint8Array(), { subset: true });
}
