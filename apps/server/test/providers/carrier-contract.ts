import {
  addDays,
  canShipOn,
  collectionOptionsSchema,
  dropoffLocationSchema,
  sum,
  trackingEventSchema,
} from '@luggage/core';
import { PDFDocument } from '@cantoo/pdf-lib';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  bag,
  boston,
  labelRequest,
  newReference,
  pickupRequest,
  rateRequest,
  valueOf,
  withDeadline,
} from './requests';

/**
 * What the server relies on in any carrier. `make` gives `{ calls, scan }`, where `scan(trackingNumber)` has the
 * carrier take a parcel in.
 */
export function describeCarrier(make) {
  describe('the carrier contract', () => {
    let carrier, scan, options, shipDate, serviceCode;

    beforeEach(async () => {
      const made = await make();
      [carrier, scan] = [withDeadline(made.calls), made.scan];
      options = valueOf(await carrier.pickupOptions({ address: boston }));
      shipDate = options.days[0].date;
      serviceCode = valueOf(await carrier.quote(rateRequest({ shipDates: [shipDate] }))).days[0].services[0]
        .serviceCode;
    });

    async function buy(request = labelRequest({ shipDate, serviceCode })) {
      return { ...valueOf(await carrier.buyLabel(request)), request };
    }
    const voidLabel = ({ handle }, reference = newReference()) =>
      carrier.voidLabel({ reference, position: 1, handle });
    const track = async ({ trackingNumber }) => valueOf(await carrier.track({ position: 1, trackingNumber }));

    test('offers pickups only after today', () => {
      expect(collectionOptionsSchema.parse(options).days.filter(({ date }) => date <= options.today)).toEqual(
        [],
      );
    });

    test('rates every parcel, slowest service first, with the pickup fee that it announced', async () => {
      const request = rateRequest({
        shipDates: [shipDate],
        collection: 'pickup',
        parcels: [bag(), bag(30, 20, 12, 53)],
      });
      const [{ services }] = valueOf(await carrier.quote(request)).days;
      const dates = services.map((service) => service.estDeliveryDate);
      expect(dates.length).toBeGreaterThan(1);
      expect(dates).toEqual(dates.toSorted().reverse());
      for (const { parcels, pickupCents, estDeliveryDate } of services) {
        expect(estDeliveryDate > shipDate).toBe(true);
        expect(pickupCents).toBe(options.pickupFeeCents);
        expect(parcels).toHaveLength(2);
        for (const { charges, rateCents } of parcels)
          expect(sum(charges.map(({ cents }) => cents))).toBe(rateCents);
      }
    });

    test('rates many days in one call: those of its own calendar, as far as it plans', async () => {
      const shipDates = Array.from({ length: 24 }, (_, at) => addDays(shipDate, at));
      shipDates.push(options.lastPlanDate, addDays(options.lastPlanDate, 7));
      const from = { zip: boston.zip, kind: boston.kind };
      const rates = valueOf(await carrier.quote(rateRequest({ from, shipDates, collection: 'pickup' })));
      expect(rates.firstShipDate).toBe(shipDate);
      expect(rates.days.map((day) => day.shipDate)).toEqual(
        shipDates.filter((date) => canShipOn(date, 'pickup', options)),
      );
      expect(rates.days.at(-1).shipDate).toBe(options.lastPlanDate);
    });

    test('finds drop-off locations', async () => {
      const locations = valueOf(await carrier.findLocations({ zip: boston.zip }));
      expect(dropoffLocationSchema.array().min(1).parse(locations)).toEqual(locations);
    });

    test('sells one label for a reference, however often and however simultaneously it is sent', async () => {
      const request = labelRequest({ shipDate, serviceCode });
      const labels = [...(await Promise.all([buy(request), buy(request), buy(request)])), await buy(request)];
      expect(new Set(labels.map((label) => `${label.handle} ${label.trackingNumber}`)).size).toBe(1);
      expect((await PDFDocument.load(labels[3].pdf)).getPageCount()).toBe(1);
      expect((await buy()).trackingNumber).not.toBe(labels[0].trackingNumber);
    });

    test('refuses a service that it does not have', async () => {
      const outcome = await carrier.buyLabel(labelRequest({ shipDate, serviceCode: 'teleport' }));
      expect(outcome).toMatchObject({ state: 'refused', final: true });
    });

    test('voids a label, again when asked again, and still gives the first answer to its purchase', async () => {
      const label = await buy();
      const reference = newReference();
      for (const sent of [reference, reference, newReference()]) valueOf(await voidLabel(label, sent));
      expect((await buy(label.request)).trackingNumber).toBe(label.trackingNumber);
    });

    test('reports a scan, and then refuses to void for good', async () => {
      const label = await buy();
      expect((await track(label)).filter(({ kind }) => kind !== 'label_created')).toEqual([]);
      await scan(label.trackingNumber);
      const events = trackingEventSchema.array().parse(await track(label));
      expect(events.map(({ kind }) => kind)).toContain('in_transit');
      expect(await voidLabel(label)).toMatchObject({ state: 'refused', final: true });
    });

    test('schedules one pickup for a reference, and cancels it as often as asked', async () => {
      const request = pickupRequest({ date: shipDate, labelReferences: [(await buy()).request.reference] });
      const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => carrier.schedulePickup(request)));
      expect(repeats).toEqual([first, first]);
      const { handle } = valueOf(first);
      for (const reference of [newReference(), newReference()])
        valueOf(await carrier.cancelPickup({ reference, handle, dropoffDate: null }));
      expect(await carrier.schedulePickup(request)).toEqual(first);
    });

    test('updates a pickup once for a reference, also when it has been cancelled, and no unknown one', async () => {
      const labelReferences = [(await buy()).request.reference];
      const { handle } = valueOf(
        await carrier.schedulePickup(pickupRequest({ date: shipDate, labelReferences })),
      );
      labelReferences.push((await buy()).request.reference);
      const update = { reference: newReference(), handle, labelReferences, spot: null, note: 'Ring twice' };
      const updated = valueOf(await carrier.updatePickup(update));
      expect(updated).toEqual({ handle: expect.any(String), confirmation: expect.any(String) });
      expect(valueOf(await carrier.updatePickup(update))).toEqual(updated);

      const standing = { handle: updated.handle, reference: newReference() };
      valueOf(await carrier.cancelPickup({ ...standing, dropoffDate: null }));
      valueOf(await carrier.updatePickup({ ...update, ...standing, reference: newReference() }));
      const unknown = await carrier.updatePickup({ ...update, reference: newReference(), handle: 'none' });
      expect(unknown).toMatchObject({ state: 'refused' });
    });

    test('refuses a day or a window that it does not offer', async () => {
      for (const change of [
        { date: options.today },
        { date: shipDate, readyTime: '02:00', closeTime: '02:30' },
      ])
        expect(await carrier.schedulePickup(pickupRequest(change))).toMatchObject({ state: 'refused' });
    });

    test('refuses what it has never heard of', async () => {
      const stranger = { reference: newReference(), position: 1, handle: 'none', trackingNumber: 'none' };
      for (const call of [carrier.voidLabel, carrier.cancelPickup, carrier.track])
        expect(await call({ ...stranger, dropoffDate: null })).toMatchObject({ state: 'refused' });
    });
  });
}
