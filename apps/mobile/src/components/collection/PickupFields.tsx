import { counted, formatTown, LIMITS, PICKUP_SPOT_NAMES, pickupSpot, type PickupSpot } from '@luggage/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TimeField } from '../../pickers/TimeField';
import { BelowTheFold } from '../../kit/BelowTheFold';
import { Field } from '../../kit/Field';
import { FieldFrame } from '../../kit/FieldFrame';
import { OptionPill } from '../../kit/OptionPill';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { color, space } from '../../kit/tokens';
import type { CollectionFieldsProps } from './fields-props';

const SPOTS = pickupSpot.options.map((value) => ({ value, label: PICKUP_SPOT_NAMES[value] }));
const SPOT_QUESTION = 'Where will the bags be? (optional)';

export function PickupFields({ draft, onChange, options, from, check }: CollectionFieldsProps): ReactElement {
  const spots = {
    label: SPOT_QUESTION,
    options: SPOTS,
    value: draft.spot,
    onChange: (spot: PickupSpot): void => onChange({ ...draft, spot: spot === draft.spot ? null : spot }),
    testID: 'pickup-spot',
  };
  return (
    <>
      <Stack gap="sm">
        <Stack row wrap style={styles.times}>
          <TimeField
            {...check.field('readyTime')}
            label="Ready from"
            window={options.window}
            value={draft.readyTime}
            onChange={(readyTime) => onChange({ ...draft, readyTime })}
            testID="ready-time"
            style={styles.time}
          />
          <TimeField
            {...check.field('closeTime')}
            label="Collect by"
            window={options.window}
            value={draft.closeTime}
            onChange={(closeTime) => onChange({ ...draft, closeTime })}
            testID="close-time"
            style={styles.time}
          />
        </Stack>
        <Text variant="small">
          Local time in {formatTown(from)}. The window can be as short as{' '}
          {counted(options.window.minMinutes / 60, 'hour')}.
        </Text>
      </Stack>
      <BelowTheFold>
        <FieldFrame label={SPOT_QUESTION} testID="pickup-spot">
          <Stack row wrap gap="sm" role="radiogroup" aria-label={SPOT_QUESTION} testID="pickup-spot">
            {SPOTS.map((option) => (
              <OptionPill
                key={option.value}
                group={spots}
                option={option}
                variant="label"
                style={styles.spot}
              />
            ))}
          </Stack>
        </FieldFrame>
        <Field
          {...check.field('note')}
          label="Note for the driver (optional)"
          placeholder="Gate code, buzzer or floor"
          hint={`Up to ${LIMITS.driverNoteLength} characters. We remember it for this address.`}
          autoComplete="off"
          enterKeyHint="done"
          value={draft.note}
          onChangeText={(note) => onChange({ ...draft, note })}
          testID="driver-note"
        />
      </BelowTheFold>
    </>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'flex-start' },
  // Two by two, since four in a row would leave one alone on a phone.
  spot: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: space.sm, backgroundColor: color.fill },
  time: { flexGrow: 1, flexBasis: 130 },
});
