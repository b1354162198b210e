import type { FlagAction, StaffFlag } from '@luggage/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useResolveFlag, useRetryFlag, useStopFlag } from '../../data/admin';
import type { PagedLoadable } from '../../data/loadable';
import { NothingHere } from '../../kit/NothingHere';
import { Text } from '../../kit/Text';
import { ActionDialog } from '../../components/ActionDialog';
import { LoadedList } from '../../components/LoadedList';
import { flagQuestion } from './flag-questions';
import { FlagCard } from './FlagCard';

const WATCH_MS = 2_000;

interface Props {
  flags: PagedLoadable<StaffFlag>;
  filter: ReactNode;
  onShow: (reference: string) => void;
}

export function FlagList({ flags, filter, onShow }: Props): ReactElement {
  const mutations = { retry: useRetryFlag(), stop: useStopFlag(), resolve: useResolveFlag() };
  const [asking, setAsking] = useState<{ flag: StaffFlag; action: FlagAction }>();

  // A retry ends after its request has been answered, so its result has to be fetched.
  const watching = flags.data?.some((flag) => flag.retrying);
  const refetch = useEffectEvent(flags.refetch);
  useEffect(() => {
    if (!watching) return;
    const timer = setInterval(() => void refetch(), WATCH_MS);
    return () => clearInterval(timer);
  }, [watching]);

  return (
    <>
      <LoadedList
        query={flags}
        what="what needs attention"
        header={filter}
        empty={
          <NothingHere
            icon={CircleCheck}
            title="Nothing needs attention"
            message="Refunds, labels and e-mails that get stuck appear here."
            testID="admin-all-clear"
          />
        }
        renderItem={(flag) => (
          <FlagCard flag={flag} onAct={(action) => setAsking({ flag, action })} onShow={onShow} />
        )}
      />
      {asking && (
        <ActionDialog
          {...flagQuestion(asking.flag, asking.action)}
          action={() => mutations[asking.action].run({ params: { id: asking.flag.id }, body: {} })}
          onClose={() => setAsking(undefined)}
          testID="admin-dialog"
        >
          <Text variant="note">{asking.flag.reason}</Text>
        </ActionDialog>
      )}
    </>
  );
}
