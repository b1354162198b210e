import { isBookedTrip } from '@luggage/core';
import Luggage from 'lucide-react-native/icons/luggage';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useAppNavigation, useParams } from '../../data/navigation';
import { useTrackTrip } from '../../data/tracking';
import { Button } from '../../kit/Button';
import { NothingHere } from '../../kit/NothingHere';
import { awaitsCollection } from '../../components/collection/awaits-collection';
import { CollectionCard } from '../../components/collection/CollectionCard';
import { FailureNotice } from '../../components/FailureNotice';
import { Loaded } from '../../components/Loaded';
import { RefreshButton } from '../../components/RefreshButton';
import { Screen } from '../../components/Screen';
import { BookedBanner } from './BookedBanner';
import { CancelTrip } from './CancelTrip';
import { useCancellation } from './cancellation';
import { useFollowedTrip } from './followed-trip';
import { ParcelList } from './ParcelList';
import { Receipt } from './Receipt';
import { TripMenu } from './TripMenu';
import { TripNotices } from './TripNotices';
import { TripSummary } from './TripSummary';

const PAYING = { title: 'Payment in progress', message: 'This page will update when it ends.' };
const UNPAID = { title: 'This trip isn’t booked', message: 'Tap Ship luggage on Home to finish booking.' };

export function TripDetailScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { tripId, justBooked } = useParams('TripDetail');
  const cancellation = useCancellation(tripId);
  const query = useFollowedTrip(tripId, cancellation.unanswered);
  const tracking = useTrackTrip();
  const known = query.data;
  const awaitsCarrier = known !== undefined && awaitsCollection(known);
  const celebrating = justBooked && awaitsCarrier && !cancellation.reply;
  const refresh = (): Promise<unknown> =>
    known && isBookedTrip(known.status) && !query.failure
      ? tracking.run({ params: { id: tripId }, body: {} })
      : query.refetch();
  return (
    <Screen
      title="Your trip"
      subtitle={known?.reference && !celebrating ? `Reference ${known.reference}` : undefined}
      right={<RefreshButton onRefresh={refresh} />}
      onRefresh={refresh}
      testID="trip-screen"
      footer={
        awaitsCarrier &&
        !known.noPrinter && (
          <Button
            label={known.parcels.length > 1 ? 'Print labels' : 'Print label'}
            icon={Printer}
            onPress={() => navigation.navigate('LabelViewer', { tripId })}
            testID="open-labels"
          />
        )
      }
    >
      {tracking.failure?.kind !== 'unreachable' && !query.failure && (
        <FailureNotice failure={tracking.failure} onRetry={refresh} />
      )}
      <Loaded query={query} what="this trip">
        {(trip) =>
          isBookedTrip(trip.status) ? (
            <>
              <TripNotices trip={trip} cancellation={cancellation} />
              {celebrating && <BookedBanner trip={trip} />}
              <TripSummary trip={trip} />
              <CollectionCard trip={trip} />
              <ParcelList trip={trip} />
              <Receipt trip={trip} />
              <TripMenu trip={trip} />
              {awaitsCarrier && <CancelTrip trip={trip} cancellation={cancellation} />}
            </>
          ) : (
            <NothingHere icon={Luggage} {...(trip.activity ? PAYING : UNPAID)} testID="not-booked" />
          )
        }
      </Loaded>
    </Screen>
  );
}
