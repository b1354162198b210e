import { type RefCallback, useState } from 'react';
import type { Focusable } from '../kit/reveal';

export interface FieldFocus<Name> {
  refOf: (name: Name) => RefCallback<Focusable>;
  focus: (name: Name) => void;
}

/** Lets a step focus, and scroll to, any of its inputs by name. */
export function useFieldFocus<Name>(): FieldFocus<Name> {
  const [fields] = useState((): FieldFocus<Name> => {
    const inputs = new Map<Name, Focusable | null>();
    return {
      refOf: (name) => (input) => void inputs.set(name, input),
      focus: (name) => inputs.get(name)?.focus(),
    };
  });
  return fields;
}
