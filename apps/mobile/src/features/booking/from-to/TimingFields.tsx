import { addDays } from '@luggage/core';
import type { ReactElement, RefCallback } from 'react';
import { type Draft, draftChanged } from '../../../data/draft';
import type { Loadable } from '../../../data/loadable';
import { useAppDispatch, useAppSelector } from '../../../data/store';
import { Card } from '../../../kit/Card';
import { Field } from '../../../kit/Field';
import type { Focusable } from '../../../kit/reveal';
import { SwitchRow } from '../../../kit/SwitchRow';
import { NAME_INPUT } from '../../../components/input-kinds';
import { DateField } from './DateField';
import type { FromToField, FromToProblems } from './problems';

const NEED_BY_HINT =
  'We’ll show which services get there in time. For a cruise, choose the day before you sail; for a hotel, the day before check-in; for a term, move-in day.';

interface Props {
  clock: Loadable<{ today: string }>;
  /** The likely guest. */
  contactName: string;
  problems: FromToProblems;
  refOf: (field: FromToField) => RefCallback<Focusable>;
}

export function TimingFields({ clock, contactName, problems, refOf }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const holdFor = useAppSelector((state) => state.draft.holdFor);
  const needBy = useAppSelector((state) => state.draft.needBy);
  const hold = (changes: Partial<Draft['holdFor']>): unknown =>
    dispatch(draftChanged({ holdFor: { ...holdFor, ...changes } }));

  const suggestionFor = (arrivalDate: string | null): string | null =>
    arrivalDate && arrivalDate !== clock.data?.today ? addDays(arrivalDate, -1) : arrivalDate;
  const suggested = needBy === suggestionFor(holdFor.arrivalDate);

  function arriveOn(arrivalDate: string | null): void {
    hold({ arrivalDate });
    // A day that the traveller chose is left alone.
    if (!needBy || suggested) dispatch(draftChanged({ needBy: suggestionFor(arrivalDate) }));
  }

  return (
    <>
      <Card>
        <SwitchRow
          label="Hotel, resort or cruise"
          note="Puts “Hold for” and your arrival on each label."
          value={holdFor.wanted}
          onChange={(wanted) => hold({ wanted, guestName: holdFor.guestName || contactName })}
          testID="hold-for"
        />
        {holdFor.wanted && (
          <>
            <Field
              ref={refOf('guestName')}
              label="Guest name"
              hint="As it is on the reservation"
              {...NAME_INPUT}
              returnKeyType="done"
              value={holdFor.guestName}
              onChangeText={(guestName) => hold({ guestName })}
              error={problems.guestName}
              testID="guest-name"
            />
            <DateField
              ref={refOf('arrivalDate')}
              label="Guest arrives"
              clock={clock}
              value={holdFor.arrivalDate}
              onChange={arriveOn}
              error={problems.arrivalDate}
              testID="arrival-date"
            />
          </>
        )}
      </Card>
      <DateField
        ref={refOf('needBy')}
        label="Bags needed by (optional)"
        hint={needBy && suggested ? 'Set so that your bags are there when you arrive.' : NEED_BY_HINT}
        clock={clock}
        value={needBy}
        onChange={(date) => dispatch(draftChanged({ needBy: date }))}
        error={problems.needBy}
        testID="need-by"
      />
    </>
  );
}
