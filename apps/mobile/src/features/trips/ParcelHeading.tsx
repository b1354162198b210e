import { bagName, type Parcel, type ParcelStatus } from '@luggage/core';
import type { ReactElement } from 'react';
import { Stack } from '../../kit/Stack';
import { StateChip } from '../../kit/StateChip';
import { Text } from '../../kit/Text';
import { parcelChip } from '../../components/trip-text';

export function ParcelHeading({
  parcel,
  status,
}: {
  parcel: Parcel;
  status: ParcelStatus | null;
}): ReactElement {
  return (
    <Stack row spread wrap gap="sm">
      <Text variant="heading" style={{ maxWidth: '100%' }}>
        {parcel.nickname && `Bag ${parcel.position} · `}
        {bagName(parcel, parcel.position)}
      </Text>
      {status && <StateChip {...parcelChip(parcel, status)} testID="parcel-status" />}
    </Stack>
  );
}
