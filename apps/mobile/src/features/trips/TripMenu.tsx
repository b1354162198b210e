import { counted, formatStreet, formatTown, type Trip } from '@luggage/core';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Repeat from 'lucide-react-native/icons/repeat';
import Share2 from 'lucide-react-native/icons/share-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useStartDraft } from '../../components/start-draft';
import { useAddresses } from '../../data/addresses';
import { useOnline } from '../../data/connection';
import type { Draft } from '../../data/draft';
import { draftOfReturn, draftToShipAgain } from '../../data/draft-starts';
import { useAppNavigation } from '../../data/navigation';
import { selectPaying } from '../../data/rates';
import { useAppSelector } from '../../data/store';
import { MenuGroup } from '../../kit/MenuGroup';
import { MenuItem } from '../../kit/MenuItem';

function sharingNote({ copyTo, shareUrl }: Trip): string {
  const facts = [
    shareUrl && 'Tracking link is on',
    copyTo.length > 0 && `Also sent to ${counted(copyTo.length, 'person', 'people')}`,
  ];
  return facts.filter(Boolean).join(' · ') || 'Send someone the labels or a tracking link';
}

export function TripMenu({ trip, other }: { trip: Trip; other: Trip | undefined }): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  const addresses = useAddresses().data;
  const { start, dialog } = useStartDraft();
  const hasOtherLeg = !!trip.returnOf || (!!trip.returnTripId && other?.status !== 'cancelled');
  const paying = useAppSelector(selectPaying);

  /** Names the saved address as it is now, which may differ from this trip's copy of it. */
  function describe({ bags, toAddressId }: Draft): string {
    const same = `The same ${bags.length > 1 ? 'bags' : 'bag'}`;
    const to = addresses?.find(({ id }) => id === toAddressId);
    if (to) return `${same}, to ${formatStreet(to)}, ${formatTown(to)}`;
    return addresses ? `${same}, to an address that you choose` : same;
  }

  const rebooking = (draft: Draft): { note: string; disabled: boolean; onPress: () => void } => ({
    note: paying ? 'Available once your open payment ends' : describe(draft),
    disabled: paying || !online,
    onPress: () => start(draft),
  });

  return (
    <>
      <MenuGroup>
        {(trip.status !== 'cancelled' || trip.shareUrl) && (
          <MenuItem
            icon={Share2}
            label="Share this trip"
            note={sharingNote(trip)}
            onPress={() => navigation.navigate('ShareTrip', { tripId: trip.id })}
            testID="share-trip"
          />
        )}
        {trip.status !== 'cancelled' && !hasOtherLeg && (
          <MenuItem
            icon={Undo2}
            label="Book the return"
            {...rebooking(draftOfReturn(trip))}
            testID="book-return"
          />
        )}
        <MenuItem
          icon={Repeat}
          label="Ship again"
          {...rebooking(draftToShipAgain(trip))}
          testID="ship-again"
        />
        <MenuItem
          icon={LifeBuoy}
          label="Get help with this trip"
          onPress={() => navigation.navigate('Support', { tripId: trip.id })}
          testID="trip-support"
        />
      </MenuGroup>
      {dialog}
    </>
  );
}
