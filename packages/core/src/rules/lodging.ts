const KINDS =
  /\b(hotels?|motel|inn|resorts?|lodge|suites|hostel|casino|guest ?house|bed (and|&) breakfast|b ?& ?b|cruises?|cruise ?line|of the seas|stateroom|(golf|country|beach|yacht) club)\b/i;
const BRANDS =
  /\b(marriott|hilton|hyatt|sheraton|westin|ritz|four seasons|fairmont|wyndham|radisson|ramada|intercontinental|doubletree|kimpton|waldorf|st\.? regis|best western|crowne plaza|la quinta|loews|sofitel|fontainebleau|bellagio|mandarin oriental|royal caribbean|holland america|carnival|cunard|seabourn)\b/i;
const SHIP = /^(m\/[sv]|mv|msc|ss|rms) \w/i;

/** Whether an address is named like a hotel, a resort or a ship, where a desk holds bags for a guest. */
export function looksLikeLodging({ label, company }: { label?: string; company?: string | null }): boolean {
  return [label, company].some((name) => !!name && [KINDS, BRANDS, SHIP].some((words) => words.test(name)));
}
