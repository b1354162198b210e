import { type CollectionOptions, formatDay } from '@luggage/core';
import type { ReactElement } from 'react';
import { Calendar } from '../../kit/Calendar';
import { Sheet } from '../../kit/Sheet';
import { Text } from '../../kit/Text';

interface Props {
  title: string;
  options: CollectionOptions;
  isOffered: (date: string) => boolean;
  value: string | null;
  /** A day in the month to show first. */
  opensOn: string;
  onChoose: (date: string) => void;
  onClose: () => void;
}

/** Our own calendar on phones too, since their pickers cannot show the carrier's closed days. */
export function LaterDaySheet({ title, options, onChoose, onClose, ...days }: Props): ReactElement {
  const closuresIn = (month: string): string =>
    options.closedDays
      .filter(({ date }) => date.startsWith(month))
      .map(({ date, name }) => `Closed ${formatDay(date)} for ${name}.`)
      .join(' ');
  return (
    <Sheet visible title={title} onClose={onClose} testID="later-day-sheet">
      <Text muted>
        Plan up to 12 months ahead. For a day after the next {options.days.length} business days, you pay
        nothing until your labels are made.
      </Text>
      <Calendar
        {...days}
        first={options.today}
        last={options.lastPlanDate}
        noteFor={closuresIn}
        onChange={(date) => {
          onClose();
          onChoose(date);
        }}
      />
    </Sheet>
  );
}
