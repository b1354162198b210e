import type { TextInputProps } from 'react-native';

/** React Native turns the web's `address-line1` and `address-line2` into Android's state and city, so each platform is named. */
export const ADDRESS_AUTOFILL: Record<
  'line1' | 'line2' | 'city',
  Pick<TextInputProps, 'autoComplete' | 'textContentType'>
> = {
  line1: { autoComplete: 'street-address', textContentType: 'streetAddressLine1' },
  line2: { autoComplete: 'postal-address-extended', textContentType: 'streetAddressLine2' },
  city: { autoComplete: 'postal-address-locality', textContentType: 'addressCity' },
};
