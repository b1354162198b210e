import { expect, test } from '@jest/globals';
import { isIos, launchAs, textOf } from './support/app';
import { device, filesIn, readFile } from './support/device';
import { server } from './support/network';
import { addBox, openWizard } from './support/wizard';

const PDF = '%PDF';
const PNG = '\x89PNG';
const kindOf = (uri) => readFile(uri).toString('latin1', 0, 4);

/** Both native pickers answer with an instant, on the day and in the zone that they were given. */
async function pickTime(app, field, time) {
  const on = (shown) => Date.parse(`${new Date(shown).toISOString().slice(0, 10)}T${time}Z`);
  device.androidTimeDialog.mockImplementation(async ({ value, timeZoneName }) => {
    expect(timeZoneName).toBe('UTC');
    return { action: 'timeSetAction', timestamp: on(value), utcOffset: 0 };
  });
  await app.tap(field);
  if (!isIos) return;
  const wheel = await app.find(`${field}-picker`);
  expect(wheel.props.timeZoneName).toBe('UTC');
  await app.fire(wheel, 'change', { nativeEvent: { timestamp: on(wheel.props.date) } });
  await app.tap(`${field}-done`);
}

test('books a pickup, then shows, prints and shares the labels, then cancels', async () => {
  const traveller = await server.traveller();
  const app = await launchAs(traveller);
  await app.read('No trips yet');

  await openWizard(app, traveller);
  await addBox(app);
  await app.tap('bag-duplicate');
  await app.tap('continue-Bags');

  await app.tap('pickup-day-2027-03-11');
  // Android's dialog ignores its limits, so the app must refuse the time itself.
  await pickTime(app, 'ready-time', '03:00');
  await app.tap('continue-Collection');
  await app.find('ready-time-error');
  await pickTime(app, 'ready-time', '10:30');
  await pickTime(app, 'close-time', '15:00');
  await app.read('3 PM');
  await app.tap('continue-Collection');

  await app.tap('rate-ground');
  await app.tap('continue-Rates');
  await app.tap('accept-terms');
  const shownCents = Number(textOf(await app.find('review-total')).replace(/\D/g, ''));
  await app.tap('continue-Review');
  await app.find('booked');

  const [trip, ...others] = (await traveller.call('listTrips')).items;
  expect(others).toEqual([]);
  expect(trip).toMatchObject({
    status: 'labeled',
    pickupDate: '2027-03-11',
    readyTime: '10:30',
    closeTime: '15:00',
    totalCents: shownCents,
  });
  const numbers = trip.parcels.map((parcel) => parcel.trackingNumber);
  expect(numbers).toHaveLength(2);
  await app.find('parcel-2');
  expect(app.screen.getAllByTestId('tracking-number').map(textOf)).toEqual(numbers);

  await app.tap('view-label-2');
  if (isIos) {
    const { source, allowingReadAccessToURL } = (await app.find('label-pdf')).props;
    expect(kindOf(source.uri)).toBe(PDF);
    expect(allowingReadAccessToURL).toBe(source.uri);
  } else {
    const picture = await app.labelled(new RegExp(`^Label for.*${numbers[1]}`));
    expect(kindOf(picture.props.source)).toBe(PNG);
    expect(app.has('label-pdf')).toBe(false);
  }

  await app.tap('print-labels');
  await app.until(() => expect(device.print).toHaveBeenCalledTimes(1));
  const [{ uri }] = device.print.mock.calls[0];
  const sent = device.network.log.filter(({ path }) => path === `/api/parcels/${trip.parcels[1].id}/label`);
  expect(sent.some(({ answer }) => answer.equals(readFile(uri)))).toBe(true);
  await app.tap('export-labels');
  await app.until(() =>
    expect(device.share).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'application/pdf' })),
  );

  // Closing the print dialog is no failure, and having no print service is.
  device.print.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await app.tap('print-labels');
  await app.until(() => expect(device.print).toHaveBeenCalledTimes(2));
  expect(app.has('print-problem')).toBe(false);
  device.print.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await app.tap('print-labels');
  await app.find('print-problem');

  await app.tap('back');
  await app.tap('cancel-trip');
  await app.tap('cancel-dialog-confirm');
  await app.gone('cancel-trip');
  expect((await traveller.trip(trip.id)).status).toBe('cancelled');
  const { labels } = await server.ledger();
  const ours = labels.filter(({ trackingNumber }) => numbers.includes(trackingNumber));
  expect(ours.map(({ voided }) => voided)).toEqual([true, true]);
  await app.until(() => expect(filesIn()).toEqual([]));
});
