import { accountRoutes } from './account';
import { addressRoutes } from './addresses';
import { adminRoutes } from './admin';
import { authRoutes } from './auth';
import { bagRoutes } from './bags';
import { bookingRoutes } from './booking';
import { cancellationRoutes } from './cancellation';
import { changeRoutes } from './changes';
import { collectionRoutes } from './collection';
import { estimateRoutes } from './estimates';
import { keyRoutes } from './keys';
import { labelRoutes } from './labels';
import { passkeyRoutes } from './passkeys';
import { paymentMethodRoutes } from './payment-methods';
import { quoteRoutes } from './quotes';
import { receiptRoutes } from './receipts';
import { sharingRoutes } from './sharing';
import { shopRoutes } from './shop';
import { trackingRoutes } from './tracking';
import { tripRoutes } from './trips';

/** Every call that the app can make. */
export const routes = {
  ...authRoutes,
  ...passkeyRoutes,
  ...accountRoutes,
  ...addressRoutes,
  ...bagRoutes,
  ...collectionRoutes,
  ...estimateRoutes,
  ...quoteRoutes,
  ...tripRoutes,
  ...bookingRoutes,
  ...keyRoutes,
  ...paymentMethodRoutes,
  ...cancellationRoutes,
  ...changeRoutes,
  ...labelRoutes,
  ...trackingRoutes,
  ...sharingRoutes,
  ...shopRoutes,
  ...receiptRoutes,
  ...adminRoutes,
} as const;

export type Routes = typeof routes;
