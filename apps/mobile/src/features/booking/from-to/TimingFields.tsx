import { addDays, formatDay } from '@luggage/core';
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
import { deadlineOfLeg } from '../../../data/legs';

const NEED_BY_HINT =
  'We’ll find the best day to ship. For a cruise or hotel, choose the day before you arrive.';

interface Props {
  clock: Loadable<{ today: string }>;
  /** The likely guest. */
  contactName: string;
  /** The To address's name, where it reads like a hotel's. */
  lodging: string | undefined;
  problems: FromToProblems;
  refOf: (field: FromToField) => RefCallback<Focusable>;
}

export function TimingFields({ clock, contactName, lodging, problems, refOf }: Props): ReactElement {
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

  function needByHint(): string {
    const deadline = deadlineOfLeg({ needBy, holdFor });
    if (needBy && deadline && deadline < needBy)
      return `The guest arrives before this, so we’ll aim for ${formatDay(deadline)}.`;
    return needBy && suggested ? 'Set so that your bags are there when you arrive.' : NEED_BY_HINT;
  }

  return (
    <>
      <Card>
        <SwitchRow
          label={lodging ? `Staying at ${lodging}?` : 'Hotel, resort or cruise'}
          note={
            lodging
              ? 'Put “Hold for” and your arrival on each label, so the desk keeps your bags.'
              : 'Puts “Hold for” and your arrival on each label.'
          }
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
        hint={needByHint()}
        clock={clock}
        value={needBy}
        onChange={(date) => dispatch(draftChanged({ needBy: date }))}
        error={problems.needBy}
        testID="need-by"
      />
    </>
  );
}
