import { type FlagAction, formatMoment, type StaffFlag } from '@luggage/core';
import type { ReactElement } from 'react';
import { useOnline } from '../../data/connection';
import { Button } from '../../kit/Button';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';
import { FLAG_BUTTONS } from './flag-questions';
import { StaffCard } from './StaffCard';
import { subjectTitle } from './status-text';

interface Props {
  flag: StaffFlag;
  onAct: (action: FlagAction) => void;
  onShow: (reference: string) => void;
}

export function FlagCard({ flag, onAct, onShow }: Props): ReactElement {
  const online = useOnline();
  const { reference } = flag;
  const title = subjectTitle(flag);
  return (
    <StaffCard
      title={title}
      chip={
        flag.retrying ? { label: 'Still retrying', tone: 'waiting' } : { label: 'Needs you', tone: 'trouble' }
      }
      about={flag}
      testID="admin-flag"
    >
      <Stack gap="none">
        <Text selectable testID="admin-flag-reason">
          {flag.reason}
        </Text>
        <Stack row spread wrap gap="xs">
          <Text variant="note">{`Since ${formatMoment(flag.createdAt)}`}</Text>
          {reference && (
            <TextLink
              label={`Show ${flag.subjectKind}`}
              spokenLabel={`Show ${title}`}
              onPress={() => onShow(reference)}
              testID="admin-flag-show"
            />
          )}
        </Stack>
      </Stack>
      {flag.actions.length > 0 && (
        <Stack row wrap gap="sm">
          {flag.actions.map((action) => (
            <Button
              key={action}
              kind="outlined"
              label={FLAG_BUTTONS[action]}
              spokenLabel={`${FLAG_BUTTONS[action]}: ${title}`}
              disabled={!online}
              onPress={() => onAct(action)}
              style={{ flexGrow: 1, flexShrink: 1 }}
              testID={`admin-flag-${action}`}
            />
          ))}
        </Stack>
      )}
    </StaffCard>
  );
}
