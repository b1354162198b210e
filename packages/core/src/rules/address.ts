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

const PO_BOX =
  /\b(p[./ ]*o[. -]*(box|bx|b|drawer)|post(al| office)? box)(?![a-z])|^(box|p\.? ?o\.?) ?#? ?\d+$/i;

export function isPoBox(line: string): boolean {
  return PO_BOX.test(line);
}

interface Street {
  line1: string;
  line2?: string | null;
  zip: string;
}

const SHORT_FORMS: Record<string, string> = {
  street: 'st',
  avenue: 'ave',
  road: 'rd',
  boulevard: 'blvd',
  drive: 'dr',
  lane: 'ln',
  apartment: 'apt',
  suite: 'ste',
};
const LONG_FORM = new RegExp(`\\b(${Object.keys(SHORT_FORMS).join('|')})\\b`, 'g');

function streetKey({ line1, line2 }: Street): string {
  return `${line1} ${line2 ?? ''}`
    .toLowerCase()
    .replace(LONG_FORM, (word) => SHORT_FORMS[word] ?? word)
    .replace(/[\s.,#]/g, '');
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

/** Takes the ten stored digits. */
export function formatPhone(digits: string): string {
  return `(${digits.slice(0, 3)}) ${digits.slice(3, 6)}-${digits.slice(6)}`;
}
