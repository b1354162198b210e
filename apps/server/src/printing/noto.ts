import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import type { Font } from 'fontkit';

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

/** Embeds the glyphs in use. Given the file's bytes, the library would parse them again: 60 ms a font. */
export async function embedNoto(document: PDFDocument, weight: Weight): Promise<PDFFont> {
  const font = await noto(weight);
  document.registerFontkit({ create: () => font });
  return document.embedFont(new Uint8Array(), { subset: true, features: { liga: false } });
}
