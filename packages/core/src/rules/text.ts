/** "1 bag", "3 bags" */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** What a traveller calls a parcel: its nickname, or else its place in the trip. */
export function bagName(bag: { nickname?: string | null }, position: number): string {
  return bag.nickname ?? `Bag ${position}`;
}

/** Pasted text brings direction marks, zero-width spaces and variation selectors that nobody can see. */
export function withoutInvisible(text: string): string {
  return text.replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu, '');
}
