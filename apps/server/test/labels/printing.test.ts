import fc from 'fast-check';
import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import { PNG } from 'pngjs';
import { describe, expect, test } from 'vitest';
import { drawLabel } from '../../src/adapters/carrier/label';
import { composeSheets, renderPicture } from '../../src/features/labels/printer';
import { barcodesIn, textIn } from './barcodes';
import { faceOf, home, hotel, jobOf } from './samples';

const face = faceOf();
const { trackingNumber } = face;
const bothCodes = (text) => [
  { format: 'QRCode', text },
  { format: 'Code128', text },
];
const sizesOf = async (pdf) => (await PDFDocument.load(pdf)).getPages().map((page) => page.getSize());

/** The text of the label, and of the sheet round a blank label. */
async function printed(changes) {
  const changed = faceOf(changes);
  const blank = await PDFDocument.create();
  blank.addPage([288, 432]).drawText('blank');
  const [label] = await textIn(await drawLabel(changed));
  const [sheet] = await textIn(await composeSheets(jobOf(changed, await blank.save())));
  return { label, sheet };
}

describe('the label', () => {
  test('is 4 × 6 in and says all that a driver needs', async () => {
    const pdf = await drawLabel(face);
    expect(await sizesOf(pdf)).toEqual([{ width: 288, height: 432 }]);
    const [text] = await textIn(pdf);
    for (const words of [
      '48 Beacon Street',
      'Harbor Light Hotel',
      'Miami, FL 33132',
      'Hold for Maya Alvarez, arriving Sat, Mar 13',
      '2-DAY EXPRESS',
      'Wed, Mar 10',
      '38.5 LB',
      'Bag 2 of 3',
      'Golf clubs',
      'K7M-2QXD',
      trackingNumber,
      'SAMPLE, NOT VALID FOR SHIPPING',
    ]) {
      expect(text).toContain(words);
    }
  });

  test('scans at 203 dpi whatever its number', async () => {
    const numbers = fc.sample(fc.stringMatching(/^[A-Z]{2,3}\d{10,15}$/), { seed: 5, numRuns: 15 });
    for (const number of numbers) {
      expect(await barcodesIn(await drawLabel(faceOf({}, number)), 203)).toMatchObject([bothCodes(number)]);
    }
  });
});

describe('names', () => {
  test.each([
    ['Zoë O’Neill-Nguyễn', 'Zoë O’Neill-Nguyễn'],
    ['Zoë O’Neill-Nguyễn'.normalize('NFD'), 'Zoë O’Neill-Nguyễn'],
    ['François Œuvré-Šimek', 'François Œuvré-Šimek'],
    ['Ελένη Παπαδοπούλου', 'Ελένη Παπαδοπούλου'],
    ['Дмитрий Йовович', 'Дмитрий Йовович'],
    ['林 美咲', 'Lin MeiXiao'],
    ['김민준', 'GimMinJun'],
    ['<b>Al</b> "Ace" O\'Hara', '<b>Al</b> "Ace" O\'Hara'],
    ['Al) Tj (x\\', 'Al) Tj (x\\'],
    ['Two\r\nLines', 'Two Lines'],
  ])('%j prints as %j on the label and the slip', async (name, expected) => {
    const { label, sheet } = await printed({ to: { ...hotel, name } });
    expect(label).toContain(expected);
    expect(sheet).toContain(expected);
  });

  test('no text fails a label or comes out as a missing letter', async () => {
    const names = fc.sample(fc.string({ unit: 'binary', maxLength: 35 }), { seed: 5, numRuns: 25 });
    const everyLatin1 = String.fromCharCode(...Array(256).keys());
    for (const name of [...names, everyLatin1, everyLatin1.slice(160), '\ud83e', '\u202eabc', '🧳']) {
      const [text] = await textIn(await drawLabel(faceOf({ to: { ...hotel, name } })));
      expect(text).toContain('Harbor Light Hotel');
      expect(text).not.toMatch(/[\0\ufffd\uffff]/);
    }
  });

  test.each(['W', 'Ж'])('35 of %s in every line fit whole inside the frame', async (letter) => {
    const line = letter.repeat(35);
    const address = {
      ...home,
      name: line,
      company: line,
      line1: line,
      line2: line,
      city: line,
      zip: '02108-1234',
    };
    const changes = { from: address, to: address, holdFor: { guestName: line, arrivalDate: '2027-03-13' } };
    const { label, sheet } = await printed(changes);
    for (const text of [label, sheet]) {
      expect(text.split(line)).toHaveLength(12);
      expect(text.split(', MA 02108-1234')).toHaveLength(3);
    }

    const pdf = await drawLabel(faceOf(changes));
    expect(await barcodesIn(pdf, 203)).toMatchObject([bothCodes(trackingNumber)]);
    // A line that ran over would cross the gap before the frame's right side.
    const { data, width } = PNG.sync.read(Buffer.from(await renderPicture(pdf)));
    const dots = (points) => Math.round((points * width) / 288);
    const gap = Array.from(
      { length: dots(90) },
      (_, row) => data[((dots(84) + row) * width + dots(276)) * 4],
    );
    expect(Math.min(...gap)).toBe(255);
  });
});

