import type { Feature } from '../feature';
import { purgeEndedTrips } from './ended-trips';
import { purgeOldRecords } from './records';

export const retentionFeature: Feature = { sweeps: [purgeEndedTrips, purgeOldRecords] };
