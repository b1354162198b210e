import type { Feature } from '../feature';
import { seedSamplePromos } from './samples';

export const promosFeature: Feature = { seed: seedSamplePromos };
