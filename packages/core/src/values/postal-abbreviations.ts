/** The Postal Service's standard abbreviations of the words that addresses use most. */
const SHORT_FORMS = new Map(
  Object.entries({
    apartment: 'Apt',
    avenue: 'Ave',
    boulevard: 'Blvd',
    building: 'Bldg',
    bypass: 'Byp',
    canyon: 'Cyn',
    causeway: 'Cswy',
    center: 'Ctr',
    circle: 'Cir',
    court: 'Ct',
    creek: 'Crk',
    crossing: 'Xing',
    department: 'Dept',
    drive: 'Dr',
    east: 'E',
    expressway: 'Expy',
    extension: 'Ext',
    floor: 'Fl',
    fort: 'Ft',
    freeway: 'Fwy',
    heights: 'Hts',
    highway: 'Hwy',
    international: 'Intl',
    junction: 'Jct',
    junior: 'Jr',
    lane: 'Ln',
    mount: 'Mt',
    mountain: 'Mtn',
    north: 'N',
    northeast: 'NE',
    northwest: 'NW',
    parkway: 'Pkwy',
    place: 'Pl',
    plaza: 'Plz',
    point: 'Pt',
    road: 'Rd',
    room: 'Rm',
    route: 'Rte',
    saint: 'St',
    south: 'S',
    southeast: 'SE',
    southwest: 'SW',
    springs: 'Spgs',
    square: 'Sq',
    street: 'St',
    suite: 'Ste',
    terrace: 'Ter',
    trail: 'Trl',
    turnpike: 'Tpke',
    university: 'Univ',
    valley: 'Vly',
    village: 'Vlg',
    west: 'W',
  }),
);

/** "Boulevard" gives "Blvd", and "BOULEVARD" gives "BLVD". */
export function shortForm(word: string): string {
  const short = SHORT_FORMS.get(word.toLowerCase()) ?? word;
  return word === word.toUpperCase() ? short.toUpperCase() : short;
}

/** The line with as few words abbreviated as make it fit, the last first, or `null` if it cannot fit. */
export function shortenedLine(line: string, maxLength: number): string | null {
  // No abbreviation is shorter than a fifth of its word.
  if (line.length > 5 * maxLength) return null;
  const parts = line.split(/([\s,]+)/);
  for (let at = parts.length - 1; at >= 0; at--) {
    parts[at] = shortForm(parts[at] ?? '');
    const shortened = parts.join('');
    if (shortened.length <= maxLength) return shortened;
  }
  return null;
}
