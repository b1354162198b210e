import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';
import { typefaceFor } from '../../src/printing/typeface';

test('emoji are left out of a line, and a space keeps the width that paragraphs are wrapped by', async () => {
  const name = 'Dana 💸 Whitlock';
  const typeface = await typefaceFor(await PDFDocument.create(), [name]);
  expect(typeface(name, 'regular').text).toBe('Dana Whitlock');
  expect(typeface(' ', 'regular').width).toBeCloseTo(0.278);
});
