import { type DropoffLocation, formatDay, type Trip } from '@luggage/core';
import type { ReactElement } from 'react';
import { CheckingNotice } from '../../components/CheckingNotice';
import { LocationFinder } from '../../components/collection/LocationFinder';
import { FailureNotice } from '../../components/FailureNotice';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useCollectionOptions } from '../../data/collection';
import { useOnline } from '../../data/connection';
import { useKeyedCall } from '../../data/keyed-call';
import { useAppNavigation, useParams } from '../../data/navigation';
import { useTrip } from '../../data/trips';
import { Button } from '../../kit/Button';
import { Text } from '../../kit/Text';
import { showToast } from '../../kit/toast';

export function DropoffLocationsScreen(): ReactElement {
  const loaded = useTrip(useParams('DropoffLocations').tripId);
  if (loaded.data) return <Locations trip={loaded.data} />;
  return (
    <Screen title="Drop-off locations" testID="locations-screen">
      <Loaded query={loaded} what="this trip">
        {() => null}
      </Loaded>
    </Screen>
  );
}

/** A tap saves the place. It is ticked once the server has it. */
function Locations({ trip }: { trip: Trip }): ReactElement {
  const { id: tripId, shipDate, parcels, noPrinter, from, dropoffLocation } = trip;
  const navigation = useAppNavigation();
  const online = useOnline();
  const now = useCollectionOptions({ query: { addressId: trip.fromAddressId, tripId } }).data;
  const change = useKeyedCall('reschedule', {
    scope: tripId,
    quiet: true,
    onDone: () => showToast('Drop-off location saved'),
  });
  const dayGone = !!now && !now.dropoffDays.some(({ date }) => date <= shipDate);
  const changeDay = (): void => navigation.navigate('Reschedule', { tripId, to: 'dropoff' });

  function save({ id, zip }: DropoffLocation): void {
    if (id === dropoffLocation?.id) return;
    if (!online) return showToast('You’re offline, so this can’t be saved');
    change.start({
      params: { id: tripId },
      body: { collection: 'dropoff', shipDate, location: { id, zip }, noPrinter },
    });
  }

  const footer = (
    <>
      <CheckingNotice phase={change.phase} what="change of location" testID="location-checking" />
      <FailureNotice failure={change.refusal} />
      {dayGone ? (
        <Button label="Choose a new day" onPress={changeDay} testID="locations-new-day" />
      ) : (
        <Button
          label={change.phase === 'idle' ? 'Done' : 'Saving'}
          busy={change.phase !== 'idle'}
          onPress={() => navigation.popTo('TripDetail', { tripId })}
          testID="locations-done"
        />
      )}
    </>
  );
  return (
    <Screen title="Drop-off locations" testID="locations-screen" footer={footer}>
      <Text muted>
        {dayGone
          ? `The last drop-off on ${formatDay(shipDate)} has passed.`
          : `Tap a place to save it to your trip. The hours are for ${formatDay(shipDate)}.`}
      </Text>
      <LocationFinder
        from={from}
        needs={{ date: shipDate, bags: parcels, noPrinter, now }}
        chosen={dropoffLocation}
        onChoose={save}
        onChangeFrom={() => navigation.replace('ChangeTrip', { tripId })}
      />
    </Screen>
  );
}
