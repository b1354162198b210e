import { type Address, formatAddress, type PostalAddress } from '@luggage/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import BookUser from 'lucide-react-native/icons/book-user';
import { type ReactElement, useState } from 'react';
import { AddressSheet } from '../../components/AddressSheet';
import { usePickedAddress } from '../../data/addresses';
import { useAppNavigation } from '../../data/navigation';
import { MenuGroup } from '../../kit/MenuGroup';
import { MenuItem } from '../../kit/MenuItem';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';

interface Props {
  end: 'from' | 'to';
  addressId: string;
  address: PostalAddress;
  saved: Address[];
  onChoose: (addressId: string) => void;
}

export function AddressPart({ end, addressId, address, saved, onChoose }: Props): ReactElement {
  const navigation = useAppNavigation();
  const [browsing, setBrowsing] = useState(false);
  usePickedAddress(end, onChoose);
  return (
    <>
      <Stack gap="xs">
        <Text variant="heading">{[address.name, address.company].filter(Boolean).join(', ')}</Text>
        <Text muted>{formatAddress(address)}</Text>
      </Stack>
      <MenuGroup>
        <MenuItem
          icon={Pencil}
          label="Correct this address"
          note="For a typo, a unit number or a phone"
          onPress={() => navigation.push('AddressForm', { addressId, pickFor: end })}
          testID="correct-address"
        />
        <MenuItem
          icon={BookUser}
          label="Use a saved address"
          onPress={() => setBrowsing(true)}
          testID="saved-address"
        />
        <MenuItem
          icon={Plus}
          label="Add an address"
          onPress={() => navigation.push('AddressForm', { pickFor: end })}
          testID="new-address"
        />
      </MenuGroup>
      {browsing && (
        <AddressSheet
          title={`Ship ${end}`}
          addresses={saved}
          chosenId={addressId}
          onChoose={onChoose}
          onClose={() => setBrowsing(false)}
        />
      )}
    </>
  );
}
