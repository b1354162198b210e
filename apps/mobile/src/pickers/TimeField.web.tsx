import { formatTime, minutesOfDay, timeOfDay } from '@luggage/core';
import type { ReactElement } from 'react';
import { SelectField } from '../kit/SelectField';
import type { TimeFieldProps } from './time-field';

/** The native picker draws nothing in a browser, so the times on offer are listed. */
export function TimeField({ window: offered, ...field }: TimeFieldProps): ReactElement {
  const first = minutesOfDay(offered.earliest);
  const count = Math.floor((minutesOfDay(offered.latest) - first) / offered.stepMinutes) + 1;
  const times = Array.from({ length: count }, (_, index) => timeOfDay(first + index * offered.stepMinutes));
  return <SelectField {...field} options={times.map((time) => ({ value: time, label: formatTime(time) }))} />;
}
