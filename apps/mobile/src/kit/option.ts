export interface Option<Value extends string> {
  value: Value;
  label: string;
}

/** A choice of one. Each option's test id is `<testID>-<value>`. */
export interface OptionGroupProps<Value extends string> {
  /** Spoken, not shown. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  testID: string;
}
