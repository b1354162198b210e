import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Package from 'lucide-react-native/icons/package';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TABS } from '../data/navigation';
import { column } from '../kit/shapes';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { color, space } from '../kit/tokens';

const ICONS = { Home: House, Shop: ShoppingBag, Orders: Package, Account: User };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[column, styles.tabs]}>
        {TABS.map((name, index) => {
          const Glyph = ICONS[name];
          const selected = index === state.index;
          const tint = selected ? color.red : color.secondary;
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={selected}
              testID={`tab-${name.toLowerCase()}`}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Glyph size={22} color={tint} />
              <Text variant="chip" color={tint} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {name}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: color.outline, backgroundColor: color.page },
  tabs: { flexDirection: 'row', marginTop: -1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: color.red },
});
