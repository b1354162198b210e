import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Icon } from '../../kit/icon';
import { IconWell } from '../../kit/IconWell';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';

interface Props {
  icon: Icon;
  title: string;
  notes: (string | null | false)[];
  testID: string;
}

export function Fact({ icon, title, notes, testID }: Props): ReactElement {
  return (
    <Stack row testID={testID} style={styles.fact}>
      <IconWell icon={icon} />
      <Stack grow gap="none">
        <Text variant="heading">{title}</Text>
        {notes.filter(Boolean).map((note, index) => (
          <Text key={index} variant="note">
            {note}
          </Text>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ fact: { alignItems: 'flex-start' } });
