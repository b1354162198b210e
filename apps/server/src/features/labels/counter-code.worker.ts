import { correction, generate } from 'lean-qr';
import { toPngBuffer } from 'lean-qr/extras/node_export';

/** A QR code, the kind that counters read off a screen, with its quiet zone. */
export default function counterCode(trackingNumber: string): Promise<Uint8Array> {
  const code = generate(trackingNumber, { minCorrectionLevel: correction.M });
  return Promise.resolve(toPngBuffer(code, { on: [0, 0, 0], off: [255, 255, 255], scale: 24 }));
}
