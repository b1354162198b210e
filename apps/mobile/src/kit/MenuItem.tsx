import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Icon } from './icon';
import { IconWell } from './IconWell';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { color, space, tones } from './tokens';

interface Props {
  icon: Icon;
  label: string;
  note?: string;
  onPress: () => void;
  testID: string;
  destructive?: boolean;
  disabled?: boolean;
}

export function MenuItem({ icon, label, note, destructive, ...control }: Props): ReactElement {
  const tint = destructive ? tones.trouble.text : color.text;
  return (
    <Tappable {...control} style={styles.row} pressedStyle={styles.pressed}>
      <IconWell icon={icon} size={36} tint={tint} fill={destructive ? color.redTint : color.fill} />
      <Stack grow gap="none">
        <Text variant="action" color={tint}>
          {label}
        </Text>
        {note && <Text variant="note">{note}</Text>}
      </Stack>
      <ChevronRight size={18} color={color.faint} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  pressed: { backgroundColor: color.fill },
});
