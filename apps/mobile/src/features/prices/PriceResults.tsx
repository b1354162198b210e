import { bestDayOfEachService, formatCents, formatDay, isLate, recommend } from '@luggage/core';
import { useFocusEffect } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactElement, useCallback, useState } from 'react';
import { MethodSelector } from '../../components/collection/MethodSelector';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useUser } from '../../data/auth';
import { readBag } from '../../data/bag-draft';
import type { CollectionDraft } from '../../data/collection-draft';
import { draftFromEstimate } from '../../data/draft-starts';
import { useEstimate } from '../../data/estimates';
import { useAppNavigation } from '../../data/navigation';
import { useAppDispatch } from '../../data/store';
import { draftWaits } from '../../data/waiting-draft';
import { Button } from '../../kit/Button';
import { NothingHere } from '../../kit/NothingHere';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { EstimateList } from './EstimateList';
import { bagsOf, estimateInputOf, presetNamed, type Search } from './search';

function bagText(search: Search): string {
  const [bag] = bagsOf(search);
  const many = search.count !== '1';
  const what = `${presetNamed(search.bag)?.name}, ${bag && readBag(bag).parcel?.weightLb} lb`;
  return many ? `${search.count} × ${what} each` : what;
}

export function PriceResults({ search }: { search: Search }): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const [collection, setCollection] = useState<CollectionDraft['method']>('pickup');
  const [pickedCode, setPickedCode] = useState<string>();
  const estimate = useEstimate(estimateInputOf(search, collection));
  const deadline = search.needBy || null;
  const services = bestDayOfEachService(estimate.data?.days ?? []);
  const recommended = recommend(services);
  const picked = services.find((service) => service.serviceCode === pickedCode && !isLate(service));
  const chosen = picked ?? recommended;

  // A visitor who backs out of signing up no longer means to book.
  useFocusEffect(useCallback(() => void dispatch(draftWaits(null)), [dispatch]));

  function book(): void {
    // Only the traveller's own pick is fixed. The rest goes on following the recommendation.
    const own = picked === recommended ? undefined : picked;
    const draft = draftFromEstimate({
      ...search,
      bags: bagsOf(search),
      collection,
      needBy: deadline,
      shipDate: own?.shipDate ?? null,
      serviceCode: own?.serviceCode ?? null,
    });
    dispatch(draftWaits(draft));
    if (user) navigation.popTo('Tabs', { screen: 'Home' });
    else navigation.navigate('SignUp');
  }

  return (
    <Screen
      title="Prices"
      testID="prices-screen"
      footer={
        chosen && (
          <Button
            label={`Book this for ${formatCents(chosen.totalCents)}`}
            onPress={book}
            testID="book-this"
          />
        )
      }
    >
      <Stack gap="none" testID="prices-summary">
        <Text variant="heading">
          {`${estimate.data?.fromTown ?? search.fromZip} → ${estimate.data?.toTown ?? search.toZip}`}
        </Text>
        <Text variant="note">{`${bagText(search)}${deadline ? ` · needed by ${formatDay(deadline)}` : ''}`}</Text>
      </Stack>
      <MethodSelector value={collection} onChange={setCollection} />
      <Loaded query={estimate} what="prices">
        {({ unavailable }) =>
          deadline && services.length === 0 ? (
            <NothingHere
              icon={CalendarX}
              title={`No service can arrive by ${formatDay(deadline)}`}
              message="Go back to choose a later day, or see how soon your bags could be there."
              testID="too-soon"
            >
              <Button
                label="See the soonest days"
                onPress={() => navigation.setParams({ needBy: undefined })}
                testID="soonest-days"
              />
            </NothingHere>
          ) : (
            <>
              <EstimateList
                {...{ services, unavailable, deadline, recommended, chosen }}
                onChoose={({ serviceCode }) => setPickedCode(serviceCode)}
              />
              <Text variant="note">
                {`Totals from home to home, with ${collection === 'pickup' ? 'the pickup, ' : ''}fees and tax. Yours is fixed once we have your addresses and bags.`}
              </Text>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
