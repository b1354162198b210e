import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from './announce';
import { Stack } from './Stack';
import { Text } from './Text';
import { color, space, typeScale } from './tokens';

interface Props {
  label: string;
  value: string;
  /** Large, under a rule, and announced when it changes. */
  total?: boolean;
  /** Green, for a discount or refund. */
  saving?: boolean;
  /** Of the value. */
  testID?: string;
}

export function AmountLine({ label, value, total, saving, testID }: Props): ReactElement {
  useAnnouncement(total ? `${label} ${value}` : undefined);
  return (
    <Stack
      row
      wrap
      gap="none"
      aria-live={total ? 'polite' : undefined}
      style={[styles.line, total && styles.total]}
    >
      <Text variant={total ? 'heading' : 'body'} muted={!total} style={styles.label}>
        {label}
      </Text>
      <Text
        variant="strong"
        color={saving ? color.green : color.text}
        testID={testID}
        style={[styles.value, total && typeScale.section]}
      >
        {value}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  total: { borderTopWidth: 1, borderColor: color.outline, paddingTop: space.md },
  // Where both do not fit, the value takes the next line rather than squeezing the label.
  line: { columnGap: space.md },
  label: { maxWidth: '100%' },
  value: { maxWidth: '100%', marginLeft: 'auto', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
