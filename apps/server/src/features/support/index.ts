import type { Feature } from '../feature';

export const supportFeature: Feature = {};
