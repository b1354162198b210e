import type { Feature } from '../feature';

export const shopFeature: Feature = {};
