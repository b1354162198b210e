import type { Address } from '@luggage/core';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { usePickedAddress } from '../data/addresses';
import { useAppNavigation } from '../data/navigation';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { TextLink } from '../kit/TextLink';
import { color } from '../kit/tokens';
import { AddressChoice } from './AddressChoice';

interface Props {
  addresses: Address[];
  chosen: Address | undefined;
  onChoose: (addressId: string) => void;
  disabled: boolean;
}

/** Shows the chosen address alone until asked for the others. */
export function OrderShipTo({ addresses, chosen, onChoose, disabled }: Props): ReactElement {
  const navigation = useAppNavigation();
  const [open, setOpen] = useState(false);
  const shown = open || !chosen ? addresses : [chosen];

  function choose(addressId: string): void {
    onChoose(addressId);
    setOpen(false);
  }
  usePickedAddress('checkout', choose);

  return (
    <Stack gap="sm">
      <Text variant="section">Ship to</Text>
      {shown.length > 0 && (
        <Stack role="radiogroup" aria-label="Ship to">
          {shown.map((address) => (
            <AddressChoice
              key={address.id}
              address={address}
              chosen={address.id === chosen?.id}
              disabled={disabled}
              onPress={() => choose(address.id)}
              testID={`ship-to-${address.id}`}
            />
          ))}
        </Stack>
      )}
      <Stack row spread wrap gap="sm">
        <TextLink
          icon={Plus}
          label="Add an address"
          disabled={disabled}
          onPress={() => navigation.navigate('AddressForm', { pickFor: 'checkout' })}
          testID="ship-to-new"
        />
        {shown.length < addresses.length && (
          <TextLink
            label="Choose another"
            color={color.text}
            disabled={disabled}
            onPress={() => setOpen(true)}
            testID="ship-to-other"
          />
        )}
      </Stack>
    </Stack>
  );
}
