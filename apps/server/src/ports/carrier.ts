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

/** An estimate knows only the ZIP code and the kind of address. A quote gives the rest too. */
export type RatedPlace = Pick<PostalAddress, 'zip' | 'kind'> & Partial<PostalAddress>;

export interface RateRequest {
  parcels: Bag[];
  from: RatedPlace;
  to: RatedPlace;
  collection: 'pickup' | 'dropoff';
  /** In order. They may include days on which the carrier is closed. */
  shipDates: string[];
  deadline: string | null;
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
  /** Business days after delivery up to and including the deadline: negative when late, `null` without one. */
  spareBusinessDays: number | null;
}

export interface Rates {
  /** Each day asked for on which the carrier works, as far ahead as it plans. Services come slowest first. */
  days: { shipDate: string; services: ServiceRate[] }[];
  /** The first day on which it could still take these parcels. Earlier days are rated for changes to a booking. */
  firstShipDate: string;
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

/** What can change on a pickup that stands. */
export interface PickupContents {
  spot: PickupSpot | null;
  note: string | null;
  /** The references under which the parcels' labels were bought. */
  labelReferences: string[];
}

export interface PickupRequest extends Referenced, PickupContents {
  address: PostalAddress;
  date: string;
  readyTime: string;
  closeTime: string;
}

export interface PickupUpdate extends Referenced, PickupContents {
  handle: string;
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
  /** Keeps the pickup's number where the carrier can. Updating a cancelled or past pickup is `done`. */
  updatePickup: ProviderCall<PickupUpdate, Pickup>;
  /** Cancelling a cancelled or past pickup is `done`. */
  cancelPickup: ProviderCall<PickupCancellation, null>;
  /** Everything known so far, in any order. */
  track: ProviderCall<AboutParcel & { trackingNumber: string }, TrackingEvent[]>;
}

export interface CarrierIdentity {
  name: string;
  /** Shown with labels, e-mails and locations. A real carrier has none. */
  notice: string | null;
  /** For how many days after the ship date printed on it a label is still accepted. */
  labelLifeDays: number;
}

export interface Carrier {
  identity: CarrierIdentity;
  calls: CarrierCalls;
  /** For erasing an account: removes whatever personal data the adapter itself keeps about these labels. */
  forget(labelReferences: readonly string[]): Promise<void>;
  /** Only a simulated carrier needs to hear that labels will be dropped off on another day than they say. */
  expectDropoff?(labelReferences: readonly string[], date: string): Promise<void>;
}
