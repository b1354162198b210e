import { formatAddress, formatPhone, type PostalAddress } from '@luggage/core';
import type { ReactElement } from 'react';
import { Text } from '../../kit/Text';

export function ContactLines({ address }: { address: PostalAddress }): ReactElement {
  const lines = [`${address.name}, ${formatPhone(address)}`, address.company, formatAddress(address)];
  return <Text selectable>{lines.filter(Boolean).join('\n')}</Text>;
}
