import { bagName, isActiveTrip, type Parcel, type Trip } from '@luggage/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { counterCode } from '../../data/label-files';
import { useAppNavigation } from '../../data/navigation';
import { Card } from '../../kit/Card';
import { outlined } from '../../kit/shapes';
import { Stack } from '../../kit/Stack';
import { Tappable } from '../../kit/Tappable';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';
import { color, space } from '../../kit/tokens';
import { LabelImage } from '../../components/LabelImage';
import { placeAndTime } from './event-text';
import { ParcelFacts } from './ParcelFacts';
import { ParcelHeading } from './ParcelHeading';
import { ResendLink } from './ResendLink';

export function ParcelCard({ trip, parcel }: { trip: Trip; parcel: Parcel }): ReactElement {
  const navigation = useAppNavigation();
  const { position, lastEvent } = parcel;
  const name = bagName(parcel, position);
  const params = { tripId: trip.id, parcelId: parcel.id };
  const hasLabel = parcel.labelUrl !== null && trip.activity !== 'cancelling';
  if (!parcel.status)
    return (
      <Card testID={`parcel-${position}`} style={styles.summary}>
        <ParcelHeading parcel={parcel} status={null} />
        <ParcelFacts parcel={parcel} />
      </Card>
    );
  return (
    <View testID={`parcel-${position}`} style={styles.card}>
      <Tappable
        accessibilityHint="Opens its tracking"
        onPress={() => navigation.navigate('ParcelTracking', params)}
        testID={`track-parcel-${position}`}
        style={styles.summary}
        pressedStyle={styles.pressed}
      >
        <ParcelHeading parcel={parcel} status={parcel.status} />
        <Stack row gap="sm">
          <Stack grow gap="none">
            <Text testID="tracking-number">{parcel.trackingNumber}</Text>
            {parcel.status !== 'voided' && (
              <Text variant="note" testID="last-event">
                {lastEvent ? `${lastEvent.description} · ${placeAndTime(lastEvent)}` : 'Not scanned yet'}
              </Text>
            )}
          </Stack>
          <ChevronRight size={18} color={color.faint} />
        </Stack>
        <ParcelFacts parcel={parcel} />
      </Tappable>
      {hasLabel && trip.noPrinter && parcel.status === 'labeled' && (
        <View style={styles.code}>
          <LabelImage
            file={counterCode(trip, parcel)}
            label={`Counter code for ${name}`}
            maxWidth={168}
            aspectRatio={1}
            testID={`counter-code-${position}`}
          />
          <Text variant="note" centred>
            Show this at the counter to have the label printed.
          </Text>
        </View>
      )}
      {hasLabel && (
        <View style={styles.actions}>
          <TextLink
            label="View label"
            spokenLabel={`View label for ${name}`}
            icon={FileText}
            color={color.text}
            onPress={() => navigation.navigate('LabelViewer', params)}
            testID={`view-label-${position}`}
          />
          {isActiveTrip(trip.status) && parcel.status !== 'delivered' && (
            <ResendLink trip={trip} testID={`resend-label-${position}`} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...outlined, overflow: 'hidden' },
  summary: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  pressed: { backgroundColor: color.fill },
  code: { paddingHorizontal: space.lg, paddingBottom: space.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: color.rule,
  },
});
