import {
  addressName,
  type AddressInput,
  ASK_FOR_PHONE,
  type PostalAddress,
  serviceAreaProblem,
} from '@luggage/core';
import { readPhone, tidyCity } from '@luggage/core/typed-address';
import { findZip, zipState } from '@luggage/core/zips';
import { invalid } from '../../errors';

/** The checks and tidying that need the phone library or the ZIP table, which the contract does without. */
export function checkedAddress(input: Omit<AddressInput, 'isDefault'>): PostalAddress {
  const { phoneExtension, ...typed } = input;
  const phone = readPhone(typed.phone);
  if (!phone) throw invalid({ phone: ASK_FOR_PHONE });
  const problem = serviceAreaProblem(typed.state, zipState(typed.zip, typed.state));
  if (problem) throw invalid({ [problem.field]: problem.message }, problem.code);
  return {
    ...typed,
    label: typed.label ?? addressName(typed),
    city: tidyCity(typed.city, findZip(typed.zip)?.city),
    ...(phoneExtension && { phoneExtension }),
    ...phone,
  };
}
