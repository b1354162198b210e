import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useEffect, useState } from 'react';
import { useSupportAddress } from '../../data/account';
import { mailComposer } from '../../device/mail-composer';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';

/** The way to attach a photo. Without a mail app that works, the address alone is shown. */
export function MailAppLink({ subject, body }: { subject: string; body: string }): ReactElement | null {
  const to = useSupportAddress({}).data?.email;
  const [available, setAvailable] = useState(false);
  useEffect(() => void mailComposer.isAvailable().then(setAvailable), []);
  if (!to) return null;
  return (
    <Stack gap="none" style={{ alignItems: 'flex-start' }}>
      <Text variant="note" selectable>
        To send photos, write to {to}.
      </Text>
      {available && (
        <TextLink
          icon={Mail}
          label="Open in my mail app"
          onPress={() => void mailComposer.open({ to, subject, body }).catch(() => setAvailable(false))}
          testID="support-mail-app"
        />
      )}
    </Stack>
  );
}
