import type { ReactElement } from 'react';
import { useAppNavigation } from '../../data/navigation';
import { Button } from '../../kit/Button';

export function BackToShop(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      kind="outlined"
      label="Browse the shop"
      onPress={() => navigation.popTo('Tabs', { screen: 'Shop' })}
      testID="browse-shop"
    />
  );
}
