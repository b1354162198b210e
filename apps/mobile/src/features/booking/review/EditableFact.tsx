import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { useAppNavigation, type WizardStep } from '../../../data/navigation';
import type { Icon } from '../../../kit/icon';
import { IconWell } from '../../../kit/IconWell';
import { RoundButton } from '../../../kit/RoundButton';
import { Stack } from '../../../kit/Stack';
import { Text } from '../../../kit/Text';
import { STEP_TITLES } from '../step-titles';

interface Props {
  icon: Icon;
  title: string;
  notes: (string | null | undefined | false)[];
  /** Where this is changed. */
  step: WizardStep;
  children?: ReactNode;
}

export function EditableFact({ icon, title, notes, step, children }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Stack row style={{ alignItems: 'flex-start' }}>
      <IconWell icon={icon} size={36} />
      <Stack grow gap="none">
        <Text variant="strong">{title}</Text>
        {notes.filter(Boolean).map((note, at) => (
          <Text key={at} variant="note">
            {note}
          </Text>
        ))}
        {children}
      </Stack>
      <RoundButton
        bare
        icon={Pencil}
        label={`Edit ${STEP_TITLES[step]}`}
        onPress={() => navigation.popTo(step)}
        testID={`edit-${step}`}
      />
    </Stack>
  );
}
