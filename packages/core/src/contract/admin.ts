import type { RouteGroup } from './route';

export const adminRoutes = {} as const satisfies RouteGroup;
