import { addressBody, type AddressInput, serviceAreaProblem, STATE_NAMES, zipCode } from '@luggage/core';
import type * as Zips from '@luggage/core/zips';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import type { Form } from '../../components/form';

type ZipTable = typeof Zips;
export type AddressValues = z.input<typeof addressBody>;
export type AddressFormState = Form<AddressValues, AddressInput>;

/** The table is large, so it arrives after the form. Until then nothing is filled in and the server alone judges. */
export function useZipTable(): ZipTable | undefined {
  const [table, setTable] = useState<ZipTable>();
  useEffect(() => {
    import('@luggage/core/zips').then(setTable, () => setTable(undefined));
  }, []);
  return table;
}

export function addressSchemaWith(table: ZipTable | undefined): z.ZodType<AddressInput, AddressValues> {
  if (!table) return addressBody;
  return addressBody.superRefine(
    ({ state, zip }, context) => {
      const problem = state in STATE_NAMES && serviceAreaProblem(state, table.zipState(zip, state));
      if (problem) context.addIssue({ code: 'custom', path: [problem.field], message: problem.message });
    },
    // Also while other inputs are at fault, so that nobody finishes a form that must be refused.
    { when: () => true },
  );
}

/** Fills city and state from a newly typed ZIP, unless the user has typed their own, and judges the pair at once. */
export function useZipHelp(form: AddressFormState, table: ZipTable | undefined): void {
  const { control, getValues, setValue, trigger } = form;
  const [typedZip, state] = useWatch({ control, name: ['zip', 'state'] });
  const zip = zipCode.safeParse(typedZip).data?.slice(0, 5);
  const filled = useRef({ zip, city: getValues('city'), state });

  useEffect(() => {
    const place = zip && zip !== filled.current.zip && table?.findZip(zip);
    if (!place) return;
    filled.current.zip = zip;
    for (const name of ['city', 'state'] as const) {
      if (getValues(name).trim() !== '' && getValues(name) !== filled.current[name]) continue;
      filled.current[name] = place[name];
      setValue(name, place[name], { shouldDirty: true, shouldValidate: true });
    }
  }, [zip, table, getValues, setValue]);

  useEffect(() => {
    if (state) void trigger(zip ? ['state', 'zip'] : 'state');
  }, [zip, state, table, trigger]);
}