describe('the printable file', () => {
  /** Our label as another carrier might send it: on a page of its own size, offset, and stored turned. */
  async function reissued({ size = [288, 432], turn = 0, origin = 0 }) {
    const document = await PDFDocument.create();
    const [label] = await document.embedPdf(await drawLabel(face));
    const [width, height] = turn % 180 ? size.toReversed() : size;
    const page = document.addPage();
    page.setMediaBox(origin, origin, width, height);
    const [x, y] = { 0: [0, 0], 90: [width, 0], 180: [width, height], 270: [0, height] }[turn];
    page.drawPage(label, { x: origin + x, y: origin + y, rotate: degrees(turn) });
    page.setRotation(degrees(turn));
    return document.save();
  }

  const barWidth = ([, { position }]) => position.topRight.x - position.topLeft.x;

  test.each([{}, { turn: 90 }, { turn: 180, origin: 50 }, { turn: 270, origin: -20 }])(
    'shows the carrier’s page %j upright and at true size',
    async (page) => {
      const [original] = await barcodesIn(await drawLabel(face), 203);
      const pdf = await reissued(page);
      for (const paper of ['letter', '4x6']) {
        const pages = await barcodesIn(await composeSheets(jobOf(face, pdf, paper)), 203);
        expect(pages).toMatchObject([bothCodes(trackingNumber)]);
        expect(Math.abs(barWidth(pages[0]) - barWidth(original))).toBeLessThan(3);
      }
    },
  );

  test('stands a wide page on its end', async () => {
    const wide = await PDFDocument.load(await drawLabel(face));
    wide.getPage(0).setRotation(degrees(90));
    const pdf = await composeSheets(jobOf(face, await wide.save(), '4x6'));
    expect(await sizesOf(pdf)).toEqual([{ width: 288, height: 432 }]);
    expect(await barcodesIn(pdf, 203)).toMatchObject([bothCodes(trackingNumber)]);
  });

  test('gives a Letter-sized label a sheet of its own, before the slip', async () => {
    const pdf = await composeSheets(jobOf(face, await reissued({ size: [612, 792] })));
    expect(await barcodesIn(pdf, 300)).toMatchObject([bothCodes(trackingNumber), []]);
    expect((await textIn(pdf))[1]).toContain('Put this slip inside the bag');
  });

  test('leaves a quarter inch clear on every side of a Letter page', async () => {
    const pdf = await composeSheets(jobOf(face, await drawLabel(face)));
    expect(await sizesOf(pdf)).toEqual([{ width: 612, height: 792 }]);
    const { data, width, height } = PNG.sync.read(Buffer.from(await renderPicture(pdf)));
    let nearest = Infinity;
    for (let at = 0; at < width * height; at++) {
      const [x, y] = [at % width, Math.floor(at / width)];
      if (data[at * 4] < 255) nearest = Math.min(nearest, x, y, width - x, height - y);
    }
    expect(nearest / (width / 8.5)).toBeGreaterThan(0.25);
    expect(nearest).toBeLessThan(width);
  });
});
