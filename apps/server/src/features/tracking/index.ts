import type { Feature } from '../feature';

export const trackingFeature: Feature = {};
