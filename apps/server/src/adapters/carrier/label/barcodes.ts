import JsBarcode from 'jsbarcode';
import { correction, generate } from 'lean-qr';
import { INCH, type Box, type Canvas } from '../../../printing/canvas';

/** One dot of the coarsest label printer. Modules are whole dots, so that every bar prints equally wide. */
const DOT = INCH / 203;
const BAR_MODULE = 4 * DOT;
/** Ink spreads, and a renderer blackens every dot that a bar touches, so bars are drawn a little thin. */
const BAR_INSET = 0.025;

function onDot(position: number): number {
  return Math.round(position / DOT) * DOT;
}

type Run = [column: number, row: number, length: number];

function darkRuns(cells: string, row: number): Run[] {
  return Array.from(cells.matchAll(/1+/g), (run) => [run.index, row, run[0].length]);
}

/** Centred in the box. */
export function drawCode128(canvas: Canvas, text: string, box: Box): void {
  const encoded: { encodings?: { data: string }[] } = {};
  JsBarcode(encoded, text, { format: 'CODE128' });
  const modules = encoded.encodings?.[0]?.data ?? '';
  const bars = darkRuns(modules, 0).map(([column, row, length]): Run => [
    column + BAR_INSET,
    row,
    length - 2 * BAR_INSET,
  ]);
  const x = onDot(box.x + (box.width - modules.length * BAR_MODULE) / 2);
  canvas.fillRuns({ ...box, x, width: BAR_MODULE }, bars);
}

/** As large as fits the box's width, from its top left. */
export function drawQrCode(canvas: Canvas, text: string, box: Box): void {
  const code = generate(text, { minCorrectionLevel: correction.M });
  const rows = code.toString({ on: '1', off: '0', pad: 0 }).split('\n');
  const module = Math.floor(box.width / code.size / DOT) * DOT;
  canvas.fillRuns(
    { x: onDot(box.x), y: onDot(box.y), width: module, height: module },
    rows.flatMap(darkRuns),
  );
}
