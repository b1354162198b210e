import { StandardFonts, type PDFDocument, type PDFFont } from '@cantoo/pdf-lib';
import { withoutEmoji } from '@luggage/core';
import { embedNoto, noto, type Weight } from './noto';

/** Text in characters that its font has. */
export interface Line {
  text: string;
  font: PDFFont;
  /** At size 1. */
  width: number;
  /** The font's codes for it, in hexadecimal. */
  codes: string;
}

export type Typeface = (text: string, weight: Weight) => Line;

/** Helvetica has the letters of Windows-1252. */
const BEYOND_HELVETICA = /[^\x20-\x7e\xa0-\xff€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]/u;
const PRINTED_AS_TYPED = /[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]/u;

/** By character code. Lines are measured letter by letter, because the library counts kerning that it does not draw. */
const HELVETICA_LETTERS: Record<Weight, Pick<Line, 'width' | 'codes'>[]> = { regular: [], bold: [] };

function setIn(font: PDFFont, text: string): Pick<Line, 'width' | 'codes'> {
  return { width: font.widthOfTextAtSize(text, 1), codes: font.encodeText(text).asString() };
}

function helvetica(document: PDFDocument): Typeface {
  const fonts = {
    regular: document.embedStandardFont(StandardFonts.Helvetica),
    bold: document.embedStandardFont(StandardFonts.HelveticaBold),
  };
  return (text, weight) => {
    const font = fonts[weight];
    const line = { text, font, width: 0, codes: '' };
    for (const letter of text) {
      const { width, codes } = (HELVETICA_LETTERS[weight][letter.charCodeAt(0)] ??= setIn(font, letter));
      line.width += width;
      line.codes += codes;
    }
    return line;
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
    return { text, font: fonts[weight], ...setIn(fonts[weight], text) };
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
