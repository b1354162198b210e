import type { Trip } from '@luggage/core';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement } from 'react';
import { useKeyedCall } from '../../data/keyed-call';
import { useAppNavigation, useParams } from '../../data/navigation';
import { useTrip } from '../../data/trips';
import { Button } from '../../kit/Button';
import { NothingHere } from '../../kit/NothingHere';
import { awaitsCollection } from '../../components/collection/awaits-collection';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { RescheduleForm } from './RescheduleForm';

function whyFixed(trip: Trip): string | null {
  if (trip.status === 'cancelled' || trip.activity === 'cancelling') return 'This trip is cancelled.';
  if (trip.collection !== 'pickup') return 'This trip is a drop-off.';
  return awaitsCollection(trip) ? null : 'The carrier already has at least one of these bags.';
}

export function RescheduleScreen(): ReactElement {
  const { tripId, to } = useParams('Reschedule');
  const navigation = useAppNavigation();
  const loaded = useTrip(tripId);
  const backToTrip = (): void => navigation.popTo('TripDetail', { tripId });
  const change = useKeyedCall('reschedule', { scope: tripId, onDone: backToTrip });

  const trip = loaded.data;
  if (trip && (!whyFixed(trip) || change.phase !== 'idle')) {
    return (
      <RescheduleForm
        trip={trip}
        method={to === 'dropoff' ? 'dropoff' : 'pickup'}
        phase={change.phase}
        refusal={change.refusal}
        onEdit={change.clearRefusal}
        onConfirm={(body) => change.start({ params: { id: tripId }, body })}
      />
    );
  }
  return (
    <Screen title="Change collection" testID="reschedule-screen">
      <Loaded query={loaded} what="this trip">
        {(fixed) => (
          <NothingHere
            icon={PackageCheck}
            title="No pickup to change"
            message={whyFixed(fixed) ?? ''}
            testID="no-pickup"
          >
            <Button kind="outlined" label="Back to the trip" onPress={backToTrip} testID="back-to-trip" />
          </NothingHere>
        )}
      </Loaded>
    </Screen>
  );
}
