import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldFrame, type FrameProps } from './FieldFrame';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { color, space } from './tokens';

interface Props extends FrameProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, value, onChange, disabled, ...frame }: Props): ReactElement {
  const control = useRef<View>(null);
  return (
    <FieldFrame {...frame} control={control}>
      <Tappable
        ref={control}
        role="checkbox"
        aria-checked={value}
        disabled={disabled}
        testID={frame.testID}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View style={[styles.box, !!frame.error && styles.wrong, value && styles.checked]}>
          {value && <Check size={16} strokeWidth={3} color={color.onDark} />}
        </View>
        <Text style={styles.label}>{label}</Text>
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: color.faint,
  },
  wrong: { borderColor: color.red },
  checked: { backgroundColor: color.text, borderColor: color.text },
  label: { flex: 1 },
});
