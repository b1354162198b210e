import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OptionGroupProps } from './option';
import { OptionPill } from './OptionPill';
import { color, corner, space } from './tokens';

/** Two or three options on one track. */
export function Selector<Value extends string>(group: OptionGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={group.label} testID={group.testID} style={styles.track}>
      {group.options.map((option) => (
        <OptionPill key={option.value} group={group} option={option} variant="strong" style={styles.part} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderRadius: corner.round, backgroundColor: color.fill },
  part: { flex: 1, padding: space.sm },
});
