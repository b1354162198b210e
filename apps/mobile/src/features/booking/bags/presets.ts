import { INCLUDED_LIABILITY_CENTS, type Product, type Sides } from '@luggage/core';
import Briefcase from 'lucide-react-native/icons/briefcase';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Luggage from 'lucide-react-native/icons/luggage';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Package from 'lucide-react-native/icons/package';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { BagValues } from '../../../data/bag-draft';
import type { Icon } from '../../../kit/icon';

interface Preset extends Sides {
  id: string;
  name: string;
  icon: Icon;
  packaging: BagValues['packaging'];
}

function preset(id: string, name: string, icon: Icon, sides: [number, number, number]): Preset {
  const [lengthIn, widthIn, heightIn] = sides;
  return { id, name, icon, packaging: icon === Package ? 'box' : 'case', lengthIn, widthIn, heightIn };
}

/** Typical outer sizes. The weight is always the traveller's to give. */
export const PRESETS = [
  preset('carry-on', 'Carry-on', Briefcase, [22, 14, 9]),
  preset('suitcase', 'Suitcase', Luggage, [26, 18, 11]),
  preset('large-suitcase', 'Large suitcase', Luggage, [30, 20, 12]),
  preset('golf', 'Golf clubs', LandPlot, [48, 14, 12]),
  preset('skis', 'Skis', MountainSnow, [72, 12, 8]),
  preset('snowboard', 'Snowboard', Snowflake, [65, 14, 7]),
  preset('small-box', 'Small box', Package, [16, 12, 12]),
  preset('medium-box', 'Medium box', Package, [18, 18, 16]),
  preset('large-box', 'Large box', Package, [24, 18, 18]),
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

export function presetBag(chosen: Preset): BagValues {
  return { ...sized(chosen), packaging: chosen.packaging };
}

export function appBag(model: Product): BagValues {
  return { ...sized(model), bagModelId: model.id, packaging: 'case', coverage: true };
}
