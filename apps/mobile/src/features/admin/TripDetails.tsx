import {
  bagTitle,
  describeCoverage,
  formatDay,
  formatMoment,
  formatWindow,
  isBookedTrip,
  type Parcel,
  type TrackingEvent,
  type Trip,
} from '@luggage/core';
import type { ReactElement, ReactNode } from 'react';
import { FailureNotice } from '../../components/FailureNotice';
import { PARCEL_CHIPS } from '../../components/trip-text';
import { useTripScans } from '../../data/admin';
import { Stack } from '../../kit/Stack';
import { StateChip } from '../../kit/StateChip';
import { Text } from '../../kit/Text';
import { ContactLines } from './ContactLines';

const MAIL_STATES = { sending: 'Being sent to', sent: 'Sent to', failed: 'Could not be sent to' };

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="none">
      <Text variant="overline">{title}</Text>
      {children}
    </Stack>
  );
}

function collectionLine({ readyTime, closeTime, pickupConfirmation, dropoffLocation }: Trip): string {
  if (!readyTime || !closeTime) return `Drop-off at ${dropoffLocation?.name ?? 'any counter'}`;
  return [`Pickup ${formatWindow(readyTime, closeTime)}`, pickupConfirmation].filter(Boolean).join(' · ');
}

function scanLine({ occurredAt, description, city, state }: TrackingEvent): string {
  return `${formatMoment(occurredAt)}: ${[description, city, state].filter(Boolean).join(', ')}`;
}

interface BagProps {
  parcel: Parcel;
  scans: TrackingEvent[] | undefined;
  /** Its trip is no longer tracked, so its last status may have stopped being true. */
  closed: boolean;
}

function Bag({ parcel, scans, closed }: BagProps): ReactElement {
  const newestFirst = scans ? [...scans].reverse() : [parcel.lastEvent ?? []].flat();
  return (
    <Stack gap="xs" testID="admin-bag">
      <Stack row spread wrap gap="xs">
        <Text variant="strong" style={{ flexShrink: 1 }}>
          {bagTitle(parcel)}
        </Text>
        {parcel.status && !closed && <StateChip {...PARCEL_CHIPS[parcel.status]} />}
      </Stack>
      <Text selectable>{[parcel.trackingNumber, describeCoverage(parcel)].filter(Boolean).join('\n')}</Text>
      {newestFirst.map((scan) => (
        <Text key={scan.occurredAt + scan.code} variant="small" selectable>
          {scanLine(scan)}
        </Text>
      ))}
    </Stack>
  );
}

/** What staff need on a call: who is at each end, and where each bag has been. */
export function TripDetails({ trip }: { trip: Trip }): ReactElement {
  const scans = useTripScans(isBookedTrip(trip.status) ? { params: { id: trip.id } } : null);
  const { holdFor, labelMail } = trip;
  return (
    <>
      <Section title="From">
        <ContactLines address={trip.from} />
        <Text variant="note" selectable>
          {collectionLine(trip)}
        </Text>
      </Section>
      <Section title="To">
        <ContactLines address={trip.to} />
        {holdFor && (
          <Text variant="note">{`Held for ${holdFor.guestName}, arriving ${formatDay(holdFor.arrivalDate)}`}</Text>
        )}
      </Section>
      {labelMail && (
        <Section title="Labels">
          <Text selectable>{`${MAIL_STATES[labelMail.state]} ${labelMail.to}`}</Text>
        </Section>
      )}
      {trip.parcels.map((parcel) => (
        <Bag
          key={parcel.id}
          parcel={parcel}
          closed={trip.status === 'closed'}
          scans={scans.data?.parcels.find(({ id }) => id === parcel.id)?.events}
        />
      ))}
      <FailureNotice failure={scans.failure} onRetry={scans.refetch} />
    </>
  );
}
