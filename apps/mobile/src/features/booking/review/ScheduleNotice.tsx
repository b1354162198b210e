import { formatCents, formatDay } from '@luggage/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { selectTrip } from '../../../data/known-trips';
import { useAppSelector } from '../../../data/store';
import { Notice } from '../../../kit/Notice';
import type { LegCharge } from './charges';

/** What scheduling means, and which earlier agreement this one would replace. */
export function ScheduleNotice({ charge: { booksOn } }: { charge: LegCharge }): ReactElement | null {
  const earlier = useAppSelector((state) => selectTrip(state, state.draft.scheduledTripId));
  const sentences = [
    earlier?.status === 'scheduled' &&
      `This replaces the trip that you scheduled for ${formatCents(earlier.totalCents)}.`,
    booksOn &&
      `We make your labels on ${formatDay(booksOn)} and charge you then, never more than this total.`,
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return (
    <Notice
      kind="info"
      icon={CalendarClock}
      title={booksOn ? 'Nothing to pay today' : undefined}
      message={sentences.join(' ')}
      testID="schedule-notice"
    />
  );
}
