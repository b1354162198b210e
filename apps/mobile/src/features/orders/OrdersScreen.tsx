import Package from 'lucide-react-native/icons/package';
import { type ReactElement, useState } from 'react';
import { useAppNavigation } from '../../data/navigation';
import { useOrders } from '../../data/orders';
import { Button } from '../../kit/Button';
import { NothingHere } from '../../kit/NothingHere';
import { LoadedList } from '../../components/LoadedList';
import { RefreshButton } from '../../components/RefreshButton';
import { Screen } from '../../components/Screen';
import { CancelOrderDialog } from './CancelOrderDialog';
import { ChangeAddressSheet } from './ChangeAddressSheet';
import { OrderCard } from './OrderCard';

export function OrdersScreen(): ReactElement {
  const navigation = useAppNavigation();
  const orders = useOrders({ query: {} });
  const [cancellingId, setCancellingId] = useState<string>();
  const cancelling = orders.data?.find(({ id }) => id === cancellingId);
  const [movingId, setMovingId] = useState<string>();
  const moving = orders.data?.find(({ id }) => id === movingId);
  return (
    <Screen
      title="Orders"
      right={<RefreshButton onRefresh={orders.refetch} />}
      scroll={false}
      testID="orders-screen"
    >
      <LoadedList
        query={orders}
        what="your orders"
        empty={
          <NothingHere
            icon={Package}
            title="No orders yet"
            message="What you buy in the shop shows here. Your trips are on Home."
            testID="no-orders"
          >
            <Button
              kind="outlined"
              label="Browse the shop"
              onPress={() => navigation.navigate('Shop')}
              testID="go-to-shop"
            />
          </NothingHere>
        }
        // The list reuses its rows, so the key keeps one order's open details from passing to another.
        renderItem={(order) => (
          <OrderCard
            key={order.id}
            order={order}
            onChangeAddress={() => setMovingId(order.id)}
            onCancel={() => setCancellingId(order.id)}
          />
        )}
      />
      {cancelling && <CancelOrderDialog order={cancelling} onClose={() => setCancellingId(undefined)} />}
      {moving && <ChangeAddressSheet order={moving} onClose={() => setMovingId(undefined)} />}
    </Screen>
  );
}
