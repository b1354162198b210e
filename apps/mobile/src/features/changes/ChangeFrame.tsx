import type { Trip } from '@luggage/core';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { type ReactElement, useEffect, useState } from 'react';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { whyFixed } from '../../components/trip-text';
import type { Draft } from '../../data/draft';
import { type KeyedCall, useKeyedCall } from '../../data/keyed-call';
import { useAppNavigation } from '../../data/navigation';
import { store } from '../../data/store';
import { useTrip } from '../../data/trips';
import { draftWaits } from '../../data/waiting-draft';
import { Button } from '../../kit/Button';
import { NothingHere } from '../../kit/NothingHere';

type Route = 'changeTrip' | 'reschedule';

export interface Changing<Name extends Route> {
  trip: Trip;
  call: KeyedCall<Name>;
  /** The call is open, or the screen is on its way out. */
  locked: boolean;
  /** For a change that needs a new quote. */
  openWizard: (draft: Draft) => void;
}

interface Props<Name extends Route> {
  route: Name;
  tripId: string;
  title: string;
  isPossible: (trip: Trip) => boolean;
  testID: string;
  children: (changing: Changing<Name>) => ReactElement;
}

/** What both change screens share: the trip, the call, the ways out, and the reason when it is too late. */
export function ChangeFrame<Name extends Route>(props: Props<Name>): ReactElement {
  const { route, tripId, title, isPossible, testID, children } = props;
  const navigation = useAppNavigation();
  const loaded = useTrip(tripId);
  const [exit, setExit] = useState<'trip' | Draft>();
  const call = useKeyedCall(route, { scope: tripId, onDone: () => setExit('trip') });

  // A render later, so that the form has stopped guarding its edits.
  useEffect(() => {
    if (exit === 'trip') navigation.popTo('TripDetail', { tripId });
    else if (exit) {
      store.dispatch(draftWaits(exit));
      navigation.popTo('Tabs', { screen: 'Home' });
    }
  }, [exit, navigation, tripId]);

  const trip = loaded.data;
  const locked = call.phase !== 'idle' || exit !== undefined;
  if (trip && (isPossible(trip) || locked)) return children({ trip, call, locked, openWizard: setExit });
  return (
    <Screen title={title} testID={testID}>
      <Loaded query={loaded} what="this trip">
        {(fixed) => (
          <NothingHere
            icon={PackageCheck}
            title="This can’t be changed now"
            message={whyFixed(fixed)}
            testID="no-pickup"
          >
            <Button
              kind="outlined"
              label="Back to the trip"
              onPress={() => navigation.popTo('TripDetail', { tripId })}
              testID="back-to-trip"
            />
          </NothingHere>
        )}
      </Loaded>
    </Screen>
  );
}
