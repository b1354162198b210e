import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import type { Failure, Outcome } from '../data/failure';

export interface Form<Values extends FieldValues, Parsed> extends UseFormReturn<Values, unknown, Parsed> {
  /** Checks the inputs, focuses the first one at fault, and otherwise saves. Ignored while saving. */
  submit: () => void;
  busy: boolean;
  /** A failure that belongs to no input. Show it in a `FailureNotice`. */
  failure: Failure | undefined;
}

/** If `save` returns a failed outcome, the server's messages go onto the inputs that they name. */
export function useZodForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: DefaultValues<Values>,
  save: (values: Parsed) => Promise<Outcome<unknown> | void> | void,
): Form<Values, Parsed> {
  const form = useForm<Values, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
  const [failure, setFailure] = useState<Failure>();
  const saving = useRef(false);

  function show(problem: Failure): void {
    const atFault = Object.entries(problem.fields ?? {}).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    atFault.forEach(([name, message], index) =>
      form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }),
    );
    if (atFault.length === 0) setFailure(problem);
  }

  function submit(): void {
    if (saving.current) return;
    saving.current = true;
    setFailure(undefined);
    void form
      .handleSubmit(async (values) => {
        const outcome = await save(values);
        if (outcome && !outcome.ok) show(outcome.failure);
      })()
      .finally(() => (saving.current = false));
  }

  return { ...form, submit, failure, busy: form.formState.isSubmitting };
}
