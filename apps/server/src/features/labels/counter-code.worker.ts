import bwip from 'bwip-js/node';

/** A QR code, the kind that counters read off a screen, with its quiet zone. */
export default function counterCode(trackingNumber: string): Promise<Uint8Array> {
  return bwip.toBuffer({
    bcid: 'qrcode',
    text: trackingNumber,
    scale: 12,
    padding: 8,
    backgroundcolor: 'FFFFFF',
  });
}
