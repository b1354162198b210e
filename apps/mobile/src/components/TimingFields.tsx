import { addDays, formatDay, holdForSchema } from '@luggage/core';
import type { ReactElement, RefCallback } from 'react';
import type { Draft } from '../data/draft';
import { deadlineOfLeg } from '../data/legs';
import type { Loadable } from '../data/loadable';
import { Card } from '../kit/Card';
import { Field } from '../kit/Field';
import type { Focusable } from '../kit/reveal';
import { SwitchRow } from '../kit/SwitchRow';
import { NAME_INPUT } from './input-kinds';
import { DateField } from './DateField';
import { PrintedAs } from './PrintedAs';

const NEED_BY_HINT =
  'We’ll find the best day to ship. For a cruise or hotel, choose the day before you arrive.';

export type Timing = Pick<Draft, 'holdFor' | 'needBy'>;

/** In the order of the screen. */
export const TIMING_FIELDS = ['guestName', 'arrivalDate', 'needBy'] as const;
export type TimingField = (typeof TIMING_FIELDS)[number];
type Problems = Partial<Record<TimingField, string>>;

export function timingProblems({ holdFor, needBy }: Timing, today = ''): Problems {
  const problems: Problems = {};
  if (needBy && needBy < today) problems.needBy = 'This day has passed. Choose another, or clear it';
  if (!holdFor.wanted) return problems;
  problems.guestName = holdForSchema.shape.guestName.safeParse(holdFor.guestName).error?.issues[0]?.message;
  if (!holdFor.arrivalDate) problems.arrivalDate = 'Choose the day the guest arrives';
  else if (holdFor.arrivalDate < today) problems.arrivalDate = 'This day has passed. Choose another';
  return problems;
}

interface Props {
  value: Timing;
  onChange: (timing: Timing) => void;
  clock: Loadable<{ today: string }>;
  /** The likely guest. */
  contactName: string;
  /** The To address's name, where it reads like a hotel's. */
  lodging: string | undefined;
  problems: Problems;
  refOf: (field: TimingField) => RefCallback<Focusable>;
}

export function TimingFields(props: Props): ReactElement {
  const { value, onChange, clock, contactName, lodging, problems, refOf } = props;
  const { holdFor, needBy } = value;
  const hold = (changes: Partial<Timing['holdFor']>): void =>
    onChange({ needBy, holdFor: { ...holdFor, ...changes } });

  const suggestionFor = (arrivalDate: string | null): string | null =>
    arrivalDate && arrivalDate !== clock.data?.today ? addDays(arrivalDate, -1) : arrivalDate;
  const suggested = needBy === suggestionFor(holdFor.arrivalDate);

  function arriveOn(arrivalDate: string | null): void {
    // A day that the traveller chose is left alone.
    const day = !needBy || suggested ? suggestionFor(arrivalDate) : needBy;
    onChange({ needBy: day, holdFor: { ...holdFor, arrivalDate } });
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
            <PrintedAs
              text={holdFor.guestName}
              onSpell={(guestName) => hold({ guestName })}
              testID="guest-name-printed"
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
        onChange={(date) => onChange({ holdFor, needBy: date })}
        error={problems.needBy}
        testID="need-by"
      />
    </>
  );
}
