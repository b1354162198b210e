import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { Option, OptionGroupProps } from './option';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { color, corner } from './tokens';

interface Props<Value extends string> {
  group: OptionGroupProps<Value>;
  option: Option<Value>;
  variant: 'label' | 'strong';
  style: StyleProp<ViewStyle>;
}

/** One option of a `Selector` or of `FilterChips`: black when chosen. */
export function OptionPill<Value extends string>({
  group,
  option,
  variant,
  style,
}: Props<Value>): ReactElement {
  const chosen = option.value === group.value;
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      testID={`${group.testID}-${option.value}`}
      onPress={() => group.onChange(option.value)}
      style={[styles.pill, style, chosen && styles.chosen]}
    >
      <Text variant={variant} centred color={chosen ? color.onDark : color.text}>
        {option.label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: { justifyContent: 'center', borderRadius: corner.round },
  chosen: { backgroundColor: color.text },
});
