import type { RouteGroup } from './route';

export const accountRoutes = {} as const satisfies RouteGroup;
