import { labelRoutes } from '@luggage/core';
import { implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { inTurn, named } from './download-turns';
import { ownedLabel, printAll, printOne } from './label-files';
import { renderCounterCode, renderPicture } from './printer';
import { resendLabels, TooSoon } from './resend';
import { labelsMail } from './trip-mails';

export const labelsFeature: Feature = {
  endpoints: implement(labelRoutes, {
    getLabel: async (services, { user, params, query, reply }) =>
      named(reply, await inTurn(user.id, () => printOne(services, user.id, params.id, query.paper))),
    getTripLabels: async (services, { user, params, query, reply }) =>
      named(reply, await inTurn(user.id, () => printAll(services, user.id, params.id, query.paper))),
    getLabelPicture: (services, { user, params }) =>
      inTurn(user.id, async () => renderPicture((await printOne(services, user.id, params.id, '4x6')).pdf)),
    getCounterCode: (services, { user, params }) =>
      inTurn(user.id, async () =>
        renderCounterCode((await ownedLabel(services, user.id, params.id)).trackingNumber),
      ),
    resendLabels: (services, { user, params, reply }) =>
      resendLabels(services, user.id, params.id).catch((error: unknown) => {
        if (error instanceof TooSoon) reply.header('retry-after', error.waitSeconds);
        throw error;
      }),
  }),
  mails: [labelsMail],
};
