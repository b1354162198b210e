import {
  formatCents,
  formatDay,
  isLate,
  type OtherDay,
  type QuotedTrip,
  type ServicePrice,
  spareText,
  timingOf,
} from '@luggage/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { Notice } from '../../kit/Notice';

interface Props {
  answer: Pick<QuotedTrip, 'quotes' | 'deadline' | 'earlierShipping' | 'laterShipping'>;
  /** Savings and warnings are about this one. */
  chosen: ServicePrice | undefined;
  onMove: (offer: OtherDay) => void;
}

/** Says when another ship day would serve the deadline better, and offers it. */
export function DayAdvice({ answer, chosen, onMove }: Props): ReactElement | null {
  const { quotes, deadline, earlierShipping: earlier, laterShipping: later } = answer;
  if (!deadline || quotes.length === 0) return null;
  const moveTo = (offer: OtherDay, terms: string): { label: string; onPress: () => void } => ({
    label: `Ship on ${formatDay(offer.shipDate)} ${terms}`,
    onPress: () => onMove(offer),
  });
  const atItsPrice = (offer: OtherDay): string => `for ${formatCents(offer.totalCents)}`;

  if (chosen && timingOf(chosen, deadline) === 'too_early')
    return (
      <Notice
        kind="warning"
        message={`Arrives ${spareText(chosen, deadline)}. A hotel may refuse the bags, or charge for keeping them.`}
        action={later ? moveTo(later, atItsPrice(later)) : undefined}
        testID="too-early"
      />
    );

  const noneInTime = quotes.every(isLate);
  if (!earlier)
    return noneInTime ? (
      <Notice kind="warning" message={`No service arrives by ${formatDay(deadline)}.`} testID="all-late" />
    ) : null;

  const savingCents = chosen ? chosen.totalCents - earlier.totalCents : 0;
  const inTime = chosen !== undefined && !isLate(chosen);
  if (inTime && savingCents <= 0) return null;
  const offer = `${earlier.serviceName} is on time if it leaves sooner.`;
  return (
    <Notice
      kind={inTime ? 'info' : 'warning'}
      icon={CalendarClock}
      message={noneInTime ? `Nothing arrives by ${formatDay(deadline)} from this day. ${offer}` : offer}
      action={moveTo(earlier, savingCents > 0 ? `and save ${formatCents(savingCents)}` : atItsPrice(earlier))}
      testID="ship-earlier"
    />
  );
}
