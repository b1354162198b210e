import { type ReactElement, type Ref, useState } from 'react';
import { roundTripToggled } from '../../../data/draft';
import { deadlineOfLeg } from '../../../data/legs';
import type { Loadable } from '../../../data/loadable';
import { useAppDispatch, useAppSelector } from '../../../data/store';
import type { Focusable } from '../../../kit/reveal';
import { SwitchRow } from '../../../kit/SwitchRow';
import { ScrollIntoView } from '../ScrollIntoView';
import { HeadsHomeField } from './HeadsHomeField';

interface Props {
  clock: Loadable<{ today: string }>;
  error: string | undefined;
  ref: Ref<Focusable>;
}

export function ComingBack(field: Props): ReactElement {
  const dispatch = useAppDispatch();
  const roundTrip = useAppSelector(({ draft }) => draft.returnLeg !== null);
  const deadline = useAppSelector(({ draft }) => deadlineOfLeg(draft));
  // Turning the switch on asks for the day straight away, which saves a tap.
  const [justAsked, setJustAsked] = useState(false);
  return (
    <>
      <SwitchRow
        label="Coming back?"
        note="Book the way home now too."
        value={roundTrip}
        onChange={(wanted) => {
          setJustAsked(wanted);
          dispatch(roundTripToggled(wanted));
        }}
        testID="coming-back"
      />
      {roundTrip && (
        <ScrollIntoView when={justAsked}>
          <HeadsHomeField {...field} from={deadline} opensAtOnce={justAsked} />
        </ScrollIntoView>
      )}
    </>
  );
}
