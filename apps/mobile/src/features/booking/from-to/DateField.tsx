import { formatFullDay } from '@luggage/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type View } from 'react-native';
import type { Loadable } from '../../../data/loadable';
import { Button } from '../../../kit/Button';
import { FieldFrame, type FrameProps } from '../../../kit/FieldFrame';
import { fieldBox } from '../../../kit/shapes';
import { Sheet } from '../../../kit/Sheet';
import { Tappable } from '../../../kit/Tappable';
import { Text } from '../../../kit/Text';
import { color, space } from '../../../kit/tokens';
import { Loaded } from '../../../parts/Loaded';
import { Calendar } from './Calendar';

interface Props extends FrameProps {
  label: string;
  /** The server knows what day it is where the trip starts. */
  clock: Loadable<{ today: string }>;
  value: string | null;
  onChange: (date: string | null) => void;
}

export function DateField({ clock, value, onChange, ...frame }: Props): ReactElement {
  const control = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const { label, testID, error } = frame;
  const words = value ? formatFullDay(value) : 'Choose a day';
  const choose = (date: string | null): void => {
    setOpen(false);
    onChange(date);
  };
  return (
    <FieldFrame {...frame} control={control}>
      <Tappable
        ref={control}
        aria-label={`${label}: ${words}`}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[fieldBox, styles.box, !!error && { borderColor: color.red }]}
        testID={testID}
      >
        <CalendarDays size={18} color={color.faint} />
        <Text muted={!value} style={styles.words}>
          {words}
        </Text>
      </Tappable>
      <Sheet
        visible={open}
        title={label.replace(' (optional)', '')}
        onClose={() => setOpen(false)}
        footer={
          value && (
            <Button
              kind="outlined"
              label="Clear the date"
              onPress={() => choose(null)}
              testID={`${testID}-clear`}
            />
          )
        }
        testID={`${testID}-sheet`}
      >
        <Loaded query={clock} what="the calendar">
          {({ today }) => <Calendar first={today} value={value} onChange={choose} />}
        </Loaded>
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, padding: space.md },
  words: { flex: 1, fontSize: 16 },
});
