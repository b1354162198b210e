import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Icon } from '../../../kit/icon';
import { IconWell } from '../../../kit/IconWell';
import { outlined } from '../../../kit/shapes';
import { Stack } from '../../../kit/Stack';
import { Tappable } from '../../../kit/Tappable';
import { Text } from '../../../kit/Text';
import { color, space } from '../../../kit/tokens';

interface Props {
  icon: Icon;
  name: string;
  note: string;
  onPress: () => void;
  testID: string;
}

export function BagTile({ icon, name, note, ...control }: Props): ReactElement {
  return (
    <Tappable
      {...control}
      aria-label={`Add ${name}, ${note}`}
      style={styles.tile}
      pressedStyle={styles.pressed}
    >
      <IconWell icon={icon} size={32} />
      <Stack grow gap="none">
        <Text variant="strong">{name}</Text>
        <Text variant="small">{note}</Text>
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...outlined,
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 10,
    paddingVertical: space.lg,
  },
  pressed: { backgroundColor: color.fill },
});
