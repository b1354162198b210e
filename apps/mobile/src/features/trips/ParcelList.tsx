import { isActiveTrip, type Trip } from '@luggage/core';
import type { ReactElement } from 'react';
import { wasBooked } from '../../data/trip-state';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { CarrierNote } from '../../components/CarrierNote';
import { LabelMailStatus } from './LabelMailStatus';
import { ParcelCard } from './ParcelCard';

export function ParcelList({ trip }: { trip: Trip }): ReactElement {
  const hasLabels = wasBooked(trip) && trip.status !== 'cancelled';
  const [bags, labels] = trip.parcels.length > 1 ? ['Bags', 'labels'] : ['Bag', 'label'];
  return (
    <Stack>
      <Text variant="section">{hasLabels ? `${bags} and ${labels}` : bags}</Text>
      {isActiveTrip(trip.status) && trip.labelMail && <LabelMailStatus mail={trip.labelMail} />}
      {trip.parcels.map((parcel) => (
        <ParcelCard key={parcel.id} trip={trip} parcel={parcel} />
      ))}
      {hasLabels && <CarrierNote about="labels" notice={trip.carrierNotice} />}
    </Stack>
  );
}
