import { counted, formatAddress, formatDay } from '@luggage/core';
import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { useOnline } from '../../data/connection';
import { useAppNavigation } from '../../data/navigation';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import type { TripEnd } from './open-trips';

/** Shown after an edit, which reaches no booked trip by itself. */
export function OutdatedTrips({ trips, onDone }: { trips: TripEnd[]; onDone: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  return (
    <Screen
      title="Address saved"
      testID="address-saved-screen"
      footer={<Button kind="outlined" label="Done" onPress={onDone} testID="address-saved-done" />}
    >
      <Stack gap="xs">
        <Text variant="section">
          {trips.length > 0
            ? `${counted(trips.length, 'trip still has', 'trips still have')} the old address`
            : 'Your trips have the new address'}
        </Text>
        {trips.length > 0 && (
          <Text muted>A trip and its labels keep the old details until you change it.</Text>
        )}
      </Stack>
      {trips.map(({ trip, end }) => (
        <Card key={trip.id} testID={`outdated-trip-${trip.id}`}>
          <Stack gap="xs">
            <Text variant="heading">{`${counted(trip.parcels.length, 'bag')} to ${trip.to.city}, ${formatDay(trip.shipDate)}`}</Text>
            <Text variant="note">{`${end === 'from' ? 'From' : 'To'} ${trip[end].name}, ${formatAddress(trip[end])}`}</Text>
          </Stack>
          {trip.status === 'in_transit' || trip.status === 'exception' ? (
            <>
              <Text>The carrier has these bags, so only support can help with their address.</Text>
              <Button
                kind="outlined"
                label="Contact support"
                onPress={() => navigation.navigate('Support', { tripId: trip.id })}
                testID="outdated-trip-support"
              />
            </>
          ) : (
            <Button
              label="Change this trip"
              disabled={!online}
              onPress={() => navigation.navigate('ChangeTrip', { tripId: trip.id, address: end })}
              testID="outdated-trip-change"
            />
          )}
        </Card>
      ))}
    </Screen>
  );
}
