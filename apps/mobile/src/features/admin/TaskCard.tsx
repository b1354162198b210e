import { type TaskAction, formatMoment, type StaffTask } from '@luggage/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../data/connection';
import { Button } from '../../kit/Button';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';
import { color, space } from '../../kit/tokens';
import { TASK_BUTTONS } from './task-questions';
import { StaffCard } from './StaffCard';
import { subjectTitle, taskChip } from './status-text';

interface Props {
  task: StaffTask;
  onAct: (action: TaskAction) => void;
  onShow: (reference: string) => void;
}

export function TaskCard({ task, onAct, onShow }: Props): ReactElement {
  const online = useOnline();
  const { reference, message } = task;
  const title = subjectTitle(task);
  return (
    <StaffCard title={title} chip={taskChip(task)} about={task} testID="admin-task">
      {message && (
        <Stack gap="xs" style={styles.message} testID="admin-task-message">
          {message.subject && (
            <Text variant="strong" selectable>
              {message.subject}
            </Text>
          )}
          <Text selectable>{message.text}</Text>
          {message.bag && (
            <Text variant="note" selectable>
              {message.bag}
            </Text>
          )}
        </Stack>
      )}
      <Stack gap="none">
        <Text variant={message ? 'note' : 'body'} selectable testID="admin-task-reason">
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

const styles = StyleSheet.create({
  message: { paddingLeft: space.md, borderLeftWidth: 3, borderColor: color.outline },
});
