import { z } from 'zod';
import { isPoBox } from '../rules/address';
import { LIMITS } from '../rules/limits';
import { STATE_NAMES, stateCode } from '../rules/states';
import { pickupSpot } from './collection';
import {
  id,
  idParams,
  nothing,
  optionalText,
  pageOf,
  pageQuery,
  requiredText,
  yesOrNo,
  zipCode,
} from './fields';
import type { RouteGroup } from './route';

const LINE = LIMITS.addressLineLength;
const NO_PO_BOX = 'Drivers can’t deliver to a PO box. Use a street address';

const KIND = 'Say whether this is residential or business';
const addressKind = z.enum(['residential', 'business'], KIND);

/** The service area is judged separately, by `serviceAreaProblem`, since it needs the ZIP table. */
export const addressBody = z.object({
  label: requiredText(LINE, 'Name this address, like Home'),
  name: requiredText(LINE, 'Enter a contact name'),
  company: optionalText(LINE),
  line1: requiredText(LINE, 'Enter the street address').refine((line) => !isPoBox(line), NO_PO_BOX),
  line2: optionalText(LINE).refine((line) => !line || !isPoBox(line), NO_PO_BOX),
  city: requiredText(LINE, 'Enter the city'),
  state: z
    .string('Choose a state')
    .overwrite(stateCode)
    .refine((code) => Object.hasOwn(STATE_NAMES, code), 'Choose a state'),
  zip: zipCode,
  phone: z
    .string('Enter a phone number')
    .overwrite((text) => text.replace(/[\s().+/\p{Pd}\p{Cf}]/gu, '').replace(/^1(?=\d{10}$)/, ''))
    .regex(/^[2-9]\d{9}$/, 'Enter a US phone number with its area code'),
  kind: z.string(KIND).trim().toLowerCase().pipe(addressKind),
  isDefault: yesOrNo,
});
export type AddressInput = z.output<typeof addressBody>;

/** The copy that a trip or an order keeps. */
export const postalAddressSchema = z.object({
  label: z.string(),
  name: z.string(),
  company: z.string().nullable(),
  line1: z.string(),
  line2: z.string().nullable(),
  city: z.string(),
  state: z.string(),
  zip: z.string(),
  phone: z.string().describe('Ten digits'),
  kind: addressKind,
});
export type PostalAddress = z.infer<typeof postalAddressSchema>;

export const addressSchema = postalAddressSchema.extend({
  id,
  userId: id,
  isDefault: z.boolean(),
  pickupSpot: pickupSpot.nullable().describe('From the last pickup booked here'),
  driverNote: z.string().nullable().describe('From the last pickup booked here'),
});
export type Address = z.infer<typeof addressSchema>;

export const addressRoutes = {
  listAddresses: {
    method: 'GET',
    path: '/addresses',
    summary: 'List saved addresses, newest first',
    access: 'user',
    query: pageQuery,
    response: pageOf(addressSchema),
  },
  addAddress: {
    method: 'POST',
    path: '/addresses',
    summary: 'Save an address',
    access: 'user',
    body: addressBody,
    response: addressSchema,
  },
  editAddress: {
    method: 'PUT',
    path: '/addresses/:id',
    summary: 'Change an address',
    access: 'user',
    params: idParams,
    body: addressBody,
    response: addressSchema,
  },
  removeAddress: {
    method: 'DELETE',
    path: '/addresses/:id',
    summary: 'Delete an address that no active trip uses',
    access: 'user',
    params: idParams,
    response: nothing,
  },
} as const satisfies RouteGroup;
