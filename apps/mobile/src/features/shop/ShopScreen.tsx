import { type Product, productSchema } from '@luggage/core';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useProducts } from '../../data/bags';
import { FilterChips } from '../../kit/FilterChips';
import { NothingHere } from '../../kit/NothingHere';
import { Stack } from '../../kit/Stack';
import { size } from '../../kit/tokens';
import { LoadedList } from '../../components/LoadedList';
import { Screen } from '../../components/Screen';
import { CartButton } from './CartButton';
import { SERIES_NAMES } from './product-text';
import { ProductTile } from './ProductTile';

type Filter = Product['series'] | 'all';

const FILTERS: { value: Filter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...productSchema.shape.series.options.map((value) => ({ value, label: SERIES_NAMES[value] })),
];

const NARROWEST_TILE = 160;
const MOST_COLUMNS = 3;

/** The last row keeps its empty places, so that its tiles are as wide as the rest. */
function rowsOf(products: Product[], columns: number): { id: string; places: (Product | undefined)[] }[] {
  return products.flatMap(({ id }, first) =>
    first % columns === 0
      ? { id, places: Array.from({ length: columns }, (_, at) => products[first + at]) }
      : [],
  );
}

export function ShopScreen(): ReactElement {
  const products = useProducts();
  const [filter, setFilter] = useState<Filter>('all');
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.floor(Math.min(width, size.content) / (NARROWEST_TILE * fontScale));
  const columns = Math.min(Math.max(fitting, 1), MOST_COLUMNS);
  const shown = products.data?.filter((product) => filter === 'all' || product.series === filter);
  return (
    <Screen
      title="Shop"
      subtitle="Bags built to be shipped"
      right={<CartButton />}
      scroll={false}
      testID="shop-screen"
    >
      <LoadedList
        query={{ ...products, data: shown && rowsOf(shown, columns) }}
        what="the shop"
        header={
          <FilterChips
            label="Products to show"
            options={FILTERS}
            value={filter}
            onChange={setFilter}
            testID="shop-filter"
          />
        }
        empty={
          <NothingHere
            icon={Store}
            title="Nothing on sale here"
            message="Try another category, or look in again soon."
            testID="no-products"
          />
        }
        renderItem={({ places }) => (
          <Stack row style={{ alignItems: 'flex-start' }}>
            {places.map((product, at) => (
              <View key={at} style={{ flex: 1 }}>
                {product && <ProductTile product={product} />}
              </View>
            ))}
          </Stack>
        )}
      />
    </Screen>
  );
}
