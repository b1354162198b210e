import type { Product } from '@luggage/core';
import { Image } from 'expo-image';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Luggage from 'lucide-react-native/icons/luggage';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BelowTheFold } from '../kit/BelowTheFold';
import { color, corner } from '../kit/tokens';
import { picturesOf } from './product-pictures';

const SERIES_ICONS = { I: BriefcaseBusiness, II: Luggage, accessory: Tags };

interface Props {
  product: Pick<Product, 'sku' | 'series'>;
  view?: number;
  /** Without it, the picture is as wide as its parent. */
  side?: number;
}

/** A square picture. Screen readers skip it, since the product's name is always beside it. */
export function ProductPicture({ product, view = 0, side }: Props): ReactElement {
  const source = picturesOf(product.sku)[view];
  const Glyph = SERIES_ICONS[product.series];
  return (
    <View aria-hidden style={[styles.frame, { width: side ?? '100%' }]}>
      {source ? (
        // An image is slow to mount, so its frame is painted first.
        <BelowTheFold>
          <Image source={source} alt="" recyclingKey={product.sku} style={StyleSheet.absoluteFill} />
        </BelowTheFold>
      ) : (
        <Glyph size={side ? side / 2 : 72} strokeWidth={1.25} color={color.faint} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.card,
    backgroundColor: color.fill,
  },
});
