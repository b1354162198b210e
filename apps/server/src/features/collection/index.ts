import type { Feature } from '../feature';

export const collectionFeature: Feature = {};
