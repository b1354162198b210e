import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useAnnouncement } from './announce';
import { RoundButton } from './RoundButton';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  /** Spoken, not shown: "quantity" gives "Increase quantity". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  testID: string;
  disabled?: boolean;
}

export function Stepper({ label, value, min, max, onChange, testID, disabled }: Props): ReactElement {
  useAnnouncement(`${label} ${value}`);
  return (
    <Stack row gap="sm" role="group" aria-label={label}>
      <RoundButton
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={disabled || value <= min}
        onPress={() => onChange(value - 1)}
        testID={`${testID}-less`}
      />
      <Text variant="heading" centred aria-live="polite" testID={testID} style={{ minWidth: 28 }}>
        {value}
      </Text>
      <RoundButton
        icon={Plus}
        label={`Increase ${label}`}
        disabled={disabled || value >= max}
        onPress={() => onChange(value + 1)}
        testID={`${testID}-more`}
      />
    </Stack>
  );
}
