import type { User } from '@luggage/core';
import { api } from './api';
import { request } from './endpoints';
import { mutationHook } from './hooks';
import { useAppSelector } from './store';

const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    signIn: build.mutation({ queryFn: request('signIn') }),
    signUp: build.mutation({ queryFn: request('signUp') }),
  }),
});

export const useSignIn = mutationHook(authApi.useSignInMutation);
export const useSignUp = mutationHook(authApi.useSignUpMutation);

export function useUser(): User | null {
  return useAppSelector((state) => state.user);
}
