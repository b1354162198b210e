import { formatDay, formatTown, type HoldFor, type PostalAddress } from '@luggage/core';

export function townLine(address: Pick<PostalAddress, 'city' | 'state' | 'zip'>): string {
  return `${formatTown(address)} ${address.zip}`;
}

/** What comes between the name and the town. */
export function streetLines({ company, line1, line2 }: PostalAddress): (string | null)[] {
  return [company, line1, line2];
}

export function addressLines(address: PostalAddress): (string | null)[] {
  return [address.name, ...streetLines(address), townLine(address)];
}

export function holdForLine({ guestName, arrivalDate }: HoldFor): string {
  return `Hold for ${guestName}, arriving ${formatDay(arrivalDate)}`;
}
