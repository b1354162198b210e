import { LIMITS, type OwnedBag } from '@luggage/core';
import type { ReactElement } from 'react';
import { FailureNotice } from '../../components/FailureNotice';
import { ProductPicture } from '../../components/ProductPicture';
import { useSetOwnedBagQuantity } from '../../data/bags';
import { useOnline } from '../../data/connection';
import { Card } from '../../kit/Card';
import { Stack } from '../../kit/Stack';
import { Stepper } from '../../kit/Stepper';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';
import { modelNote } from './model-text';

export function OwnedBagCard({ bag, onRemove }: { bag: OwnedBag; onRemove: () => void }): ReactElement {
  const online = useOnline();
  const change = useSetOwnedBagQuantity();
  return (
    <Card testID="owned-bag">
      <Stack row>
        <ProductPicture product={bag.model} side={72} />
        <Stack grow gap="none">
          <Text variant="heading">{bag.model.name}</Text>
          <Text variant="note">{modelNote(bag.model)}</Text>
        </Stack>
      </Stack>
      <Stack row spread wrap gap="xs">
        <Stepper
          label={`quantity of ${bag.model.name}`}
          value={bag.quantity}
          min={1}
          max={LIMITS.ownedBagsPerModel}
          disabled={!online || change.busy}
          onChange={(quantity) => void change.run({ params: { id: bag.id }, body: { quantity } })}
          testID="owned-bag-quantity"
        />
        <TextLink
          label="Remove"
          spokenLabel={`Remove ${bag.model.name}`}
          disabled={!online}
          onPress={onRemove}
          testID="owned-bag-remove"
        />
      </Stack>
      <FailureNotice failure={change.failure} />
    </Card>
  );
}
