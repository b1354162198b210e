import { type Address, formatAddress } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import { Field } from '../../../kit/Field';
import { Sheet } from '../../../kit/Sheet';
import { Stack } from '../../../kit/Stack';
import { Text } from '../../../kit/Text';
import { AddressCard } from './AddressCard';

const SEARCH_FROM = 6;
const SHOWN = 20;

interface Props {
  title: string;
  addresses: Address[];
  chosenId: string | undefined;
  onChoose: (addressId: string) => void;
  onClose: () => void;
}

function matching(addresses: Address[], search: string): Address[] {
  const words = search.toLowerCase().split(/[\s,]+/);
  return addresses.filter((address) => {
    const text = [address.label, address.name, address.company, formatAddress(address)].join(' ');
    return words.every((word) => text.toLowerCase().includes(word));
  });
}

export function AddressSheet({ title, addresses, chosenId, onChoose, onClose }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const found = matching(addresses, search);
  return (
    <Sheet visible title={title} onClose={onClose} testID="address-sheet">
      {addresses.length >= SEARCH_FROM && (
        <Field
          label="Search your addresses"
          placeholder="Name, street, city or ZIP"
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
          returnKeyType="search"
          testID="address-search"
        />
      )}
      <Stack role="radiogroup" aria-label={title}>
        {found.slice(0, SHOWN).map((address) => (
          <AddressCard
            key={address.id}
            address={address}
            chosen={address.id === chosenId}
            onPress={() => onChoose(address.id)}
            testID={`address-${address.id}`}
          />
        ))}
      </Stack>
      {found.length === 0 && <Text muted>No saved address matches. Try fewer words.</Text>}
      {found.length > SHOWN && <Text muted>{`Search to reach the other ${found.length - SHOWN}.`}</Text>}
    </Sheet>
  );
}
