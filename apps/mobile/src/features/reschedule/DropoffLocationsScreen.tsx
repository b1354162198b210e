import { type DropoffLocation, formatDay } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import { useParams } from '../../data/navigation';
import { useTrip } from '../../data/trips';
import { Text } from '../../kit/Text';
import { LocationFinder } from '../../components/collection/LocationFinder';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';

export function DropoffLocationsScreen(): ReactElement {
  const loaded = useTrip(useParams('DropoffLocations').tripId);
  const [shown, setShown] = useState<DropoffLocation>();
  return (
    <Screen title="Drop-off locations" testID="locations-screen">
      <Loaded query={loaded} what="this trip">
        {({ shipDate, parcels, noPrinter, from, dropoffLocation }) => (
          <>
            <Text muted>
              Your labels work at any location that takes your bags, with no need to tell us which. The hours
              shown are for {formatDay(shipDate)}.
            </Text>
            <LocationFinder
              startZip={from.zip}
              needs={{ date: shipDate, bags: parcels, noPrinter }}
              chosen={shown ?? dropoffLocation}
              onChoose={setShown}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
