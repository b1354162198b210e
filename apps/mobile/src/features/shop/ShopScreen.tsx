import { type Product, productSchema } from '@luggage/core';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useProducts } from '../../data/bags';
import { BelowTheFold } from '../../kit/BelowTheFold';
import { FilterChips } from '../../kit/FilterChips';
import { NothingHere } from '../../kit/NothingHere';
import { Stack } from '../../kit/Stack';
import { size } from '../../kit/tokens';
import { Loaded } from '../../components/Loaded';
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

/** What a phone shows without scrolling. */
const FIRST_ROWS = 2;

/** The last row keeps its empty places, so that its tiles are as wide as the rest. */
function Rows({ products, columns }: { products: Product[]; columns: number }): ReactElement[] {
  const firstInRow = products.filter((_, at) => at % columns === 0);
  return firstInRow.map(({ id }, row) => (
    <Stack key={id} row style={{ alignItems: 'flex-start' }}>
      {Array.from({ length: columns }, (_, at) => products[row * columns + at]).map((product, at) => (
        <View key={at} style={{ flex: 1 }}>
          {product && <ProductTile product={product} />}
        </View>
      ))}
    </Stack>
  ));
}

/** The catalogue is short, and a virtual list would take longer to open than its first rows do. */
function Shelves({ products }: { products: Product[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.floor(Math.min(width, size.content) / (NARROWEST_TILE * fontScale));
  const columns = Math.min(Math.max(fitting, 1), MOST_COLUMNS);
  if (products.length === 0) {
    return (
      <NothingHere
        icon={Store}
        title="Nothing on sale here"
        message="Try another category, or look in again soon."
        testID="no-products"
      />
    );
  }
  return (
    <Stack>
      <Rows products={products.slice(0, FIRST_ROWS * columns)} columns={columns} />
      <BelowTheFold>
        <Rows products={products.slice(FIRST_ROWS * columns)} columns={columns} />
      </BelowTheFold>
    </Stack>
  );
}

export function ShopScreen(): ReactElement {
  const products = useProducts();
  const [filter, setFilter] = useState<Filter>('all');
  return (
    <Screen
      title="Shop"
      subtitle="Bags built to be shipped"
      right={<CartButton />}
      onRefresh={products.refetch}
      testID="shop-screen"
    >
      <FilterChips
        label="Products to show"
        options={FILTERS}
        value={filter}
        onChange={setFilter}
        testID="shop-filter"
      />
      <Loaded query={products} what="the shop">
        {(all) => <Shelves products={all.filter(({ series }) => filter === 'all' || series === filter)} />}
      </Loaded>
    </Screen>
  );
}
