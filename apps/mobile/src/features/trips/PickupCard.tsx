import {
  formatDay,
  formatStreet,
  formatTime,
  formatTown,
  formatWindow,
  PICKUP_SPOT_NAMES,
  type Trip,
} from '@luggage/core';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { stillToCollect } from '../../components/trip-text';
import { useOnline } from '../../data/connection';
import { useAppNavigation } from '../../data/navigation';
import { awaitsCollection } from '../../data/trip-state';
import { AmountLine } from '../../kit/AmountLine';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Fact } from '../../kit/Fact';
import { Rule } from '../../kit/Rule';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { Checklist } from './Checklist';

export function PickupCard({ trip }: { trip: Trip }): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  const { id: tripId, from, readyTime, closeTime, pickupSpot, driverNote, pickupConfirmation } = trip;
  const waiting = awaitsCollection(trip);
  const missed = trip.pickupOutcome === 'missed' || trip.pickupMissed;
  const hours = readyTime && closeTime && formatWindow(readyTime, closeTime);
  const action = { disabled: !online, style: styles.action };
  return (
    <Card testID="collection-card">
      <Text variant="overline">{missed ? 'Missed pickup' : 'Pickup'}</Text>
      <Fact
        icon={Truck}
        title={[formatDay(trip.shipDate), hours].filter(Boolean).join(', ')}
        notes={[
          `${formatStreet(from)}, ${formatTown(from)}`,
          missed ? 'No bag was collected.' : stillToCollect(trip),
        ]}
        testID="pickup-when"
      />
      {!missed && !!(pickupConfirmation ?? pickupSpot ?? driverNote) && (
        <Stack gap="xs">
          {pickupConfirmation && (
            <AmountLine label="Confirmation" value={pickupConfirmation} testID="pickup-confirmation" />
          )}
          {pickupSpot && <AmountLine label="Bags at" value={PICKUP_SPOT_NAMES[pickupSpot]} />}
          {driverNote && <AmountLine label="Driver note" value={driverNote} />}
        </Stack>
      )}
      {waiting && !missed && (
        <>
          <Rule />
          <Checklist
            title="Before the driver comes"
            items={[
              'Take off old labels and airline tags',
              'Attach the right label to each bag',
              `Have the bags ready${readyTime ? ` by ${formatTime(readyTime)}` : ''}`,
            ]}
          />
        </>
      )}
      {waiting && (
        <Stack row wrap gap="sm">
          {!missed && (
            <Button
              {...action}
              kind="outlined"
              label="Move pickup"
              onPress={() => navigation.navigate('Reschedule', { tripId, to: 'pickup' })}
              testID="move-pickup"
            />
          )}
          <Button
            {...action}
            kind="outlined"
            label="Switch to drop-off"
            onPress={() => navigation.navigate('Reschedule', { tripId, to: 'dropoff' })}
            testID="switch-to-dropoff"
          />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
