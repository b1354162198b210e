import type { Trip } from '@luggage/core';
import { type ReactElement, use, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../data/navigation';
import { Notice } from '../../kit/Notice';
import { RevealContext } from '../../kit/reveal';
import { space } from '../../kit/tokens';
import type { Cancellation } from './cancellation';
import { cancellationNotice, stateNotices } from './trip-notices';

interface Props {
  trip: Trip;
  cancellation: Cancellation;
}

export function TripNotices({ trip, cancellation }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const reveal = use(RevealContext);
  const block = useRef<View>(null);
  const { reply } = cancellation;
  // Cancel is at the foot of the page, and its outcome at the head.
  useEffect(() => {
    if (reply && block.current) reveal?.(block.current);
  }, [reply, reveal]);

  const cancelling = cancellationNotice(trip, cancellation);
  const notices = stateNotices(trip);
  if (!cancelling && notices.length === 0) return null;
  const report = (parcelId: string): void => navigation.navigate('Support', { tripId: trip.id, parcelId });
  return (
    <View ref={block} collapsable={false} style={styles.block}>
      {cancelling && <Notice {...cancelling} testID="cancellation-notice" />}
      {notices.map(({ about, ...notice }) => (
        <Notice
          key={notice.testID}
          {...notice}
          action={about && { label: 'Report a problem', onPress: () => report(about.id) }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.md } });
