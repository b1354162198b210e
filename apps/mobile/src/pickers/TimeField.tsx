import { formatTime } from '@luggage/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../kit/Button';
import { PickerField } from '../kit/PickerField';
import { Sheet } from '../kit/Sheet';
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
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setOpen(true);
  }

  return (
    <PickerField {...frame} chosen={formatTime(value)} icon={Clock} open={open} onOpen={show}>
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
    </PickerField>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
