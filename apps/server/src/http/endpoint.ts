import type { ParsedInput, RouteGroup, RouteOutput, RouteSpec } from '@luggage/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Caller } from '../users/sign-ins';
import type { Services } from '../services';

export type Call<Route extends RouteSpec> = ParsedInput<Route> & {
  user: Route['access'] extends 'user' | 'staff' ? Caller : null;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Handlers<Group extends RouteGroup> = {
  [Name in keyof Group]: (services: Services, call: Call<Group[Name]>) => Promise<RouteOutput<Group[Name]>>;
};

export interface Endpoint {
  name: string;
  route: RouteSpec;
  handle(services: Services, call: object): Promise<unknown>;
}

/** Pairs each route of a contract group with its handler. A missing or mistyped one does not compile. */
export function implement<Group extends RouteGroup>(group: Group, handlers: Handlers<Group>): Endpoint[] {
  return Object.entries(group).map(([name, route]) => ({
    name,
    route,
    handle: handlers[name] as Endpoint['handle'],
  }));
}

/** For a call whose answer is an empty object. */
export async function acknowledged(work: Promise<unknown>): Promise<Record<string, never>> {
  await work;
  return {};
}
