// `luggage-shipping/providers`: what an operator's own adapter is written against.
export type {
  Bag,
  CollectionOptions,
  DropoffLocation,
  PaymentMethod,
  PostalAddress,
  TrackingEvent,
} from '@luggage/core';
export type * from '../ports/adapter';
export type * from '../ports/carrier';
export * from '../ports/outcome';
export type * from '../ports/payments';
