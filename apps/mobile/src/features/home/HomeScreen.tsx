import Luggage from 'lucide-react-native/icons/luggage';
import { type ReactElement, useState } from 'react';
import { useUser } from '../../data/auth';
import { call } from '../../data/client';
import { EMPTY_DRAFT } from '../../data/draft-schema';
import { useAppNavigation } from '../../data/navigation';
import { store } from '../../data/store';
import type { TripScope } from '../../data/trips';
import { NothingHere } from '../../kit/NothingHere';
import { Notice } from '../../kit/Notice';
import { Selector } from '../../kit/Selector';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { space } from '../../kit/tokens';
import { LoadedList } from '../../components/LoadedList';
import { RefreshButton } from '../../components/RefreshButton';
import { Screen } from '../../components/Screen';
import { useStartDraft } from '../../components/start-draft';
import { DraftCard } from './DraftCard';
import { Hero } from './Hero';
import { useJourneys } from './journeys';
import { OpenCallNotice } from './OpenCallNotice';
import { TripCard } from './TripCard';
import { WaitingDraft } from './WaitingDraft';

const SCOPES = [
  { value: 'active', label: 'Active' },
  { value: 'past', label: 'Past' },
] as const;

const EMPTY = {
  never: { title: 'No trips yet', message: 'See prices from two ZIP codes, or tap Ship luggage to book.' },
  active: { title: 'Nothing on its way', message: 'Your delivered and cancelled trips are under Past.' },
  past: { title: 'No past trips', message: 'Trips move here once they are delivered or cancelled.' },
};

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const firstName = useUser()?.name.split(' ')[0] ?? '';
  const [scope, setScope] = useState<TripScope>('active');
  const [checkFailed, setCheckFailed] = useState(false);
  const active = useJourneys('active');
  const past = useJourneys('past');
  const starter = useStartDraft();

  async function refresh(): Promise<void> {
    const check = await call('trackTrips', { body: {} });
    // The offline banner already covers an unreachable server.
    setCheckFailed(check.ok ? check.data.checkFailed : check.failure.kind !== 'unreachable');
    await Promise.all([active.refetch(), past.refetch()]);
  }

  function ship(): void {
    const { scheduledTripId, returnOf } = store.getState().draft;
    // Such a draft belongs to another trip, which a new one must not replace or be linked to.
    if (scheduledTripId ?? returnOf) starter.start(EMPTY_DRAFT);
    else navigation.navigate('Booking');
  }

  const [shown, other] = scope === 'active' ? [active, past] : [past, active];
  // Which empty message is true depends on the other list, so an empty list waits for it.
  const waiting = shown.data?.length === 0 && !other.data && !other.failure;
  const trips = {
    ...shown,
    data: waiting ? undefined : shown.data,
    refetch: refresh,
  };
  const empty = EMPTY[scope === 'active' && past.data?.length === 0 ? 'never' : scope];
  return (
    <Screen
      title={`Hello, ${firstName}`}
      subtitle="Where are your bags headed?"
      right={<RefreshButton onRefresh={refresh} />}
      scroll={false}
      testID="home-screen"
    >
      <WaitingDraft />
      {starter.dialog}
      <LoadedList
        query={trips}
        what="your trips"
        header={
          <>
            <OpenCallNotice />
            <DraftCard />
            <Hero onShip={ship} onSeePrices={() => navigation.navigate('SeePrices')} />
            <Stack style={{ marginTop: space.sm }}>
              <Text variant="section">Your trips</Text>
              <Selector
                label="Trips to show"
                options={SCOPES}
                value={scope}
                onChange={setScope}
                testID="trip-scope"
              />
            </Stack>
            {checkFailed && scope === 'active' && !active.failure && (
              <Notice
                kind="warning"
                message="We couldn’t check with the carrier, so tracking may be out of date."
                action={{ label: 'Try again', onPress: () => void refresh() }}
                testID="home-check-failed"
              />
            )}
          </>
        }
        empty={<NothingHere icon={Luggage} {...empty} testID="no-trips" />}
        renderItem={(journey) => <TripCard journey={journey} />}
      />
    </Screen>
  );
}
