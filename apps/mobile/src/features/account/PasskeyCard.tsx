import { formatMoment, type Passkey } from '@luggage/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useOnline } from '../../data/connection';
import { Card } from '../../kit/Card';
import { IconWell } from '../../kit/IconWell';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';

export function PasskeyCard({ passkey, onRemove }: { passkey: Passkey; onRemove: () => void }): ReactElement {
  const online = useOnline();
  const { id, name, createdAt, lastUsedAt } = passkey;
  return (
    <Card testID="passkey">
      <Stack row>
        <IconWell icon={KeyRound} />
        <Stack grow gap="none">
          <Text variant="heading">{name}</Text>
          <Text variant="note">Added {formatMoment(createdAt)}</Text>
          <Text variant="note">{lastUsedAt ? `Used ${formatMoment(lastUsedAt)}` : 'Not used yet'}</Text>
        </Stack>
        <TextLink
          label="Remove"
          spokenLabel={`Remove ${name}`}
          disabled={!online}
          onPress={onRemove}
          testID={`passkey-remove-${id}`}
        />
      </Stack>
    </Card>
  );
}
