import { bagName, type Trip } from '@luggage/core';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { listed } from '../../components/trip-text';
import { useOnline } from '../../data/connection';
import { useAppNavigation } from '../../data/navigation';
import { bagsLeftBehind } from '../../data/trip-state';
import { MenuGroup } from '../../kit/MenuGroup';
import { MenuItem } from '../../kit/MenuItem';
import { Notice } from '../../kit/Notice';
import { Stack } from '../../kit/Stack';

/** The three ways on for bags that stayed while the others left. */
export function LeftBehind({ trip }: { trip: Trip }): ReactElement | null {
  const navigation = useAppNavigation();
  const online = useOnline();
  const left = bagsLeftBehind(trip);
  if (left.length === 0) return null;
  const tripId = trip.id;
  const names = listed(left.map((parcel) => bagName(parcel, parcel.position)));
  const [was, it] = left.length > 1 ? ['were', 'them'] : ['was', 'it'];
  return (
    <Stack>
      <Notice
        kind="trouble"
        title={`${names} ${was} left behind`}
        message={`The carrier has the rest, but never scanned ${it}. Choose what happens next.`}
        testID="left-behind"
      />
      <MenuGroup>
        <MenuItem
          icon={Truck}
          label="Book a second pickup"
          note="Free"
          disabled={!online}
          onPress={() => navigation.navigate('Reschedule', { tripId, to: 'pickup' })}
          testID="left-pickup"
        />
        <MenuItem
          icon={Store}
          label={`Drop ${it} off`}
          note="Choose a day and a location"
          disabled={!online}
          onPress={() => navigation.navigate('Reschedule', { tripId, to: 'dropoff' })}
          testID="left-dropoff"
        />
        {left.map((parcel) => (
          <MenuItem
            key={parcel.id}
            icon={Undo2}
            label={`Remove ${bagName(parcel, parcel.position)}`}
            note="See the refund first"
            disabled={!online}
            onPress={() => navigation.navigate('ChangeTrip', { tripId, remove: parcel.id })}
            testID={`left-remove-${parcel.position}`}
          />
        ))}
      </MenuGroup>
    </Stack>
  );
}
