import { z } from 'zod';
import { LIMITS } from '../values/limits';
import { cents, id, idParams, instant, nothing, pageOf, pageQuery, plainDate } from './fields';
import type { RouteGroup } from './route';

/** The spec's BagModel: anything that the shop sells. */
export const productSchema = z.object({
  id,
  sku: z.string(),
  series: z.enum(['I', 'II', 'accessory']),
  name: z.string(),
  description: z.string(),
  lengthIn: z.number(),
  widthIn: z.number(),
  heightIn: z.number(),
  emptyWeightLb: z.number(),
  priceCents: cents,
  depositCents: cents.nullable(),
  isPreorder: z.boolean(),
  estShipDate: plainDate.nullable(),
  active: z.boolean(),
});
export type Product = z.infer<typeof productSchema>;

export const ownedBagSchema = z.object({
  id,
  userId: id,
  bagModelId: id,
  quantity: z.int(),
  addedAt: instant,
  model: productSchema,
});
export type OwnedBag = z.infer<typeof ownedBagSchema>;

const QUANTITY = `Choose a quantity from 1 to ${LIMITS.ownedBagsPerModel}`;
const quantity = z.int(QUANTITY).min(1, QUANTITY).max(LIMITS.ownedBagsPerModel, QUANTITY);

export const bagRoutes = {
  listProducts: {
    method: 'GET',
    path: '/products',
    summary: 'List the bags and accessories on sale',
    access: 'user',
    query: pageQuery,
    response: pageOf(productSchema),
  },
  listOwnedBags: {
    method: 'GET',
    path: '/my-bags',
    summary: 'List the app bags that the user owns',
    access: 'user',
    query: pageQuery,
    response: pageOf(ownedBagSchema),
  },
  addOwnedBag: {
    method: 'POST',
    path: '/my-bags',
    summary: 'Record owned bags; a model already listed has its quantity raised',
    access: 'user',
    repeatable: true,
    body: z.object({ bagModelId: id, quantity }),
    response: ownedBagSchema,
  },
  setOwnedBagQuantity: {
    method: 'PUT',
    path: '/my-bags/:id',
    summary: 'Set how many of a model the user owns',
    access: 'user',
    params: idParams,
    body: z.object({ quantity }),
    response: ownedBagSchema,
  },
  removeOwnedBag: {
    method: 'DELETE',
    path: '/my-bags/:id',
    summary: 'Remove a model from My bags',
    access: 'user',
    params: idParams,
    response: nothing,
  },
} as const satisfies RouteGroup;
