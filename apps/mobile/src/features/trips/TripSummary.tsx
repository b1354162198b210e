import { counted, formatAddress, formatDay, formatDelivery, formatMoment, type Trip } from '@luggage/core';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { Card } from '../../kit/Card';
import { Fact } from '../../kit/Fact';
import { Rule } from '../../kit/Rule';
import { Stack } from '../../kit/Stack';
import { StateChip } from '../../kit/StateChip';
import { Text } from '../../kit/Text';
import { tripChip, tripProgress } from '../../components/trip-text';
import { CheckedAt } from './CheckedAt';

function arrival({ status, parcels, estDeliveryDate, dueBy }: Trip): string {
  if (status === 'cancelled') return 'Not shipped';
  const lastScan = parcels
    .flatMap((parcel) => parcel.lastEventAt ?? [])
    .sort()
    .at(-1);
  if (status === 'delivered' && lastScan) return `Delivered ${formatMoment(lastScan)}`;
  return estDeliveryDate ? `Expected ${formatDelivery(estDeliveryDate, dueBy)}` : 'No delivery estimate yet';
}

export function TripSummary({ trip }: { trip: Trip }): ReactElement {
  const { from, to, holdFor } = trip;
  const holdLine = holdFor && `Hold for ${holdFor.guestName}, arriving ${formatDay(holdFor.arrivalDate)}`;
  return (
    <Card testID="trip-summary">
      <Stack gap="xs">
        <Stack row spread wrap gap="sm">
          <Text variant="section" style={{ maxWidth: '100%' }}>
            {counted(trip.parcels.length, 'bag')} to {to.city}
          </Text>
          <StateChip {...tripChip(trip)} testID="trip-status" />
        </Stack>
        <Text muted testID="trip-progress">
          {tripProgress(trip)}
        </Text>
      </Stack>
      <Rule />
      <Fact
        icon={CircleDot}
        title={`From ${from.company ?? from.name}`}
        notes={[formatAddress(from)]}
        testID="trip-from"
      />
      <Fact
        icon={MapPin}
        title={`To ${to.company ?? to.name}`}
        notes={[formatAddress(to), holdLine]}
        testID="trip-to"
      />
      <Fact
        icon={Truck}
        title={arrival(trip)}
        notes={[`${trip.serviceName} with ${trip.carrierName}`]}
        testID="trip-delivery"
      />
      {trip.status !== 'cancelled' && <CheckedAt instant={trip.checkedAt} />}
    </Card>
  );
}
