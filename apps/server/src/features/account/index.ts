import { accountRoutes } from '@luggage/core';
import { implement } from '../../http/endpoint';
import { getUser, toUser } from '../auth/users';
import type { Feature } from '../feature';

export const accountFeature: Feature = {
  endpoints: implement(accountRoutes, {
    getAccount: async (services, { user }) => toUser(await getUser(services, user.id)),
  }),
};
