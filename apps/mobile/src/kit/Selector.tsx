import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OptionGroupProps } from './option';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { color, corner, space } from './tokens';

/** Two or three options on one track. */
export function Selector<Value extends string>(props: OptionGroupProps<Value>): ReactElement {
  const { label, options, value, onChange, testID } = props;
  return (
    <View role="radiogroup" aria-label={label} testID={testID} style={styles.track}>
      {options.map((option) => (
        <Tappable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          testID={`${testID}-${option.value}`}
          onPress={() => onChange(option.value)}
          style={[styles.part, option.value === value && styles.chosen]}
        >
          <Text variant="strong" centred color={option.value === value ? color.onDark : color.secondary}>
            {option.label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderRadius: corner.round, backgroundColor: color.fill },
  part: { flex: 1, justifyContent: 'center', padding: space.sm, borderRadius: corner.round },
  chosen: { backgroundColor: color.text },
});
