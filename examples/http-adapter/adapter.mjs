// A carrier and a processor for a service that takes each call as JSON over HTTP, at PROVIDER_URL.
import { done, refused, UNKNOWN } from 'luggage-shipping/providers';

/** @import { Carrier, Processor, ProviderCall } from 'luggage-shipping/providers' */

/**
 * @template Request, Value
 * @param {string} path
 * @param {(answer: any) => Value} read
 * @returns {ProviderCall<Request, Value>}
 */
function call(path, read = (answer) => answer) {
  if (!process.env.PROVIDER_URL) throw new Error('PROVIDER_URL must be set');
  const url = new URL(path, process.env.PROVIDER_URL);
  // A lost connection or a timeout throws, which the server takes as `unknown`.
  return async (request, deadline) => {
    const signal = AbortSignal.timeout(Math.max(0, deadline - Date.now()));
    const response = await fetch(url, { method: 'POST', body: JSON.stringify(request), signal });
    if (response.ok) return done(read(await response.json()));
    if (response.status === 422 || response.status === 429)
      return refused(await response.text(), response.status === 422);
    return UNKNOWN;
  };
}

/** @returns {Carrier} */
export function createCarrier() {
  return {
    identity: { name: 'Example Parcel', notice: null, labelLifeDays: 14 },
    calls: {
      quote: call('quote'),
      pickupOptions: call('pickupOptions'),
      findLocations: call('findLocations'),
      buyLabel: call('buyLabel', (label) => ({ ...label, pdf: Buffer.from(label.pdf, 'base64') })),
      voidLabel: call('voidLabel'),
      schedulePickup: call('schedulePickup'),
      updatePickup: call('updatePickup'),
      cancelPickup: call('cancelPickup'),
      track: call('track'),
    },
    // It stores nothing itself.
    forget: async () => {},
  };
}

/** @returns {Processor} */
export function createProcessor() {
  return {
    identity: { name: 'Example Payments', notice: null },
    calls: {
      listMethods: call('listMethods'),
      authorize: call('authorize'),
      capture: call('capture'),
      release: call('release'),
      refund: call('refund'),
    },
  };
}
