import {
  type Address,
  addressBody,
  type AddressInput,
  addressName,
  ASK_FOR_PHONE,
  formatPhone,
  serviceAreaProblem,
  STATE_NAMES,
} from '@luggage/core';
import { readPhone } from '@luggage/core/typed-address';
import type * as Zips from '@luggage/core/zips';
import type { z } from 'zod';
import type { Form } from '../../components/form';

export type ZipTable = typeof Zips;
export type AddressValues = z.input<typeof addressBody>;
export type AddressFormState = Form<AddressValues, AddressInput>;

export const BLANK_ADDRESS = {
  label: '',
  company: '',
  line1: '',
  line2: '',
  city: '',
  state: '',
  zip: '',
  kind: 'residential',
};

/** A name that the address gave itself is left blank, so that it follows an edit. */
export function valuesOf(address: Address): AddressValues {
  const { label, name, company, line1, line2, city, state, zip, kind, isDefault } = address;
  return {
    ...{ name, line1, city, state, zip, kind, isDefault },
    label: label === addressName(address) ? '' : label,
    company: company ?? '',
    line2: line2 ?? '',
    phone: formatPhone(address),
  };
}

/** The contract's checks, with those that the server adds to them. */
export function addressSchemaWith(table: ZipTable | undefined): z.ZodType<AddressInput, AddressValues> {
  return addressBody.superRefine(
    ({ state, zip, phone }, context) => {
      if (!readPhone(phone)) context.addIssue({ code: 'custom', path: ['phone'], message: ASK_FOR_PHONE });
      const problem = table && state in STATE_NAMES && serviceAreaProblem(state, table.zipState(zip, state));
      if (problem) context.addIssue({ code: 'custom', path: [problem.field], message: problem.message });
    },
    // Also while other inputs are at fault, so that nobody finishes a form that must be refused.
    { when: () => true },
  );
}
