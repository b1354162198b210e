import { bagName, describeCoverage, supportBody } from '@luggage/core';
import Luggage from 'lucide-react-native/icons/luggage';
import { type ReactElement, useState } from 'react';
import { FailureNotice } from '../../components/FailureNotice';
import { useZodForm } from '../../components/form';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { useContactSupport } from '../../data/account';
import { dropSupportDraft, keepSupportDraft, type SupportDraft, tryAt } from '../../data/account-support';
import { useOnline } from '../../data/connection';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Fact } from '../../kit/Fact';
import { SelectField } from '../../kit/SelectField';
import { Text } from '../../kit/Text';
import { MailAppLink } from './MailAppLink';
import { useSupportTopics } from './support-topics';

interface Props {
  draft: SupportDraft;
  replyTo: string;
  onSent: () => void;
}

const writtenSchema = supportBody.pick({ subject: true, message: true });

export function SupportComposer({ draft, replyTo, onSent }: Props): ReactElement {
  const online = useOnline();
  const contact = useContactSupport();
  const [kept, setKept] = useState(draft);
  const { options, value, parcel, reference } = useSupportTopics(kept.topic);

  function keep(change: Partial<SupportDraft>): void {
    const changed = { ...kept, ...change };
    setKept(changed);
    keepSupportDraft(changed);
  }

  const form = useZodForm(
    writtenSchema,
    { subject: draft.subject, message: draft.message },
    async (written) => {
      const body = { ...written, ...kept.topic };
      const lastTry = tryAt(body, kept.lastTry);
      keep({ lastTry });
      const outcome = await contact.run({ body, idempotencyKey: lastTry.key });
      if (!outcome.ok) return outcome;
      await dropSupportDraft();
      return onSent();
    },
  );

  function choose(chosen: string): void {
    if (chosen !== value) keep({ topic: options.find((option) => option.value === chosen)?.topic ?? {} });
  }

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
      {(options.length > 1 || value !== options[0]?.value) && (
        <SelectField label="About" options={options} value={value} onChange={choose} testID="support-trip" />
      )}
      {parcel && (
        <Card>
          <Fact
            icon={Luggage}
            title={bagName(parcel, parcel.position)}
            notes={[parcel.trackingNumber, describeCoverage(parcel)]}
            testID="support-bag"
          />
        </Card>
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
      <MailAppLink subject={[reference, kept.subject].filter(Boolean).join(' · ')} body={kept.message} />
    </Screen>
  );
}
