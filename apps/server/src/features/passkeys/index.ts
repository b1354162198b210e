import type { Feature } from '../feature';

export const passkeysFeature: Feature = {};
