import { isBookedTrip } from '@luggage/core';
import Luggage from 'lucide-react-native/icons/luggage';
import type { ReactElement } from 'react';
import { useParams } from '../../data/navigation';
import { useTrackTrip } from '../../data/tracking';
import { awaitsDecision, canCancel, canChange } from '../../data/trip-state';
import { BelowTheFold } from '../../kit/BelowTheFold';
import { NothingHere } from '../../kit/NothingHere';
import { FailureNotice } from '../../components/FailureNotice';
import { Loaded } from '../../components/Loaded';
import { RefreshButton } from '../../components/RefreshButton';
import { Screen } from '../../components/Screen';
import { BookedBanner } from './BookedBanner';
import { CancelTrip } from './CancelTrip';
import { useCancellation } from './cancellation';
import { CollectionCard } from './CollectionCard';
import { useFollowedTrip } from './followed-trip';
import { LeftBehind } from './LeftBehind';
import { OtherLegLink, OtherLegNotice } from './OtherLeg';
import { ParcelList } from './ParcelList';
import { Receipt } from './Receipt';
import { ScheduleCard } from './ScheduleCard';
import { TripActions } from './TripActions';
import { TripMenu } from './TripMenu';
import { TripNotices } from './TripNotices';
import { TripSummary } from './TripSummary';

const PAYING = { title: 'Payment in progress', message: 'This page will update when it ends.' };
const UNPAID = { title: 'This trip isn’t booked', message: 'Tap Ship luggage on Home to finish booking.' };

export function TripDetailScreen(): ReactElement {
  const { tripId, justBooked = false } = useParams('TripDetail');
  // A link can put another trip on this screen, and what was said of one must not carry over.
  return <TripDetail key={tripId} tripId={tripId} justBooked={justBooked} />;
}

function TripDetail({ tripId, justBooked }: { tripId: string; justBooked: boolean }): ReactElement {
  const cancellation = useCancellation(tripId);
  const query = useFollowedTrip(tripId, cancellation.unanswered);
  const tracking = useTrackTrip();
  const known = query.data;
  const other = useFollowedTrip(known?.returnOf ?? known?.returnTripId, false).data;
  const changeable = known !== undefined && canChange(known);
  const celebrating =
    justBooked && changeable && !awaitsDecision(known) && !known.pickupMissed && !cancellation.reply;
  const refresh = (): Promise<unknown> =>
    known && isBookedTrip(known.status) && !query.failure
      ? tracking.run({ params: { id: tripId }, body: {} })
      : query.refetch();
  return (
    <Screen
      title={known?.returnOf ? 'Your return' : 'Your trip'}
      subtitle={known?.reference && !celebrating ? `Reference ${known.reference}` : undefined}
      right={<RefreshButton onRefresh={refresh} />}
      onRefresh={refresh}
      testID="trip-screen"
      footer={changeable && <TripActions trip={known} />}
    >
      {tracking.failure?.kind !== 'unreachable' && !query.failure && (
        <FailureNotice failure={tracking.failure} onRetry={refresh} />
      )}
      <Loaded query={query} what="this trip">
        {(trip) =>
          isBookedTrip(trip.status) || trip.status === 'scheduled' ? (
            <>
              {celebrating && <BookedBanner trip={trip} other={other} />}
              <TripNotices trip={trip} cancellation={cancellation} />
              {other && <OtherLegNotice trip={trip} other={other} />}
              <LeftBehind trip={trip} />
              <TripSummary trip={trip} />
              {other && <OtherLegLink other={other} />}
              <ScheduleCard trip={trip} other={other} />
              <CollectionCard trip={trip} />
              <BelowTheFold>
                <ParcelList trip={trip} />
                <Receipt trip={trip} />
                <TripMenu trip={trip} other={other} />
                {canCancel(trip) && <CancelTrip trip={trip} other={other} cancellation={cancellation} />}
              </BelowTheFold>
            </>
          ) : (
            <NothingHere icon={Luggage} {...(trip.activity ? PAYING : UNPAID)} testID="not-booked" />
          )
        }
      </Loaded>
    </Screen>
  );
}
