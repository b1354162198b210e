import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../kit/Button';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';
import { color, corner, space, typeScale } from '../../kit/tokens';
import { HeroArt } from './HeroArt';

/** From here on, the words and the button would lie over the picture. */
const CROWDED_FONT_SCALE = 1.3;

interface Props {
  onShip: () => void;
  onSeePrices: () => void;
}

export function Hero({ onShip, onSeePrices }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.hero}>
      {fontScale < CROWDED_FONT_SCALE && (
        <View aria-hidden style={styles.art}>
          <HeroArt />
        </View>
      )}
      <Stack gap="xs" style={styles.words}>
        <Text variant="overline" color={color.onDarkSecondary}>
          Door to door
        </Text>
        <Text color={color.onDark} style={typeScale.title}>
          Send your bags ahead of you
        </Text>
      </Stack>
      <Stack gap="none" style={styles.actions}>
        <Button label="Ship luggage" icon={ArrowRight} onPress={onShip} testID="ship-luggage" />
        <TextLink
          label="See prices"
          icon={Tag}
          color={color.onDark}
          onPress={onSeePrices}
          testID="home-see-prices"
        />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    minHeight: 200,
    justifyContent: 'space-between',
    gap: space.lg,
    padding: 20,
    borderRadius: corner.tile,
    backgroundColor: color.text,
    overflow: 'hidden',
  },
  art: { position: 'absolute', right: 0, bottom: 0, width: '50%', maxWidth: 200, aspectRatio: 0.9 },
  words: { maxWidth: 210 },
  actions: { alignSelf: 'flex-start', alignItems: 'center', marginBottom: -space.lg },
});
