import type { OwnedBag } from '@luggage/core';
import Luggage from 'lucide-react-native/icons/luggage';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useOwnedBags, useRemoveOwnedBag } from '../../data/bags';
import { useOnline } from '../../data/connection';
import { useAppNavigation } from '../../data/navigation';
import { Button } from '../../kit/Button';
import { NothingHere } from '../../kit/NothingHere';
import { ActionDialog } from '../../components/ActionDialog';
import { LoadedList } from '../../components/LoadedList';
import { Screen } from '../../components/Screen';
import { OwnedBagCard } from './OwnedBagCard';

export function MyBagsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  const bags = useOwnedBags();
  const remove = useRemoveOwnedBag();
  const [removing, setRemoving] = useState<OwnedBag>();
  return (
    <Screen
      title="My bags"
      scroll={false}
      testID="my-bags-screen"
      footer={
        <Button
          label="Add a bag"
          icon={Plus}
          disabled={!online}
          onPress={() => navigation.navigate('AddBag')}
          testID="my-bags-add"
        />
      }
    >
      <LoadedList
        query={bags}
        what="your bags"
        empty={
          <NothingHere
            icon={Luggage}
            title="No bags yet"
            message="Own one of our bags? Add it here, and its size is filled in on every trip."
            testID="my-bags-empty"
          />
        }
        renderItem={(bag) => <OwnedBagCard key={bag.id} bag={bag} onRemove={() => setRemoving(bag)} />}
      />
      {removing && (
        <ActionDialog
          title={`Remove ${removing.model.name}?`}
          message="It will no longer be offered for new trips. Booked trips stay as they are."
          confirmLabel={removing.quantity > 1 ? `Remove all ${removing.quantity}` : 'Remove'}
          destructive
          action={() => remove.run({ params: { id: removing.id } })}
          done="Removed from My bags"
          onClose={() => setRemoving(undefined)}
          testID="owned-bag-dialog"
        />
      )}
    </Screen>
  );
}
