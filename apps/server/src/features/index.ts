import { accountFeature } from './account';
import { addressesFeature } from './addresses';
import { adminFeature } from './admin';
import { authFeature } from './auth';
import { bagsFeature } from './bags';
import { collectionFeature } from './collection';
import { labelsFeature } from './labels';
import { passkeysFeature } from './passkeys';
import { promosFeature } from './promos';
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
  collectionFeature,
  labelsFeature,
  trackingFeature,
  shopFeature,
  adminFeature,
];
