import Luggage from 'lucide-react-native/icons/luggage';
import { type ReactElement, useState } from 'react';
import { useUser } from '../../data/auth';
import { useAppNavigation } from '../../data/navigation';
import { type TripScope, useTrips } from '../../data/trips';
import { NothingHere } from '../../kit/NothingHere';
import { Selector } from '../../kit/Selector';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { space } from '../../kit/tokens';
import { LoadedList } from '../../components/LoadedList';
import { RefreshButton } from '../../components/RefreshButton';
import { Screen } from '../../components/Screen';
import { TripCard } from '../../components/TripCard';
import { DraftCard } from './DraftCard';
import { Hero } from './Hero';
import { OpenCallNotice } from './OpenCallNotice';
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
  const active = useTrips('active');
  const past = useTrips('past');
  const [shown, other] = scope === 'active' ? [active, past] : [past, active];
  // Which empty message is true depends on the other list, so an empty list waits for it.
  const waiting = shown.data?.length === 0 && !other.data && !other.failure;
  const trips = {
    ...shown,
    data: waiting ? undefined : shown.data,
    refetch: () => Promise.all([active.refetch(), past.refetch()]),
  };
  const empty = EMPTY[scope === 'active' && past.data?.length === 0 ? 'never' : scope];
  return (
    <Screen
      title={`Hello, ${firstName}`}
      subtitle="Where are your bags headed?"
      right={<RefreshButton onRefresh={trips.refetch} />}
      scroll={false}
      testID="home-screen"
    >
      <WaitingDraft />
      <LoadedList
        query={trips}
        what="your trips"
        header={
          <>
            <OpenCallNotice />
            <DraftCard />
            <Hero
              onShip={() => navigation.navigate('Booking')}
              onSeePrices={() => navigation.navigate('SeePrices')}
            />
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
          </>
        }
        empty={<NothingHere icon={Luggage} {...empty} testID="no-trips" />}
        renderItem={(trip) => (
          <TripCard trip={trip} onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })} />
        )}
      />
    </Screen>
  );
}
