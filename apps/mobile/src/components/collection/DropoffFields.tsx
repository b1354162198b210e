import type { ReactElement } from 'react';
import { SwitchRow } from '../../kit/SwitchRow';
import type { CollectionFieldsProps } from './fields-props';
import { LocationFinder } from './LocationFinder';

export function DropoffFields(props: CollectionFieldsProps): ReactElement {
  const { draft, onChange, options, from, check, bags, onChangeFrom } = props;
  const date = draft.date ?? options.dropoffDays[0]?.date ?? options.today;

  function setNoPrinter(noPrinter: boolean): void {
    const stillFits = !noPrinter || draft.location?.printsLabels;
    onChange({ ...draft, noPrinter, location: stillFits ? draft.location : null });
  }

  return (
    <>
      <SwitchRow
        label="I have no printer"
        note="The counter prints from a code on your phone."
        value={draft.noPrinter}
        onChange={setNoPrinter}
        testID="no-printer"
      />
      <LocationFinder
        key={from.zip}
        {...check.field('location')}
        from={from}
        needs={{ date, bags, noPrinter: draft.noPrinter, now: options }}
        chosen={draft.location}
        onChoose={(location) => onChange({ ...draft, location })}
        onChangeFrom={onChangeFrom}
      />
    </>
  );
}
