import { INCLUDED_LIABILITY_CENTS, type Product, SIDE_FIELDS, type Sides } from '@luggage/core';
import carryOn from '../../../assets/bags/carry-on.webp';
import golf from '../../../assets/bags/golf.webp';
import largeBox from '../../../assets/bags/large-box.webp';
import largeSuitcase from '../../../assets/bags/large-suitcase.webp';
import mediumBox from '../../../assets/bags/medium-box.webp';
import skis from '../../../assets/bags/skis.webp';
import smallBox from '../../../assets/bags/small-box.webp';
import snowboard from '../../../assets/bags/snowboard.webp';
import suitcase from '../../../assets/bags/suitcase.webp';
import type { BagValues } from '../../data/bag-draft';

export interface Preset extends Sides {
  id: string;
  name: string;
  /** Drawn by `scripts/draw-products.ts`. */
  picture: number;
  packaging: BagValues['packaging'];
  typicalWeightLb: number;
}

function preset(
  id: string,
  name: string,
  picture: number,
  sides: [number, number, number],
  typicalWeightLb: number,
): Preset {
  const [lengthIn, widthIn, heightIn] = sides;
  const packaging = id.endsWith('-box') ? 'box' : 'case';
  return { id, name, picture, packaging, lengthIn, widthIn, heightIn, typicalWeightLb };
}

/** Typical outer sizes, and packed weights. */
export const PRESETS = [
  preset('carry-on', 'Carry-on', carryOn, [22, 14, 9], 25),
  preset('suitcase', 'Suitcase', suitcase, [26, 18, 11], 40),
  preset('large-suitcase', 'Large suitcase', largeSuitcase, [30, 20, 12], 50),
  preset('golf', 'Golf clubs', golf, [48, 14, 12], 35),
  preset('skis', 'Skis', skis, [72, 12, 8], 25),
  preset('snowboard', 'Snowboard', snowboard, [65, 14, 7], 20),
  preset('small-box', 'Small box', smallBox, [16, 12, 12], 20),
  preset('medium-box', 'Medium box', mediumBox, [18, 18, 16], 35),
  preset('large-box', 'Large box', largeBox, [24, 18, 18], 50),
];

export const BLANK_BAG: BagValues = {
  bagModelId: null,
  packaging: 'box',
  nickname: '',
  lengthIn: '',
  widthIn: '',
  heightIn: '',
  weightLb: '',
  declaredValueCents: String(INCLUDED_LIABILITY_CENTS / 100),
  coverage: false,
};

function sized({ name, lengthIn, widthIn, heightIn }: Sides & { name: string }): BagValues {
  return {
    ...BLANK_BAG,
    nickname: name,
    lengthIn: `${lengthIn}`,
    widthIn: `${widthIn}`,
    heightIn: `${heightIn}`,
  };
}

/** For a booking, the weight is the traveller's to give. */
export function presetBag(chosen: Preset): BagValues {
  return { ...sized(chosen), packaging: chosen.packaging };
}

/** For an estimate. */
export function typicalBag(chosen: Preset): BagValues {
  return { ...presetBag(chosen), weightLb: `${chosen.typicalWeightLb}` };
}

export function appBag(model: Product): BagValues {
  return { ...sized(model), bagModelId: model.id, packaging: 'case', coverage: true };
}

/** The preset that a bag still measures the same as. */
export function presetOf(bag: BagValues): Preset | undefined {
  return PRESETS.find(
    (known) =>
      known.packaging === bag.packaging && SIDE_FIELDS.every((side) => `${known[side]}` === bag[side]),
  );
}
