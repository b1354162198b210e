import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FrameProps } from './FieldFrame';
import type { Option } from './option';
import { PickerField } from './PickerField';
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
  const { options, value, onChange, ...field } = props;
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <PickerField
      {...field}
      chosen={chosen?.label}
      icon={ChevronDown}
      open={open}
      onOpen={() => setOpen(true)}
    >
      <Sheet
        visible={open}
        title={field.label}
        onClose={() => setOpen(false)}
        testID={`${field.testID}-sheet`}
      >
        <View role="radiogroup" aria-label={field.label}>
          {options.map((option) => (
            <Tappable
              key={option.value}
              role="radio"
              aria-checked={option === chosen}
              testID={`${field.testID}-${option.value}`}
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
    </PickerField>
  );
}

const styles = StyleSheet.create({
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
