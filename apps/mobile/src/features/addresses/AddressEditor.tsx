import { type Address, counted, formatPhone } from '@luggage/core';
import { tidyCity } from '@luggage/core/typed-address';
import { type ReactElement, useRef, useState } from 'react';
import { FailureNotice } from '../../components/FailureNotice';
import { useZodForm } from '../../components/form';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Screen } from '../../components/Screen';
import { selectAddresses, useAddAddress, useEditAddress } from '../../data/addresses';
import { useUser } from '../../data/auth';
import { useOnline } from '../../data/connection';
import { type AddressPurpose, useAppNavigation } from '../../data/navigation';
import { addressPicked } from '../../data/picked-address';
import { useAppDispatch, useAppSelector } from '../../data/store';
import { Button } from '../../kit/Button';
import { Dialog } from '../../kit/Dialog';
import { useDismissal } from '../../kit/dismissal';
import { Notice } from '../../kit/Notice';
import { showToast } from '../../kit/toast';
import { addressSchemaWith, type AddressValues, BLANK_ADDRESS, valuesOf } from './address-form';
import { AddressFields } from './AddressFields';
import { isOutdated, useOpenTrips } from './open-trips';
import { OutdatedTrips } from './OutdatedTrips';
import { useZipAutofill, useZipTable } from './zip-autofill';

interface Props {
  /** Without one, a new address is added. */
  address?: Address;
  pickFor?: AddressPurpose;
  /** For a new address. */
  zip?: string;
}

/** A new address starts with the traveller's name, and the phone number of their own home. */
function useNewAddress({ pickFor, zip = '' }: Props): AddressValues {
  const name = useUser()?.name ?? '';
  const saved = useAppSelector(selectAddresses);
  const home = saved?.find((address) => address.name === name && address.kind === 'residential');
  const isDefault = saved?.length === 0 && pickFor !== 'to';
  return { ...BLANK_ADDRESS, name, zip, phone: home ? formatPhone(home) : '', isDefault };
}

export function AddressEditor(props: Props): ReactElement {
  const { address, pickFor } = props;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const add = useAddAddress();
  const edit = useEditAddress();
  const table = useZipTable();
  const openTrips = useOpenTrips(address);
  const blank = useNewAddress(props);
  const [values] = useState(address ? valuesOf(address) : blank);
  // While `leaving`, the button can still be reached as the screen slides away.
  const [saved, setSaved] = useState<'leaving' | 'showing trips'>();
  const [doubt, setDoubt] = useState<{ question: string; city: string }>();
  const dismissal = useDismissal(() => setDoubt(undefined));
  const confirmed = useRef<string>(undefined);

  function leave(): void {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Addresses');
  }

  const form = useZodForm(addressSchemaWith(table), values, async (input) => {
    const question = table?.cityQuestion(input);
    if (question && question !== confirmed.current) return setDoubt({ question, city: tidyCity(input.city) });
    // An untouched switch is left out, since another device may have changed the default.
    const isDefault = address && input.isDefault === values.isDefault ? undefined : input.isDefault;
    const body = { ...input, isDefault };
    const outcome = await (address ? edit.run({ params: { id: address.id }, body }) : add.run({ body }));
    if (!outcome.ok) return outcome;
    if (pickFor) dispatch(addressPicked({ pickFor, addressId: outcome.data.id }));
    else if (openTrips.some((trip) => isOutdated(trip, outcome.data))) return setSaved('showing trips');
    setSaved('leaving');
    if (!pickFor) showToast('Address saved');
    return leave();
  });
  useZipAutofill(form, table);

  if (address && saved === 'showing trips')
    return <OutdatedTrips trips={openTrips.filter((trip) => isOutdated(trip, address))} onDone={leave} />;
  return (
    <Screen
      title={address ? 'Edit address' : 'New address'}
      testID="address-form-screen"
      footer={
        <>
          <FailureNotice failure={form.failure} />
          <Button
            label="Save address"
            busy={form.busy || !!saved}
            disabled={!online}
            onPress={form.submit}
            testID="address-save"
          />
        </>
      }
    >
      {openTrips.length > (pickFor ? 1 : 0) && (
        <Notice
          kind="info"
          title={`${counted(openTrips.length, 'open trip uses', 'open trips use')} this address`}
          message={
            pickFor
              ? 'Only the trip that you are changing takes this correction.'
              : 'Saving changes no trip or label. You can change each trip next.'
          }
          testID="address-in-use"
        />
      )}
      <AddressFields form={form} table={table} />
      {doubt && (
        <Dialog
          visible
          destructive
          title={doubt.question}
          message={`That is far from ${doubt.city}, and the carrier goes by the ZIP code.`}
          confirmLabel="Save as typed"
          cancelLabel="Check the ZIP code"
          onConfirm={() => {
            confirmed.current = doubt.question;
            dismissal.closeThen(form.submit);
          }}
          dismissal={dismissal}
          onClose={() => setDoubt(undefined)}
          testID="address-doubt"
        />
      )}
      <LeaveGuard when={form.formState.isDirty && !form.busy && !saved} />
    </Screen>
  );
}
