import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { corner, space, type Tone, tones } from './tokens';

export interface Chip {
  label: string;
  tone: Tone;
}

export function StateChip({ label, tone, testID }: Chip & { testID?: string }): ReactElement {
  const { text, fill } = tones[tone];
  return (
    <View testID={testID} style={[styles.chip, { backgroundColor: fill }]}>
      <View style={[styles.dot, { backgroundColor: text }]} />
      <Text variant="chip" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corner.round,
  },
  dot: { width: 6, height: 6, borderRadius: corner.round },
  label: { flexShrink: 1 },
});
