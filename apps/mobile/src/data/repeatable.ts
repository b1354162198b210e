import { useRef } from 'react';
import uuid from 'react-native-uuid';
import type { Mutation } from './hooks';

/**
 * For a `repeatable` route. Until it has succeeded, a screen sends the same input under the same key, so a second
 * tap after a lost reply gets the first one's result.
 */
export function repeatable<Input extends { idempotencyKey?: string }, Data>(
  useMutation: () => Mutation<Input, Data>,
): () => Mutation<Input, Data> {
  return function useRepeatable() {
    const mutation = useMutation();
    const keys = useRef(new Map<string, string>());
    return {
      ...mutation,
      async run(input) {
        const asked = JSON.stringify(input);
        const idempotencyKey = keys.current.get(asked) ?? uuid.v4();
        keys.current.set(asked, idempotencyKey);
        const outcome = await mutation.run({ idempotencyKey, ...input });
        if (outcome.ok) keys.current.delete(asked);
        return outcome;
      },
    };
  };
}
