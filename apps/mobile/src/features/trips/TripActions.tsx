import type { Trip } from '@luggage/core';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStartDraft } from '../../components/start-draft';
import { useOnline } from '../../data/connection';
import { draftOfScheduled } from '../../data/draft-starts';
import { useAppNavigation } from '../../data/navigation';
import { awaitsDecision, liveParcels } from '../../data/trip-state';
import { Button } from '../../kit/Button';
import { Stack } from '../../kit/Stack';

/** The footer of a trip that has not left yet: Change trip, beside whatever must be done next. */
export function TripActions({ trip }: { trip: Trip }): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  const { start, dialog } = useStartDraft();
  const tripId = trip.id;

  function nextStep(): ReactElement | null {
    if (awaitsDecision(trip))
      return (
        <Button
          label="See prices"
          disabled={!online}
          onPress={() => start(draftOfScheduled(trip))}
          testID="decide"
          style={styles.half}
        />
      );
    if (trip.pickupMissed)
      return (
        <Button
          label="Book another pickup"
          disabled={!online}
          onPress={() => navigation.navigate('Reschedule', { tripId, to: 'pickup' })}
          testID="move-pickup"
          style={styles.half}
        />
      );
    if (trip.status === 'scheduled' || trip.noPrinter) return null;
    return (
      <Button
        label={liveParcels(trip).length > 1 ? 'Print labels' : 'Print label'}
        icon={Printer}
        onPress={() => navigation.navigate('LabelViewer', { tripId })}
        testID="open-labels"
        style={styles.half}
      />
    );
  }

  return (
    <Stack row wrap gap="sm">
      <Button
        kind="outlined"
        label="Change trip"
        disabled={!online}
        onPress={() => navigation.navigate('ChangeTrip', { tripId })}
        testID="change-trip"
        style={styles.half}
      />
      {nextStep()}
      {dialog}
    </Stack>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, maxWidth: '100%' } });
