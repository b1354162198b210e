import { formatMiles, type RankedLocation } from '@luggage/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from '../../kit/Tappable';
import { corner } from '../../kit/tokens';
import { NumberBadge } from './NumberBadge';

interface Props {
  ranked: RankedLocation;
  chosen: boolean;
  onPress: () => void;
}

export function MapPin({ ranked, chosen, onPress }: Props): ReactElement {
  const { number, location, miles, refusal } = ranked;
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={[`Pin ${number}`, location.name, miles !== null && formatMiles(miles), refusal]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      testID={`pin-${location.id}`}
      style={styles.target}
    >
      <NumberBadge ranked={ranked} chosen={chosen} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.round },
});
