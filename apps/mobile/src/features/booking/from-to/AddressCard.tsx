import { type Address, formatAddress } from '@luggage/core';
import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { ChoiceCard } from '../../../kit/ChoiceCard';

interface Props {
  address: Address;
  chosen: boolean;
  onPress: () => void;
  testID: string;
}

export function AddressCard({ address, ...card }: Props): ReactElement {
  return (
    <ChoiceCard
      {...card}
      icon={address.kind === 'business' ? Building : House}
      title={address.label}
      note={formatAddress(address)}
    />
  );
}
