import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { outlined } from '../../kit/shapes';
import { Stack } from '../../kit/Stack';
import { Tappable } from '../../kit/Tappable';
import { Text } from '../../kit/Text';
import { color, space } from '../../kit/tokens';
import { BagPicture } from './BagPicture';

interface Props {
  picture: number | undefined;
  name: string;
  note: string;
  /** Makes the tile one of a choice. Without it, the tile adds a bag. */
  chosen?: boolean;
  onPress: () => void;
  testID: string;
}

export function BagTile({ picture, name, note, chosen, ...control }: Props): ReactElement {
  return (
    <Tappable
      {...control}
      {...(chosen === undefined
        ? { 'aria-label': `Add ${name}, ${note}` }
        : { role: 'radio', 'aria-checked': chosen, 'aria-label': `${name}, ${note}` })}
      style={[styles.tile, chosen && styles.chosen]}
    >
      <BagPicture picture={picture} style={styles.picture} />
      <Stack gap="none" style={styles.words}>
        <Text variant="label" centred>
          {name}
        </Text>
        <Text variant="small" centred>
          {note}
        </Text>
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { ...outlined, flexGrow: 1, overflow: 'hidden' },
  chosen: { borderColor: color.red, boxShadow: `0 0 0 1px ${color.red}` },
  picture: { height: 84 },
  words: { paddingHorizontal: 2, paddingVertical: space.sm },
});
