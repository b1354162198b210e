import { formatDay, formatTime, type Trip } from '@luggage/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PopIn } from '../../device/Motion';
import { useAnnouncement } from '../../kit/announce';
import { IconWell } from '../../kit/IconWell';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { color, space } from '../../kit/tokens';

function nextStep({ parcels, shipDate, readyTime, noPrinter }: Trip): string {
  const day = formatDay(shipDate);
  const [labels, bags] = parcels.length > 1 ? ['labels', 'bags'] : ['label', 'bag'];
  if (noPrinter)
    return `Next, take your ${bags} to the counter on ${day}. It prints your ${labels} from this page.`;
  const handOver = readyTime
    ? `have your ${bags} ready by ${formatTime(readyTime)} on ${day}`
    : `drop your ${bags} off on ${day}`;
  return `Next, print and attach the ${labels}, and ${handOver}.`;
}

export function BookedBanner({ trip }: { trip: Trip }): ReactElement {
  useAnnouncement('You’re booked');
  return (
    <Stack role="status" gap="sm" testID="booked" style={styles.banner}>
      <PopIn>
        <IconWell icon={Check} size={64} fill={color.green} tint={color.onDark} />
      </PopIn>
      <Text variant="title" aria-level={2} centred>
        You’re booked
      </Text>
      <Text variant="overline" selectable centred testID="trip-reference">
        Reference {trip.reference}
      </Text>
      <Text muted centred>
        {nextStep(trip)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ banner: { alignItems: 'center', paddingHorizontal: space.lg } });
