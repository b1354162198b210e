import { counted, sum } from '@luggage/core';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../data/navigation';
import { useAppSelector } from '../../data/store';
import { RoundButton } from '../../kit/RoundButton';
import { Text } from '../../kit/Text';
import { color, corner, space } from '../../kit/tokens';

export function CartButton(): ReactElement {
  const navigation = useAppNavigation();
  const count = useAppSelector((state) => sum(state.cart.lines.map((line) => line.qty)));
  return (
    <View>
      <RoundButton
        icon={ShoppingCart}
        label={`Cart, ${counted(count, 'item')}`}
        onPress={() => navigation.navigate('Cart')}
        testID="open-cart"
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="chip" centred color={color.onDark} maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: 20,
    paddingVertical: 2,
    paddingHorizontal: space.xs,
    borderRadius: corner.round,
    backgroundColor: color.red,
    pointerEvents: 'none',
  },
});
