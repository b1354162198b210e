import type { ReactElement } from 'react';
import type { Failure } from '../../data/failure';
import { useAppNavigation } from '../../data/navigation';
import { Notice } from '../../kit/Notice';
import { FailureNotice } from '../../components/FailureNotice';

/** Says what stands in the way, and leads to where it can be settled. */
export function DeletionRefusal({ failure }: { failure: Failure | undefined }): ReactElement {
  const navigation = useAppNavigation();
  if (failure?.status !== 409) return <FailureNotice failure={failure} />;
  const { code, tripId, needsSupport } = failure;
  const toSupport = { label: 'Contact support', onPress: () => navigation.navigate('Support', { tripId }) };
  const toTrip = tripId
    ? { label: 'Open the trip', onPress: () => navigation.navigate('TripDetail', { tripId }) }
    : undefined;
  const action = {
    trip_active: needsSupport ? toSupport : toTrip,
    order_open: { label: 'See my orders', onPress: () => navigation.popTo('Tabs', { screen: 'Orders' }) },
    refund_pending: toSupport,
  }[code];
  return (
    <Notice
      kind="trouble"
      title="We can’t delete your account yet"
      message={failure.message}
      action={action}
      testID="refusal"
    />
  );
}
