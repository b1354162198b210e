import {
  addWorkingDays,
  booksOnFor,
  canShipOn,
  type CollectionOptions,
  daysOnSale,
  formatDay,
  recommend,
} from '@luggage/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { DAY_LABELS } from '../../../components/collection/CollectionFields';
import { DayStrip } from '../../../components/collection/DayStrip';
import type { DayPrice } from '../../../components/collection/DayTile';
import { deadlineOfLeg } from '../../../data/legs';
import { TextLink } from '../../../kit/TextLink';
import { useDayEstimate } from './day-estimate';
import { LaterDaySheet } from '../../../components/collection/LaterDaySheet';
import type { CollectionPlan } from './plan';

/** Working days from a later day, to the first and the last in its strip. */
const AROUND = Array.from({ length: 10 }, (_, at) => at - 4);

interface Props {
  plan: CollectionPlan;
  options: CollectionOptions;
  /** The day on which the return leaves, by which these bags must have arrived. */
  arriveBy: string | null;
  onChange: (date: string) => void;
}

/** The days on sale, or those round a later one, each with its price. */
export function ShipDays({ plan, options, arriveBy, onChange }: Props): ReactElement {
  const { date, method } = plan.collection;
  const [browsing, setBrowsing] = useState(false);
  const isOffered = (day: string): boolean =>
    canShipOn(day, method, options) && day >= (plan.homeward?.notBefore ?? day);
  const onSale = daysOnSale(method, options).map((day) => day.date);
  const isLater = (day: string | null): day is string => !!day && day > (onSale.at(-1) ?? day);
  const stripFor = (day: string | null): string[] =>
    (isLater(day) ? AROUND.map((count) => addWorkingDays(day, count, options)) : onSale).filter(isOffered);

  // The strip stays put while its own days are tapped, and moves for a day from anywhere else.
  const [middle, setMiddle] = useState(date);
  const dates = stripFor(middle);
  if (date !== middle && date && !dates.includes(date)) setMiddle(date);

  const estimate = useDayEstimate(plan, dates).data;
  function priceOf(day: string): DayPrice {
    const services = estimate?.days.find(({ shipDate }) => shipDate === day)?.services;
    if (!services?.length) return 'unknown';
    return (
      recommend(services.filter(({ estDeliveryDate }) => !arriveBy || estDeliveryDate <= arriveBy)) ?? 'late'
    );
  }

  const booksOn = isLater(date) && isOffered(date) && booksOnFor(date, options);
  const deadline = deadlineOfLeg(plan.trip);
  const hints = [
    deadline && date === plan.recommendedDay && `Recommended, to be there by ${formatDay(deadline)}.`,
    booksOn && `You pay on ${formatDay(booksOn)}, when your labels are made.`,
    method === 'dropoff' &&
      date === options.today &&
      'Bags left after the last drop-off go the next business day.',
  ];
  return (
    <>
      <DayStrip
        key={`${middle} ${plan.recommendedDay}`}
        {...plan.check.field('date')}
        label={DAY_LABELS[method]}
        action={
          <TextLink
            icon={CalendarDays}
            label={isLater(middle) ? 'Another day' : 'A later day'}
            onPress={() => setBrowsing(true)}
            testID="later-day"
          />
        }
        hint={hints.filter(Boolean).join(' ')}
        dates={dates}
        options={options}
        priceOf={priceOf}
        recommended={plan.recommendedDay}
        value={date}
        onChange={onChange}
        testID={`${method}-day`}
      />
      {browsing && (
        <LaterDaySheet
          title={DAY_LABELS[method]}
          options={options}
          isOffered={isOffered}
          value={date}
          opensOn={isLater(date) ? date : addWorkingDays(onSale.at(-1) ?? options.today, 1, options)}
          onChoose={onChange}
          onClose={() => setBrowsing(false)}
        />
      )}
    </>
  );
}
