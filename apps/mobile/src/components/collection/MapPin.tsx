import { formatMiles, type RankedLocation } from '@luggage/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../kit/Tappable';
import { color, corner } from '../../kit/tokens';
import { NumberBadge } from './NumberBadge';

interface Props {
  ranked: RankedLocation;
  chosen: boolean;
  onPress: () => void;
}

export function MapPin({ ranked, chosen, onPress }: Props): ReactElement {
  const { number, location, miles, refusal } = ranked;
  return (
    <View>
      {/* Keeps the map from showing through a pin that is dimmed. */}
      {refusal && <View style={styles.backing} />}
      <Tappable
        role="radio"
        aria-checked={chosen}
        aria-label={[`Pin ${number}`, location.name, miles !== null && formatMiles(miles), refusal]
          .filter(Boolean)
          .join(', ')}
        onPress={onPress}
        disabled={!!refusal}
        testID={`pin-${location.id}`}
        style={styles.target}
      >
        <NumberBadge ranked={ranked} chosen={chosen} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.round },
  backing: { position: 'absolute', inset: 7, borderRadius: corner.round, backgroundColor: color.page },
});
