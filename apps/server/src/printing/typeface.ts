import { StandardFonts, type PDFDocument, type PDFFont } from 'pdf-lib';
import { embedNoto, noto, type Weight } from './noto';

export interface Typeface {
  fonts: Record<Weight, PDFFont>;
  /** One line, in characters that the fonts have. */
  printable(text: string): string;
  /** Of printable text at size 1. */
  widthOf(text: string, weight: Weight): number;
}

const BEYOND_WIN_ANSI = /[^\x20-\x7e\xa0-\xff€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]/u;
const PRINTED_AS_TYPED = /[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]/u;

const advances = new Map<string, Map<string, number>>();

function widthIn(font: PDFFont, text: string): number {
  const known = advances.get(font.name) ?? new Map<string, number>();
  advances.set(font.name, known);
  // Letter by letter, because pdf-lib measures a line with kerning that is not drawn.
  let width = 0;
  for (const letter of text) {
    const advance = known.get(letter) ?? font.widthOfTextAtSize(letter, 1);
    known.set(letter, advance);
    width += advance;
  }
  return width;
}

function typefaceOf(fonts: Typeface['fonts'], printable: Typeface['printable']): Typeface {
  return { fonts, printable, widthOf: (text, weight) => widthIn(fonts[weight], text) };
}

function oneLine(text: string): string {
  return text.replace(/\p{Default_Ignorable_Code_Point}/gu, '').replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ');
}

/**
 * Helvetica, which costs nothing to embed, when it has every letter of `content`: the data whose strings
 * will be printed. Otherwise Noto Sans, with other scripts transliterated.
 */
export async function typefaceFor(document: PDFDocument, content: object): Promise<Typeface> {
  if (!BEYOND_WIN_ANSI.test(JSON.stringify(content))) {
    const regular = document.embedStandardFont(StandardFonts.Helvetica);
    const bold = document.embedStandardFont(StandardFonts.HelveticaBold);
    return typefaceOf({ regular, bold }, oneLine);
  }
  const [{ default: anyAscii }, font] = await Promise.all([import('any-ascii'), noto('regular')]);
  const spell = (letter: string): string =>
    PRINTED_AS_TYPED.test(letter) && font.hasGlyphForCodePoint(letter.codePointAt(0) ?? 0)
      ? letter
      : anyAscii(letter);
  return typefaceOf(
    { regular: await embedNoto(document, 'regular'), bold: await embedNoto(document, 'bold') },
    (text) => oneLine(text.normalize()).replace(/[^\x20-\x7e]/gu, spell),
  );
}
