import { formatMoment, type Trip } from '@luggage/core';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../data/navigation';
import { Notice } from '../../kit/Notice';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { color } from '../../kit/tokens';

export function LabelMailStatus({ mail }: { mail: NonNullable<Trip['labelMail']> }): ReactElement {
  const navigation = useAppNavigation();
  if (mail.state === 'failed') {
    return (
      <Notice
        kind="trouble"
        title="Could not be sent"
        message={`The label e-mail didn’t reach ${mail.to}. You can still print from the app, or resend it.`}
        action={{ label: 'Check your e-mail address', onPress: () => navigation.navigate('Profile') }}
        testID="label-mail"
      />
    );
  }
  return (
    <Stack row gap="sm" aria-live="polite" testID="label-mail">
      {mail.sentAt ? <MailCheck size={18} color={color.green} /> : <Mail size={18} color={color.faint} />}
      <Text variant="note" style={{ flex: 1 }}>
        {mail.sentAt ? `Sent to ${mail.to} on ${formatMoment(mail.sentAt)}` : `Sending to ${mail.to}…`}
      </Text>
    </Stack>
  );
}
