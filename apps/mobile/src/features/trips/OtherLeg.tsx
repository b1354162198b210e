import { formatDay, type Trip } from '@luggage/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactElement, useState } from 'react';
import { tripChip, tripProgress } from '../../components/trip-text';
import { useAppNavigation } from '../../data/navigation';
import { awaitsDecision, canChange } from '../../data/trip-state';
import { MenuGroup } from '../../kit/MenuGroup';
import { MenuItem } from '../../kit/MenuItem';
import { Notice } from '../../kit/Notice';
import { useCancellation } from './cancellation';
import { CancelDialog, legName } from './CancelTrip';
import { useFollowedTrip } from './followed-trip';
import { cancellationNotice } from './trip-notices';

/** The other half of a round trip. It takes this one's place, so that going to and fro piles nothing up. */
export function OtherLegLink({ other }: { other: Trip }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <MenuGroup>
      <MenuItem
        icon={ArrowLeftRight}
        label={`${other.returnOf ? 'Return' : 'Outbound'} to ${other.to.city}`}
        note={`${tripChip(other).label} · ${tripProgress(other)}`}
        onPress={() => navigation.replace('TripDetail', { tripId: other.id })}
        testID="other-leg"
      />
    </MenuGroup>
  );
}

function CancelOffer({ other }: { other: Trip }): ReactElement | null {
  const cancellation = useCancellation(other.id);
  useFollowedTrip(other.id, cancellation.unanswered);
  const [asking, setAsking] = useState(false);
  const name = legName(other);
  const outcome = cancellation.reply && cancellationNotice(other, cancellation);
  const offer = { label: `Cancel the ${name} too`, onPress: () => setAsking(true) };
  if (!outcome && !cancellation.busy && !canChange(other)) return null;
  return (
    <>
      <Notice
        kind={outcome?.kind ?? 'warning'}
        title={outcome ? `Your ${name}` : `Your ${name} is still ${other.booksOn ? 'scheduled' : 'booked'}`}
        message={
          outcome
            ? `${outcome.title}. ${outcome.message}`
            : cancellation.busy
              ? 'Cancelling it…'
              : `It leaves ${other.from.city} on ${formatDay(other.shipDate)}.`
        }
        action={canChange(other) && !cancellation.busy ? offer : undefined}
        testID="other-leg-notice"
      />
      <CancelDialog
        trip={other}
        visible={asking}
        cancellation={cancellation}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

/** Whatever the other half of a round trip needs from the traveller. */
export function OtherLegNotice({ trip, other }: { trip: Trip; other: Trip }): ReactElement | null {
  const navigation = useAppNavigation();
  if (trip.status === 'cancelled') return <CancelOffer other={other} />;
  if (!awaitsDecision(other)) return null;
  return (
    <Notice
      kind="warning"
      title={`Your ${legName(other)} isn’t booked`}
      message={other.failure?.message ?? ''}
      action={{
        label: `Open the ${legName(other)}`,
        onPress: () => navigation.replace('TripDetail', { tripId: other.id }),
      }}
      testID="other-leg-notice"
    />
  );
}
