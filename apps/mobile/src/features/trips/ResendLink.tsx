import type { Trip } from '@luggage/core';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../data/connection';
import { useResendLabels } from '../../data/labels';
import { TextLink } from '../../kit/TextLink';
import { showToast } from '../../kit/toast';
import { color, space } from '../../kit/tokens';
import { FailureNotice } from '../../components/FailureNotice';
import { formatWait } from '../../components/format-wait';
import { useSecondsLeft } from './seconds-left';

/** One e-mail holds every label of the trip, so all its parcels share one wait. */
export function ResendLink({ trip, testID }: { trip: Trip; testID: string }): ReactElement {
  const online = useOnline();
  const { run, busy, failure } = useResendLabels();
  const wait = useSecondsLeft(trip.labelMail?.resendAt, trip);

  async function resend(): Promise<void> {
    const outcome = await run({ params: { id: trip.id }, body: {} });
    if (outcome.ok) showToast('Sending the label e-mail again');
  }

  return (
    <>
      <TextLink
        label={wait > 0 ? `Resend in ${formatWait(wait)}` : 'Resend label e-mail'}
        icon={Mail}
        color={color.text}
        disabled={!online || busy || wait > 0}
        onPress={() => void resend()}
        testID={testID}
      />
      {/* A countdown says all that is needed: an e-mail has just gone. */}
      {failure && failure.code !== 'resend_too_soon' && wait === 0 && (
        <View style={styles.failure}>
          <FailureNotice failure={failure} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ failure: { width: '100%', paddingBottom: space.md } });
