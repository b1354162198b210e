import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { color } from '../../kit/tokens';

export function Checklist({ title, items }: { title: string; items: string[] }): ReactElement {
  return (
    <Stack gap="sm" testID="collection-checklist">
      <Text variant="overline">{title}</Text>
      {items.map((item) => (
        <Stack key={item} row gap="sm" style={styles.item}>
          <View style={styles.tick}>
            <Check size={16} color={color.green} />
          </View>
          <Text style={styles.words}>{item}</Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  tick: { paddingTop: 2 },
  words: { flex: 1 },
});
