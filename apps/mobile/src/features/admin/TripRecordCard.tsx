import { formatCents, formatDay, isBookedTrip, type TripRecord } from '@luggage/core';
import type { ReactElement } from 'react';
import { AmountLine } from '../../kit/AmountLine';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { PaymentNote } from '../../components/PaymentNote';
import { PARCEL_CHIPS, TRIP_CHIPS } from '../../components/trip-text';
import { StaffCard } from './StaffCard';
import { subjectTitle } from './status-text';

export function TripRecordCard({ trip }: { trip: TripRecord }): ReactElement {
  const { reference, refundedCents, pickupConfirmation } = trip;
  const owedCents = trip.refundOwedCents - refundedCents;
  const facts = [
    trip.serviceName,
    `Ship date ${formatDay(trip.shipDate)}`,
    pickupConfirmation && `Pickup ${pickupConfirmation}`,
  ];
  return (
    <StaffCard
      title={subjectTitle({ subjectKind: 'trip', reference })}
      chip={TRIP_CHIPS[trip.status]}
      about={trip}
      testID="admin-trip"
    >
      <Stack gap="xs">
        <Text variant="strong">{`${trip.fromTown} → ${trip.toTown}`}</Text>
        <Text variant="note" selectable>
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {trip.parcels.map(({ trackingNumber, status }) => (
          <Stack key={trackingNumber} row spread wrap gap="xs">
            <Text selectable style={{ flexShrink: 1 }}>
              {trackingNumber}
            </Text>
            <Text muted>{PARCEL_CHIPS[status].label}</Text>
          </Stack>
        ))}
        {isBookedTrip(trip.status) && <AmountLine label="Paid" value={formatCents(trip.totalCents)} />}
        {refundedCents > 0 && <AmountLine label="Refunded" value={formatCents(refundedCents)} />}
        {owedCents > 0 && <AmountLine label="Refund under way" value={formatCents(owedCents)} />}
        {isBookedTrip(trip.status) && <PaymentNote notice={trip.paymentNotice} />}
      </Stack>
    </StaffCard>
  );
}
