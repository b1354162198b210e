import type { Address } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import { Field } from '../kit/Field';
import { Sheet } from '../kit/Sheet';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { ADDRESS_SEARCH_INPUT, SEARCH_FROM, searchAddresses } from './address-book';
import { AddressChoice } from './AddressChoice';

const SHOWN = 20;

interface Props {
  title: string;
  addresses: Address[];
  chosenId: string | undefined;
  onChoose: (addressId: string) => void;
  onClose: () => void;
}

export function AddressSheet({ title, addresses, chosenId, onChoose, onClose }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const found = searchAddresses(addresses, search);
  return (
    <Sheet visible title={title} onClose={onClose} testID="address-sheet">
      {addresses.length >= SEARCH_FROM && (
        <Field {...ADDRESS_SEARCH_INPUT} value={search} onChangeText={setSearch} />
      )}
      <Stack role="radiogroup" aria-label={title}>
        {found.slice(0, SHOWN).map((address) => (
          <AddressChoice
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
