import { authRoutes } from '@luggage/core';
import { implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { signIn, signUp } from './passwords';
import { dropLapsedCounts } from './rate-limits';
import { dropIdleSignIns, endSignIn, renewSignIn } from '../../users/sign-ins';
import { handOver, presentedRefreshToken, setRefreshCookie } from './token-transport';

export const authFeature: Feature = {
  endpoints: implement(authRoutes, {
    signUp: async (services, call) =>
      handOver(services, call, await signUp(services, call.body, call.request.ip)),
    signIn: async (services, call) =>
      handOver(services, call, await signIn(services, call.body, call.request.ip)),
    refresh: async (services, call) =>
      handOver(services, call, await renewSignIn(services, presentedRefreshToken(call))),
    async signOut(services, call) {
      await endSignIn(services, presentedRefreshToken(call));
      setRefreshCookie(services, call, null);
      return {};
    },
  }),
  sweeps: [dropLapsedCounts, dropIdleSignIns],
};
