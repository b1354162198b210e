import { type Address, formatAddress } from '@luggage/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useAddresses, useMakeAddressDefault, useRemoveAddress } from '../../data/addresses';
import { useOnline } from '../../data/connection';
import { useAppNavigation } from '../../data/navigation';
import { Button } from '../../kit/Button';
import { Field } from '../../kit/Field';
import { NothingHere } from '../../kit/NothingHere';
import { showToast } from '../../kit/toast';
import { ActionDialog } from '../../components/ActionDialog';
import { ADDRESS_SEARCH_INPUT, SEARCH_FROM, searchAddresses } from '../../components/address-book';
import { FailureNotice } from '../../components/FailureNotice';
import { LoadedList } from '../../components/LoadedList';
import { Screen } from '../../components/Screen';
import { AddressCard } from './AddressCard';

const defaultFirst = (one: Address, other: Address): number =>
  Number(other.isDefault) - Number(one.isDefault);

export function AddressesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  const addresses = useAddresses();
  const prefer = useMakeAddressDefault();
  const remove = useRemoveAddress();
  const [search, setSearch] = useState('');
  const [deleting, setDeleting] = useState<Address>();
  const count = addresses.data?.length ?? 0;

  async function makeDefault(address: Address): Promise<void> {
    const outcome = await prefer.run({ params: { id: address.id } });
    if (outcome.ok) showToast(`${address.label} is now your default address`);
  }

  return (
    <Screen
      title="Addresses"
      scroll={false}
      testID="addresses-screen"
      footer={
        <>
          <FailureNotice failure={prefer.failure} />
          <Button
            label="Add an address"
            icon={Plus}
            disabled={!online}
            onPress={() => navigation.navigate('AddressForm')}
            testID="address-add"
          />
        </>
      }
    >
      <LoadedList
        query={{
          ...addresses,
          data: addresses.data && searchAddresses(addresses.data, search).sort(defaultFirst),
        }}
        what="your addresses"
        header={
          (count >= SEARCH_FROM || search !== '') && (
            <Field {...ADDRESS_SEARCH_INPUT} value={search} onChangeText={setSearch} />
          )
        }
        empty={
          count === 0 ? (
            <NothingHere
              icon={MapPin}
              title="No addresses yet"
              message="Save an address once, and use it on every trip."
              testID="addresses-empty"
            />
          ) : (
            <NothingHere icon={Search} title="No address matches" message="Try fewer words." />
          )
        }
        renderItem={(address) => (
          <AddressCard
            address={address}
            onEdit={() => navigation.navigate('AddressForm', { addressId: address.id })}
            onMakeDefault={() => void makeDefault(address)}
            onDelete={() => setDeleting(address)}
          />
        )}
      />
      {deleting && (
        <ActionDialog
          title={`Delete ${deleting.label}?`}
          message={`${formatAddress(deleting)}. Past trips and orders keep their own copy.`}
          confirmLabel="Delete"
          destructive
          action={() => remove.run({ params: { id: deleting.id } })}
          done="Address deleted"
          onClose={() => setDeleting(undefined)}
          testID="address-delete-dialog"
        />
      )}
    </Screen>
  );
}
