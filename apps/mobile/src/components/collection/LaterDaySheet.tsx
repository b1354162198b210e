import { type CollectionOptions, formatDay } from '@luggage/core';
import type { ReactElement } from 'react';
import { DatePicker } from '../../pickers/DatePicker';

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

export function LaterDaySheet({ title, options, onChoose, onClose, ...days }: Props): ReactElement {
  const closuresIn = (month: string): string =>
    options.closedDays
      .filter(({ date }) => date.startsWith(month))
      .map(({ date, name }) => `Closed ${formatDay(date)} for ${name}.`)
      .join(' ');
  return (
    <DatePicker
      {...days}
      title={title}
      message={`Plan up to 12 months ahead. For a day after the next ${options.days.length} business days, you pay nothing until your labels are made.`}
      first={options.today}
      last={options.lastPlanDate}
      noteFor={closuresIn}
      onChoose={onChoose}
      onClose={onClose}
      testID="later-day"
    />
  );
}
