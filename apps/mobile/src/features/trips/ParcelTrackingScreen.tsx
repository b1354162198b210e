import { formatDelivery, isActiveTrip, type Parcel, type ParcelTracking } from '@luggage/core';
import PackageSearch from 'lucide-react-native/icons/package-search';
import type { ReactElement } from 'react';
import { useAppNavigation, useParams } from '../../data/navigation';
import { CARRIER_SILENT, useParcelTracking } from '../../data/tracking';
import { useTrip } from '../../data/trips';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { NothingHere } from '../../kit/NothingHere';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { Loaded } from '../../components/Loaded';
import { RefreshButton } from '../../components/RefreshButton';
import { Screen } from '../../components/Screen';
import { tripTowns } from '../../components/trip-text';
import { CheckedAt } from './CheckedAt';
import { ParcelFacts } from './ParcelFacts';
import { ParcelHeading } from './ParcelHeading';
import { Timeline } from './Timeline';

const NO_SCANS = { title: 'No scans yet', message: 'The first one appears when the carrier has the bag.' };
const VOIDED = { title: 'Nothing to track', message: 'This label was voided before it was used.' };

/** A trip holds each parcel's last event, and may be newer than the saved timeline. */
function withLastEvent(timeline: ParcelTracking | undefined, parcel: Parcel): ParcelTracking | undefined {
  const { status, lastEvent } = parcel;
  const events = timeline?.events ?? [];
  const newest = events.at(-1)?.occurredAt ?? '';
  if (!status || (lastEvent && lastEvent.occurredAt < newest)) return timeline;
  const missing = lastEvent && lastEvent.occurredAt > newest ? [lastEvent] : [];
  return { status, events: [...events, ...missing], checkedAt: timeline?.checkedAt ?? null };
}

export function ParcelTrackingScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { tripId, parcelId } = useParams('ParcelTracking');
  const trip = useTrip(tripId).data;
  const tracking = useParcelTracking(parcelId);
  const parcel = trip?.parcels.find(({ id }) => id === parcelId);
  const settled = tracking.data ?? tracking.failure;
  const timeline = parcel && settled ? withLastEvent(tracking.data, parcel) : tracking.data;
  const mayHaveGaps = tracking.failure && timeline?.events.length !== tracking.data?.events.length;
  const status = timeline?.status ?? parcel?.status ?? null;
  const underWay = !!trip && isActiveTrip(trip.status) && status !== 'delivered' && status !== 'voided';
  const inTrouble = underWay && (status === 'exception' || !!parcel?.late);
  const failure = tracking.failure ?? (tracking.data?.checkFailed ? CARRIER_SILENT : undefined);
  return (
    <Screen
      title="Tracking"
      subtitle={trip && tripTowns(trip)}
      right={<RefreshButton onRefresh={tracking.refetch} />}
      onRefresh={tracking.refetch}
      testID="tracking-screen"
      footer={
        inTrouble && (
          <Button
            label="Report a problem"
            onPress={() => navigation.navigate('Support', { tripId, parcelId })}
            testID="report-problem"
          />
        )
      }
    >
      {trip && parcel && (
        <Card>
          <ParcelHeading parcel={parcel} status={status} />
          <Stack gap="none">
            <Text selectable>{parcel.trackingNumber}</Text>
            <ParcelFacts parcel={parcel} />
          </Stack>
          {trip.estDeliveryDate && underWay && !inTrouble && !parcel.leftBehind && (
            <Text variant="strong">Expected {formatDelivery(trip.estDeliveryDate, trip.dueBy)}</Text>
          )}
          <CheckedAt instant={tracking.data?.checkedAt ?? trip.checkedAt} />
        </Card>
      )}
      <Loaded query={{ ...tracking, data: timeline, failure }} what="the tracking">
        {({ events }) =>
          events.length === 0 ? (
            <NothingHere
              icon={PackageSearch}
              {...(status === 'voided' ? VOIDED : NO_SCANS)}
              testID="no-events"
            />
          ) : (
            <Stack gap="none">
              <Timeline events={events} />
              <Text variant="small">
                {mayHaveGaps && 'Some earlier events may not be saved on this device. '}Times are in your time
                zone.
              </Text>
            </Stack>
          )
        }
      </Loaded>
    </Screen>
  );
}
