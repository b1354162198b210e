import type { User } from '@luggage/core';
import { mutation } from './endpoints';
import { useAppSelector } from './store';

export const useSignIn = mutation('signIn');
export const useSignUp = mutation('signUp');

export function useUser(): User | null {
  return useAppSelector((state) => state.user);
}
