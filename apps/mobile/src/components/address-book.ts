import { type Address, formatAddress, tidyLine } from '@luggage/core';
import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';

export const ADDRESS_ICONS = { residential: House, business: Building };

export const ADDRESS_SEARCH_INPUT = {
  label: 'Search your addresses',
  placeholder: 'Name, street, city or ZIP',
  inputMode: 'search',
  autoCorrect: false,
  testID: 'address-search',
} as const;

/** A shorter list is quicker to read than to search. */
export const SEARCH_FROM = 6;

/** The addresses that hold every word of a search, in any order and case. */
export function searchAddresses(addresses: Address[], search: string): Address[] {
  const words = tidyLine(search)
    .toLowerCase()
    .split(/[\s,]+/);
  return addresses.filter((address) => {
    const text = [address.label, address.name, address.company, formatAddress(address)].join(' ');
    return words.every((word) => text.toLowerCase().includes(word));
  });
}
