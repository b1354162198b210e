import { hasEnded, type Trip } from '@luggage/core';
import type { ReactElement } from 'react';
import { CopiesEditor } from '../../components/copies/CopiesEditor';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { tripTowns } from '../../components/trip-text';
import { useOnline } from '../../data/connection';
import { useParams } from '../../data/navigation';
import { useSetCopies } from '../../data/sharing';
import { useTrip } from '../../data/trips';
import { Rule } from '../../kit/Rule';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { TrackingLink } from './TrackingLink';

function Copies({ trip }: { trip: Trip }): ReactElement {
  const online = useOnline();
  const { run, busy } = useSetCopies();
  return (
    <Stack>
      <Stack gap="xs">
        <Text variant="section">By e-mail</Text>
        <Text muted>Send the labels to whoever packs the bags, or just the link to a friend.</Text>
      </Stack>
      <CopiesEditor
        copies={trip.copyTo}
        onChange={(copyTo) => run({ params: { id: trip.id }, body: { copyTo } })}
        disabled={!online || busy}
        testID="copies"
      />
    </Stack>
  );
}

export function ShareTripScreen(): ReactElement {
  const query = useTrip(useParams('ShareTrip').tripId);
  return (
    <Screen title="Share trip" subtitle={query.data && tripTowns(query.data)} testID="share-screen">
      <Loaded query={query} what="this trip">
        {(trip) => (
          <>
            <TrackingLink trip={trip} />
            {!hasEnded(trip.status) && (
              <>
                <Rule />
                <Copies trip={trip} />
              </>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
