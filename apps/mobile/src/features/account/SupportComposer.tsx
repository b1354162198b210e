import { supportBody } from '@luggage/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useContactSupport } from '../../data/account';
import { dropSupportDraft, keepSupportDraft, type SupportDraft } from '../../data/account-support';
import { useOnline } from '../../data/connection';
import { Button } from '../../kit/Button';
import { Text } from '../../kit/Text';
import { FailureNotice } from '../../components/FailureNotice';
import { useZodForm } from '../../components/form';
import { FormField } from '../../components/FormField';
import { FormSelect } from '../../components/FormSelect';
import { Screen } from '../../components/Screen';
import { MailAppLink } from './MailAppLink';
import { NO_TRIP, useTripTopics } from './trip-topics';

interface Props {
  draft: SupportDraft;
  replyTo: string;
  tripId: string | undefined;
  onSent: () => void;
}

const composerSchema = supportBody.extend({ tripId: z.string() });

export function SupportComposer({ draft, replyTo, tripId, onSent }: Props): ReactElement {
  const online = useOnline();
  const contact = useContactSupport();
  const topics = useTripTopics(tripId);
  const form = useZodForm(composerSchema, { ...draft, tripId: tripId ?? NO_TRIP }, async (values) => {
    const outcome = await contact.run({
      body: { ...values, tripId: values.tripId === NO_TRIP ? null : values.tripId },
    });
    if (!outcome.ok) return outcome;
    await dropSupportDraft();
    return onSent();
  });
  const typed = useWatch({ control: form.control });
  const written = { subject: typed.subject ?? '', message: typed.message ?? '' };
  const keep = (change: Partial<SupportDraft>): void => keepSupportDraft({ ...draft, ...written, ...change });
  const topic = topics.find(({ value }) => value !== NO_TRIP && value === typed.tripId);
  return (
    <Screen
      title="Support"
      testID="support-screen"
      footer={
        <>
          <FailureNotice failure={form.failure} />
          <Button
            label="Send message"
            busy={form.busy}
            disabled={!online}
            onPress={form.submit}
            testID="support-send"
          />
        </>
      }
    >
      <Text muted>A person reads every message, and replies to {replyTo}.</Text>
      {topics.length > 1 && (
        <FormSelect form={form} name="tripId" label="About" options={topics} testID="support-trip" />
      )}
      <FormField
        form={form}
        name="subject"
        next="message"
        label="Subject (optional)"
        onChangeText={(subject) => keep({ subject })}
        testID="support-subject"
      />
      <FormField
        form={form}
        name="message"
        label="Message"
        hint="Kept on this device until you send it"
        multiline
        onChangeText={(message) => keep({ message })}
        testID="support-message"
      />
      <MailAppLink
        subject={[written.subject, topic?.label].filter(Boolean).join(' · ')}
        body={written.message}
      />
    </Screen>
  );
}
