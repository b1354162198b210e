import type { Ledger, Scan } from '@luggage/core';
import type { Clock } from '../../clock';
import type { Database } from '../../db/database';
import type { Carrier } from '../../ports/carrier';
import { IDENTITY } from './identity';
import { createLabelDesk } from './labels';
import { findLocations } from './locations';
import { createPickupDesk } from './pickups';
import { createPricing } from './pricing';
import { quote } from './quote';

export interface BuiltInCarrier extends Carrier {
  /** The booleans say whether the label or pickup was found. */
  sandbox: {
    addScan: (scan: Scan) => Promise<boolean>;
    missPickup: (confirmation: string) => Promise<boolean>;
    ledger: () => Promise<Pick<Ledger, 'labels' | 'pickups'>>;
  };
}

export function createCarrier(setup: { db: Database; clock: Clock; markupPercent: number }): BuiltInCarrier {
  const pricing = createPricing(setup.markupPercent);
  const labels = createLabelDesk(setup.db, setup.clock);
  const pickups = createPickupDesk(setup.db, setup.clock, pricing);
  return {
    identity: IDENTITY,
    calls: {
      quote: (request) => Promise.resolve(quote(request, pricing, setup.clock.now())),
      pickupOptions: pickups.pickupOptions,
      findLocations: ({ zip }) => findLocations(zip),
      buyLabel: labels.buyLabel,
      voidLabel: labels.voidLabel,
      schedulePickup: pickups.schedulePickup,
      updatePickup: pickups.updatePickup,
      cancelPickup: pickups.cancelPickup,
      track: labels.track,
    },
    expectDropoff: labels.expectDropoff,
    forget: pickups.forgetNotes,
    sandbox: {
      addScan: labels.addScan,
      missPickup: pickups.missPickup,
      ledger: async () => ({ labels: await labels.ledger(), pickups: await pickups.ledger() }),
    },
  };
}
