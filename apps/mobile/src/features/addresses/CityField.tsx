import { tidyLine } from '@luggage/core';
import { type ReactElement, useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { ADDRESS_AUTOFILL } from '../../device/address-autofill';
import { Notice } from '../../kit/Notice';
import { Stack } from '../../kit/Stack';
import type { AddressFormState, ZipTable } from './address-form';
import { AddressLine } from './AddressLine';
import { fiveDigits } from './zip-autofill';

/** Says which town the ZIP is in when that is not the one typed, and asks when the two are far apart. */
export function CityField({
  form,
  table,
}: {
  form: AddressFormState;
  table: ZipTable | undefined;
}): ReactElement {
  const [typedCity, typedZip] = useWatch({ control: form.control, name: ['city', 'zip'] });
  const city = tidyLine(useDeferredValue(typedCity));
  const place = table?.findZip(fiveDigits(typedZip) ?? '');
  const question = place && table?.cityQuestion({ city, zip: place.zip });
  const differs = place && city && !question && !place.city.toLowerCase().startsWith(city.toLowerCase());
  return (
    <Stack gap="sm">
      <AddressLine
        form={form}
        name="city"
        next="company"
        label="City"
        hint={differs ? `${place.zip} is listed as ${place.city}` : undefined}
        {...ADDRESS_AUTOFILL.city}
        selectTextOnFocus
        testID="address-city"
      />
      {question && (
        <Notice
          kind="warning"
          message={question}
          action={{
            label: `Use ${place.city}`,
            onPress: () => form.setValue('city', place.city, { shouldDirty: true, shouldValidate: true }),
          }}
          testID="address-city-question"
        />
      )}
    </Stack>
  );
}
