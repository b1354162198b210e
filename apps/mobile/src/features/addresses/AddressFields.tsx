import { STATE_NAMES } from '@luggage/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ADDRESS_AUTOFILL } from '../../device/address-autofill';
import { FieldFrame } from '../../kit/FieldFrame';
import { Selector } from '../../kit/Selector';
import { SwitchRow } from '../../kit/SwitchRow';
import { FormField } from '../../components/FormField';
import { FormSelect } from '../../components/FormSelect';
import { NAME_INPUT } from '../../components/input-kinds';
import type { AddressFormState } from './zip-help';

const STATES = Object.entries(STATE_NAMES)
  .map(([value, label]) => ({ value, label }))
  .sort((one, other) => one.label.localeCompare(other.label));

const KINDS = [
  { value: 'residential', label: 'Home' },
  { value: 'business', label: 'Business' },
] as const;

const WORDS = { autoCapitalize: 'words', autoCorrect: false } as const;

/** No input has a `maxLength`, which would cut pasted text without a word. */
export function AddressFields({ form }: { form: AddressFormState }): ReactElement {
  const kind = useController({ control: form.control, name: 'kind' }).field;
  const isDefault = useController({ control: form.control, name: 'isDefault' }).field;
  return (
    <>
      <FormField
        form={form}
        name="label"
        next="name"
        label="Save as"
        placeholder="Home, Campus, Cruise hotel"
        {...WORDS}
        autoComplete="off"
        testID="address-label"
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
          onChange={kind.onChange}
          testID="address-kind"
        />
      </FieldFrame>
      <FormField
        form={form}
        name="name"
        next="company"
        label="Contact name"
        hint="At a hotel, the name on the reservation"
        {...NAME_INPUT}
        testID="address-name"
      />
      <FormField
        form={form}
        name="company"
        next="line1"
        label="Company or hotel (optional)"
        {...WORDS}
        autoComplete="organization"
        testID="address-company"
      />
      <FormField
        form={form}
        name="line1"
        next="line2"
        label="Street address"
        {...WORDS}
        {...ADDRESS_AUTOFILL.line1}
        testID="address-line1"
      />
      <FormField
        form={form}
        name="line2"
        next="zip"
        label="Apartment, suite or room (optional)"
        {...WORDS}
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
      <FormField
        form={form}
        name="city"
        next="phone"
        label="City"
        {...WORDS}
        {...ADDRESS_AUTOFILL.city}
        selectTextOnFocus
        testID="address-city"
      />
      <FormSelect form={form} name="state" label="State" options={STATES} testID="address-state" />
      <FormField
        form={form}
        name="phone"
        label="Phone"
        hint="For the driver, if there is a problem at the door"
        inputMode="tel"
        autoComplete="tel"
        testID="address-phone"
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
