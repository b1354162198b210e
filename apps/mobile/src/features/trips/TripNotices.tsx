import type { Trip } from '@luggage/core';
import { type ReactElement, use, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../data/navigation';
import { Notice } from '../../kit/Notice';
import { RevealContext } from '../../kit/reveal';
import { space } from '../../kit/tokens';
import type { Cancellation } from './cancellation';
import { cancellationNotice, exceptionNotice } from './trip-notices';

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
  const exception = exceptionNotice(trip);
  if (!cancelling && !exception) return null;
  const help = {
    label: 'Contact support',
    onPress: () => navigation.navigate('Support', { tripId: trip.id }),
  };
  return (
    <View ref={block} collapsable={false} style={styles.block}>
      {cancelling && <Notice {...cancelling} testID="cancellation-notice" />}
      {exception && <Notice {...exception} action={help} testID="exception-notice" />}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.md } });
