import type { ComponentProps, ReactElement } from 'react';
import { headsHomeChanged } from '../../../data/draft';
import { useAppDispatch, useAppSelector } from '../../../data/store';
import { DateField } from '../../../components/DateField';

type Props = Pick<ComponentProps<typeof DateField>, 'clock' | 'error' | 'ref' | 'from' | 'opensAtOnce'> & {
  optional?: boolean;
};

/** The day from which the return's collection is suggested. */
export function HeadsHomeField({ optional, ...field }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const day = useAppSelector(({ draft }) => draft.headsHomeOn);
  return (
    <DateField
      {...field}
      label={`Day you head home${optional ? ' (optional)' : ''}`}
      value={day}
      onChange={(date) => dispatch(headsHomeChanged(date))}
      testID="heads-home"
    />
  );
}
