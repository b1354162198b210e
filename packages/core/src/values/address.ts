import { shortForm } from './postal-abbreviations';
import { isContinental, STATE_NAMES } from './states';

export interface AddressProblem {
  code: 'outside_service_area' | 'zip_state_mismatch' | 'zip_unknown';
  field: 'state' | 'zip';
  message: string;
}

const OUTSIDE = { code: 'outside_service_area', message: 'Outside service area' } as const;

/** Judges an address by its state and by the state that its ZIP lies in (`zipState`, from the ZIP table). */
export function serviceAreaProblem(state: string, zipState: string | undefined): AddressProblem | null {
  if (!isContinental(state)) return { ...OUTSIDE, field: 'state' };
  if (!zipState) return { code: 'zip_unknown', field: 'zip', message: 'No US address has this ZIP code' };
  if (!isContinental(zipState)) return { ...OUTSIDE, field: 'zip' };
  if (zipState === state) return null;
  const message = `This ZIP code is in ${STATE_NAMES[zipState]}, not ${STATE_NAMES[state]}`;
  return { code: 'zip_state_mismatch', field: 'zip', message };
}

export function isPoBox(line: string): boolean {
  return /\b(p[./ ]*o[. -]*(box|bx|b|drawer)|post(al| office)? box)(?![a-z])|^p\.? ?o\.? ?#? ?\d+$/i.test(
    line,
  );
}

/** "Box 12", which is a PO box unless a street comes before it. */
export function isBoxNumber(line: string): boolean {
  return /^box ?#? ?\d+$/i.test(line);
}

/** Held at a post office's counter. "1 General Delivery Road" is a street. */
export function isGeneralDelivery(line: string): boolean {
  return /^\D*\b(gen(eral|l)?\.? ?del(ivery|iv)?|poste restante)\b/i.test(line);
}

interface Street {
  line1: string;
  line2?: string | null;
  zip: string;
}

function streetKey({ line1, line2 }: Street): string {
  const words = `${line1} ${line2 ?? ''}`.toUpperCase().split(/[\s.,#]+/);
  return words.map(shortForm).join('');
}

export function isSamePlace(one: Street, other: Street): boolean {
  return one.zip.slice(0, 5) === other.zip.slice(0, 5) && streetKey(one) === streetKey(other);
}

export function formatStreet({ line1, line2 }: Street): string {
  return line2 ? `${line1}, ${line2}` : line1;
}

export function formatTown({ city, state }: { city: string; state: string }): string {
  return `${city}, ${state}`;
}

export function formatAddress(address: Street & { city: string; state: string }): string {
  return `${formatStreet(address)}, ${formatTown(address)} ${address.zip}`;
}

export function formatPhone({ phone, phoneExtension }: { phone: string; phoneExtension?: string }): string {
  const number = `(${phone.slice(0, 3)}) ${phone.slice(3, 6)}-${phone.slice(6)}`;
  return phoneExtension ? `${number} ext. ${phoneExtension}` : number;
}

/** What an address is saved as when the traveller gives it no name. */
export function addressName({ company, line1 }: { company?: string | null; line1: string }): string {
  return company?.trim() || line1.trim();
}
