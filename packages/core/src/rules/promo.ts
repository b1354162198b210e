import { dateIn } from './dates';
import { fractionOf } from '../values/money';

export interface Discount {
  percentOff?: number | null;
  amountOffCents?: number | null;
}

export interface PromoTerms extends Discount {
  appliesTo: 'trip' | 'shop' | 'both';
  validUntil: string;
  maxUses: number;
  usedCount: number;
}

export const PROMO_REFUSALS = {
  promo_unknown: 'We don’t know that code',
  promo_expired: 'Code expired',
  promo_used_up: 'This code has been used up',
  promo_used_by_you: 'You have already used this code as often as one account can',
  promo_shop_only: 'This code is for the shop, not for trips',
  promo_trip_only: 'This code is for trips, not for the shop',
} as const;

export type PromoRefusal = keyof typeof PROMO_REFUSALS;

export function promoRefusal(promo: PromoTerms, usedFor: 'trip' | 'shop', now: Date): PromoRefusal | null {
  if (dateIn(now, 'America/Los_Angeles') > promo.validUntil) return 'promo_expired';
  if (promo.appliesTo !== 'both' && promo.appliesTo !== usedFor) return `promo_${promo.appliesTo}_only`;
  return promo.usedCount >= promo.maxUses ? 'promo_used_up' : null;
}

export function discountOn(cents: number, discount: Discount | null): number {
  if (!discount) return 0;
  return Math.min(cents, discount.amountOffCents ?? fractionOf(cents, discount.percentOff ?? 0, 100));
}
