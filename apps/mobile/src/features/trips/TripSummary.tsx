import { counted, formatAddress, formatDay, formatDelivery, formatMoment, type Trip } from '@luggage/core';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { awaitsDecision, wasBooked } from '../../data/trip-state';
import { Card } from '../../kit/Card';
import { Fact } from '../../kit/Fact';
import { Rule } from '../../kit/Rule';
import { Stack } from '../../kit/Stack';
import { StateChip } from '../../kit/StateChip';
import { Text } from '../../kit/Text';
import { tripChip, tripProgress } from '../../components/trip-text';
import { CheckedAt } from './CheckedAt';

function arrival(trip: Trip): string {
  const { status, parcels, estDeliveryDate, dueBy } = trip;
  if (status === 'cancelled') return 'Not shipped';
  if (status === 'closed') return 'No longer tracked';
  const lastScan = parcels
    .flatMap((parcel) => parcel.lastEventAt ?? [])
    .sort()
    .at(-1);
  if (status === 'delivered' && lastScan) return `Delivered ${formatMoment(lastScan)}`;
  if (awaitsDecision(trip)) return 'No delivery day until it is booked';
  if (estDeliveryDate) return `Expected ${formatDelivery(estDeliveryDate, dueBy)}`;
  return status === 'labeled' ? 'No delivery day until you choose a new ship day' : 'No delivery day for now';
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
      {wasBooked(trip) && trip.status !== 'cancelled' && <CheckedAt instant={trip.checkedAt} />}
    </Card>
  );
}
