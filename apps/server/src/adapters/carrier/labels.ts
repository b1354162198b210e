import type { Ledger, Scan } from '@luggage/core';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Clock } from '../../clock';
import type { Database } from '../../db/database';
import { statement, type Given } from '../../db/statement';
import type { Carrier, CarrierCalls } from '../../ports/carrier';
import { done, refused, UNKNOWN } from '../../ports/outcome';
import { IDENTITY } from './identity';
import { drawLabel } from './label/index';
import { parcelRefusal, serviceRefusal } from './measure';
import { newTrackingNumber } from './numbers';
import { NOT_SERVED, routeBetween } from './route';
import {
  carrierLabels as labels,
  carrierPickups as pickups,
  type LabelRecord,
  type PickupRecord,
} from './tables';
import { findService } from './tariff';
import { scansOf, timelineOf } from './timeline';

interface LabelDesk extends Pick<CarrierCalls, 'buyLabel' | 'voidLabel' | 'track'> {
  expectDropoff: NonNullable<Carrier['expectDropoff']>;
  addScan: (scan: Scan) => Promise<boolean>;
  ledger: () => Promise<Ledger['labels']>;
}

const NO_SUCH_LABEL = refused('The carrier has no such label');
const SCANNED = refused('The carrier has already scanned this parcel');

const insert = statement(
  (orm, given: Given<Omit<LabelRecord, 'sequence' | 'scans' | 'voidedAt' | 'dropoffDate'>>) =>
    orm
      .insert(labels)
      .values(
        given.columns(labels, [
          'reference',
          'trackingNumber',
          'fromZip',
          'toZip',
          'serviceCode',
          'shipDate',
          'collection',
          'createdAt',
        ]),
      )
      // Unlike "do nothing", this waits for a simultaneous first call and returns its row.
      .onConflictDoUpdate({ target: labels.reference, set: { reference: sql`excluded.reference` } })
      .returning({ trackingNumber: labels.trackingNumber }),
);

/** A label's handle is its tracking number. */
export function createLabelDesk(db: Database, clock: Clock): LabelDesk {
  const { orm } = db;

  const withPickups = orm
    .select({ label: labels, pickup: pickups })
    .from(labels)
    .leftJoin(
      pickups,
      and(sql`${pickups.labelReferences} @> array[${labels.reference}]`, isNull(pickups.refusal)),
    )
    .where(eq(labels.trackingNumber, sql.placeholder('trackingNumber')))
    .orderBy(pickups.sequence)
    .prepare('carrier_find_label');

  async function find(trackingNumber: string): Promise<[LabelRecord, PickupRecord[]] | undefined> {
    const rows = await withPickups.execute({ trackingNumber });
    return rows[0] && [rows[0].label, rows.flatMap((row) => row.pickup ?? [])];
  }

  return {
    async buyLabel(request) {
      const { reference, parcel, serviceCode, shipDate, collection } = request;
      const service = findService(serviceCode);
      if (!service) return refused('The carrier has no such service');
      const route = routeBetween(request.from.zip, request.to.zip);
      if (!route) return NOT_SERVED;
      const refusal = parcelRefusal(parcel) ?? serviceRefusal(service, parcel);
      if (refusal) return refused(refusal);

      const [bought] = await insert(db, {
        reference,
        trackingNumber: newTrackingNumber(),
        fromZip: route.from.zip,
        toZip: route.to.zip,
        serviceCode,
        shipDate,
        collection,
        createdAt: clock.now(),
      });
      if (!bought) return UNKNOWN;
      const { trackingNumber } = bought;
      const pdf = await drawLabel({ request, trackingNumber, serviceName: service.name, carrier: IDENTITY });
      return done({ handle: trackingNumber, trackingNumber, pdf });
    },

    async voidLabel({ handle }) {
      const found = await find(handle);
      if (!found) return NO_SUCH_LABEL;
      const now = clock.now();
      if (scansOf(...found, now).length > 0) return SCANNED;
      const voided = await orm
        .update(labels)
        .set({ voidedAt: sql`coalesce(${labels.voidedAt}, ${now.toISOString()})` })
        .where(and(eq(labels.trackingNumber, handle), sql`${labels.scans} = '[]'`))
        .returning({ reference: labels.reference });
      return voided.length > 0 ? done(null) : SCANNED;
    },

    async track({ trackingNumber }) {
      const found = await find(trackingNumber);
      return found ? done(timelineOf(...found, clock.now())) : NO_SUCH_LABEL;
    },

    async expectDropoff(references, dropoffDate) {
      await orm
        .update(labels)
        .set({ dropoffDate })
        .where(inArray(labels.reference, [...references]));
    },

    async addScan({ trackingNumber, kind }) {
      const scan = sql`jsonb_build_object('kind', ${kind}::text, 'at', ${clock.now().toISOString()}::text)`;
      const found = await orm
        .update(labels)
        .set({
          scans: sql`case when ${labels.voidedAt} is null then ${labels.scans} || ${scan} else ${labels.scans} end`,
        })
        .where(eq(labels.trackingNumber, trackingNumber))
        .returning({ reference: labels.reference });
      return found.length > 0;
    },

    ledger: () =>
      orm
        .select({
          reference: labels.reference,
          trackingNumber: labels.trackingNumber,
          voided: sql<boolean>`${labels.voidedAt} is not null`,
        })
        .from(labels)
        .orderBy(labels.sequence),
  };
}
