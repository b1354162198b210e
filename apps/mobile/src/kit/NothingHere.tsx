import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Icon } from './icon';
import { IconWell } from './IconWell';
import { Stack } from './Stack';
import { Text } from './Text';
import { color, space } from './tokens';

interface Props {
  icon: Icon;
  title: string;
  message: string;
  testID?: string;
  /** A way on, such as a button. */
  children?: ReactNode;
}

export function NothingHere({ icon, title, message, testID, children }: Props): ReactElement {
  return (
    <Stack testID={testID} style={styles.block}>
      <IconWell icon={icon} size={64} tint={color.faint} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" centred>
          {title}
        </Text>
        <Text muted centred>
          {message}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', paddingVertical: space.xxl },
  words: { width: '100%', maxWidth: 320 },
});
