import { formatMiles, formatOpening, formatTown, type RankedLocation } from '@luggage/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceCard } from '../../kit/ChoiceCard';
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
      right={
        <Text variant="strong" style={styles.miles}>
          {miles !== null && formatMiles(miles)}
        </Text>
      }
      chosen={chosen}
      onPress={onPress}
      testID={`location-${location.id}`}
    >
      <Text variant="note">{formatOpening(location, date)}</Text>
      {refusal ? (
        <Text variant="label" color={color.amber}>
          {refusal}
        </Text>
      ) : null}
      <Text variant="label" color={location.printsLabels ? color.green : color.secondary}>
        {location.printsLabels ? 'Prints labels' : 'Bring printed labels'}
      </Text>
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({ miles: { alignSelf: 'flex-start', maxWidth: '25%' } });
