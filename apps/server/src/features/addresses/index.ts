import { addressRoutes } from '@luggage/core';
import { acknowledged, implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { addAddress, editAddress, listAddresses, makeAddressDefault, removeAddress } from './addresses';
import { previewPrintedText } from './printed-text';

export const addressesFeature: Feature = {
  endpoints: implement(addressRoutes, {
    listAddresses: (services, { user, query }) => listAddresses(services, user.id, query.cursor),
    addAddress: (services, { user, body }) => addAddress(services, user.id, body),
    editAddress: (services, { user, params, body }) => editAddress(services, user.id, params.id, body),
    makeAddressDefault: (services, { user, params }) => makeAddressDefault(services, user.id, params.id),
    removeAddress: (services, { user, params }) => acknowledged(removeAddress(services, user.id, params.id)),
    previewPrintedText: (_services, { body }) => previewPrintedText(body.text),
  }),
};
