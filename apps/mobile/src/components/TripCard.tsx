import { counted, formatCents, type Trip } from '@luggage/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Rule } from '../kit/Rule';
import { cardStyle } from '../kit/shapes';
import { Stack } from '../kit/Stack';
import { StateChip } from '../kit/StateChip';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { color } from '../kit/tokens';
import { tripChip, tripProgress, tripRoute } from './trip-text';

export function TripCard({ trip, onPress }: { trip: Trip; onPress: () => void }): ReactElement {
  return (
    <Tappable onPress={onPress} testID={`trip-${trip.id}`} style={cardStyle} pressedStyle={styles.pressed}>
      <Stack gap="sm">
        <Stack row spread wrap gap="sm">
          <Text variant="heading" style={styles.title}>
            {counted(trip.parcels.length, 'bag')} to {trip.to.city}
          </Text>
          <StateChip {...tripChip(trip)} />
        </Stack>
        <Stack row gap="xs">
          <MapPin size={14} color={color.red} />
          <Text variant="note" style={styles.wide}>
            {tripRoute(trip)}
          </Text>
        </Stack>
      </Stack>
      <Rule />
      <Stack row gap="sm">
        <Text style={styles.wide}>{tripProgress(trip)}</Text>
        <Text variant="price">{formatCents(trip.totalCents)}</Text>
        <ChevronRight size={18} color={color.faint} />
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: color.fill },
  title: { flexShrink: 1 },
  wide: { flex: 1 },
});
