import type { ReactElement } from 'react';
import { useParams } from '../../data/navigation';
import { awaitsCollection, bagsLeftBehind } from '../../data/trip-state';
import { ChangeFrame } from './ChangeFrame';
import { RescheduleForm } from './RescheduleForm';

/** The short way to change a booked trip's collection alone. */
export function RescheduleScreen(): ReactElement {
  const { tripId, to } = useParams('Reschedule');
  return (
    <ChangeFrame
      key={tripId}
      route="reschedule"
      tripId={tripId}
      title="Change collection"
      isPossible={(trip) => awaitsCollection(trip) || bagsLeftBehind(trip).length > 0}
      testID="reschedule-screen"
    >
      {(changing) => <RescheduleForm {...changing} method={to === 'dropoff' ? 'dropoff' : 'pickup'} />}
    </ChangeFrame>
  );
}
