import { z } from 'zod';
import { LIMITS } from '../values/limits';
import { dropoffChoice, pickupChoice } from './collection';
import {
  cents,
  clockTime,
  id,
  instant,
  opaque,
  plainDate,
  printedLine,
  required,
  requiredText,
  yesOrNo,
} from './fields';
import { packaging, parcelBody } from './parcel-input';
import type { RouteGroup } from './route';

const BAG_COUNT = `A trip takes 1 to ${LIMITS.parcelsPerTrip} bags`;

export const holdForSchema = z.object({
  guestName: required(printedLine(LIMITS.addressLineLength), 'Enter the guest’s name'),
  arrivalDate: plainDate,
});
export type HoldFor = z.output<typeof holdForSchema>;

export const parcelList = z
  .array(parcelBody, BAG_COUNT)
  .min(1, BAG_COUNT)
  .max(LIMITS.parcelsPerTrip, BAG_COUNT);

const everyQuote = {
  tripId: id.nullish().describe('Re-quotes this unpaid or scheduled trip, which ends its earlier quotes'),
  returnOf: id
    .nullish()
    .describe('The outbound trip, quoted, scheduled or booked, that this one brings back'),
  fromAddressId: id,
  toAddressId: id,
  parcels: parcelList,
  needBy: plainDate.nullish(),
  holdFor: holdForSchema.nullish(),
  planAhead: yesOrNo.describe('Admits a ship day that is not on sale yet, up to lastPlanDate'),
};

export const quoteBody = z.discriminatedUnion(
  'collection',
  [pickupChoice.extend(everyQuote), dropoffChoice.extend(everyQuote)],
  'Choose pickup or drop-off',
);
export type QuoteInput = z.output<typeof quoteBody>;

const adviceSchema = z.object({
  action: z.string().describe('Starts a sentence: "3 lb lighter", "Boxing this case"'),
  avoids: z.string().nullable().describe('"the large-parcel fee"'),
  change: z
    .object({
      weightLb: z.number(),
      lengthIn: z.number(),
      widthIn: z.number(),
      heightIn: z.number(),
      packaging,
    })
    .partial()
    .describe('Re-quoting with these values saves savingCents'),
  savingCents: cents,
});
export type SavingAdvice = z.infer<typeof adviceSchema>;

const priceLineSchema = z.object({ label: z.string(), cents });
export type PriceLine = z.infer<typeof priceLineSchema>;

const quotedParcelSchema = z.object({
  rateCents: cents.describe('The sum of its charges'),
  coverageCents: cents,
  charges: z.array(priceLineSchema),
  weightNote: z.string().nullable().describe('"Billed as 56 lb because of its size"'),
  advice: z.array(adviceSchema),
});

export const quoteSchema = z.object({
  id: z.string(),
  tripId: id,
  serviceCode: z.string(),
  serviceName: z.string(),
  estDeliveryDate: plainDate,
  dueBy: clockTime.nullable().describe('null means end of day'),
  spareBusinessDays: z.int().nullable().describe('Before the deadline: negative when late, null without one'),
  expiresAt: instant,
  parcels: z.array(quotedParcelSchema),
  pickupCents: cents,
  subtotalCents: cents.describe('Every parcel’s rate and the pickup'),
  coverageCents: cents,
  taxCents: cents,
  totalCents: cents.describe('All-in and final'),
});
export type Quote = z.infer<typeof quoteSchema>;

/** A quote's figures, without what makes it an offer for one trip. */
export type ServicePrice = Omit<Quote, 'id' | 'tripId' | 'expiresAt'>;

export const unavailableServices = z.array(
  z.object({ serviceCode: z.string(), serviceName: z.string(), reason: z.string() }),
);

const booksOn = plainDate
  .nullable()
  .describe('The first day on which the ship day is on sale; null if it can be paid for now');

const otherDaySchema = quoteSchema
  .pick({
    serviceCode: true,
    serviceName: true,
    totalCents: true,
    estDeliveryDate: true,
    dueBy: true,
    spareBusinessDays: true,
  })
  .extend({ shipDate: plainDate, booksOn });
export type OtherDay = z.infer<typeof otherDaySchema>;

export const quotedTripSchema = z.object({
  tripId: id,
  quotedAt: instant.describe('The server’s time, for counting down to expiresAt on any device clock'),
  quotes: z.array(quoteSchema),
  unavailable: unavailableServices,
  deadline: plainDate.nullable().describe('The earlier of needBy and the guest’s arrival'),
  booksOn,
  recommendedQuoteId: z
    .string()
    .nullable()
    .describe(
      'With a deadline: the cheapest on time, or one with a business day to spare for at most 20% more',
    ),
  earlierShipping: otherDaySchema
    .extend({
      savingCents: cents.nullable().describe('Against the recommended quote; null if none is on time'),
    })
    .nullable()
    .describe('An earlier ship day on which a cheaper service is on time'),
  laterShipping: otherDaySchema
    .nullable()
    .describe('A better, later ship day, when some service would arrive over 7 days before the deadline'),
});
export type QuotedTrip = z.infer<typeof quotedTripSchema>;

export const promoCodeText = requiredText(40, 'Enter a promo code').transform((code) => code.toUpperCase());

/** A blank code means none. */
export const optionalPromoCode = z
  .string()
  .trim()
  .nullish()
  .transform((code) => code || null)
  .pipe(promoCodeText.nullable());

const discounted = { discountCents: cents, taxCents: cents, totalCents: cents };

const promoTrial = z.object({ code: promoCodeText, quoteId: opaque, returnQuoteId: opaque.nullish() });
export type PromoTrial = z.output<typeof promoTrial>;

export const quoteRoutes = {
  quoteTrip: {
    method: 'POST',
    path: '/trips/quote',
    summary: 'Price a trip at every speed',
    access: 'user',
    body: quoteBody,
    response: quotedTripSchema,
  },
  tryPromo: {
    method: 'POST',
    path: '/promo/validate',
    summary: 'Price a quote with a promo code, using none of its uses',
    access: 'user',
    body: promoTrial,
    response: z.object({ code: z.string(), ...discounted, returnLeg: z.object(discounted).optional() }),
  },
} as const satisfies RouteGroup;
