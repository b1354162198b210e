import type { Feature } from '../feature';

export const bagsFeature: Feature = {};
