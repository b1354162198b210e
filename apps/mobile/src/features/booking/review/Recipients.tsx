import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { CopiesEditor } from '../../../components/copies/CopiesEditor';
import { useUser } from '../../../data/auth';
import { legChanged } from '../../../data/draft';
import { useAppDispatch } from '../../../data/store';
import { IconWell } from '../../../kit/IconWell';
import { Stack } from '../../../kit/Stack';
import { Text } from '../../../kit/Text';
import type { LegCharge } from './charges';

/** Who gets the labels: the traveller, and each leg's own copies. */
export function Recipients({ charges }: { charges: LegCharge[] }): ReactElement {
  const dispatch = useAppDispatch();
  const email = useUser()?.email;
  return (
    <Stack gap="xs">
      <Stack row>
        <IconWell icon={Mail} size={36} />
        <Stack grow gap="none">
          <Text variant="note">Your labels go to</Text>
          <Text variant="strong" testID="labels-email">
            {email}
          </Text>
        </Stack>
      </Stack>
      {charges.map(({ leg, copyTo }) => (
        <CopiesEditor
          key={leg}
          title={charges.length > 1 ? `Also send the ${leg} trip to` : undefined}
          copies={copyTo}
          onChange={(copies) => void dispatch(legChanged({ leg, copyTo: copies }))}
          testID={`${leg}-copies`}
        />
      ))}
    </Stack>
  );
}
