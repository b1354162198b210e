import { LIMITS } from '@luggage/core';
import { boxes } from '../apps/server/test/support/travellers';
import { expect, test } from './support/fixtures';

test('scrolling to the end of Home loads the older trips', async ({ page, traveller }) => {
  const oldest = await traveller.book({ parcels: boxes(1) });
  for (let booked = 0; booked < LIMITS.pageSize; booked++) await traveller.book({ parcels: boxes(1) });
  await page.reload();
  await page
    .getByTestId(/^trip-[\da-f]{8}/)
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(page.getByTestId(`trip-${oldest.id}`)).toBeInViewport({ timeout: 250 });
  }).toPass({ timeout: 30_000, intervals: [50] });
});
