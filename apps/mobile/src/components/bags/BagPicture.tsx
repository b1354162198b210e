import { Image } from 'expo-image';
import Luggage from 'lucide-react-native/icons/luggage';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { BagValues } from '../../data/bag-draft';
import { BelowTheFold } from '../../kit/BelowTheFold';
import { color } from '../../kit/tokens';

interface Props {
  /** Without one, an icon shows the packaging. */
  picture: number | undefined;
  packaging?: BagValues['packaging'];
  style: StyleProp<ViewStyle>;
}

/** Screen readers skip it, since the bag's name is always beside it. */
export function BagPicture({ picture, packaging, style }: Props): ReactElement {
  const Glyph = packaging === 'box' ? Package : Luggage;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {picture ? (
        // An image is slow to mount, so its frame is painted first.
        <BelowTheFold>
          <Image source={picture} alt="" contentFit="contain" style={StyleSheet.absoluteFill} />
        </BelowTheFold>
      ) : (
        <Glyph size={24} color={color.text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: color.fill },
});
