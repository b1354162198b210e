import { accountFeature } from './account';
import { addressesFeature } from './addresses';
import { adminFeature } from './admin';
import { authFeature } from './auth';
import { bagsFeature } from './bags';
import { bookingFeature } from './booking';
import { cancellationFeature } from './cancellation';
import { changesFeature } from './changes';
import { collectionFeature } from './collection';
import { keysFeature } from './keys';
import { labelsFeature } from './labels';
import { passkeysFeature } from './passkeys';
import { paymentMethodsFeature } from './payment-methods';
import { promosFeature } from './promos';
import { quotesFeature } from './quotes';
import { receiptsFeature } from './receipts';
import { retentionFeature } from './retention';
import { schedulesFeature } from './schedules';
import { sharingFeature } from './sharing';
import { shopFeature } from './shop';
import { supportFeature } from './support';
import { trackingFeature } from './tracking';
import { tripsFeature } from './trips';
import type { Feature } from './feature';

export const features: Feature[] = [
  authFeature,
  passkeysFeature,
  accountFeature,
  supportFeature,
  addressesFeature,
  bagsFeature,
  promosFeature,
  tripsFeature,
  quotesFeature,
  bookingFeature,
  schedulesFeature,
  keysFeature,
  paymentMethodsFeature,
  changesFeature,
  cancellationFeature,
  collectionFeature,
  labelsFeature,
  trackingFeature,
  shopFeature,
  sharingFeature,
  receiptsFeature,
  adminFeature,
  retentionFeature,
];
