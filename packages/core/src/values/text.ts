/** "1 bag", "3 bags" */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** What a traveller calls a parcel: its nickname, or else its place in the trip. */
export function bagName(bag: { nickname?: string | null }, position: number): string {
  return bag.nickname ?? `Bag ${position}`;
}

/** The first group is an emoji with the marks that colour it and join it to the next, which do show. */
const INVISIBLE = /(\p{ExtPict}(?:\ufe0f|\p{EMod})?\u200d?)|[\p{Cf}\p{DI}\u2800]/gu;
const EMOJI = /(?![©®™])\p{ExtPict}|\p{EMod}|\p{RI}|[\ufe0f\u200d\u20e3]/gu;

/** Pasted text brings direction marks, zero-width spaces and variation selectors that nobody can see. */
export function withoutInvisible(text: string): string {
  return text.replace(INVISIBLE, '$1');
}

/** Line breaks, control characters and runs of spaces become one space. */
function oneLine(text: string): string {
  return withoutInvisible(text)
    .normalize()
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ');
}

export function tidyLine(text: string): string {
  return oneLine(text).trim();
}

/** A line for a label, which cannot print emoji. It is not trimmed, since a space must have a width. */
export function withoutEmoji(text: string): string {
  return oneLine(text.replace(EMOJI, ''));
}

/** For a code or a number: full-width digits and letters and every kind of dash become the plain ones. */
export function plainCharacters(text: string): string {
  return tidyLine(text.normalize('NFKC')).replace(/[\p{Pd}−]/gu, '-');
}
