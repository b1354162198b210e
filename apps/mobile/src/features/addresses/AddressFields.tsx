import { addressName, looksLikeLodging, STATE_NAMES } from '@luggage/core';
import { splitAddress } from '@luggage/core/typed-address';
import { type ReactElement, useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormField } from '../../components/FormField';
import { FormSelect } from '../../components/FormSelect';
import { NAME_INPUT } from '../../components/input-kinds';
import { ADDRESS_AUTOFILL } from '../../device/address-autofill';
import { FieldFrame } from '../../kit/FieldFrame';
import { Selector } from '../../kit/Selector';
import { SwitchRow } from '../../kit/SwitchRow';
import type { AddressFormState, ZipTable } from './address-form';
import { AddressLine } from './AddressLine';
import { CityField } from './CityField';

const STATES = Object.entries(STATE_NAMES)
  .map(([value, label]) => ({ value, label }))
  .sort((one, other) => one.label.localeCompare(other.label));

const KINDS = [
  { value: 'residential', label: 'Home' },
  { value: 'business', label: 'Business' },
] as const;

export function AddressFields({
  form,
  table,
}: {
  form: AddressFormState;
  table: ZipTable | undefined;
}): ReactElement {
  const { control } = form;
  const kind = useController({ control, name: 'kind' }).field;
  const isDefault = useController({ control, name: 'isDefault' }).field;
  const [company, line1] = useWatch({ control, name: ['company', 'line1'] });
  const kindChosen = useRef(line1 !== '');

  function spreadPasted(text: string): void {
    const pasted = text.length > line1.length + 1 && splitAddress(text);
    if (!pasted) return;
    for (const name of ['line1', 'line2', 'city', 'state', 'zip'] as const) {
      if (pasted[name]) form.setValue(name, pasted[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  function guessKind(text: string): void {
    if (!kindChosen.current) kind.onChange(looksLikeLodging({ company: text }) ? 'business' : 'residential');
  }

  return (
    <>
      <AddressLine
        form={form}
        name="line1"
        next="line2"
        label="Street address"
        hint="Or paste a whole address"
        onChangeText={spreadPasted}
        {...ADDRESS_AUTOFILL.line1}
        testID="address-line1"
      />
      <AddressLine
        form={form}
        name="line2"
        next="zip"
        label="Apartment, suite or room (optional)"
        {...ADDRESS_AUTOFILL.line2}
        testID="address-line2"
      />
      <FormField
        form={form}
        name="zip"
        next="city"
        label="ZIP code"
        hint="We ship within the 48 contiguous states and DC"
        inputMode="numeric"
        autoComplete="postal-code"
        testID="address-zip"
      />
      <CityField form={form} table={table} />
      <FormSelect form={form} name="state" label="State" options={STATES} testID="address-state" />
      <AddressLine
        form={form}
        name="company"
        next="name"
        label="Company or hotel (optional)"
        autoComplete="organization"
        onChangeText={guessKind}
        testID="address-company"
      />
      <FieldFrame
        label="Kind of place"
        hint="Hotels, campuses and clubs are businesses"
        testID="address-kind-field"
      >
        <Selector
          label="Kind of place"
          options={KINDS}
          value={kind.value}
          onChange={(value) => {
            kindChosen.current = true;
            kind.onChange(value);
          }}
          testID="address-kind"
        />
      </FieldFrame>
      <AddressLine
        form={form}
        name="name"
        next="phone"
        label="Contact name"
        hint="At a hotel, the name on the reservation"
        {...NAME_INPUT}
        testID="address-name"
      />
      <FormField
        form={form}
        name="phone"
        label="Phone"
        hint="For the driver, with an extension if there is one"
        inputMode="tel"
        autoComplete="tel"
        testID="address-phone"
      />
      <FormField
        form={form}
        name="label"
        label="Save as (optional)"
        placeholder={addressName({ company, line1 }) || 'Home, Campus, Cruise hotel'}
        autoCapitalize="words"
        autoComplete="off"
        testID="address-label"
      />
      <SwitchRow
        label="Default address"
        note="Offered first for new trips and orders"
        value={isDefault.value ?? false}
        onChange={isDefault.onChange}
        testID="address-default"
      />
    </>
  );
}
