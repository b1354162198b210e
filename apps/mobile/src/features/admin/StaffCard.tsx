import type { Person, StaffAction } from '@luggage/core';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../kit/Card';
import { Rule } from '../../kit/Rule';
import { Stack } from '../../kit/Stack';
import { type Chip, StateChip } from '../../kit/StateChip';
import { Text } from '../../kit/Text';
import { historyLine, personLine } from './status-text';

interface Props {
  title: string;
  chip: Chip;
  about: { traveller: Person; history: StaffAction[] };
  testID: string;
  children: ReactNode;
}

/** Whose it is, then the details and actions, then who has done what. */
export function StaffCard({ title, chip, about, testID, children }: Props): ReactElement {
  return (
    <Card testID={testID}>
      <Stack gap="xs">
        <Stack row spread wrap gap="xs">
          <Text variant="heading" selectable style={{ flexShrink: 1 }}>
            {title}
          </Text>
          <StateChip {...chip} testID={`${testID}-state`} />
        </Stack>
        <Text variant="note" selectable>
          {personLine(about.traveller)}
        </Text>
      </Stack>
      {children}
      {about.history.length > 0 && (
        <>
          <Rule />
          <Text variant="small" testID={`${testID}-history`}>
            {about.history.map(historyLine).join('\n')}
          </Text>
        </>
      )}
    </Card>
  );
}
