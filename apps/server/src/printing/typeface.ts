import { StandardFonts, type PDFDocument, type PDFFont } from '@cantoo/pdf-lib';
import { withoutEmoji } from '@luggage/core';
import { embedNoto, noto, type Weight } from './noto';

/** Text in characters that its font has. */
export interface Line {
  text: string;
  font: PDFFont;
  /** At size 1. */
  width: number;
}

export type Typeface = (text: string, weight: Weight) => Line;

/** Helvetica has the letters of Windows-1252. */
const BEYOND_HELVETICA = /[^\x20-\x7e\xa0-\xff€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]/u;
const PRINTED_AS_TYPED = /[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]/u;

/** By character code. Lines are measured letter by letter, because the library counts kerning that it does not draw. */
const HELVETICA_WIDTHS: Record<Weight, number[]> = { regular: [], bold: [] };

function helvetica(document: PDFDocument): Typeface {
  const fonts = {
    regular: document.embedStandardFont(StandardFonts.Helvetica),
    bold: document.embedStandardFont(StandardFonts.HelveticaBold),
  };
  return (text, weight) => {
    const font = fonts[weight];
    const widths = HELVETICA_WIDTHS[weight];
    let width = 0;
    for (const letter of text) width += widths[letter.charCodeAt(0)] ??= font.widthOfTextAtSize(letter, 1);
    return { text, font, width };
  };
}

async function notoSans(document: PDFDocument): Promise<Typeface> {
  const [{ default: anyAscii }, glyphs] = await Promise.all([import('any-ascii'), noto('regular')]);
  const fonts = { regular: await embedNoto(document, 'regular'), bold: await embedNoto(document, 'bold') };
  const printable = (letter: string): string =>
    letter.length === 1 && PRINTED_AS_TYPED.test(letter) && glyphs.hasGlyphForCodePoint(letter.charCodeAt(0))
      ? letter
      : anyAscii(letter);
  return (typed, weight) => {
    const text = typed.replace(/[^\x20-\x7e]/gu, printable);
    return { text, font: fonts[weight], width: fonts[weight].widthOfTextAtSize(text, 1) };
  };
}

/**
 * Sets a line in Helvetica, which costs nothing to embed. A line with a letter that Helvetica lacks is set in
 * Noto Sans, with other scripts transliterated. `content` is the data whose strings will be printed.
 */
export async function typefaceFor(document: PDFDocument, content: object): Promise<Typeface> {
  const usual = helvetica(document);
  const fallback = BEYOND_HELVETICA.test(JSON.stringify(content)) ? await notoSans(document) : usual;
  return (typed, weight) => {
    const text = withoutEmoji(typed);
    return (BEYOND_HELVETICA.test(text) ? fallback : usual)(text, weight);
  };
}
