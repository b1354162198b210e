import { formatTown, type Trip } from '@luggage/core';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useOnline } from '../../data/connection';
import { draftFromTrip } from '../../data/draft';
import { useAppNavigation, wizardAt } from '../../data/navigation';
import { selectPaying } from '../../data/rates';
import { useAppDispatch, useAppSelector } from '../../data/store';
import { MenuGroup } from '../../kit/MenuGroup';
import { MenuItem } from '../../kit/MenuItem';

export function TripMenu({ trip }: { trip: Trip }): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  // The draft belongs to that payment until its outcome is known.
  const paying = useAppSelector(selectPaying);

  const rebooking = (reversed: boolean): { note: string; disabled: boolean; onPress: () => void } => ({
    note: paying
      ? 'Available once your open payment ends'
      : `The same ${trip.parcels.length > 1 ? 'bags' : 'bag'}, to ${formatTown(reversed ? trip.from : trip.to)}`,
    disabled: paying || !online,
    onPress(): void {
      dispatch(draftFromTrip({ trip, reversed }));
      navigation.navigate('Booking', wizardAt('Collection'));
    },
  });

  return (
    <MenuGroup>
      {trip.status !== 'cancelled' && (
        <MenuItem icon={Undo2} label="Book the return" {...rebooking(true)} testID="book-return" />
      )}
      <MenuItem icon={Repeat} label="Ship again" {...rebooking(false)} testID="ship-again" />
      <MenuItem
        icon={LifeBuoy}
        label="Get help with this trip"
        onPress={() => navigation.navigate('Support', { tripId: trip.id })}
        testID="trip-support"
      />
    </MenuGroup>
  );
}
