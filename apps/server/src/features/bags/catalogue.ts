import { addDays, dateIn, type Product } from '@luggage/core';
import type { Services } from '../../services';
import { bagModels } from './tables';

interface Listing extends Omit<Product, 'id' | 'depositCents' | 'isPreorder' | 'estShipDate' | 'active'> {
  preorder?: { depositCents: number; shipsInDays: number };
}

const CATALOGUE: Listing[] = [
  {
    sku: 'S1-WEEKENDER',
    series: 'I',
    name: 'Weekender 22',
    description:
      'A soft-sided bag for three or four days away. The handles stow flat and the label rides in a sewn-in window, so it ships with no box.',
    lengthIn: 22,
    widthIn: 14,
    heightIn: 9,
    emptyWeightLb: 4.5,
    priceCents: 14_900,
  },
  {
    sku: 'S1-VOYAGER',
    series: 'I',
    name: 'Voyager 28',
    description:
      'Two weeks of clothes, under every size surcharge. Ballistic nylon over a foam-lined frame, with recessed wheels that conveyors can’t catch.',
    lengthIn: 28,
    widthIn: 18,
    heightIn: 12,
    emptyWeightLb: 7,
    priceCents: 21_900,
  },
  {
    sku: 'S1-SEMESTER',
    series: 'I',
    name: 'Semester Trunk 32',
    description:
      'A term’s worth of bedding, books and boots. It stacks square in transit and folds to four inches under a dorm bed.',
    lengthIn: 32,
    widthIn: 18,
    heightIn: 16,
    emptyWeightLb: 9,
    priceCents: 25_900,
  },
  {
    sku: 'S1-FAIRWAY',
    series: 'I',
    name: 'Fairway 48',
    description:
      'Takes a full set of clubs in a stand bag, with a padded crown and a stiff spine to guard the driver.',
    lengthIn: 48,
    widthIn: 14,
    heightIn: 14,
    emptyWeightLb: 8.5,
    priceCents: 27_900,
  },
  {
    sku: 'S2-MERIDIAN-24',
    series: 'II',
    name: 'Meridian 24',
    description:
      'A ribbed polycarbonate shell for a week away. Its wheels click off and stow inside, and two latches replace the zipper.',
    lengthIn: 24,
    widthIn: 16,
    heightIn: 10,
    emptyWeightLb: 7.5,
    priceCents: 32_000,
    preorder: { depositCents: 8_000, shipsInDays: 90 },
  },
  {
    sku: 'S2-MERIDIAN-29',
    series: 'II',
    name: 'Meridian 29',
    description:
      'Our largest hard shell, made for long cruises and whole seasons. Aluminum corners, stowable wheels and a locking label window.',
    lengthIn: 29,
    widthIn: 19,
    heightIn: 12,
    emptyWeightLb: 10,
    priceCents: 40_000,
    preorder: { depositCents: 10_000, shipsInDays: 90 },
  },
  {
    sku: 'S2-SUMMIT',
    series: 'II',
    name: 'Summit 72',
    description:
      'A crush-proof case for two pairs of skis up to 180 cm, with poles. Padded cradles hold the bindings still.',
    lengthIn: 72,
    widthIn: 12,
    heightIn: 8,
    emptyWeightLb: 12,
    priceCents: 48_000,
    preorder: { depositCents: 12_000, shipsInDays: 150 },
  },
  {
    sku: 'AC-SLEEVES',
    series: 'accessory',
    name: 'Label Sleeves, set of 4',
    description:
      'Waterproof sleeves on steel loops. Each holds a folded label flat, so that it scans first time.',
    lengthIn: 9,
    widthIn: 5,
    heightIn: 0.5,
    emptyWeightLb: 0.3,
    priceCents: 1_400,
  },
  {
    sku: 'AC-SCALE',
    series: 'accessory',
    name: 'Pocket Scale',
    description:
      'Weighs bags up to 150 lb to a tenth of a pound, so that the weight you enter is the weight you ship.',
    lengthIn: 5.5,
    widthIn: 1.5,
    heightIn: 1.25,
    emptyWeightLb: 0.25,
    priceCents: 2_400,
  },
  {
    sku: 'AC-CUBES',
    series: 'accessory',
    name: 'Packing Cubes, set of 3',
    description:
      'Mesh-topped cubes in three sizes that keep a load from shifting. Together they fill a Weekender 22.',
    lengthIn: 16,
    widthIn: 12,
    heightIn: 4,
    emptyWeightLb: 0.9,
    priceCents: 4_200,
  },
  {
    sku: 'AC-STRAP',
    series: 'accessory',
    name: 'Shipping Strap',
    description:
      'Two-inch webbing with a low steel buckle and no loose end. Fits any bag up to 80 inches around.',
    lengthIn: 7,
    widthIn: 3,
    heightIn: 2,
    emptyWeightLb: 0.5,
    priceCents: 1_900,
  },
];

/** Fills an empty catalogue. After that it is the operator's. */
export async function seedCatalogue({ db, clock }: Services): Promise<void> {
  if ((await db.orm.$count(bagModels)) > 0) return;
  const today = dateIn(clock.now(), 'UTC');
  await db.orm.insert(bagModels).values(
    CATALOGUE.map(({ preorder, ...product }, at) => ({
      ...product,
      id: `00000000-0000-7000-8000-${String(at + 1).padStart(12, '0')}`,
      isPreorder: preorder !== undefined,
      depositCents: preorder?.depositCents ?? null,
      estShipDate: preorder ? addDays(today, preorder.shipsInDays) : null,
      active: true,
    })),
  );
}
