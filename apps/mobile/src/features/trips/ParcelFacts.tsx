import { describeCoverage, formatSides, type Parcel } from '@luggage/core';
import type { ReactElement } from 'react';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';

export function ParcelFacts({ parcel }: { parcel: Parcel }): ReactElement {
  return (
    <Stack gap="none" testID="parcel-facts">
      <Text variant="small">{`${formatSides(parcel)} · ${parcel.weightLb} lb`}</Text>
      <Text variant="small">{describeCoverage(parcel)}</Text>
    </Stack>
  );
}
