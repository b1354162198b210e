import { describeCarrier, describePayments } from 'luggage-shipping/contracts';
import { createCarrier, createProcessor } from './adapter.mjs';

describeCarrier(() => ({
  calls: createCarrier().calls,
  scan: (trackingNumber) =>
    fetch(new URL('scan', process.env.PROVIDER_URL), {
      method: 'POST',
      body: JSON.stringify({ trackingNumber }),
    }),
}));

describePayments(() => ({ calls: createProcessor().calls, approves: 'visa_4242', declines: 'visa_0002' }));
