import { formatCents, formatDay, formatTime, type Trip } from '@luggage/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { awaitsCollection, todayOf } from '../../data/trip-state';
import { PopIn } from '../../device/Motion';
import { useAnnouncement } from '../../kit/announce';
import { IconWell } from '../../kit/IconWell';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { color, space } from '../../kit/tokens';

function nextStep({ parcels, shipDate, readyTime, noPrinter, booksOn, totalCents, returnOf }: Trip): string {
  const day = formatDay(shipDate);
  const [labels, bags] = parcels.length > 1 ? ['labels', 'bags'] : ['label', 'bag'];
  if (booksOn)
    return `Nothing is charged yet. On ${formatDay(booksOn)} we charge ${formatCents(totalCents)} and e-mail your ${labels}.`;
  if (noPrinter)
    return `Next, take your ${bags} to the counter on ${day}. It prints your ${labels} from this page.`;
  if (returnOf) return `Next, print the ${labels} to take with you, and attach nothing until ${day}.`;
  const handOver = readyTime
    ? `have your ${bags} ready by ${formatTime(readyTime)} on ${day}`
    : `drop your ${bags} off on ${day}`;
  return `Next, print and attach the ${labels}, and ${handOver}.`;
}

/** A return that could not be booked has a notice of its own. */
function returnSentence(back: Trip): string | null {
  const { booksOn, failure, shipDate, totalCents } = back;
  const subject = `Your return on ${formatDay(shipDate)}`;
  if (awaitsCollection(back)) return `${subject} is booked too.`;
  if (!booksOn || failure) return null;
  if (booksOn <= todayOf(back)) return `${subject} is being booked.`;
  return `${subject} is scheduled, and its ${formatCents(totalCents)} is charged on ${formatDay(booksOn)}.`;
}

export function BookedBanner({ trip, other }: { trip: Trip; other: Trip | undefined }): ReactElement {
  const back = other?.returnOf ? other : undefined;
  const done = trip.status === 'scheduled' ? 'scheduled' : 'booked';
  const title =
    back?.status === 'scheduled' && back.failure ? `Your outbound trip is ${done}` : `You’re ${done}`;
  const aboutReturn = back && returnSentence(back);
  useAnnouncement(title);
  return (
    <Stack role="status" gap="sm" testID="booked" style={styles.banner}>
      <PopIn>
        <IconWell icon={Check} size={64} fill={color.green} tint={color.onDark} />
      </PopIn>
      <Text variant="title" aria-level={2} centred>
        {title}
      </Text>
      <Text variant="overline" selectable centred testID="trip-reference">
        Reference {trip.reference}
      </Text>
      <Text muted centred>
        {nextStep(trip)}
      </Text>
      {aboutReturn && (
        <Text muted centred>
          {aboutReturn}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ banner: { alignItems: 'center', paddingHorizontal: space.lg } });
