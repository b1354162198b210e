import { conversionNote, LIMITS } from '@luggage/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { FailureNotice } from '../../components/FailureNotice';
import { useZodForm } from '../../components/form';
import { FormField } from '../../components/FormField';
import { MEASURE_INPUT } from '../../components/input-kinds';
import { Screen } from '../../components/Screen';
import { useOnline } from '../../data/connection';
import { loadEstimate } from '../../data/estimates';
import { useAppNavigation } from '../../data/navigation';
import { Button } from '../../kit/Button';
import { Stack } from '../../kit/Stack';
import { Stepper } from '../../kit/Stepper';
import { Text } from '../../kit/Text';
import { space } from '../../kit/tokens';
import { BagChoice } from './BagChoice';
import { NeedByField } from './NeedByField';
import { estimateInputOf, presetNamed, searchSchema, USUAL_BAG } from './search';

const ZIP_INPUT = { inputMode: 'numeric', autoComplete: 'off', autoCorrect: false } as const;

const START = {
  fromZip: '',
  toZip: '',
  bag: USUAL_BAG,
  weight: `${presetNamed(USUAL_BAG)?.typicalWeightLb}`,
  count: '1',
  needBy: '',
};

export function SeePricesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  // The answer is fetched here, so that a refusal shows beside its field.
  const form = useZodForm(searchSchema, START, async (search) => {
    const outcome = await loadEstimate(estimateInputOf(search, 'pickup'));
    if (outcome.ok && navigation.isFocused())
      navigation.navigate('Prices', { ...search, needBy: search.needBy || undefined });
    return outcome;
  });
  const [bag, count, needBy, weight] = useWatch({
    control: form.control,
    name: ['bag', 'count', 'needBy', 'weight'],
  });

  return (
    <Screen
      title="See prices"
      testID="see-prices-screen"
      footer={
        <>
          <FailureNotice failure={form.failure} />
          <Button
            label="Show prices"
            busy={form.busy}
            disabled={!online}
            onPress={form.submit}
            testID="show-prices"
          />
        </>
      }
    >
      <Stack row wrap style={styles.pair}>
        <FormField
          form={form}
          name="fromZip"
          next="toZip"
          label="From ZIP"
          {...ZIP_INPUT}
          autoFocus
          style={styles.half}
          testID="prices-from"
        />
        <FormField
          form={form}
          name="toZip"
          label="To ZIP"
          {...ZIP_INPUT}
          style={styles.half}
          testID="prices-to"
        />
      </Stack>
      <NeedByField value={needBy ?? ''} onChange={(date) => form.setValue('needBy', date)} />
      <BagChoice
        value={bag}
        onChange={({ id, typicalWeightLb }) => {
          Keyboard.dismiss();
          form.setValue('bag', id);
          form.setValue('weight', `${typicalWeightLb}`, { shouldValidate: true });
        }}
      />
      <Stack row wrap style={styles.pair}>
        <FormField
          form={form}
          name="weight"
          label="Weight of each"
          unit="lb"
          {...MEASURE_INPUT}
          selectTextOnFocus
          style={styles.half}
          hint={conversionNote(weight ?? '', 'lb')}
          testID="prices-weight"
        />
        <Stack gap="sm" style={styles.half}>
          <Text variant="label">How many</Text>
          <Stepper
            label="number of bags"
            value={Number(count)}
            min={1}
            max={LIMITS.parcelsPerTrip}
            onChange={(value) => form.setValue('count', `${value}`)}
            testID="prices-count"
          />
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start', columnGap: space.md },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 132 },
});
