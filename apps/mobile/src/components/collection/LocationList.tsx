import type { DropoffLocation, DropoffNeeds, RankedLocation } from '@luggage/core';
import type { ReactElement } from 'react';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { LocationRow } from './LocationRow';

interface Props {
  /** Those that will do come first. */
  locations: RankedLocation[];
  needs: DropoffNeeds;
  chosen: DropoffLocation | null;
  onChoose: (location: DropoffLocation) => void;
}

export function LocationList({ locations, needs, chosen, onChoose }: Props): ReactElement {
  const firstUnfit = locations.find(({ refusal }) => refusal);
  return (
    <Stack role="radiogroup" aria-label="Drop-off locations" testID="location-list">
      {locations.map((row) => (
        <Stack key={row.location.id}>
          {row === firstUnfit && <Text variant="overline">Not for this trip</Text>}
          <LocationRow
            ranked={row}
            date={needs.date}
            chosen={row.location.id === chosen?.id}
            onPress={() => onChoose(row.location)}
          />
        </Stack>
      ))}
    </Stack>
  );
}
