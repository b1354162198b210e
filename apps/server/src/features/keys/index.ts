import { keyRoutes } from '@luggage/core';
import { closeKey } from '../../checkout/close-key';
import { implement } from '../../http/endpoint';
import { dropOldAnswers } from '../../http/repeats';
import type { Feature } from '../feature';

export const keysFeature: Feature = {
  endpoints: implement(keyRoutes, {
    closeKey: (services, { user, body }) => closeKey(services, user.id, body.key),
  }),
  sweeps: [dropOldAnswers],
};
