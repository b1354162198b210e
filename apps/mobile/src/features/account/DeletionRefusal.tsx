import type { ReactElement } from 'react';
import type { Failure } from '../../data/failure';
import { useAppNavigation } from '../../data/navigation';
import { Notice } from '../../kit/Notice';
import { FailureNotice } from '../../components/FailureNotice';

/** Says what stands in the way, and leads to where it can be settled. */
export function DeletionRefusal({ failure }: { failure: Failure | undefined }): ReactElement {
  const navigation = useAppNavigation();
  if (failure?.status !== 409) return <FailureNotice failure={failure} />;
  const action = {
    trip_active: { label: 'See my trips', onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) },
    order_open: { label: 'See my orders', onPress: () => navigation.popTo('Tabs', { screen: 'Orders' }) },
    refund_pending: { label: 'Contact support', onPress: () => navigation.navigate('Support') },
  }[failure.code];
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
