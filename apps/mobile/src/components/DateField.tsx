import { formatFullDay } from '@luggage/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import type { Loadable } from '../data/loadable';
import { DatePicker } from '../pickers/DatePicker';
import type { FrameProps } from '../kit/FieldFrame';
import { PickerField } from '../kit/PickerField';
import { Sheet } from '../kit/Sheet';
import { Loaded } from './Loaded';

interface Props extends FrameProps {
  label: string;
  /** The server knows what day it is where the trip starts. */
  clock: Loadable<{ today: string }>;
  /** The earliest day on offer, if later than today. */
  from?: string | null;
  opensAtOnce?: boolean;
  value: string | null;
  onChange: (date: string | null) => void;
}

export function DateField({
  clock,
  from,
  opensAtOnce = false,
  value,
  onChange,
  ...frame
}: Props): ReactElement {
  const [open, setOpen] = useState(opensAtOnce);
  const { label, testID } = frame;
  const picker = { title: label.replace(' (optional)', ''), onClose: () => setOpen(false) };
  return (
    <PickerField
      {...frame}
      chosen={value && formatFullDay(value)}
      placeholder="Choose a day"
      icon={CalendarDays}
      open={open}
      onOpen={() => setOpen(true)}
    >
      {open && clock.data && (
        <DatePicker
          {...picker}
          first={from && from > clock.data.today ? from : clock.data.today}
          value={value}
          onChoose={onChange}
          onClear={() => onChange(null)}
          testID={testID}
        />
      )}
      <Sheet {...picker} visible={open && !clock.data} testID={`${testID}-sheet`}>
        <Loaded query={clock} what="the calendar">
          {() => null}
        </Loaded>
      </Sheet>
    </PickerField>
  );
}
