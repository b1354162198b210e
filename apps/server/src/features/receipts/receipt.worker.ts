import { formatCents, sum } from '@luggage/core';
import { Canvas, LETTER } from '../../printing/canvas';
import { makePdf } from '../../printing/document';
import { typefaceFor, type Typeface } from '../../printing/typeface';
import type { PrintableReceipt, ReceiptTable } from './printable';

const ROW = { x: 54, width: LETTER.width - 108 };
const LEFT = { x: ROW.x, width: 240 };
const RIGHT = { x: ROW.x + 264, width: 240 };
const LABEL = { x: ROW.x, width: 400 };
const [TOP, BOTTOM] = [72, LETTER.height - 66];
const TOTAL_HEIGHT = 14;

/** Pages that fill from the top. `y` is the next baseline. */
class Pages {
  readonly all: Canvas[] = [];
  canvas: Canvas;
  y = TOP;

  constructor(private readonly typeface: Typeface) {
    this.canvas = this.start();
  }

  /** Turns the page unless this much still fits. */
  makeRoom(height: number): Canvas {
    if (this.y + height > BOTTOM) this.canvas = this.start();
    return this.canvas;
  }

  private start(): Canvas {
    const canvas = new Canvas(this.typeface, LETTER);
    this.all.push(canvas);
    this.y = TOP;
    return canvas;
  }
}

function drawHead(
  pages: Pages,
  { subject, seller: [name = '', ...rest], facts, notice }: PrintableReceipt,
): void {
  const { canvas } = pages;
  canvas.text('Receipt', { ...LEFT, y: TOP + 6, size: 28, weight: 'bold' });
  canvas.text(subject, { ...LEFT, y: TOP + 26, size: 12 });
  canvas.text(name, { ...RIGHT, y: TOP - 4, size: 13, weight: 'bold' });
  let y = Math.max(TOP + 40, canvas.lines(rest, { ...RIGHT, y: TOP + 12, size: 10 }, 14));
  canvas.fill({ ...ROW, y, height: 1.4 });
  y += 24;
  if (notice) y = canvas.paragraph(notice, { ...ROW, y, size: 10.5, weight: 'bold' }, 14) + 12;
  let bottom = y;
  for (const [at, [caption, lines]] of facts.entries()) {
    const column = at % 2 === 0 ? LEFT : RIGHT;
    if (column === LEFT) y = bottom;
    canvas.text(caption.toUpperCase(), { ...column, y, size: 7.5, weight: 'bold' });
    bottom = Math.max(bottom, canvas.lines(lines, { ...column, y: y + 14, size: 10.5 }, 14) + 10);
  }
  pages.y = bottom + 14;
}

function drawTable(pages: Pages, { heading, lines, totalLabel }: ReceiptTable): void {
  pages.makeRoom(90).text(heading, { ...ROW, y: pages.y, size: 13, weight: 'bold' });
  pages.y += 21;
  for (const [at, { label, cents, details = [] }] of lines.entries()) {
    // The last line takes the total with it, so that no page starts with a total alone.
    const canvas = pages.makeRoom(18 + 12 * details.length + (at === lines.length - 1 ? TOTAL_HEIGHT : 0));
    canvas.text(label, { ...LABEL, y: pages.y, size: 10.5 });
    canvas.text(formatCents(cents), { ...ROW, y: pages.y, size: 10.5, align: 'right' });
    pages.y = canvas.lines(details, { ...ROW, y: pages.y + 12, size: 8.5 }, 12) + 6;
  }
  pages.canvas.fill({ ...ROW, y: pages.y - 8, height: 0.6 });
  const total = { ...ROW, y: pages.y + 10, size: 13, weight: 'bold' } as const;
  pages.canvas.text(totalLabel, total);
  pages.canvas.text(formatCents(sum(lines.map(({ cents }) => cents))), { ...total, align: 'right' });
  pages.y += TOTAL_HEIGHT + 36;
}

export default function draw(receipt: PrintableReceipt): Promise<Uint8Array> {
  return makePdf(`Receipt: ${receipt.subject}`, async (document) => {
    const pages = new Pages(await typefaceFor(document, receipt));
    drawHead(pages, receipt);
    for (const table of receipt.tables) drawTable(pages, table);
    if (receipt.closing) pages.canvas.text(receipt.closing, { ...ROW, y: pages.y - 20, size: 10.5 });
    for (const [at, canvas] of pages.all.entries()) {
      const foot = { ...ROW, y: LETTER.height - 40, size: 8.5 };
      canvas.text(`${receipt.subject}  ·  Amounts are in US dollars`, foot);
      canvas.text(`Page ${at + 1} of ${pages.all.length}`, { ...foot, align: 'right' });
      canvas.addTo(document);
    }
  });
}
