import type {
  Bag,
  PriceLine,
  CollectionOptions,
  DropoffLocation,
  HoldFor,
  PickupSpot,
  PostalAddress,
  SavingAdvice,
  TrackingEvent,
} from '@luggage/core';
import type { ProviderCall, Referenced } from './outcome';

export interface RateRequest {
  parcels: Bag[];
  from: PostalAddress;
  to: PostalAddress;
  collection: 'pickup' | 'dropoff';
  shipDate: string;
  needBy: string | null;
}

export interface ParcelRate {
  /** In plain words. They add up to `rateCents`. */
  charges: PriceLine[];
  rateCents: number;
  /** Why it is billed at more than its weight on the scale. */
  weightNote: string | null;
  /** Each saving is the exact fall in `rateCents`. */
  advice: SavingAdvice[];
}

export interface ServiceRate {
  serviceCode: string;
  serviceName: string;
  estDeliveryDate: string;
  /** `null` means end of day. */
  dueBy: string | null;
  parcels: ParcelRate[];
  pickupCents: number;
  /** Present when the request has a `needBy`. */
  timing: {
    /** Business days after delivery up to and including `needBy`; negative when it arrives later. */
    spareBusinessDays: number;
    /** The last ship date that leaves a business day to spare. It may lie in the past. */
    lastSafeShipDate: string;
    /** The last ship date that arrives by `needBy` at all. It may lie in the past. */
    lastShipDate: string;
  } | null;
}

export interface Rates {
  /** Slowest first. */
  services: ServiceRate[];
  unavailable: { serviceCode: string; serviceName: string; reason: string }[];
}

/** Which parcel of its trip a call is about, from 1. */
export interface AboutParcel {
  position: number;
}

export interface LabelRequest extends Referenced, AboutParcel {
  parcel: Bag;
  parcelCount: number;
  tripReference: string;
  from: PostalAddress;
  to: PostalAddress;
  holdFor: HoldFor | null;
  serviceCode: string;
  shipDate: string;
  collection: 'pickup' | 'dropoff';
}

export interface Label {
  handle: string;
  trackingNumber: string;
  pdf: Uint8Array;
}

export interface PickupRequest extends Referenced {
  address: PostalAddress;
  date: string;
  readyTime: string;
  closeTime: string;
  spot: PickupSpot | null;
  note: string | null;
  /** The references under which the parcels' labels were bought. */
  labelReferences: string[];
}

export interface Pickup {
  handle: string;
  /** For people to quote. Not unique. */
  confirmation: string;
}

export interface PickupCancellation extends Referenced {
  handle: string;
  /** Set when the parcels will be dropped off instead. */
  dropoffDate: string | null;
}

export interface CarrierCalls {
  quote: ProviderCall<RateRequest, Rates>;
  pickupOptions: ProviderCall<{ address: PostalAddress }, CollectionOptions>;
  /** Nearest first, and never empty for a ZIP in the service area. */
  findLocations: ProviderCall<{ zip: string }, DropoffLocation[]>;
  buyLabel: ProviderCall<LabelRequest, Label>;
  /** Voiding a void label is `done`. A scanned parcel is refused for good. */
  voidLabel: ProviderCall<Referenced & AboutParcel & { handle: string }, null>;
  schedulePickup: ProviderCall<PickupRequest, Pickup>;
  /** Cancelling a cancelled or past pickup is `done`. */
  cancelPickup: ProviderCall<PickupCancellation, null>;
  /** Everything known so far, in any order. */
  track: ProviderCall<AboutParcel & { trackingNumber: string }, TrackingEvent[]>;
}

export interface CarrierIdentity {
  name: string;
  /** Shown with labels, e-mails and locations. A real carrier has none. */
  notice: string | null;
}

export interface Carrier {
  identity: CarrierIdentity;
  calls: CarrierCalls;
  /** For erasing an account: removes whatever personal data the adapter itself keeps about these labels. */
  forget(labelReferences: readonly string[]): Promise<void>;
}
