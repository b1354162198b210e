import type { Services } from '../../services';
import { promoCodes } from './tables';

const LASTING = { validUntil: '2099-12-31', maxUses: 1_000_000 };

export async function seedSamplePromos({ db, settings }: Services): Promise<void> {
  if (settings.production) return;
  await db.orm
    .insert(promoCodes)
    .values([
      { ...LASTING, code: 'WELCOME10', percentOff: 10, appliesTo: 'both' },
      { ...LASTING, code: 'SHIP25', amountOffCents: 2_500, appliesTo: 'trip' },
      { ...LASTING, code: 'BAGS15', percentOff: 15, appliesTo: 'shop' },
      { ...LASTING, code: 'SUMMER24', percentOff: 20, appliesTo: 'both', validUntil: '2024-08-31' },
    ])
    .onConflictDoNothing();
}
