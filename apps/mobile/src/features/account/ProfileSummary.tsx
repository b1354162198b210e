import type { User } from '@luggage/core';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { Card } from '../../kit/Card';
import { IconWell } from '../../kit/IconWell';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { color } from '../../kit/tokens';

export function ProfileSummary({ user }: { user: User }): ReactElement {
  return (
    <Card testID="profile-summary">
      <Stack row>
        <IconWell icon={UserRound} size={56} fill={color.text} tint={color.onDark} />
        <Stack grow gap="none">
          <Text variant="heading">{user.name}</Text>
          <Text muted>{user.email}</Text>
        </Stack>
      </Stack>
    </Card>
  );
}
