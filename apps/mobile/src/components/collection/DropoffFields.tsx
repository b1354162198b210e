import type { DropoffBag } from '@luggage/core';
import type { ReactElement } from 'react';
import { Notice } from '../../kit/Notice';
import { SwitchRow } from '../../kit/SwitchRow';
import type { CollectionFieldsProps } from './fields-props';
import { LocationFinder } from './LocationFinder';

export function DropoffFields(props: CollectionFieldsProps & { bags: readonly DropoffBag[] }): ReactElement {
  const { draft, onChange, options, from, check, bags } = props;
  const date = draft.date ?? options.dropoffDays[0]?.date ?? options.today;
  return (
    <>
      {date === options.today && (
        <Notice
          kind="info"
          message="Check your location’s last drop-off time. Bags left after it go on the next business day."
          testID="dropoff-today"
        />
      )}
      <SwitchRow
        label="I have no printer"
        note="The counter prints from a code on your phone."
        value={draft.noPrinter}
        onChange={(noPrinter) => onChange({ ...draft, noPrinter })}
        testID="no-printer"
      />
      <LocationFinder
        key={from.zip}
        {...check.field('location')}
        startZip={from.zip}
        needs={{ date, bags, noPrinter: draft.noPrinter, now: options }}
        chosen={draft.location}
        onChoose={(location) => onChange({ ...draft, location })}
      />
    </>
  );
}
