import { formatDay, formatOpening, formatTown, type Trip } from '@luggage/core';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { stillToCollect } from '../../components/trip-text';
import { useOnline } from '../../data/connection';
import { useAppNavigation } from '../../data/navigation';
import { awaitsCollection } from '../../data/trip-state';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Fact } from '../../kit/Fact';
import { Rule } from '../../kit/Rule';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { Checklist } from './Checklist';

export function DropoffCard({ trip }: { trip: Trip }): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  const { dropoffLocation: place, shipDate, noPrinter } = trip;
  const anywhere = `Any location that takes your bags${noPrinter ? ' and prints labels' : ''}`;
  return (
    <Card testID="collection-card">
      <Text variant="overline">Drop-off</Text>
      <Fact
        icon={Store}
        title={formatDay(shipDate)}
        notes={[
          ...(place
            ? [place.name, `${place.addressLine}, ${formatTown(place)}`, formatOpening(place, shipDate)]
            : [anywhere]),
          stillToCollect(trip),
        ]}
        testID="dropoff-where"
      />
      {awaitsCollection(trip) && (
        <>
          <Rule />
          <Checklist
            title="Before you go"
            items={[
              'Take off old labels and airline tags',
              noPrinter
                ? 'Bring this phone: the counter prints from each bag’s code'
                : 'Attach the right label to each bag',
              'Arrive before the last drop-off, and ask for a receipt',
            ]}
          />
          <Stack row wrap gap="sm">
            <Button
              kind="outlined"
              label="Change drop-off"
              disabled={!online}
              onPress={() => navigation.navigate('Reschedule', { tripId: trip.id, to: 'dropoff' })}
              testID="change-dropoff"
              style={styles.action}
            />
            <Button
              kind="outlined"
              label={place ? 'Other locations' : 'Show locations'}
              spokenLabel={place ? 'Show other locations' : undefined}
              onPress={() => navigation.navigate('DropoffLocations', { tripId: trip.id })}
              testID="show-locations"
              style={styles.action}
            />
          </Stack>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
