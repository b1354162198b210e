import { z } from 'zod';
import { id, opaque, problemSchema } from './fields';
import type { RouteGroup } from './route';

const keyEndingSchema = z.object({
  state: z.enum(['running', 'succeeded', 'failed']),
  subjectId: id.nullable().describe('The trip, the order, or a checkout’s first order; null if it failed'),
  failure: problemSchema.nullable().describe('request_closed if the server never saw the key'),
});
export type KeyEnding = z.infer<typeof keyEndingSchema>;

export const keyRoutes = {
  closeKey: {
    method: 'POST',
    path: '/keys/close',
    summary:
      'How the call with this Idempotency-Key ended. A key that never arrived is closed, so it cannot charge later',
    access: 'user',
    body: z.object({ key: opaque }),
    response: keyEndingSchema,
  },
} as const satisfies RouteGroup;
