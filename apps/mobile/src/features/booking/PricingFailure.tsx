import type { ReactElement } from 'react';
import { FailureNotice } from '../../components/FailureNotice';
import { draftCleared } from '../../data/draft';
import type { Failure } from '../../data/failure';
import { useAppNavigation } from '../../data/navigation';
import { useAppDispatch, useAppSelector } from '../../data/store';
import { Notice } from '../../kit/Notice';

interface Props {
  failure: Failure | undefined;
  onRetry: () => unknown;
}

/** Why there is no price. A scheduled trip may have been booked or cancelled while it was open here. */
export function PricingFailure({ failure, onRetry }: Props): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const tripId = useAppSelector(({ draft }) => draft.scheduledTripId);
  if (!tripId || failure?.code !== 'already_booked')
    return <FailureNotice failure={failure} onRetry={onRetry} />;

  const openTrip = (): void => {
    dispatch(draftCleared());
    navigation.replace('TripDetail', { tripId });
  };
  return (
    <Notice
      kind="warning"
      title="This trip is no longer scheduled"
      message="It has been booked or cancelled since you opened it. Nothing that you chose here was saved or charged."
      action={{ label: 'Open the trip', onPress: openTrip }}
      testID="schedule-ended"
    />
  );
}
