import bwip from 'bwip-js/node';
import { sum } from '@luggage/core';
import { INCH, type Box, type Canvas } from '../../../printing/canvas';

/** One dot of the coarsest label printer. Modules are whole dots, so that every bar prints equally wide. */
const DOT = INCH / 203;
const BAR_MODULE = 4 * DOT;
/** Ink spreads, and a renderer blackens every dot that a bar touches, so bars are drawn a little thin. */
const BAR_INSET = 0.025;

function onDot(position: number): number {
  return Math.round(position / DOT) * DOT;
}

/** Centred in the box. */
export function drawCode128(canvas: Canvas, text: string, box: Box): void {
  const [{ sbs: widths }] = bwip.raw('code128', text, {}) as unknown as [{ sbs: number[] }];
  const bars: [number, number, number][] = [];
  let column = 0;
  for (const [at, width] of widths.entries()) {
    if (at % 2 === 0) bars.push([column + BAR_INSET, 0, width - 2 * BAR_INSET]);
    column += width;
  }
  const x = onDot(box.x + (box.width - sum(widths) * BAR_MODULE) / 2);
  canvas.fillRuns({ ...box, x, width: BAR_MODULE }, bars);
}

/** As large as fits the box's width, from its top left. */
export function drawDataMatrix(canvas: Canvas, text: string, box: Box): void {
  const [{ pixs: dark, pixx: side }] = bwip.raw('datamatrix', text, {}) as unknown as [
    { pixs: number[]; pixx: number },
  ];
  const runs: [number, number, number][] = [];
  for (let row = 0; row < side; row++) {
    const cells = dark.slice(row * side, (row + 1) * side).join('');
    for (const run of cells.matchAll(/1+/g)) runs.push([run.index, row, run[0].length]);
  }
  const module = Math.floor(box.width / side / DOT) * DOT;
  canvas.fillRuns({ x: onDot(box.x), y: onDot(box.y), width: module, height: module }, runs);
}
