import {
  type Bag,
  bagName,
  LIMITS,
  packaging,
  parcelBody,
  type ParcelInput,
  readCents,
  type Reading,
  readMeasure,
} from '@luggage/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';

/** A bag as it is being typed. An app bag has a `bagModelId`, and its model's sides. */
export const bagDraftSchema = z.object({
  key: z.string(),
  bagModelId: z.string().nullable(),
  packaging,
  nickname: z.string(),
  lengthIn: z.string(),
  widthIn: z.string(),
  heightIn: z.string(),
  weightLb: z.string(),
  declaredValueCents: z.string(),
  coverage: z.boolean(),
});
export type BagDraft = z.infer<typeof bagDraftSchema>;
export type BagValues = Omit<BagDraft, 'key'>;

/** The typed fields, in the order of the screen. */
export const BAG_FIELDS = [
  'lengthIn',
  'widthIn',
  'heightIn',
  'weightLb',
  'declaredValueCents',
  'nickname',
] as const;
export type BagField = (typeof BAG_FIELDS)[number];
export type BagProblems = Partial<Record<BagField, string>>;

export function bagValuesOf(bag: Bag): BagValues {
  return {
    bagModelId: bag.bagModelId,
    packaging: bag.packaging ?? 'case',
    nickname: bag.nickname ?? '',
    lengthIn: String(bag.lengthIn),
    widthIn: String(bag.widthIn),
    heightIn: String(bag.heightIn),
    weightLb: String(bag.weightLb),
    declaredValueCents: (bag.declaredValueCents / 100).toFixed(2).replace('.00', ''),
    coverage: bag.coverage,
  };
}

/** Numbers a nickname that another bag has: "Medium box 2". */
export function freeNickname(nickname: string, bags: BagDraft[]): string {
  const taken = new Set(bags.map((bag) => bag.nickname));
  const stem = nickname.replace(/ \d$/, '').slice(0, LIMITS.nicknameLength - ' 10'.length);
  let free = nickname;
  for (let number = 2; free && taken.has(free); number += 1) free = `${stem} ${number}`;
  return free;
}

export function bagDraftName(bag: BagDraft | undefined, position: number): string {
  return bagName({ nickname: bag?.nickname.trim() || null }, position);
}

function checkBag(bag: BagDraft): { parcel: ParcelInput | undefined; problems: BagProblems } {
  const problems: BagProblems = {};
  const number = (field: BagField, reading: Reading): number | undefined => {
    if (reading.ok) return reading.value;
    problems[field] = reading.message;
    return undefined;
  };
  const { data, error } = parcelBody.safeParse({
    ...bag,
    kind: bag.bagModelId ? 'app_bag' : 'own',
    lengthIn: number('lengthIn', readMeasure(bag.lengthIn, 'in')),
    widthIn: number('widthIn', readMeasure(bag.widthIn, 'in')),
    heightIn: number('heightIn', readMeasure(bag.heightIn, 'in')),
    weightLb: number('weightLb', readMeasure(bag.weightLb, 'lb')),
    declaredValueCents: number('declaredValueCents', readCents(bag.declaredValueCents)),
  });
  for (const { path, message } of error?.issues ?? []) {
    const field = BAG_FIELDS.find((name) => name === path[0]);
    if (field) problems[field] ??= message;
  }
  return { parcel: data, problems };
}

/** The parcel that a quote takes, or else a message for each field at fault. Every step asks on each change, so it is remembered. */
export const readBag = weakMapMemoize(checkBag);

export type MeasuredBag = Pick<
  Bag,
  'nickname' | 'lengthIn' | 'widthIn' | 'heightIn' | 'weightLb' | 'declaredValueCents'
>;

/** The numbers of every bag that has no fault, app bags' sides included. */
export function measuredBags(bags: BagDraft[]): MeasuredBag[] {
  return bags.flatMap((bag) => {
    const { parcel } = readBag(bag.bagModelId ? { ...bag, bagModelId: null } : bag);
    return parcel?.kind === 'own' ? [parcel] : [];
  });
}
