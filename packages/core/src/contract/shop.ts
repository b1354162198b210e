import type { RouteGroup } from './route';

export const shopRoutes = {} as const satisfies RouteGroup;
