import { addWorkingDays, canShipOn, type CollectionOptions, daysOnSale, type Trip } from '@luggage/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { CollectionFields, DAY_LABELS } from '../../components/collection/CollectionFields';
import { DayStrip } from '../../components/collection/DayStrip';
import type { CollectionFieldsProps } from '../../components/collection/fields-props';
import { LaterDaySheet } from '../../components/collection/LaterDaySheet';
import { MethodSelector } from '../../components/collection/MethodSelector';
import { Loaded } from '../../components/Loaded';
import { withShipDate } from '../../data/collection-draft';
import type { Loadable } from '../../data/loadable';
import { TextLink } from '../../kit/TextLink';
import { withStandingDay } from './collection-plan';

const NEARBY = [-4, -3, -2, -1, 0, 1, 2, 3, 4];

/** The days on sale, or those round a day from the calendar. */
function Days({ draft, onChange, options, check }: CollectionFieldsProps): ReactElement {
  const { method, date } = draft;
  const [browsing, setBrowsing] = useState(false);
  const [middle, setMiddle] = useState(date ?? options.today);
  const isOffered = (day: string): boolean => canShipOn(day, method, options);
  const onSale = daysOnSale(method, options).map((day) => day.date);
  const lastOnSale = onSale.at(-1) ?? options.today;
  const isLater = middle > lastOnSale;
  const choose = (day: string): void => onChange(withShipDate(draft, day));
  return (
    <>
      <DayStrip
        key={middle}
        {...check.field('date')}
        label={DAY_LABELS[method]}
        action={
          <TextLink
            icon={CalendarDays}
            label={isLater ? 'Another day' : 'A later day'}
            onPress={() => setBrowsing(true)}
            testID="later-day"
          />
        }
        dates={
          isLater ? NEARBY.map((count) => addWorkingDays(middle, count, options)).filter(isOffered) : onSale
        }
        options={options}
        value={date}
        onChange={choose}
        testID={`${method}-day`}
      />
      {browsing && (
        <LaterDaySheet
          title={DAY_LABELS[method]}
          options={options}
          isOffered={isOffered}
          value={date}
          opensOn={isLater ? middle : addWorkingDays(lastOnSale, 1, options)}
          onChoose={(day) => {
            setMiddle(day);
            choose(day);
          }}
          onClose={() => setBrowsing(false)}
        />
      )}
    </>
  );
}

interface Props extends Omit<CollectionFieldsProps, 'options'> {
  trip: Trip;
  options: Loadable<CollectionOptions>;
}

export function CollectionEditor({ trip, options, ...rest }: Props): ReactElement {
  const { draft, onChange } = rest;
  return (
    <>
      <MethodSelector value={draft.method} onChange={(method) => onChange({ ...draft, method })} />
      <Loaded query={options} what="collection days">
        {(offered) => {
          const fields = { ...rest, options: withStandingDay(offered, trip) };
          return <CollectionFields {...fields} days={<Days key={draft.method} {...fields} />} />;
        }}
      </Loaded>
    </>
  );
}
