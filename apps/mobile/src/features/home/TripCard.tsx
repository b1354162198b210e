import { counted, type Trip } from '@luggage/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tripChip, tripTowns } from '../../components/trip-text';
import { useAppNavigation } from '../../data/navigation';
import { outlined } from '../../kit/shapes';
import { Stack } from '../../kit/Stack';
import { StateChip } from '../../kit/StateChip';
import { Tappable } from '../../kit/Tappable';
import { Text } from '../../kit/Text';
import { color, space } from '../../kit/tokens';
import type { Journey } from './journeys';
import { nextEventOf } from './next-event';

function LegRow({ trip }: { trip: Trip }): ReactElement {
  const navigation = useAppNavigation();
  const { headline, details } = nextEventOf(trip);
  const bags = trip.parcels.filter(({ status }) => status !== 'voided').length || trip.parcels.length;
  return (
    <Tappable
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      testID={`trip-${trip.id}`}
      style={styles.leg}
      pressedStyle={styles.pressed}
    >
      <Stack row spread wrap gap="xs">
        <Text variant="label" muted style={styles.shrinks}>
          {`${counted(bags, 'bag')} ${trip.returnOf ? 'back to' : 'to'} ${trip.to.city}`}
        </Text>
        <StateChip {...tripChip(trip)} />
      </Stack>
      <Stack row gap="sm">
        <Stack grow gap="none">
          <Text variant="heading">{headline}</Text>
          {details.filter(Boolean).map((detail, at) => (
            <Text key={at} variant={at === 0 ? 'body' : 'note'}>
              {detail}
            </Text>
          ))}
        </Stack>
        <ChevronRight size={18} color={color.faint} />
      </Stack>
    </Tappable>
  );
}

export function TripCard({ journey: { id, legs } }: { journey: Journey }): ReactElement {
  const Icon = legs.length > 1 ? Repeat : MapPin;
  return (
    <View style={[outlined, styles.card]} testID={`journey-${id}`}>
      {legs.map((trip) => (
        <LegRow key={trip.id} trip={trip} />
      ))}
      <Stack row gap="sm" style={styles.route}>
        <Icon size={14} color={color.red} />
        <Text variant="note" style={styles.shrinks}>
          {`${legs.map(tripTowns)[0]}${legs.length > 1 ? ' and back' : ''}`}
        </Text>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  leg: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: color.outline,
  },
  pressed: { backgroundColor: color.fill },
  shrinks: { flexShrink: 1 },
  route: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
