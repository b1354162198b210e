import { addMonths, formatFullDay, LIMITS } from '@luggage/core';
import dayjs from 'dayjs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { DatePicker } from '../../pickers/DatePicker';
import { PickerField } from '../../kit/PickerField';

interface Props {
  /** Empty for none. */
  value: string;
  onChange: (date: string) => void;
}

/** With no address yet to tell the time by, the calendar starts on the device's own today. */
export function NeedByField({ value, onChange }: Props): ReactElement {
  const [today, setToday] = useState<string>();
  return (
    <PickerField
      label="Needed by (optional)"
      chosen={value ? formatFullDay(value) : null}
      placeholder="We’ll say when they must leave"
      icon={CalendarDays}
      open={today !== undefined}
      onOpen={() => setToday(dayjs().format('YYYY-MM-DD'))}
      testID="prices-need-by"
    >
      {today && (
        <DatePicker
          title="Needed by"
          first={today}
          last={addMonths(today, LIMITS.planMonths)}
          value={value || null}
          onChoose={onChange}
          onClear={() => onChange('')}
          onClose={() => setToday(undefined)}
          testID="prices-need-by"
        />
      )}
    </PickerField>
  );
}
