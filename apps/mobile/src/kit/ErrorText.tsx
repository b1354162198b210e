import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from './announce';
import { Stack } from './Stack';
import { Text } from './Text';
import { space, tones } from './tokens';

interface Props {
  message: string | undefined;
  id?: string;
  testID?: string;
}

export function ErrorText({ message, ...rest }: Props): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Stack gap="none" {...rest} role="alert" aria-live="assertive" style={styles.line}>
      <View style={styles.icon}>
        <CircleAlert size={14} color={tones.trouble.text} />
      </View>
      <Text variant="note" color={tones.trouble.text} style={styles.message}>
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.xs },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
