import { type Address, formatPhone } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import { selectAddresses, useAddAddress, useEditAddress } from '../../data/addresses';
import { useUser } from '../../data/auth';
import { useOnline } from '../../data/connection';
import { type AddressPurpose, useAppNavigation } from '../../data/navigation';
import { addressPicked } from '../../data/picked-address';
import { useAppDispatch, useAppSelector } from '../../data/store';
import { Button } from '../../kit/Button';
import { showToast } from '../../kit/toast';
import { FailureNotice } from '../../components/FailureNotice';
import { useZodForm } from '../../components/form';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Screen } from '../../components/Screen';
import { AddressFields } from './AddressFields';
import { addressSchemaWith, type AddressValues, useZipHelp, useZipTable } from './zip-help';

const BLANK = { label: '', company: '', line1: '', line2: '', city: '', state: '', zip: '', phone: '' };

interface Props {
  /** Without one, a new address is added. */
  address?: Address;
  pickFor?: AddressPurpose;
}

export function AddressEditor({ address, pickFor }: Props): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const name = useUser()?.name ?? '';
  const isFirst = useAppSelector((state) => selectAddresses(state)?.length === 0);
  const add = useAddAddress();
  const edit = useEditAddress();
  const table = useZipTable();
  // The button can still be reached while the screen slides away.
  const [saved, setSaved] = useState(false);

  const values: AddressValues = address
    ? {
        ...address,
        company: address.company ?? '',
        line2: address.line2 ?? '',
        phone: formatPhone(address),
      }
    : { ...BLANK, name, kind: 'residential', isDefault: isFirst && pickFor !== 'to' };

  const form = useZodForm(addressSchemaWith(table), values, async (body) => {
    const outcome = await (address ? edit.run({ params: { id: address.id }, body }) : add.run({ body }));
    if (!outcome.ok) return outcome;
    setSaved(true);
    if (pickFor) dispatch(addressPicked({ pickFor, addressId: outcome.data.id }));
    else showToast('Address saved');
    if (!navigation.isFocused()) return outcome;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Addresses');
    return outcome;
  });
  useZipHelp(form, table);

  return (
    <Screen
      title={address ? 'Edit address' : 'New address'}
      testID="address-form-screen"
      footer={
        <>
          <FailureNotice failure={form.failure} />
          <Button
            label="Save address"
            busy={form.busy || saved}
            disabled={!online}
            onPress={form.submit}
            testID="address-save"
          />
        </>
      }
    >
      <AddressFields form={form} />
      <LeaveGuard when={form.formState.isDirty && !form.busy && !saved} />
    </Screen>
  );
}
