import type { ChangePreview, CollectionOptions, Trip } from '@luggage/core';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useFieldFocus } from '../../components/field-focus';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { TIMING_FIELDS, type TimingField, TimingFields, timingProblems } from '../../components/TimingFields';
import { useAddresses } from '../../data/addresses';
import { measuredBags } from '../../data/bag-draft';
import { deadlineOfLeg } from '../../data/legs';
import type { Loadable } from '../../data/loadable';
import { todayOf } from '../../data/trip-state';
import { Button } from '../../kit/Button';
import { AddressPart } from './AddressPart';
import { useChangeCheck } from './collection-plan';
import { CollectionEditor } from './CollectionEditor';
import type { Edits, WantedTrip } from './edits';
import { SpeedPart } from './SpeedPart';
import type { Part } from './TripParts';

const TITLES: Record<Part, string> = {
  from: 'Ship from',
  to: 'Ship to',
  timing: 'Guest and deadline',
  collection: 'Collection',
  speed: 'Speed',
};

interface Props {
  part: Part;
  trip: Trip;
  edits: Edits;
  wanted: WantedTrip;
  options: Loadable<CollectionOptions>;
  preview: Loadable<ChangePreview>;
  onEdit: (changes: Edits) => void;
  /** Without a part, back to the whole trip. */
  onOpen: (part?: Part) => void;
}

/** One part of the trip, on a page of its own. Going back keeps what is sound, and drops what is at fault. */
export function PartEditor({
  part,
  trip,
  edits,
  wanted,
  options,
  preview,
  onEdit,
  onOpen,
}: Props): ReactElement {
  const addresses = useAddresses();
  const bags = measuredBags(wanted.bags);
  const check = useChangeCheck(trip, wanted.collection, options.data, bags);
  const { refOf, focus } = useFieldFocus<TimingField>();
  const [atOpening] = useState(edits);
  const [checked, setChecked] = useState(false);
  const problems = edits.timing ? timingProblems(wanted, todayOf(trip)) : {};
  const fault = TIMING_FIELDS.find((field) => problems[field]);

  function choose(changes: Edits): void {
    onEdit(changes);
    onOpen();
  }

  function goBack(): void {
    choose({
      ...(fault && { timing: atOpening.timing }),
      ...(!check.offered && { collection: atOpening.collection }),
    });
  }
  usePreventRemove(true, goBack);

  function finish(): void {
    setChecked(true);
    if (fault) focus(fault);
    else if (part !== 'collection' || !edits.collection || check.passes()) onOpen();
  }

  return (
    <Screen
      title={TITLES[part]}
      onBack={goBack}
      footer={
        (part === 'timing' || part === 'collection') && (
          <Button label="Done" onPress={finish} testID="part-done" />
        )
      }
      testID="change-screen"
    >
      {(part === 'from' || part === 'to') && (
        <Loaded query={addresses} what="your addresses">
          {(saved) => (
            <AddressPart
              end={part}
              addressId={wanted[`${part}AddressId`]}
              address={wanted[part]}
              saved={saved}
              onChoose={(id) => choose({ [`${part}AddressId`]: id })}
            />
          )}
        </Loaded>
      )}
      {part === 'timing' && (
        <TimingFields
          value={{ holdFor: wanted.holdFor, needBy: wanted.needBy }}
          onChange={(value) => onEdit({ timing: { value, at: wanted.to } })}
          clock={options}
          contactName={wanted.to.name}
          lodging={undefined}
          problems={checked ? problems : {}}
          refOf={refOf}
        />
      )}
      {part === 'collection' && (
        <CollectionEditor
          trip={trip}
          draft={wanted.collection}
          onChange={(value) => onEdit({ collection: { value, at: wanted.from } })}
          options={options}
          from={wanted.from}
          check={check}
          bags={bags}
          onChangeFrom={() => onOpen('from')}
        />
      )}
      {part === 'speed' && (
        <SpeedPart
          trip={trip}
          preview={preview}
          deadline={deadlineOfLeg(wanted)}
          chosen={wanted.serviceCode}
          onChoose={(serviceCode) => choose({ serviceCode })}
        />
      )}
    </Screen>
  );
}
