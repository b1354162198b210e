import { LIMITS } from '@luggage/core';
import Luggage from 'lucide-react-native/icons/luggage';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAddOwnedBag, useProducts } from '../../data/bags';
import { useOnline } from '../../data/connection';
import { useAppNavigation } from '../../data/navigation';
import { Button } from '../../kit/Button';
import { ChoiceCard } from '../../kit/ChoiceCard';
import { ErrorText } from '../../kit/ErrorText';
import { NothingHere } from '../../kit/NothingHere';
import { Stack } from '../../kit/Stack';
import { Stepper } from '../../kit/Stepper';
import { Text } from '../../kit/Text';
import { showToast } from '../../kit/toast';
import { FailureNotice } from '../../components/FailureNotice';
import { useZodForm } from '../../components/form';
import { Loaded } from '../../components/Loaded';
import { ProductPicture } from '../../components/ProductPicture';
import { Screen } from '../../components/Screen';
import { modelNote } from './model-text';

const choice = z.object({ bagModelId: z.string().min(1, 'Choose the bag that you own'), quantity: z.int() });

export function AddBagScreen(): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  const products = useProducts();
  const add = useAddOwnedBag();
  const [added, setAdded] = useState(false);
  const form = useZodForm(choice, { bagModelId: '', quantity: 1 }, async (body) => {
    const outcome = await add.run({ body });
    if (!outcome.ok) return outcome;
    setAdded(true);
    showToast('Added to My bags');
    if (!navigation.isFocused()) return outcome;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('MyBags');
    return outcome;
  });
  const [bagModelId, quantity] = useWatch({ control: form.control, name: ['bagModelId', 'quantity'] });
  const { errors } = form.formState;
  const models = products.data?.filter((product) => product.series !== 'accessory');

  return (
    <Screen
      title="Add a bag"
      testID="add-bag-screen"
      footer={
        <>
          <Stack row spread wrap>
            <Text variant="strong">How many?</Text>
            <Stepper
              label="quantity"
              value={quantity}
              min={1}
              max={LIMITS.ownedBagsPerModel}
              onChange={(value) => form.setValue('quantity', value, { shouldValidate: true })}
              testID="add-bag-quantity"
            />
          </Stack>
          <ErrorText message={(errors.bagModelId ?? errors.quantity)?.message} testID="add-bag-error" />
          <FailureNotice failure={form.failure} />
          <Button
            label="Add to My bags"
            busy={form.busy || added}
            disabled={!online}
            onPress={form.submit}
            testID="add-bag-save"
          />
        </>
      }
    >
      <Text variant="section">Which of our bags do you own?</Text>
      <Loaded query={{ ...products, data: models }} what="our bags">
        {(offered) =>
          offered.length === 0 ? (
            <NothingHere
              icon={Luggage}
              title="No bags to choose from"
              message="You can still ship your own bag or box."
            />
          ) : (
            <Stack role="radiogroup" aria-label="Bag model">
              {offered.map((model) => (
                <ChoiceCard
                  key={model.id}
                  title={model.name}
                  note={modelNote(model)}
                  left={<ProductPicture product={model} side={56} />}
                  chosen={model.id === bagModelId}
                  onPress={() => {
                    form.setValue('bagModelId', model.id);
                    form.clearErrors();
                  }}
                  testID={`add-bag-${model.sku}`}
                />
              ))}
            </Stack>
          )
        }
      </Loaded>
    </Screen>
  );
}
