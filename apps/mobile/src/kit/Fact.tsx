import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from './icon';
import { IconWell } from './IconWell';
import { Stack } from './Stack';
import { Text } from './Text';

export interface FactProps {
  icon: Icon;
  title: string;
  notes: (string | null | undefined | false)[];
  testID?: string;
  /** At the end of the row, such as a button. */
  right?: ReactNode;
  /** Under the notes. */
  children?: ReactNode;
}

export function Fact({ icon, title, notes, testID, right, children }: FactProps): ReactElement {
  return (
    <Stack row testID={testID} style={styles.fact}>
      <IconWell icon={icon} />
      <Stack grow gap="none">
        <Text variant="action">{title}</Text>
        {notes.filter(Boolean).map((note, index) => (
          <Text key={index} variant="note">
            {note}
          </Text>
        ))}
        {children}
      </Stack>
      {right && <View style={styles.right}>{right}</View>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
  // A button's target is larger than its icon, which should line up with the well and the card's edge.
  right: { marginVertical: -2, marginHorizontal: -10 },
});
