import type { Ledger, Scan } from '@luggage/core';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Clock } from '../../clock';
import type { Database } from '../../db/database';
import type { Carrier, CarrierCalls } from '../../ports/carrier';
import { done, refused, UNKNOWN } from '../../ports/outcome';
import { IDENTITY } from './identity';
import { drawLabel } from './label/index';
import { findLabel, recordLabel, recordVoid } from './label-records';
import { parcelRefusal, serviceRefusal } from './measure';
import { newTrackingNumber } from './numbers';
import { NOT_SERVED, routeBetween } from './route';
import { carrierLabels as labels } from './tables';
import { findService } from './tariff';
import { scansOf, timelineOf } from './timeline';

interface LabelDesk extends Pick<CarrierCalls, 'buyLabel' | 'voidLabel' | 'track'> {
  expectDropoff: NonNullable<Carrier['expectDropoff']>;
  addScan: (scan: Scan) => Promise<boolean>;
  ledger: () => Promise<Ledger['labels']>;
}

const NO_SUCH_LABEL = refused('The carrier has no such label');
const SCANNED = refused('The carrier has already scanned this parcel');

/** A label's handle is its tracking number. */
export function createLabelDesk(db: Database, clock: Clock): LabelDesk {
  const { orm } = db;

  return {
    async buyLabel(request) {
      const { reference, parcel, serviceCode, shipDate, collection } = request;
      const service = findService(serviceCode);
      if (!service) return refused('The carrier has no such service');
      const route = routeBetween(request.from.zip, request.to.zip);
      if (!route) return NOT_SERVED;
      const refusal = parcelRefusal(parcel) ?? serviceRefusal(service, parcel);
      if (refusal) return refused(refusal);

      const bought = await recordLabel(db, {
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
      const found = await findLabel(db, handle);
      if (!found) return NO_SUCH_LABEL;
      const now = clock.now();
      if (scansOf(...found, now).length > 0) return SCANNED;
      return (await recordVoid(db, { reference: found[0].reference, voidedAt: now })) ? done(null) : SCANNED;
    },

    async track({ trackingNumber }) {
      const found = await findLabel(db, trackingNumber);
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
