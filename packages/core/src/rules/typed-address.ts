// Imported as `@luggage/core/typed-address`, so that it and its library stay out of the app's first script.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import type { PostalAddress } from '../contract/addresses';
import { STATE_NAMES, stateCode } from '../values/states';
import { plainCharacters, tidyLine } from '../values/text';

export type Phone = Pick<PostalAddress, 'phone' | 'phoneExtension'>;

/** Reads a number of the North American plan, with its extension if it has one. */
export function readPhone(text: string): Phone | null {
  const number = parsePhoneNumberFromString(plainCharacters(text), 'US');
  // Only its shape is checked: area codes are added more often than this is released.
  if (number?.countryCallingCode !== '1' || !/^[2-9]\d{9}$/.test(number.nationalNumber)) return null;
  return { phone: number.nationalNumber, ...(number.ext && { phoneExtension: number.ext }) };
}

/** Capitalises a city typed all in one case, as the ZIP table does if it is `listed` there. "NYC" and "DeKalb" stay. */
export function tidyCity(city: string, listed?: string): string {
  const lower = city.toLowerCase();
  if (city !== lower && city !== city.toUpperCase()) return city;
  if (lower === listed?.toLowerCase()) return listed;
  if (city !== lower && city.length <= 3) return city;
  return lower
    .replace(/(?<=^|[ .-])./g, (letter) => letter.toUpperCase())
    .replace(/(?<=\b(Mc|O['’]))./g, (letter) => letter.toUpperCase());
}

const WHOLE_ADDRESS =
  /^([^,]+), (?:(.+), )?([^,]+?),? ([a-z]{2}|(?<=, )[a-z. ]+),? (\d{5}(?:-\d{4})?)(?:,? (?:usa?|united states))?$/i;
const ENDS_IN_UNIT = /^(.+) ((?:(?:apartment|apt|suite|ste|unit|room)\.? |#)#?[\w-]{1,6})$/i;

/** The parts of a whole address on one line, as it is copied from a map or a booking. */
export function splitAddress(
  text: string,
): Record<'line1' | 'line2' | 'city' | 'state' | 'zip', string> | null {
  const [, street, second, city, typedState = '', zip] =
    WHOLE_ADDRESS.exec(tidyLine(text).slice(0, 200)) ?? [];
  const state = stateCode(typedState);
  if (!street || !city || !zip || !Object.hasOwn(STATE_NAMES, state)) return null;
  const [, line1 = street, line2 = second ?? ''] = (!second && ENDS_IN_UNIT.exec(street)) || [];
  return { line1, line2, city, state, zip };
}
