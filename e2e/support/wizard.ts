import { expect, type Page } from '@playwright/test';

/** A 40 lb box of 20 × 16 × 12 in, as it is typed. */
export const TYPED_BOX = { lengthIn: '20', widthIn: '16', heightIn: '12', weightLb: '40' };

const STEPS = ['FromTo', 'Bags', 'Collection', 'Rates', 'Review'];

export const centsIn = (text: string) => Number(text.replace(/[^\d]/g, '')) * (text.startsWith('−') ? -1 : 1);

/** Gives the function that reads how many taps there have been since. */
export async function countTaps(page: Page) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  return () => page.evaluate(() => window.taps);
}

/** Drives the booking wizard as a traveller would. */
export function wizardOn(page: Page) {
  const get = (testId: string) => page.getByTestId(testId);
  const tap = (testId: string) => get(testId).click();
  const at = (step: string) => expect(get(`step-${step}`)).toBeVisible();

  async function open() {
    await page.getByRole('button', { name: /Ship luggage/ }).click();
    await at('FromTo');
  }

  /** Taps Continue on a step and waits for the next one to be ready. */
  async function leave(step: string) {
    await tap(`continue-${step}`);
    await at(STEPS[STEPS.indexOf(step) + 1]);
    if (step === 'Collection') await expect(get('rate-ground')).toBeVisible();
  }

  /** In the open calendar, turning to a later month if need be. */
  async function pickDay(date: string) {
    await expect(get('calendar-next')).toBeVisible();
    while (!(await get(`calendar-${date}`).isVisible())) await tap('calendar-next');
    await tap(`calendar-${date}`);
  }

  async function pickDate(field: string, date: string) {
    await tap(field);
    await pickDay(date);
  }

  /** Types into the open bag. */
  async function fillBag(typed: Record<string, string>) {
    for (const [field, text] of Object.entries(typed)) await get(`bag-${field}`).fill(text);
  }

  /** `tile` is a preset's id, `custom` or `owned-<n>`. */
  async function addBag(tile = 'custom', typed: Record<string, string> = TYPED_BOX) {
    if (await get('add-bag').isVisible()) await tap('add-bag');
    await tap(`add-${tile}`);
    await fillBag(typed);
  }

  /** From Home, with the default address as From. */
  async function toBags({ toAddressId }: { toAddressId: string }) {
    await open();
    await tap(`to-${toAddressId}`);
    await leave('FromTo');
  }

  /** From Home, with equal boxes and the first pickup day. */
  async function toRates(traveller: { toAddressId: string }, bags = 1) {
    await toBags(traveller);
    await addBag();
    for (let count = 1; count < bags; count++) await tap('bag-duplicate');
    await leave('Bags');
    await leave('Collection');
  }

  async function toReview(traveller: { toAddressId: string }, bags = 1) {
    await toRates(traveller, bags);
    await leave('Rates');
  }

  async function applyPromo(code: string) {
    await get('promo').fill(code);
    await tap('promo-apply');
  }

  /** Review's total in cents, having checked that the lines above it add up to it. */
  async function total() {
    await expect(get('continue-Review')).toContainText(/(Pay|Schedule ·) \$/);
    const lines = await page.getByTestId(/^line-/).allInnerTexts();
    const cents = centsIn(await get('review-total').innerText());
    expect(lines.map(centsIn).reduce((sum, line) => sum + line)).toBe(cents);
    return cents;
  }

  async function pay() {
    await get('accept-terms').check();
    await tap('continue-Review');
  }

  /** Waits for Trip detail, and gives its trip's id and tracking numbers. */
  async function booked() {
    await expect(get('step-Review')).toHaveCount(0);
    const screen = get('trip-screen').filter({ visible: true });
    await expect(screen.getByTestId('booked')).toBeVisible();
    await expect(screen.getByTestId('parcel-1')).toBeVisible();
    const [tripId] = /[\da-f-]{36}/.exec(page.url());
    return { tripId, numbers: await screen.getByTestId('tracking-number').allInnerTexts() };
  }

  return {
    get,
    tap,
    at,
    open,
    leave,
    pickDay,
    pickDate,
    fillBag,
    addBag,
    toBags,
    toRates,
    toReview,
    applyPromo,
    total,
    pay,
    booked,
  };
}
