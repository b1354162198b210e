import { formatDay, formatPhone } from '@luggage/core';
import type { CarrierIdentity, LabelRequest } from '../../../ports/carrier';
import { holdForLine, streetLines, townLine } from '../../../printing/address-lines';
import { LABEL_STOCK, type Canvas } from '../../../printing/canvas';
import { drawCode128, drawQrCode } from './barcodes';

export interface LabelFace {
  request: LabelRequest;
  /** At most 18 characters, digits after a short prefix: a longer barcode would crowd the edges. */
  trackingNumber: string;
  serviceName: string;
  carrier: CarrierIdentity;
}

const FRAME = { x: 7, y: 7, width: LABEL_STOCK.width - 14, height: LABEL_STOCK.height - 14 };
const COLUMN = { x: 14, width: LABEL_STOCK.width - 28 };
const CAPTION = { size: 6, weight: 'bold' } as const;

function band(canvas: Canvas, y: number, height: number): void {
  canvas.fill({ ...FRAME, y, height });
}

function drawSender(canvas: Canvas, { from, shipDate, parcel }: LabelRequest): void {
  const left = { x: COLUMN.x, width: 186 };
  canvas.text('FROM', { ...left, ...CAPTION, y: 18 });
  const lines = [from.name, ...streetLines(from), townLine(from), formatPhone(from)];
  canvas.lines(lines, { ...left, y: 27.5, size: 7.5 }, 8.8);

  const right = { x: 206, width: 68, align: 'right' } as const;
  canvas.text('SHIP DATE', { ...right, ...CAPTION, y: 18 });
  canvas.text(formatDay(shipDate), { ...right, y: 29, size: 10, weight: 'bold' });
  canvas.text('WEIGHT', { ...right, ...CAPTION, y: 42 });
  canvas.text(`${parcel.weightLb} LB`, { ...right, y: 57, size: 15, weight: 'bold' });
  const sides = [parcel.lengthIn, parcel.widthIn, parcel.heightIn].map(Math.ceil);
  canvas.text(`${sides.join(' × ')} in`, { ...right, y: 69, size: 7.5 });
}

function drawRecipient(canvas: Canvas, { to, holdFor }: LabelRequest): void {
  canvas.text('SHIP TO', { ...COLUMN, ...CAPTION, y: 90 });
  const contact = `${formatPhone(to)}  ·  ${to.kind.toUpperCase()}`;
  canvas.text(contact, { ...COLUMN, y: 90, size: 7.5, align: 'right' });
  canvas.text(to.name, { ...COLUMN, y: 108, size: 15, weight: 'bold' });
  const next = canvas.lines(streetLines(to), { ...COLUMN, y: 124, size: 13 }, 15.5);
  canvas.text(townLine(to), { ...COLUMN, y: next + 2, size: 15, weight: 'bold' });
  if (!holdFor) return;
  band(canvas, 181, 19);
  canvas.text(holdForLine(holdFor), { ...COLUMN, y: 194, size: 10.5, weight: 'bold', white: true });
}

function drawRouting(canvas: Canvas, { request, trackingNumber }: LabelFace): void {
  const { to, parcel, position, parcelCount, tripReference } = request;
  drawQrCode(canvas, trackingNumber, { x: 20.5, y: 213.5, width: 53, height: 53 });
  canvas.fill({ x: 86, y: 200, width: 1.4, height: 79 });
  const right = { x: 95, width: 179, weight: 'bold' } as const;
  canvas.text(`${to.state} ${to.zip.slice(0, 5)}`, { ...right, y: 234, size: 34 });
  canvas.text(`Bag ${position} of ${parcelCount}`, { ...right, width: 92, y: 256, size: 15 });
  canvas.text(`Trip ${tripReference}`, { x: 190, width: 84, y: 256, size: 9, align: 'right' });
  canvas.text(parcel.nickname ?? '', { ...right, y: 271, size: 10.5, weight: 'regular' });
}

export function drawFace(canvas: Canvas, face: LabelFace): void {
  const { request, trackingNumber, serviceName, carrier } = face;
  const centred = { ...COLUMN, weight: 'bold', align: 'center' } as const;
  canvas.outline(FRAME, 'solid');
  drawSender(canvas, request);
  band(canvas, 77.5, 1.4);
  drawRecipient(canvas, request);
  band(canvas, 199.3, 1.4);
  drawRouting(canvas, face);

  band(canvas, 279, 27);
  canvas.text(serviceName.toUpperCase(), { ...centred, y: 298.5, size: 17, white: true });
  drawCode128(canvas, trackingNumber, { ...FRAME, y: 315, height: 68 });
  canvas.text(trackingNumber, { ...centred, y: 398, size: 13 });

  band(canvas, 405, 1.4);
  const footer = [carrier.name, carrier.notice].filter(Boolean).join('  ·  ');
  canvas.text(footer.toUpperCase(), { ...centred, y: 418.5, size: 8 });
}
