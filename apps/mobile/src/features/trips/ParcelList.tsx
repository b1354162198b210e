import type { Trip } from '@luggage/core';
import type { ReactElement } from 'react';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { CarrierNote } from '../../components/CarrierNote';
import { LabelMailStatus } from './LabelMailStatus';
import { ParcelCard } from './ParcelCard';

export function ParcelList({ trip }: { trip: Trip }): ReactElement {
  const hasLabels = trip.status !== 'cancelled';
  return (
    <Stack>
      <Text variant="section">{trip.parcels.length > 1 ? 'Bags and labels' : 'Bag and label'}</Text>
      {hasLabels && trip.labelMail && <LabelMailStatus mail={trip.labelMail} />}
      {trip.parcels.map((parcel) => (
        <ParcelCard key={parcel.id} trip={trip} parcel={parcel} />
      ))}
      {hasLabels && <CarrierNote about="labels" notice={trip.carrierNotice} />}
    </Stack>
  );
}
