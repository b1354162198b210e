import type { RouteGroup } from './route';

export const passkeyRoutes = {} as const satisfies RouteGroup;
