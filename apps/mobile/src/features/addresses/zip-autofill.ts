import { milesBetween, zipCode } from '@luggage/core';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { AddressFormState, ZipTable } from './address-form';

/** The table is large, so it arrives after the form. Until then nothing is filled in and the server alone judges. */
export function useZipTable(): ZipTable | undefined {
  const [table, setTable] = useState<ZipTable>();
  useEffect(() => {
    import('@luggage/core/zips').then(setTable, () => setTable(undefined));
  }, []);
  return table;
}

export function fiveDigits(typedZip: string): string | undefined {
  return zipCode.safeParse(typedZip).data?.slice(0, 5);
}

/**
 * Fills city and state from the ZIP, and judges the pair at once. What the traveller typed here always stays.
 * What was saved before stays while it can still be right: its city nearby, and its state one that the ZIP serves.
 */
export function useZipAutofill(form: AddressFormState, table: ZipTable | undefined): void {
  const { control, getValues, setValue, trigger } = form;
  const [typedZip, state] = useWatch({ control, name: ['zip', 'state'] });
  const zip = fiveDigits(typedZip);
  const [saved] = useState(() => getValues());
  const filled = useRef({ zip: saved.city ? zip : undefined, city: '', state: '' });

  useEffect(() => {
    const place = zip && zip !== filled.current.zip && table?.findZip(zip);
    if (!table || !place) return;
    filled.current.zip = zip;
    const before = table.locateZip(saved.zip);
    const savedStillRight = {
      city: !!before && milesBetween(before, place) <= table.SAME_TOWN_MILES,
      state: table.zipState(zip, saved.state) === saved.state,
    };
    for (const name of ['city', 'state'] as const) {
      const now = getValues(name).trim();
      if (![saved[name], filled.current[name], ''].includes(now)) continue;
      const value = (savedStillRight[name] && saved[name]) || place[name];
      filled.current[name] = value;
      // A ZIP that the form opened with is nothing to ask about on leaving.
      setValue(name, value, { shouldDirty: zip !== saved.zip, shouldValidate: true });
    }
  }, [zip, table, saved, getValues, setValue]);

  useEffect(() => {
    if (state) void trigger(zip ? ['state', 'zip'] : 'state');
  }, [zip, state, table, trigger]);
}
