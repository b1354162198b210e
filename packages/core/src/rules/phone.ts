// Imported as `@luggage/core/phone`, so that the library stays out of the app's first script.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import type { PostalAddress } from '../contract/addresses';
import { plainCharacters } from './text';

export type Phone = Pick<PostalAddress, 'phone' | 'phoneExtension'>;

/** Reads a number of the North American plan, with its extension if it has one. */
export function readPhone(text: string): Phone | null {
  const number = parsePhoneNumberFromString(plainCharacters(text), 'US');
  // Only its shape is checked: area codes are added more often than this is released.
  if (number?.countryCallingCode !== '1' || !/^[2-9]\d{9}$/.test(number.nationalNumber)) return null;
  return { phone: number.nationalNumber, ...(number.ext && { phoneExtension: number.ext }) };
}
