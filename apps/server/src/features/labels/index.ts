import type { Feature } from '../feature';

export const labelsFeature: Feature = {};
