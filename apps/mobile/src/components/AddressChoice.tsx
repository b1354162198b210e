import { type Address, formatStreet, formatTown } from '@luggage/core';
import type { ReactElement } from 'react';
import { ChoiceCard } from '../kit/ChoiceCard';
import { ADDRESS_ICONS } from './address-book';

interface Props {
  address: Address;
  chosen: boolean;
  onPress: () => void;
  testID: string;
  disabled?: boolean;
}

export function AddressChoice({ address, ...card }: Props): ReactElement {
  const note = `${formatStreet(address)}\n${formatTown(address)} ${address.zip} · ${address.name}`;
  return <ChoiceCard {...card} icon={ADDRESS_ICONS[address.kind]} title={address.label} note={note} />;
}
