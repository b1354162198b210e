import { offThread } from '../../../printing/pool';
import type { LabelFace } from './face';
import type draw from './label.worker';

export type { LabelFace };

/** A 4 × 6 in vector PDF. */
export const drawLabel: (face: LabelFace) => Promise<Uint8Array> = offThread<typeof draw>('label');
