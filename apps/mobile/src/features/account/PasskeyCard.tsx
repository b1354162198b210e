import { formatMoment, type Passkey } from '@luggage/core';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useOnline } from '../../data/connection';
import { Card } from '../../kit/Card';
import { RoundButton } from '../../kit/RoundButton';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';

export function PasskeyCard({ passkey, onRemove }: { passkey: Passkey; onRemove: () => void }): ReactElement {
  const online = useOnline();
  const { id, name, createdAt, lastUsedAt } = passkey;
  return (
    <Card testID="passkey">
      <Stack row>
        <Stack grow gap="none">
          <Text variant="heading">{name}</Text>
          <Text variant="note">Added {formatMoment(createdAt)}</Text>
          <Text variant="note">{lastUsedAt ? `Used ${formatMoment(lastUsedAt)}` : 'Not used yet'}</Text>
        </Stack>
        <RoundButton
          icon={Trash}
          label={`Remove ${name}`}
          disabled={!online}
          onPress={onRemove}
          testID={`passkey-remove-${id}`}
        />
      </Stack>
    </Card>
  );
}
