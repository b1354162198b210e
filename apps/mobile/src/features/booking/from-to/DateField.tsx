import { formatFullDay } from '@luggage/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import type { Loadable } from '../../../data/loadable';
import { Button } from '../../../kit/Button';
import type { FrameProps } from '../../../kit/FieldFrame';
import { PickerField } from '../../../kit/PickerField';
import { Sheet } from '../../../kit/Sheet';
import { Loaded } from '../../../components/Loaded';
import { Calendar } from './Calendar';

interface Props extends FrameProps {
  label: string;
  /** The server knows what day it is where the trip starts. */
  clock: Loadable<{ today: string }>;
  value: string | null;
  onChange: (date: string | null) => void;
}

export function DateField({ clock, value, onChange, ...frame }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const { label, testID } = frame;
  const choose = (date: string | null): void => {
    setOpen(false);
    onChange(date);
  };
  return (
    <PickerField
      {...frame}
      chosen={value && formatFullDay(value)}
      placeholder="Choose a day"
      icon={CalendarDays}
      open={open}
      onOpen={() => setOpen(true)}
    >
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
    </PickerField>
  );
}
