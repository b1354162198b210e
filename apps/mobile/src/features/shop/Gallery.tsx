import type { Product } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../kit/Stack';
import { Tappable } from '../../kit/Tappable';
import { color, corner } from '../../kit/tokens';
import { picturesOf } from '../../components/product-pictures';
import { ProductPicture } from '../../components/ProductPicture';

export function Gallery({ product }: { product: Product }): ReactElement {
  const [view, setView] = useState(0);
  const pictures = picturesOf(product.sku);
  return (
    <Stack row gap="sm" style={styles.gallery}>
      <Stack grow>
        <ProductPicture product={product} view={view} />
      </Stack>
      {pictures.length > 1 && (
        <Stack gap="sm" role="radiogroup" aria-label="Pictures">
          {pictures.map((_, at) => (
            <Tappable
              key={at}
              role="radio"
              aria-checked={at === view}
              aria-label={`Picture ${at + 1} of ${pictures.length}`}
              onPress={() => setView(at)}
              testID={`picture-${at + 1}`}
              style={[styles.thumb, at === view && styles.chosen]}
            >
              <ProductPicture product={product} view={at} side={52} />
            </Tappable>
          ))}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  gallery: { width: '100%', maxWidth: 480, alignSelf: 'center', alignItems: 'flex-start' },
  thumb: { borderWidth: 2, borderColor: 'transparent', borderRadius: corner.card + 2 },
  chosen: { borderColor: color.text },
});
