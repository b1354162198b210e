import { formatCents, type Order, type RecordQuery } from '@luggage/core';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useMarkShipped, useRecords, useRequestBalance } from '../../data/admin';
import { Field } from '../../kit/Field';
import { NothingHere } from '../../kit/NothingHere';
import { ActionDialog } from '../../components/ActionDialog';
import { LoadedList } from '../../components/LoadedList';
import { OrderRecordCard } from './OrderRecordCard';
import { TripRecordCard } from './TripRecordCard';

const TYPING_PAUSE_MS = 250;

interface Props {
  kind: RecordQuery['kind'];
  initialSearch: string;
  filter: ReactNode;
}

export function RecordList({ kind, initialSearch, filter }: Props): ReactElement {
  const [typed, setTyped] = useState(initialSearch);
  const [search, setSearch] = useState(initialSearch);
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const records = useRecords({ query: { kind, search } });
  const markShipped = useMarkShipped();
  const requestBalance = useRequestBalance();
  const [shipping, setShipping] = useState<Order>();
  const [billing, setBilling] = useState<Order>();
  const what = kind ? `${kind}s` : 'orders or trips';

  return (
    <>
      <LoadedList
        query={records}
        what={kind ? what : 'orders and trips'}
        header={
          <>
            {filter}
            <Field
              label="Search"
              placeholder="E-mail, reference or tracking number"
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
              message="Enter the whole e-mail address, reference or tracking number."
              testID="admin-no-match"
            />
          ) : (
            <NothingHere
              icon={Inbox}
              title={`No ${what} yet`}
              message="They appear here once they are paid for."
            />
          )
        }
        renderItem={(record) =>
          record.kind === 'order' ? (
            <OrderRecordCard record={record} onShip={setShipping} onRequestBalance={setBilling} />
          ) : (
            <TripRecordCard trip={record} />
          )
        }
      />
      {shipping && (
        <ActionDialog
          title={`Mark ${shipping.reference} shipped?`}
          message="The buyer is told by e-mail, and can no longer cancel."
          confirmLabel="Mark shipped"
          action={() => markShipped.run({ params: { id: shipping.id }, body: {} })}
          done="Marked shipped"
          onClose={() => setShipping(undefined)}
          testID="admin-dialog"
        />
      )}
      {billing && (
        <ActionDialog
          title={`Request the balance of ${billing.reference}?`}
          message={
            billing.balanceCents > 0
              ? `The buyer is asked by e-mail to pay ${formatCents(billing.balanceCents)}.`
              : 'Nothing is left to pay, so the order is ready to ship at once.'
          }
          confirmLabel="Request balance"
          action={() => requestBalance.run({ params: { id: billing.id }, body: {} })}
          done="Balance requested"
          onClose={() => setBilling(undefined)}
          testID="admin-dialog"
        />
      )}
    </>
  );
}
