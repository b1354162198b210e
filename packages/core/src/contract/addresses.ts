import { z } from 'zod';
import { isBoxNumber, isGeneralDelivery, isPoBox } from '../values/address';
import { LIMITS } from '../values/limits';
import { shortenedLine } from '../values/postal-abbreviations';
import { STATE_NAMES, stateCode } from '../values/states';
import { plainCharacters, tidyLine } from '../values/text';
import { pickupSpot } from './collection';
import {
  id,
  idParams,
  nothing,
  optional,
  optionalText,
  pageOf,
  pageQuery,
  printedLine,
  required,
  requiredText,
  textLine,
  yesOrNo,
  zipCode,
} from './fields';
import type { RouteGroup } from './route';

const LINE = LIMITS.addressLineLength;
const NO_PO_BOX = 'Drivers can’t deliver to a PO box. Use a street address';
const NO_GENERAL_DELIVERY =
  'Drivers can’t deliver to General Delivery at a post office. Use a street address';
const EXTENSION = 'Give the extension as digits';

const KIND = 'Say whether this is residential or business';
const addressKind = z.enum(['residential', 'business'], KIND);

export const ASK_FOR_PHONE = 'Enter a US phone number with its area code';

const postalLine = printedLine(LINE, shortenedLine);

/** The phone number and the service area are judged separately, since they need a library and the ZIP table. */
export const addressBody = z.object({
  label: optionalText(LINE).describe('Left out, it is the company or else the street'),
  name: required(printedLine(LINE), 'Enter a contact name'),
  company: optional(postalLine),
  line1: required(postalLine, 'Enter the street address')
    .refine((line) => !isPoBox(line) && !isBoxNumber(line), NO_PO_BOX)
    .refine((line) => !isGeneralDelivery(line), NO_GENERAL_DELIVERY),
  // Under a street, "Box 1234" is a campus's or a firm's own mailbox.
  line2: optional(postalLine)
    .refine((line) => !line || !isPoBox(line), NO_PO_BOX)
    .refine((line) => !line || !isGeneralDelivery(line), NO_GENERAL_DELIVERY),
  city: required(postalLine, 'Enter the city'),
  state: z
    .string('Choose a state')
    .overwrite(stateCode)
    .refine((code) => Object.hasOwn(STATE_NAMES, code), 'Choose a state'),
  zip: zipCode,
  phone: requiredText(60, ASK_FOR_PHONE).describe('As typed, with any extension'),
  phoneExtension: z
    .string(EXTENSION)
    .overwrite(plainCharacters)
    .regex(/^\d{1,20}$/, EXTENSION)
    .nullish()
    .describe('Used when phone holds none'),
  kind: z.string(KIND).overwrite(tidyLine).toLowerCase().pipe(addressKind),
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
  phoneExtension: z.string().optional(),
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

const savedAddressSchema = addressSchema.extend({
  question: z.string().optional().describe('To put to the user, when the city lies far from the ZIP code'),
});
export type SavedAddress = z.infer<typeof savedAddressSchema>;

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
    repeatable: true,
    body: addressBody,
    response: savedAddressSchema,
  },
  editAddress: {
    method: 'PUT',
    path: '/addresses/:id',
    summary: 'Change an address',
    access: 'user',
    params: idParams,
    body: addressBody,
    response: savedAddressSchema,
  },
  makeAddressDefault: {
    method: 'POST',
    path: '/addresses/:id/default',
    summary: 'Make an address the default, and change nothing else',
    access: 'user',
    params: idParams,
    response: addressSchema,
  },
  removeAddress: {
    method: 'DELETE',
    path: '/addresses/:id',
    summary: 'Delete an address that no active trip uses; if it was the default, another takes its place',
    access: 'user',
    params: idParams,
    response: nothing,
  },
  previewPrintedText: {
    method: 'POST',
    path: '/printed-text',
    summary: 'Show how a name or an address line will print on labels',
    access: 'user',
    body: z.object({ text: textLine(200) }),
    response: z.object({ printed: z.string().nullable().describe('null when it prints as it was typed') }),
  },
} as const satisfies RouteGroup;
