import { LIMITS, plainDate, zipCode } from '@luggage/core';
import { z } from 'zod';
import { type Preset, PRESETS, typicalBag } from '../../components/bags/presets';
import { type BagDraft, readBag, withBagAdded } from '../../data/bag-draft';
import type { InputOf } from '../../data/client';
import type { CollectionDraft } from '../../data/collection-draft';

export const USUAL_BAG = 'suitcase';

export function presetNamed(id: string): Preset | undefined {
  return PRESETS.find((preset) => preset.id === id);
}

/** What "See prices" asks. All of it is text, since it also makes the web address of the answer. */
export const searchSchema = z
  .object({
    fromZip: zipCode,
    toZip: zipCode,
    bag: z.string().default(USUAL_BAG).refine(presetNamed, 'Choose a bag'),
    /** Without one, the bag's typical weight. */
    weight: z.string().optional(),
    count: z
      .string()
      .default('1')
      .refine((count) => /^[1-9]\d*$/.test(count) && Number(count) <= LIMITS.parcelsPerTrip),
    needBy: plainDate.or(z.literal('')).optional(),
  })
  .superRefine((search, context) => {
    const [bag] = bagsOf({ ...search, count: '1' });
    const message = bag && readBag(bag).problems.weightLb;
    if (message) context.addIssue({ code: 'custom', path: ['weight'], message });
  });
export type Search = z.output<typeof searchSchema>;

export function bagsOf({ bag, weight, count }: { bag: string; weight?: string; count: string }): BagDraft[] {
  const preset = presetNamed(bag);
  if (!preset) return [];
  const values = { ...typicalBag(preset), ...(weight !== undefined && { weightLb: weight }) };
  let bags: BagDraft[] = [];
  for (let added = 0; added < Number(count); added++) bags = withBagAdded(bags, values);
  return bags;
}

export function estimateInputOf(search: Search, collection: CollectionDraft['method']): InputOf<'estimate'> {
  const { fromZip, toZip, needBy } = search;
  const parcels = bagsOf(search).flatMap((bag) => readBag(bag).parcel ?? []);
  return { body: { fromZip, toZip, parcels, collection, needBy: needBy || null } };
}
