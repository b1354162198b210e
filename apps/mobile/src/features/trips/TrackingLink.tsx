import { LIMITS, type Trip } from '@luggage/core';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { ActionDialog } from '../../components/ActionDialog';
import { FailureNotice } from '../../components/FailureNotice';
import { useOnline } from '../../data/connection';
import { useShareTrip, useUnshareTrip } from '../../data/sharing';
import { shareLink } from '../../device/share-link';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Notice } from '../../kit/Notice';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';
import { showToast } from '../../kit/toast';
import { color } from '../../kit/tokens';

export function TrackingLink({ trip: { id, shareUrl, to } }: { trip: Trip }): ReactElement {
  const online = useOnline();
  const making = useShareTrip();
  const withdrawal = useUnshareTrip();
  const [asking, setAsking] = useState(false);
  const [stuck, setStuck] = useState(false);

  async function share(): Promise<void> {
    const made = shareUrl ? null : await making.run({ params: { id }, body: {} });
    const url = made?.ok ? made.data.url : shareUrl;
    if (!url) return;
    const result = await shareLink(url, `Follow my bags to ${to.city}`).catch(() => 'failed');
    setStuck(result === 'failed');
    if (result === 'copied') showToast('Link copied');
  }

  return (
    <Stack>
      <Stack gap="xs">
        <Text variant="section">Tracking link</Text>
        <Text muted>
          {`Anyone with it can follow the bags, with no account. It shows towns and scans, never a name, street or price, and ends ${LIMITS.linkDaysAfterTrip} days after the trip.`}
        </Text>
      </Stack>
      {shareUrl && (
        <Card style={{ gap: 0, paddingBottom: 0 }}>
          <Text selectable testID="share-url">
            {shareUrl}
          </Text>
          <Stack row>
            <TextLink
              label="Withdraw link"
              color={color.text}
              disabled={!online}
              onPress={() => setAsking(true)}
              testID="withdraw-link"
            />
          </Stack>
        </Card>
      )}
      <FailureNotice failure={making.failure} />
      {stuck && shareUrl && (
        <Notice kind="info" message="Sharing isn’t available here. Select the link above and copy it." />
      )}
      <Button
        label="Share tracking link"
        icon={Share2}
        busy={making.busy}
        disabled={!online && !shareUrl}
        onPress={() => void share()}
        testID="share-link"
      />
      {asking && (
        <ActionDialog
          destructive
          title="Withdraw this link?"
          message="It stops working for everyone who has it, also in the e-mails that we sent. You can make a new one."
          confirmLabel="Withdraw it"
          cancelLabel="Keep it"
          action={() => withdrawal.run({ params: { id } })}
          done="Link withdrawn"
          onClose={() => setAsking(false)}
          testID="withdraw-dialog"
        />
      )}
    </Stack>
  );
}
