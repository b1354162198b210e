import type { TaskAction, StaffTask } from '@luggage/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useResolveTask, useRetryTask, useStopTask } from '../../data/admin';
import type { PagedLoadable } from '../../data/loadable';
import { NothingHere } from '../../kit/NothingHere';
import { Text } from '../../kit/Text';
import { ActionDialog } from '../../components/ActionDialog';
import { LoadedList } from '../../components/LoadedList';
import { taskQuestion } from './task-questions';
import { TaskCard } from './TaskCard';

const WATCH_MS = 2_000;

interface Props {
  tasks: PagedLoadable<StaffTask>;
  filter: ReactNode;
  onShow: (reference: string) => void;
}

export function TaskList({ tasks, filter, onShow }: Props): ReactElement {
  const mutations = { retry: useRetryTask(), stop: useStopTask(), resolve: useResolveTask() };
  const [asking, setAsking] = useState<{ task: StaffTask; action: TaskAction }>();

  // A retry ends after its request has been answered, so its result has to be fetched.
  const watching = tasks.data?.some((task) => task.retrying);
  const refetch = useEffectEvent(tasks.refetch);
  useEffect(() => {
    if (!watching) return;
    const timer = setInterval(() => void refetch(), WATCH_MS);
    return () => clearInterval(timer);
  }, [watching]);

  return (
    <>
      <LoadedList
        query={tasks}
        what="what needs attention"
        header={filter}
        empty={
          <NothingHere
            icon={CircleCheck}
            title="Nothing needs attention"
            message="Bags in trouble, messages to support, and stuck refunds and e-mails appear here."
            testID="admin-all-clear"
          />
        }
        renderItem={(task) => (
          <TaskCard task={task} onAct={(action) => setAsking({ task, action })} onShow={onShow} />
        )}
      />
      {asking && (
        <ActionDialog
          {...taskQuestion(asking.task, asking.action)}
          action={() => mutations[asking.action].run({ params: { id: asking.task.id }, body: {} })}
          onClose={() => setAsking(undefined)}
          testID="admin-dialog"
        >
          <Text variant="note">{asking.task.reason}</Text>
        </ActionDialog>
      )}
    </>
  );
}
