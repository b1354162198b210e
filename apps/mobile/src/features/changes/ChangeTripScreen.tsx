import type { ReactElement } from 'react';
import { useParams } from '../../data/navigation';
import { bagsLeftBehind, canChange } from '../../data/trip-state';
import { ChangeFrame } from './ChangeFrame';
import { ChangeTripForm } from './ChangeTripForm';

export function ChangeTripScreen(): ReactElement {
  const { tripId, ...opening } = useParams('ChangeTrip');
  return (
    <ChangeFrame
      key={tripId}
      route="changeTrip"
      tripId={tripId}
      title="Change trip"
      isPossible={(trip) => canChange(trip) || bagsLeftBehind(trip).some(({ id }) => id === opening.remove)}
      testID="change-screen"
    >
      {(changing) => <ChangeTripForm {...changing} opening={opening} />}
    </ChangeFrame>
  );
}
