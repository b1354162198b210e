import { labelRoutes } from '@luggage/core';
import type { FastifyReply } from 'fastify';
import { implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { inTurn } from './download-turns';
import { ownedLabel, printAll, printOne, type NamedPdf } from './label-files';
import { renderCounterCode, renderPicture } from './printer';
import { resendLabels, TooSoon } from './resend';
import { labelsMail } from './trip-mails';

function named(reply: FastifyReply, { name, pdf }: NamedPdf): Uint8Array {
  reply.header('content-disposition', `inline; filename="${name}"`);
  return pdf;
}

export const labelsFeature: Feature = {
  endpoints: implement(labelRoutes, {
    getLabel: async (services, { user, params, query, reply }) =>
      named(reply, await inTurn(user.id, () => printOne(services, user.id, params.id, query.paper))),
    getTripLabels: async (services, { user, params, query, reply }) =>
      named(reply, await inTurn(user.id, () => printAll(services, user.id, params.id, query.paper))),
    getLabelPicture: (services, { user, params }) =>
      inTurn(user.id, async () => renderPicture((await ownedLabel(services, user.id, params.id)).pdf)),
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
