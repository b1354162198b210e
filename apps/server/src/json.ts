const texts = new WeakMap<object, string>();

/** For a large value that is both stored and sent, and is not changed again: `toJson` then writes it only once. */
export function writtenOnce<Value extends object>(value: Value): Value {
  texts.set(value, JSON.stringify(value));
  return value;
}

export function toJson(value: unknown): string {
  return texts.get(value as object) ?? JSON.stringify(value);
}
