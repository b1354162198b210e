import type { Font } from 'fontkit';
import { StandardFonts, type PDFDocument, type PDFFont } from 'pdf-lib';
import { embedNoto, noto, type Weight } from './noto';

export interface Typeface {
  fonts: Record<Weight, PDFFont>;
  /** One line, in characters that the fonts have. */
  printable(text: string): string;
  /** Printable text as a PDF string. */
  encode(text: string, weight: Weight): string;
}

const BEYOND_WIN_ANSI = /[^\x20-\x7e\xa0-\xff€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]/u;
const PRINTED_AS_TYPED = /[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]/u;

/** By font name, then by UTF-16 code. */
const advances = new Map<string, number[]>();

/** Of printable text at size 1. */
export function widthIn(font: PDFFont, text: string): number {
  const known = advances.get(font.name) ?? [];
  advances.set(font.name, known);
  // Letter by letter, because pdf-lib measures a line with kerning that is not drawn.
  let width = 0;
  for (let at = 0; at < text.length; at++) {
    width += known[text.charCodeAt(at)] ??= font.widthOfTextAtSize(text.charAt(at), 1);
  }
  return width;
}

function oneLine(text: string): string {
  return text.replace(/\p{Default_Ignorable_Code_Point}/gu, '').replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ');
}

// Classes rather than closures: V8 would compile a fresh closure's code again after each full collection.
class Helvetica implements Typeface {
  constructor(readonly fonts: Typeface['fonts']) {}

  printable(text: string): string {
    return oneLine(text);
  }

  encode(text: string): string {
    const byteOf = (letter: string): number => this.fonts.regular.encodeText(letter).asBytes()[0] ?? 0;
    return `(${text.replace(/[()\\]|[^\x20-\x7e]/g, (letter) => `\\${byteOf(letter).toString(8).padStart(3, '0')}`)})`;
  }
}

class NotoSans implements Typeface {
  constructor(
    readonly fonts: Typeface['fonts'],
    private readonly glyphs: Font,
    private readonly transliterate: (letter: string) => string,
  ) {}

  printable(text: string): string {
    return oneLine(text.normalize()).replace(/[^\x20-\x7e]/gu, (letter) =>
      letter.length === 1 &&
      PRINTED_AS_TYPED.test(letter) &&
      this.glyphs.hasGlyphForCodePoint(letter.charCodeAt(0))
        ? letter
        : this.transliterate(letter),
    );
  }

  encode(text: string, weight: Weight): string {
    return this.fonts[weight].encodeText(text).toString();
  }
}

function helvetica(document: PDFDocument): Typeface {
  return new Helvetica({
    regular: document.embedStandardFont(StandardFonts.Helvetica),
    bold: document.embedStandardFont(StandardFonts.HelveticaBold),
  });
}

async function notoSans(document: PDFDocument): Promise<Typeface> {
  const [{ default: anyAscii }, glyphs] = await Promise.all([import('any-ascii'), noto('regular')]);
  const fonts = { regular: await embedNoto(document, 'regular'), bold: await embedNoto(document, 'bold') };
  return new NotoSans(fonts, glyphs, anyAscii);
}

/**
 * Helvetica, which costs nothing to embed, when it has every letter of `content`: the data whose strings
 * will be printed. Otherwise Noto Sans, with other scripts transliterated.
 */
export async function typefaceFor(document: PDFDocument, content: object): Promise<Typeface> {
  return BEYOND_WIN_ANSI.test(JSON.stringify(content)) ? notoSans(document) : helvetica(document);
}
