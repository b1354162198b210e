import { bagRoutes } from '@luggage/core';
import { acknowledged, implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { addOwnedBag, listOwnedBags, listProducts, removeOwnedBag, setOwnedBagQuantity } from './bags';
import { seedCatalogue } from './catalogue';

export const bagsFeature: Feature = {
  endpoints: implement(bagRoutes, {
    listProducts: (services, { query }) => listProducts(services, query.cursor),
    listOwnedBags: (services, { user, query }) => listOwnedBags(services, user.id, query.cursor),
    addOwnedBag: (services, { user, body }) => addOwnedBag(services, user.id, body),
    setOwnedBagQuantity: (services, { user, params, body }) =>
      setOwnedBagQuantity(services, user.id, params.id, body.quantity),
    removeOwnedBag: (services, { user, params }) =>
      acknowledged(removeOwnedBag(services, user.id, params.id)),
  }),
  seed: seedCatalogue,
};
