import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FieldFrame, type FrameProps } from './FieldFrame';
import type { Option } from './option';
import { fieldBox } from './shapes';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { color, size, space } from './tokens';

export interface SelectProps<Value extends string> extends FrameProps {
  label: string;
  options: readonly Option<Value>[];
  value: string | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
}

export function SelectField<Value extends string>(props: SelectProps<Value>): ReactElement {
  const { options, value, onChange, placeholder = 'Choose', disabled, ...frame } = props;
  const control = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <FieldFrame {...frame} control={control}>
      <Tappable
        ref={control}
        testID={frame.testID}
        aria-label={`${frame.label}: ${chosen?.label ?? placeholder}`}
        aria-expanded={open}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[fieldBox, styles.box, !!frame.error && { borderColor: color.red }]}
      >
        <Text muted={!chosen} style={styles.value}>
          {chosen?.label ?? placeholder}
        </Text>
        <ChevronDown size={18} color={color.faint} />
      </Tappable>
      <Sheet
        visible={open}
        title={frame.label}
        onClose={() => setOpen(false)}
        testID={`${frame.testID}-sheet`}
      >
        <View role="radiogroup" aria-label={frame.label}>
          {options.map((option) => (
            <Tappable
              key={option.value}
              role="radio"
              aria-checked={option === chosen}
              testID={`${frame.testID}-${option.value}`}
              onPress={() => {
                setOpen(false);
                onChange(option.value);
              }}
              style={styles.option}
            >
              <Text style={styles.value}>{option.label}</Text>
              {option === chosen && <Check size={20} color={color.red} />}
            </Tappable>
          ))}
        </View>
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 14, paddingVertical: space.md, gap: space.xs },
  value: { flex: 1, fontSize: 16 },
  option: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: color.rule,
  },
});
