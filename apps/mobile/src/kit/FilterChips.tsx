import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { OptionGroupProps } from './option';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { color, corner, space } from './tokens';

/** Any number of options, wrapping onto further lines. */
export function FilterChips<Value extends string>(props: OptionGroupProps<Value>): ReactElement {
  const { label, options, value, onChange, testID } = props;
  return (
    <Stack row wrap gap="sm" role="radiogroup" aria-label={label} testID={testID}>
      {options.map((option) => (
        <Tappable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          testID={`${testID}-${option.value}`}
          onPress={() => onChange(option.value)}
          style={[styles.chip, option.value === value && styles.chosen]}
        >
          <Text variant="label" centred color={option.value === value ? color.onDark : color.text}>
            {option.label}
          </Text>
        </Tappable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: corner.round,
    backgroundColor: color.fill,
  },
  chosen: { backgroundColor: color.text },
});
