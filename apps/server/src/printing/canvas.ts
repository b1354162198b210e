import { PDFName, type PDFDocument, type PDFEmbeddedPage, type PDFRef } from '@cantoo/pdf-lib';
import type { Weight } from './noto';
import type { Typeface } from './typeface';

export const INCH = 72;

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  x: number;
  y: number;
}

export const LETTER: Size = { width: 8.5 * INCH, height: 11 * INCH };
export const LABEL_STOCK: Size = { width: 4 * INCH, height: 6 * INCH };

export interface TextPlace {
  x: number;
  /** Of the baseline. */
  y: number;
  /** A longer line is condensed, then made smaller, and never cut. */
  width: number;
  size: number;
  weight?: Weight;
  align?: 'center' | 'right';
  white?: boolean;
}

const MOST_CONDENSED = 0.7;
const SHARE_OF_SLACK = { left: 0, center: 0.5, right: 1 };

function numbers(...values: number[]): string {
  return values.map((value) => Math.round(value * 100_000) / 100_000).join(' ');
}

/** Lists an object among a page's resources, and gives the name that operators know it by. */
function named(resources: Record<string, PDFRef>, ref: PDFRef): string {
  resources[`R${ref.objectNumber}`] = ref;
  return `/R${ref.objectNumber}`;
}

/**
 * One black-and-white page, in points from its top left.
 *
 * This is the only place that writes PDF operators by hand. The library's `drawText` and `drawRectangle` would
 * nearly double the CPU time of a booking, and its operator objects would add a sixth (docs/labels.md).
 */
export class Canvas {
  private readonly operators: string[] = [];
  private readonly fonts: Record<string, PDFRef> = {};
  private readonly forms: Record<string, PDFRef> = {};

  constructor(
    private readonly typeface: Typeface,
    private readonly size: Size,
  ) {}

  text(text: string, { x, y, width, size, weight = 'regular', align, white }: TextPlace): void {
    const line = this.typeface(text, weight);
    const natural = line.width * size;
    const fit = Math.min(1, width / natural);
    const height = size * Math.min(1, fit / MOST_CONDENSED);
    const left = x + (width - natural * fit) * SHARE_OF_SLACK[align ?? 'left'];
    const matrix = numbers((size * fit) / height, 0, 0, 1, left, this.size.height - y);
    const font = named(this.fonts, line.font.ref);
    const shown = `BT ${font} ${numbers(height)} Tf ${matrix} Tm <${line.codes}> Tj ET`;
    this.operators.push(white ? `1 g ${shown} 0 g` : shown);
  }

  /** Lines one under another, missing ones skipped. Gives the baseline that would come next. */
  lines(lines: readonly (string | null)[], place: TextPlace, leading: number): number {
    let { y } = place;
    for (const line of lines) {
      if (!line) continue;
      this.text(line, { ...place, y });
      y += leading;
    }
    return y;
  }

  /** Like `lines`, breaking the text between words. */
  paragraph(text: string, place: TextPlace, leading: number): number {
    const widthOf = (part: string): number =>
      this.typeface(part, place.weight ?? 'regular').width * place.size;
    const lines: string[] = [];
    const space = widthOf(' ');
    let used = Infinity;
    for (const word of text.split(/\s+/)) {
      const width = widthOf(word);
      used += space + width;
      if (used <= place.width) {
        lines.push(`${lines.pop()} ${word}`);
      } else {
        lines.push(word);
        used = width;
      }
    }
    return this.lines(lines, place, leading);
  }

  fill(...boxes: Box[]): void {
    this.operators.push(`${boxes.map((box) => this.path(box)).join(' ')} f`);
  }

  /** Fills runs of cells, each `[column, row, length]`, on a grid whose first cell is `cell`. */
  fillRuns(cell: Box, runs: readonly (readonly [number, number, number])[]): void {
    const grid = numbers(cell.width, 0, 0, -cell.height, cell.x, this.size.height - cell.y);
    const path = runs.map(([column, row, length]) => `${column} ${row} ${length} 1 re`).join(' ');
    this.operators.push(`q ${grid} cm ${path} f Q`);
  }

  outline(box: Box, style: 'solid' | 'dashed'): void {
    this.operators.push(`q ${style === 'dashed' ? '0.6 w [4 3] 0 d' : '1.4 w'} ${this.path(box)} S Q`);
  }

  /** Draws a page that was embedded onto the unit square. */
  form({ ref }: PDFEmbeddedPage, { x, y, width, height }: Box): void {
    const matrix = numbers(width, 0, 0, height, x, this.size.height - y - height);
    this.operators.push(`q ${matrix} cm ${named(this.forms, ref)} Do Q`);
  }

  addTo(document: PDFDocument): void {
    const { context } = document;
    const { node } = document.addPage([this.size.width, this.size.height]);
    node.set(PDFName.Resources, context.obj({ Font: this.fonts, XObject: this.forms }));
    // A few kilobytes: compressing them would cost more than drawing them.
    node.set(PDFName.Contents, context.register(context.stream(Buffer.from(this.operators.join('\n')))));
  }

  private path({ x, y, width, height }: Box): string {
    return `${numbers(x, this.size.height - y - height, width, height)} re`;
  }
}
