import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { OptionGroupProps } from './option';
import { OptionPill } from './OptionPill';
import { Stack } from './Stack';
import { color, space } from './tokens';

/** Any number of options, wrapping onto further lines. */
export function FilterChips<Value extends string>(group: OptionGroupProps<Value>): ReactElement {
  return (
    <Stack row wrap gap="xs" role="radiogroup" aria-label={group.label} testID={group.testID}>
      {group.options.map((option) => (
        <OptionPill key={option.value} group={group} option={option} variant="label" style={styles.chip} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', paddingHorizontal: space.md, backgroundColor: color.fill },
});
