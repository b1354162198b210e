import { type Address, formatAddress } from '@luggage/core';
import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { usePickedAddress } from '../../data/addresses';
import { cartAddressChosen } from '../../data/cart';
import { useAppNavigation } from '../../data/navigation';
import { useAppDispatch } from '../../data/store';
import { ChoiceCard } from '../../kit/ChoiceCard';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';

interface Props {
  addresses: Address[];
  chosen: Address | undefined;
  disabled: boolean;
}

/** Shows the chosen address alone until asked for the others. */
export function ShipTo({ addresses, chosen, disabled }: Props): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  const shown = open || !chosen ? addresses : [chosen];

  function choose(addressId: string): void {
    dispatch(cartAddressChosen(addressId));
    setOpen(false);
  }
  usePickedAddress('checkout', choose);

  return (
    <Stack gap="sm">
      <Text variant="section">Ship to</Text>
      {shown.length > 0 && (
        <Stack role="radiogroup" aria-label="Ship to">
          {shown.map((address) => (
            <ChoiceCard
              key={address.id}
              icon={address.kind === 'business' ? Building : House}
              title={address.label}
              note={`${address.name}\n${formatAddress(address)}`}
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
            disabled={disabled}
            onPress={() => setOpen(true)}
            testID="ship-to-other"
          />
        )}
      </Stack>
    </Stack>
  );
}
