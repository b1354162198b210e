import { type Address, formatPhone, formatStreet, formatTown } from '@luggage/core';
import type { ReactElement } from 'react';
import { useOnline } from '../../data/connection';
import { Card } from '../../kit/Card';
import { IconWell } from '../../kit/IconWell';
import { Rule } from '../../kit/Rule';
import { Stack } from '../../kit/Stack';
import { StateChip } from '../../kit/StateChip';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';
import { color, space } from '../../kit/tokens';
import { ADDRESS_ICONS } from '../../components/address-book';

interface Props {
  address: Address;
  onEdit: () => void;
  onMakeDefault: () => void;
  onDelete: () => void;
}

export function AddressCard({ address, onEdit, onMakeDefault, onDelete }: Props): ReactElement {
  const disabled = !useOnline();
  const { label } = address;
  return (
    <Card style={{ gap: space.xs, paddingBottom: space.xs }} testID="address-card">
      <Stack row style={{ alignItems: 'flex-start', paddingBottom: space.sm }}>
        <IconWell icon={ADDRESS_ICONS[address.kind]} />
        <Stack grow gap="xs">
          <Stack row spread wrap gap="xs">
            <Text variant="heading" style={{ flexShrink: 1 }}>
              {label}
            </Text>
            {address.isDefault && <StateChip label="Default" tone="good" testID="address-is-default" />}
          </Stack>
          <Text>
            {[address.company, formatStreet(address), `${formatTown(address)} ${address.zip}`]
              .filter(Boolean)
              .join('\n')}
          </Text>
          <Text variant="note">{`${address.name} · ${formatPhone(address)}`}</Text>
        </Stack>
      </Stack>
      <Rule />
      <Stack row wrap spread>
        <TextLink
          label="Edit"
          spokenLabel={`Edit ${label}`}
          color={color.text}
          disabled={disabled}
          onPress={onEdit}
          testID="address-edit"
        />
        {!address.isDefault && (
          <TextLink
            label="Make default"
            spokenLabel={`Make default: ${label}`}
            color={color.text}
            disabled={disabled}
            onPress={onMakeDefault}
            testID="address-make-default"
          />
        )}
        <TextLink
          label="Delete"
          spokenLabel={`Delete ${label}`}
          disabled={disabled}
          onPress={onDelete}
          testID="address-delete"
        />
      </Stack>
    </Card>
  );
}
