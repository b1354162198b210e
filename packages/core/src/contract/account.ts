import { userSchema } from './auth';
import type { RouteGroup } from './route';

export const accountRoutes = {
  getAccount: {
    method: 'GET',
    path: '/account',
    summary: 'Read the signed-in user',
    access: 'user',
    response: userSchema,
  },
} as const satisfies RouteGroup;
