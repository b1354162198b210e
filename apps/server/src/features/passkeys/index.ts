import { passkeyRoutes } from '@luggage/core';
import { acknowledged, implement } from '../../http/endpoint';
import { networkOf } from '../../http/network';
import { handOver } from '../auth/token-transport';
import type { Feature } from '../feature';
import { ceremonyOptions, checkMadePasskey, checkUsedPasskey } from './ceremonies';
import { dropExpiredHandoffs } from './handoffs';
import {
  addPasskey,
  beginAddingPasskey,
  beginPasskeySignIn,
  listOwnPasskeys,
  passkeyAddedMail,
  removePasskey,
  signInWithPasskey,
} from './passkeys';
import { WINDOW_PAGE, windowScript } from './window';

export const passkeysFeature: Feature = {
  endpoints: implement(passkeyRoutes, {
    listOwnPasskeys: (services, { user }) => listOwnPasskeys(services, user.id),
    beginAddingPasskey: (services, { user, body }) =>
      acknowledged(beginAddingPasskey(services, user.id, body)),
    addPasskey: (services, { user, body }) => addPasskey(services, user.id, body),
    removePasskey: (services, { user, params }) => acknowledged(removePasskey(services, user.id, params.id)),
    beginPasskeySignIn: (services, { body }) => acknowledged(beginPasskeySignIn(services, body)),
    signInWithPasskey: async (services, call) =>
      handOver(services, call, await signInWithPasskey(services, call.body, networkOf(call.request))),

    getPasskeyPage: () => Promise.resolve(WINDOW_PAGE),
    getPasskeyScript: windowScript,
    getPasskeyOptions: (services, { body }) => ceremonyOptions(services, body.codeChallenge),
    checkMadePasskey: (services, { body, request }) =>
      checkMadePasskey(services, body, request.headers['user-agent']),
    checkUsedPasskey: (services, { body }) => checkUsedPasskey(services, body),
  }),
  mails: [passkeyAddedMail],
  sweeps: [dropExpiredHandoffs],
};
