import { formatPhone, type PostalAddress } from '@luggage/core';
import { holdForLine, streetLines, townLine } from '../../printing/address-lines';
import { INCH, type Box, type Canvas } from '../../printing/canvas';
import { RETURN_MARK, type PrintableBag, type PrintableTrip } from './printable';

/** Room for a 4 × 6 label, and for the slightly larger stock that some carriers use. */
export const LABEL_SPACE: Box = { x: 30, y: 36, width: 4.25 * INCH, height: 6.5 * INCH };

const GUIDE = { x: 360, width: 216 };
const SLIP: Box = { x: 36, y: 540, width: 540, height: 216 };

const STEPS = [
  ['Print at actual size', 'Choose 100%, not “Fit to page”. Plain paper and black ink are fine.'],
  ['Cut along the dashed lines', 'There are two pieces: the label, and the slip below.'],
  ['Put the slip inside the bag', 'It finds you if the label ever comes off.'],
  ['Take off old tags', 'Airline and shipping barcodes can send a bag the wrong way.'],
  [
    'Attach the label',
    'On a box, tape it flat on top. On a case, put it in a label pouch or a clear sleeve tied to the handle. Keep tape and folds off the barcodes.',
  ],
] as const;

const RETURN_STEPS = [
  STEPS[0],
  ['Keep this sheet for the way back', 'Pack it whole. Do the rest only when the bag is ready to come back.'],
  ...STEPS.slice(1),
] as const;

export function drawReturnMark(canvas: Canvas, band: Box): void {
  const size = band.height * 0.68;
  canvas.fill(band);
  canvas.text(RETURN_MARK, {
    ...band,
    y: band.y + band.height * 0.73,
    size,
    weight: 'bold',
    align: 'center',
    white: true,
  });
}

export function drawCutLine(canvas: Canvas, { x, y, width, height }: Box): void {
  canvas.outline({ x: x - 3, y: y - 3, width: width + 6, height: height + 6 }, 'dashed');
}

function drawGuide(canvas: Canvas, trip: PrintableTrip, bag: PrintableBag): void {
  const title = `Bag ${bag.position} of ${trip.bagCount}`;
  canvas.text(title, { ...GUIDE, y: 72, size: 28, weight: 'bold' });
  let y = canvas.lines([bag.nickname], { ...GUIDE, y: 94, size: 15 }, 18);
  canvas.text(`Trip ${trip.reference}`, { ...GUIDE, y, size: 10.5 });
  canvas.fill({ ...GUIDE, y: y + 14, height: 1.4 });
  y += 40;
  const indented = { x: GUIDE.x + 24, width: GUIDE.width - 24 };
  for (const [at, [step, detail]] of (trip.isReturn ? RETURN_STEPS : STEPS).entries()) {
    canvas.fill({ x: GUIDE.x, y: y - 12, width: 16, height: 16 });
    const number = { x: GUIDE.x, width: 16, y, size: 11 };
    canvas.text(`${at + 1}`, { ...number, weight: 'bold', align: 'center', white: true });
    canvas.text(step, { ...indented, y, size: 12, weight: 'bold' });
    y = canvas.paragraph(detail, { ...indented, y: y + 15, size: 10 }, 13) + 15;
  }
  canvas.paragraph(trip.carrierNotice ?? '', { ...GUIDE, y: y + 4, size: 10, weight: 'bold' }, 13);
}

function drawAddress(canvas: Canvas, caption: string, address: PostalAddress, x: number): void {
  const column = { x, width: 244 };
  canvas.text(caption, { ...column, y: SLIP.y + 62, size: 7.5, weight: 'bold' });
  canvas.text(address.name, { ...column, y: SLIP.y + 80, size: 14, weight: 'bold' });
  const lines = [...streetLines(address), townLine(address), formatPhone(address)];
  canvas.lines(lines, { ...column, y: SLIP.y + 97, size: 12 }, 15.5);
}

/** It has no barcode, so that a scanner never takes it for a second label. */
function drawSlip(canvas: Canvas, trip: PrintableTrip, bag: PrintableBag): void {
  const row = { x: SLIP.x + 16, width: SLIP.width - 32 };
  canvas.outline(SLIP, 'dashed');
  canvas.text('Put this slip inside the bag', { ...row, y: SLIP.y + 29, size: 16, weight: 'bold' });
  canvas.text('Not a shipping label', { ...row, y: SLIP.y + 29, size: 10, align: 'right' });
  canvas.fill({ ...row, y: SLIP.y + 41, height: 1.4 });
  drawAddress(canvas, 'IF FOUND, SEND TO', trip.to, row.x);
  drawAddress(canvas, 'SENT BY', trip.from, row.x + 264);
  canvas.fill({ ...row, y: SLIP.y + 171, height: 0.6 });
  const facts = [
    `Tracking ${bag.trackingNumber}`,
    `Trip ${trip.reference}`,
    `Bag ${bag.position} of ${trip.bagCount}`,
  ];
  const footer = [trip.holdFor && holdForLine(trip.holdFor), facts.join('   ·   ')];
  canvas.lines(footer, { ...row, y: SLIP.y + (trip.holdFor ? 188 : 196), size: 11 }, 16);
}

/** Everything on a bag's page but the label. */
export function drawLetterPage(canvas: Canvas, trip: PrintableTrip, bag: PrintableBag): void {
  if (trip.isReturn) drawReturnMark(canvas, { ...SLIP, y: 21, height: 23 });
  drawGuide(canvas, trip, bag);
  drawSlip(canvas, trip, bag);
}
