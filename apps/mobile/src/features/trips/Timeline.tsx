import type { TrackingEvent } from '@luggage/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../kit/Text';
import { color, corner, space, tones } from '../../kit/tokens';
import { placeAndTime } from './event-text';

const DOT = 12;

function dotColor({ kind }: TrackingEvent, isNewest: boolean): string {
  if (kind === 'exception') return tones.trouble.text;
  if (kind === 'delivered') return color.green;
  return isNewest ? color.text : color.faint;
}

/** Takes the events oldest first, and shows the newest at the top. */
export function Timeline({ events }: { events: TrackingEvent[] }): ReactElement {
  return (
    <View role="list" testID="timeline">
      {[...events].reverse().map((event, index) => (
        <View key={index} role="listitem" accessible testID="tracking-event" style={styles.row}>
          <View style={styles.rail}>
            <View style={[styles.dot, { backgroundColor: dotColor(event, index === 0) }]} />
            {index < events.length - 1 && <View style={styles.line} />}
          </View>
          <View style={styles.words}>
            <Text variant={index === 0 ? 'strong' : 'body'}>{event.description}</Text>
            <Text variant="note">{placeAndTime(event)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingLeft: space.xs },
  rail: { alignItems: 'center', gap: space.xs, paddingTop: space.xs },
  dot: { width: DOT, height: DOT, borderRadius: corner.round },
  line: { flex: 1, width: 2, backgroundColor: color.outline },
  words: { flex: 1, paddingBottom: space.lg },
});
