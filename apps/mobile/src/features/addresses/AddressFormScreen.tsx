import type { ReactElement } from 'react';
import { useAddresses, useAddressGone } from '../../data/addresses';
import { useParams } from '../../data/navigation';
import { Notice } from '../../kit/Notice';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { AddressEditor } from './AddressEditor';

export function AddressFormScreen(): ReactElement {
  const { addressId, pickFor, zip } = useParams('AddressForm') ?? {};
  const addresses = useAddresses();
  const gone = useAddressGone(addressId);
  const address = addresses.data?.find(({ id }) => id === addressId);
  if (address || !addressId)
    return <AddressEditor key={addressId} address={address} pickFor={pickFor} zip={zip} />;
  return (
    <Screen title="Edit address" testID="address-form-screen">
      <Loaded query={gone ? addresses : { ...addresses, data: undefined }} what="this address">
        {() => <Notice kind="info" message="This address is no longer saved." testID="address-missing" />}
      </Loaded>
    </Screen>
  );
}
