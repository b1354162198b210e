import { looksLikeLodging } from '@luggage/core';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactElement, useState } from 'react';
import { useAddresses } from '../../../data/addresses';
import { useCollectionOptions } from '../../../data/collection';
import { draftChanged } from '../../../data/draft';
import { useAppDispatch, useAppSelector } from '../../../data/store';
import { BelowTheFold } from '../../../kit/BelowTheFold';
import { TextLink } from '../../../kit/TextLink';
import { color } from '../../../kit/tokens';
import { Loaded } from '../../../components/Loaded';
import { useFieldFocus } from '../../../components/field-focus';
import { useNextStep } from '../steps';
import { WizardFrame } from '../WizardFrame';
import { AddressChooser } from './AddressChooser';
import { ComingBack } from './ComingBack';
import { useEnds } from './ends';
import { FROM_TO_FIELDS, type FromToField, fromToProblems } from './problems';
import { StartOver } from './StartOver';
import { TimingFields } from '../../../components/TimingFields';

export function FromToStep(): ReactElement {
  const dispatch = useAppDispatch();
  const next = useNextStep('FromTo');
  const addresses = useAddresses();
  const fromId = useAppSelector((state) => state.draft.fromAddressId);
  const toId = useAppSelector((state) => state.draft.toAddressId);
  const holdFor = useAppSelector((state) => state.draft.holdFor);
  const needBy = useAppSelector((state) => state.draft.needBy);
  const headsHomeOn = useAppSelector((state) => state.draft.headsHomeOn);
  const roundTrip = useAppSelector((state) => state.draft.returnLeg !== null);
  // A return has none of its own, and a scheduled trip gets one by "Book the return".
  const mayReturn = useAppSelector(({ draft }) => !draft.returnOf && !draft.scheduledTripId);
  const { from, to } = useEnds(addresses.data);
  const clock = useCollectionOptions(from ? { query: { addressId: from.id } } : null);
  const { refOf, focus } = useFieldFocus<FromToField>();
  const [checked, setChecked] = useState(false);

  const problems = fromToProblems({ from, to, holdFor, needBy, roundTrip, headsHomeOn }, clock.data?.today);
  const shown = checked ? problems : {};

  function setEnds(fromAddressId: string | null, toAddressId: string | null): void {
    dispatch(draftChanged({ fromAddressId, toAddressId, sentBack: null }));
  }

  function onContinue(): void {
    const first = FROM_TO_FIELDS.find((field) => problems[field]);
    setChecked(first !== undefined);
    if (first) focus(first);
    else next();
  }

  return (
    <WizardFrame
      step="FromTo"
      question="Where are your bags going?"
      notice={<StartOver />}
      onContinue={onContinue}
    >
      <Loaded query={addresses} what="your addresses">
        {(list) => (
          <>
            <AddressChooser
              ref={refOf('from')}
              end="from"
              addresses={list}
              chosen={from}
              otherId={toId}
              onChoose={(id) => setEnds(id, id === toId ? (from?.id ?? null) : toId)}
              error={shown.from}
            />
            <AddressChooser
              ref={refOf('to')}
              end="to"
              addresses={list}
              chosen={to}
              otherId={fromId}
              onChoose={(id) => setEnds(id === fromId ? (to?.id ?? null) : fromId, id)}
              error={shown.to}
              action={
                (from ?? to) && (
                  <TextLink
                    icon={ArrowUpDown}
                    label="Swap"
                    spokenLabel="Swap From and To"
                    color={color.text}
                    onPress={() => setEnds(to?.id ?? null, from?.id ?? null)}
                    testID="swap"
                  />
                )
              }
            />
            {from && (
              <BelowTheFold>
                <TimingFields
                  value={{ holdFor, needBy }}
                  onChange={(timing) => dispatch(draftChanged(timing))}
                  clock={clock}
                  contactName={to?.name ?? from.name}
                  lodging={to && looksLikeLodging(to) ? (to.company ?? to.label) : undefined}
                  problems={shown}
                  refOf={refOf}
                />
                {mayReturn && (
                  <ComingBack ref={refOf('headsHomeOn')} clock={clock} error={shown.headsHomeOn} />
                )}
              </BelowTheFold>
            )}
          </>
        )}
      </Loaded>
    </WizardFrame>
  );
}
