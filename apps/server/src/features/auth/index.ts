import { authRoutes } from '@luggage/core';
import { implement } from '../../http/endpoint';
import { networkOf } from '../../http/network';
import type { Feature } from '../feature';
import { dropOldNetworks } from './anonymous-tries';
import { codeMail, dropExpiredCodes } from './mailed-codes';
import { signIn } from './passwords';
import { dropLapsedCounts } from './rate-limits';
import { dropIdleSignIns, endSignIn, renewSignIn } from '../../users/sign-ins';
import { signUp } from './sign-up';
import { handOver, presentedRefreshToken, setRefreshCookie } from './token-transport';

export const authFeature: Feature = {
  endpoints: implement(authRoutes, {
    signUp: async (services, call) =>
      handOver(services, call, await signUp(services, call.body, networkOf(call.request))),
    signIn: async (services, call) =>
      handOver(services, call, await signIn(services, call.body, networkOf(call.request))),
    refresh: async (services, call) =>
      handOver(services, call, await renewSignIn(services, presentedRefreshToken(call))),
    async signOut(services, call) {
      await endSignIn(services, presentedRefreshToken(call));
      setRefreshCookie(services, call, null);
      return {};
    },
  }),
  mails: [codeMail],
  sweeps: [dropLapsedCounts, dropOldNetworks, dropExpiredCodes, dropIdleSignIns],
};
