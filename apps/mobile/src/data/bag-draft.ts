import {
  type Bag,
  bagName,
  INCLUDED_LIABILITY_CENTS,
  LIMITS,
  packaging,
  parcelBody,
  type ParcelInput,
  readCents,
  readMeasure,
  SIDE_FIELDS,
  sizeProblem,
} from '@luggage/core';
import { nanoid, weakMapMemoize } from '@reduxjs/toolkit';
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
  /** The traveller has set the switch, so the declared value no longer moves it. */
  coverageChosen: z.boolean().optional(),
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
    coverageChosen: !bag.coverage && bag.declaredValueCents > INCLUDED_LIABILITY_CENTS,
  };
}

/** Numbers a nickname that another bag has: "Medium box 2", or "Room 5 (2)" where it ends in a number of its own. */
function freeNickname(nickname: string, bags: BagDraft[]): string {
  const taken = new Set(bags.map((bag) => bag.nickname));
  if (!nickname || !taken.has(nickname)) return nickname;
  const [, before = '', count] = /^(.*) (\d)$/.exec(nickname) ?? [];
  const numberedByUs =
    !!count && taken.has(before) && (count === '2' || taken.has(`${before} ${Number(count) - 1}`));
  const stem = (numberedByUs ? before : nickname.replace(/ \(\d\)$/, '')).trim();
  for (let number = 2; ; number += 1) {
    const suffix = /\d$/.test(stem) ? ` (${number})` : ` ${number}`;
    const free = stem.slice(0, LIMITS.nicknameLength - suffix.length) + suffix;
    if (!taken.has(free)) return free;
  }
}

export function withBagAdded(bags: BagDraft[], values: BagValues, key = nanoid()): BagDraft[] {
  if (bags.length >= LIMITS.parcelsPerTrip) return bags;
  return [...bags, { ...values, key, nickname: freeNickname(values.nickname, bags) }];
}

/** Coverage follows the declared value, on above the included liability, until the traveller sets it. */
export function editedBag(bag: BagDraft, changes: Partial<BagValues>): BagDraft {
  const edited = { ...bag, ...changes };
  if (changes.coverage !== undefined) return { ...edited, coverageChosen: true };
  if (changes.declaredValueCents === undefined || bag.coverageChosen || bag.bagModelId) return edited;
  const value = readCents(changes.declaredValueCents);
  return value.ok ? { ...edited, coverage: value.value > INCLUDED_LIABILITY_CENTS } : edited;
}

export function bagDraftName(bag: BagDraft | undefined, position: number): string {
  return bagName({ nickname: bag?.nickname.trim() || null }, position);
}

function checkBag(bag: BagDraft): { parcel: ParcelInput | undefined; problems: BagProblems } {
  const value = readCents(bag.declaredValueCents);
  const problems: BagProblems = value.ok ? {} : { declaredValueCents: value.message };
  const { data, error } = parcelBody.safeParse({
    ...bag,
    kind: bag.bagModelId ? 'app_bag' : 'own',
    declaredValueCents: value.ok ? value.value : undefined,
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

/** Whether the three sides are too much together. */
export function isOversize(bag: BagDraft): boolean {
  const [length, width, height] = SIDE_FIELDS.map((side) => readMeasure(bag[side], 'in'));
  if (!length?.ok || !width?.ok || !height?.ok) return false;
  return !!sizeProblem({ lengthIn: length.value, widthIn: width.value, heightIn: height.value });
}
