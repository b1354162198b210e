import { formatCents, formatDay, isLate, type QuotedTrip } from '@luggage/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { withShipDate } from '../../../data/collection-draft';
import { draftChanged } from '../../../data/draft';
import { useAppDispatch, useAppSelector } from '../../../data/store';
import { Notice } from '../../../kit/Notice';

export function TimingAdvice({ answer }: { answer: QuotedTrip }): ReactElement | null {
  const dispatch = useAppDispatch();
  const needBy = useAppSelector((state) => state.draft.needBy);
  const collection = useAppSelector((state) => state.draft.collection);
  if (!needBy || answer.quotes.length === 0) return null;
  const noneInTime = `No service arrives by ${formatDay(needBy)}.`;
  if (!answer.earlierShipping)
    return answer.quotes.every(isLate) ? (
      <Notice kind="warning" message={noneInTime} testID="all-late" />
    ) : null;

  const { shipDate, serviceCode, serviceName, savingCents } = answer.earlierShipping;
  const day = formatDay(shipDate);
  return (
    <Notice
      kind={savingCents === null ? 'warning' : 'info'}
      icon={CalendarClock}
      title={savingCents === null ? noneInTime : `Ship earlier and save ${formatCents(savingCents)}`}
      message={`${serviceName} gets there in time if your bags leave on ${day}.`}
      action={{
        label: `Ship on ${day}`,
        onPress: () =>
          dispatch(draftChanged({ collection: withShipDate(collection, shipDate), serviceCode })),
      }}
      testID="ship-earlier"
    />
  );
}
