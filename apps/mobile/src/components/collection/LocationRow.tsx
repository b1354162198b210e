import { formatMiles, formatOpening, formatTown, type RankedLocation } from '@luggage/core';
import type { ReactElement } from 'react';
import { ChoiceCard } from '../../kit/ChoiceCard';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { color } from '../../kit/tokens';
import { NumberBadge } from './NumberBadge';

interface Props {
  ranked: RankedLocation;
  date: string;
  chosen: boolean;
  onPress: () => void;
}

export function LocationRow({ ranked, date, chosen, onPress }: Props): ReactElement {
  const { location, miles, refusal } = ranked;
  return (
    <ChoiceCard
      title={location.name}
      note={`${location.addressLine}, ${formatTown(location)}`}
      left={<NumberBadge ranked={ranked} chosen={chosen} />}
      chosen={chosen}
      onPress={onPress}
      disabled={!!refusal}
      footer={
        refusal && (
          <Text variant="label" color={color.amber} testID={`refusal-${location.id}`}>
            {refusal}
          </Text>
        )
      }
      testID={`location-${location.id}`}
    >
      <Text variant="note">{formatOpening(location, date)}</Text>
      <Stack row wrap gap="sm">
        {miles !== null && <Text variant="label">{formatMiles(miles)}</Text>}
        <Text variant="note" color={location.printsLabels ? color.green : color.secondary}>
          {location.printsLabels ? 'Prints labels' : 'Bring printed labels'}
        </Text>
      </Stack>
    </ChoiceCard>
  );
}
