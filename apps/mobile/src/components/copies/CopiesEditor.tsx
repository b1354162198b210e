import { LIMITS } from '@luggage/core';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import type { Failure, Outcome } from '../../data/failure';
import { RoundButton } from '../../kit/RoundButton';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';
import { FailureNotice } from '../FailureNotice';
import { AddCopySheet, type Copy, COPY_KINDS } from './AddCopySheet';

interface Props {
  copies: readonly (Copy & { stopped?: boolean })[];
  /** Gets the whole new list. If it saves and fails, give the outcome, and the sheet stays open to show it. */
  onChange: (copies: Copy[]) => Promise<Outcome<unknown>> | void;
  /** Tells apart the lists of a round trip: "Also send the return to". */
  title?: string;
  disabled?: boolean;
  testID: string;
}

/** The other people who get a trip's labels, or only its tracking link. */
export function CopiesEditor({
  copies,
  onChange,
  title = 'Also send to',
  disabled,
  testID,
}: Props): ReactElement {
  const [adding, setAdding] = useState(false);
  const listed = copies.map(({ email, labels }) => ({ email, labels }));
  const [failure, setFailure] = useState<Failure>();

  async function remove(email: string): Promise<void> {
    const outcome = await onChange(listed.filter((copy) => copy.email !== email));
    setFailure(outcome && !outcome.ok ? outcome.failure : undefined);
  }

  return (
    <Stack gap="none" testID={testID}>
      {listed.length > 0 && <Text variant="label">{title}</Text>}
      {copies.map(({ email, labels, stopped }, at) => (
        <Stack key={email} row testID={`${testID}-${at + 1}`}>
          <Stack grow gap="none">
            <Text variant="strong">{email}</Text>
            <Text variant="note">
              {stopped ? 'Asked for no more e-mails' : COPY_KINDS[labels ? 'labels' : 'tracking'].title}
            </Text>
          </Stack>
          <RoundButton
            bare
            icon={X}
            label={`Stop sending to ${email}`}
            disabled={disabled}
            onPress={() => void remove(email)}
            testID={`${testID}-remove-${at + 1}`}
          />
        </Stack>
      ))}
      <FailureNotice failure={failure} />
      {listed.length < LIMITS.copiesPerTrip ? (
        <Stack row>
          <TextLink
            icon={Plus}
            label={listed.length > 0 ? 'Add another person' : `${title} someone`}
            disabled={disabled}
            onPress={() => setAdding(true)}
            testID={`${testID}-add`}
          />
        </Stack>
      ) : (
        <Text variant="small">{`A trip can be sent to ${LIMITS.copiesPerTrip} other people.`}</Text>
      )}
      {adding && (
        <AddCopySheet
          title={title}
          taken={listed.map(({ email }) => email)}
          onAdd={(copy) => onChange([...listed, copy])}
          onClose={() => setAdding(false)}
        />
      )}
    </Stack>
  );
}
