import type { Order, Trip } from '@luggage/core';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useRecords } from '../../data/admin';
import { Field } from '../../kit/Field';
import { NothingHere } from '../../kit/NothingHere';
import { LoadedList } from '../../components/LoadedList';
import { BalanceDialog, ShipDialog } from './OrderDialogs';
import { OrderRecordCard } from './OrderRecordCard';
import { type TripAction, TripActionDialog } from './TripActionDialog';
import { TripRecordCard } from './TripRecordCard';

const TYPING_PAUSE_MS = 250;

const VIEWS = {
  all: { query: {}, what: 'orders or trips', when: 'once they are paid for or scheduled' },
  trip: { query: { kind: 'trip' }, what: 'trips', when: 'once they are paid for or scheduled' },
  order: { query: { kind: 'order' }, what: 'orders', when: 'once they are paid for' },
  ready: { query: { stage: 'ready_to_ship' }, what: 'orders to ship', when: 'once they are paid in full' },
  deposit: {
    query: { stage: 'deposit_paid' },
    what: 'waiting pre-orders',
    when: 'until you request their balance',
  },
} as const;
export type RecordView = keyof typeof VIEWS;

interface Props {
  view: RecordView;
  initialSearch: string;
  filter: ReactNode;
}

export function RecordList({ view, initialSearch, filter }: Props): ReactElement {
  const [typed, setTyped] = useState(initialSearch);
  const [search, setSearch] = useState(initialSearch);
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const { query, what, when } = VIEWS[view];
  const records = useRecords({ query: { ...query, search } });
  const [shipping, setShipping] = useState<Order>();
  const [billing, setBilling] = useState<Order>();
  const [asking, setAsking] = useState<{ trip: Trip; action: TripAction }>();

  return (
    <>
      <LoadedList
        query={records}
        what={what}
        header={
          <>
            {filter}
            <Field
              label="Search"
              placeholder="Name, phone, e-mail or any number"
              inputMode="search"
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              value={typed}
              onChangeText={setTyped}
              testID="admin-search"
            />
          </>
        }
        empty={
          search ? (
            <NothingHere
              icon={Search}
              title={`No ${what} match`}
              message="Enter a whole surname, phone number, reference, tracking or pickup number, or part of an e-mail address."
              testID="admin-no-match"
            />
          ) : (
            <NothingHere icon={Inbox} title={`No ${what}`} message={`They show here ${when}.`} />
          )
        }
        // The list reuses its rows, so the key keeps one trip's open details from passing to another.
        renderItem={(record) =>
          record.kind === 'order' ? (
            <OrderRecordCard record={record} onShip={setShipping} onRequestBalance={setBilling} />
          ) : (
            <TripRecordCard
              key={record.id}
              record={record}
              alone={records.data?.length === 1}
              onAct={(action) => setAsking({ trip: record.trip, action })}
            />
          )
        }
      />
      {shipping && <ShipDialog order={shipping} onClose={() => setShipping(undefined)} />}
      {billing && <BalanceDialog order={billing} onClose={() => setBilling(undefined)} />}
      {asking && <TripActionDialog {...asking} onClose={() => setAsking(undefined)} />}
    </>
  );
}
