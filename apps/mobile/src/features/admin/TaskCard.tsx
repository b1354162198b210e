import { type TaskAction, formatMoment, type StaffTask } from '@luggage/core';
import type { ReactElement } from 'react';
import { useOnline } from '../../data/connection';
import { Button } from '../../kit/Button';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';
import { TASK_BUTTONS } from './task-questions';
import { StaffCard } from './StaffCard';
import { subjectTitle } from './status-text';

interface Props {
  task: StaffTask;
  onAct: (action: TaskAction) => void;
  onShow: (reference: string) => void;
}

export function TaskCard({ task, onAct, onShow }: Props): ReactElement {
  const online = useOnline();
  const { reference } = task;
  const title = subjectTitle(task);
  return (
    <StaffCard
      title={title}
      chip={
        task.retrying ? { label: 'Still retrying', tone: 'waiting' } : { label: 'Needs you', tone: 'trouble' }
      }
      about={task}
      testID="admin-task"
    >
      <Stack gap="none">
        <Text selectable testID="admin-task-reason">
          {task.reason}
        </Text>
        <Stack row spread wrap gap="xs">
          <Text variant="note">{`Since ${formatMoment(task.createdAt)}`}</Text>
          {reference && (
            <TextLink
              label={`Show ${task.subjectKind}`}
              spokenLabel={`Show ${title}`}
              onPress={() => onShow(reference)}
              testID="admin-task-show"
            />
          )}
        </Stack>
      </Stack>
      {task.actions.length > 0 && (
        <Stack row wrap gap="sm">
          {task.actions.map((action) => (
            <Button
              key={action}
              kind="outlined"
              label={TASK_BUTTONS[action]}
              spokenLabel={`${TASK_BUTTONS[action]}: ${title}`}
              disabled={!online}
              onPress={() => onAct(action)}
              style={{ flexGrow: 1, flexShrink: 1 }}
              testID={`admin-task-${action}`}
            />
          ))}
        </Stack>
      )}
    </StaffCard>
  );
}
