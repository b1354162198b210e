import { emailAddress } from '@luggage/core';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { useUser } from '../../data/auth';
import type { Outcome } from '../../data/failure';
import { Button } from '../../kit/Button';
import { ChoiceCard } from '../../kit/ChoiceCard';
import { Sheet } from '../../kit/Sheet';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { FailureNotice } from '../FailureNotice';
import { useZodForm } from '../form';
import { FormField } from '../FormField';
import { EMAIL_INPUT } from '../input-kinds';

export interface Copy {
  email: string;
  labels: boolean;
}

export const COPY_KINDS = {
  labels: { icon: Printer, title: 'Labels and tracking', note: 'For whoever packs or hands over the bags' },
  tracking: { icon: MapPinned, title: 'Tracking only', note: 'For a friend or the front desk' },
};
const KINDS = ['labels', 'tracking'] as const;

interface Props {
  title: string;
  /** The addresses on the list already. */
  taken: string[];
  onAdd: (copy: Copy) => Promise<Outcome<unknown>> | void;
  onClose: () => void;
}

export function AddCopySheet({ title, taken, onAdd, onClose }: Props): ReactElement {
  const own = useUser()?.email;
  const [kind, setKind] = useState<(typeof KINDS)[number]>('labels');
  const schema = z.object({
    email: z
      .string()
      .trim()
      .min(1, 'Enter their e-mail address')
      .pipe(emailAddress)
      .refine((email) => email !== own, 'This is your own address, which gets everything already')
      .refine((email) => !taken.includes(email), 'This address is on the list already'),
  });
  const form = useZodForm(schema, { email: '' }, async ({ email }) => {
    const outcome = await onAdd({ email, labels: kind === 'labels' });
    if (!outcome || outcome.ok) onClose();
    return outcome;
  });
  const footer = (
    <>
      <FailureNotice failure={form.failure} />
      <Button label="Add" busy={form.busy} onPress={form.submit} testID="copy-save" />
    </>
  );
  return (
    <Sheet visible title={title} onClose={onClose} footer={footer} testID="copy-sheet">
      <FormField
        form={form}
        name="email"
        label="Their e-mail"
        {...EMAIL_INPUT}
        autoComplete="off"
        testID="copy-email"
      />
      <Stack role="radiogroup" aria-label="What they get">
        {KINDS.map((each) => (
          <ChoiceCard
            key={each}
            {...COPY_KINDS[each]}
            chosen={each === kind}
            onPress={() => setKind(each)}
            testID={`copy-${each}`}
          />
        ))}
      </Stack>
      <Text variant="note">
        They never see a price or your note for the driver, and can stop the e-mails.
      </Text>
    </Sheet>
  );
}
