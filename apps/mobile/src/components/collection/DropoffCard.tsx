import { formatDay, formatOpening, formatTown, type Trip } from '@luggage/core';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../data/navigation';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Fact } from '../../kit/Fact';
import { Rule } from '../../kit/Rule';
import { Text } from '../../kit/Text';
import { awaitsCollection } from './awaits-collection';
import { Checklist } from './Checklist';

export function DropoffCard({ trip }: { trip: Trip }): ReactElement {
  const navigation = useAppNavigation();
  const { dropoffLocation: place, shipDate, noPrinter } = trip;
  const anywhere = `Any location that takes your bags${noPrinter ? ' and prints labels' : ''}`;
  return (
    <Card testID="collection-card">
      <Text variant="overline">Drop-off</Text>
      <Fact
        icon={Store}
        title={formatDay(shipDate)}
        notes={
          place
            ? [place.name, `${place.addressLine}, ${formatTown(place)}`, formatOpening(place, shipDate)]
            : [anywhere]
        }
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
          <Button
            kind="outlined"
            label={place ? 'Show other locations' : 'Show locations'}
            onPress={() => navigation.navigate('DropoffLocations', { tripId: trip.id })}
            testID="show-locations"
          />
        </>
      )}
    </Card>
  );
}
