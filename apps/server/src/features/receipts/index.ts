import { receiptRoutes } from '@luggage/core';
import { implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { inTurn, named } from '../labels/download-turns';
import { printOrderReceipt, printTripReceipt } from './receipts';

export const receiptsFeature: Feature = {
  endpoints: implement(receiptRoutes, {
    getTripReceipt: async (services, { user, params, reply }) =>
      named(reply, await inTurn(user.id, () => printTripReceipt(services, user.id, params.id))),
    getOrderReceipt: async (services, { user, params, reply }) =>
      named(reply, await inTurn(user.id, () => printOrderReceipt(services, user.id, params.id))),
  }),
};
