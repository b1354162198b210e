import { LIMITS } from '@luggage/core';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import type { Outcome } from '../../data/failure';
import { RoundButton } from '../../kit/RoundButton';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';
import { AddCopySheet, type Copy, COPY_KINDS } from './AddCopySheet';

interface Props {
  copies: readonly Copy[];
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
  return (
    <Stack gap="none" testID={testID}>
      {listed.length > 0 && <Text variant="label">{title}</Text>}
      {listed.map(({ email, labels }, at) => (
        <Stack key={email} row testID={`${testID}-${at + 1}`}>
          <Stack grow gap="none">
            <Text variant="strong">{email}</Text>
            <Text variant="note">{COPY_KINDS[labels ? 'labels' : 'tracking'].title}</Text>
          </Stack>
          <RoundButton
            bare
            icon={X}
            label={`Stop sending to ${email}`}
            disabled={disabled}
            onPress={() => void onChange(listed.filter((copy) => copy.email !== email))}
            testID={`${testID}-remove-${at + 1}`}
          />
        </Stack>
      ))}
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
