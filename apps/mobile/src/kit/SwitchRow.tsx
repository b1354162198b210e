import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { color, corner, space } from './tokens';

interface Props {
  label: string;
  note?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
  disabled?: boolean;
}

/** The whole row is the switch, so that it is one large target with one name. */
export function SwitchRow({ label, note, value, onChange, ...control }: Props): ReactElement {
  return (
    <Tappable
      {...control}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack grow gap="none">
        <Text variant="strong">{label}</Text>
        {note && <Text variant="note">{note}</Text>}
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 48, padding: 3, borderRadius: corner.round, backgroundColor: color.faint },
  on: { backgroundColor: color.text, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: corner.round, backgroundColor: color.page },
});
