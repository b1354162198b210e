import { formatTime } from '@luggage/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Button } from '../kit/Button';
import { FieldFrame } from '../kit/FieldFrame';
import { fieldBox } from '../kit/shapes';
import { Sheet } from '../kit/Sheet';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { color, space } from '../kit/tokens';
import type { TimeFieldProps } from './time-field';

const MINUTE_INTERVALS = [30, 20, 15, 10, 5] as const;

// The picker runs in UTC on a fixed day, so the phone's own zone and clock changes cannot shift a time.
const toDate = (time: string): Date => new Date(`2000-01-01T${time}:00Z`);

export function TimeField({ value, onChange, window: offered, ...frame }: TimeFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const picker = {
    mode: 'time',
    display: 'spinner',
    timeZoneName: 'UTC',
    value: toDate(value),
    minuteInterval: MINUTE_INTERVALS.find((minutes) => offered.stepMinutes % minutes === 0),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;

  function show(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setOpen(true);
  }

  return (
    <FieldFrame {...frame}>
      <Tappable
        testID={frame.testID}
        aria-label={`${frame.label}: ${formatTime(value)}`}
        onPress={show}
        style={[fieldBox, styles.box, !!frame.error && { borderColor: color.red }]}
      >
        <Text style={styles.time}>{formatTime(value)}</Text>
        <Clock size={18} color={color.faint} />
      </Tappable>
      <Sheet
        visible={open}
        title={frame.label}
        onClose={() => setOpen(false)}
        testID={`${frame.testID}-sheet`}
        footer={<Button label="Done" onPress={() => setOpen(false)} testID={`${frame.testID}-done`} />}
      >
        <DateTimePicker
          {...picker}
          minimumDate={toDate(offered.earliest)}
          maximumDate={toDate(offered.latest)}
          themeVariant="light"
          testID={`${frame.testID}-picker`}
          style={styles.wheel}
        />
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between', padding: space.md },
  time: { flexShrink: 1, fontSize: 16 },
  wheel: { alignSelf: 'center' },
});
