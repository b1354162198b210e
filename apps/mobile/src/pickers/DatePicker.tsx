import { formatFullDay } from '@luggage/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../kit/Button';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { color } from '../kit/tokens';
import type { DatePickerProps } from './date-picker';

// Days go in and come out in the phone's own zone. Noon is clear of every clock change.
const atNoon = (date: string): Date => dayjs(date).hour(12).toDate();
const dayOf = (moment: Date): string => dayjs(moment).format('YYYY-MM-DD');

function rangeOf({ first, last }: DatePickerProps): { minimumDate: Date; maximumDate: Date | undefined } {
  return {
    minimumDate: dayjs(first).toDate(),
    maximumDate: last ? dayjs(last).endOf('day').toDate() : undefined,
  };
}

function openingDay({ first, last, value, opensOn }: DatePickerProps): string {
  const day = opensOn ?? value;
  if (!day || day < first) return first;
  return last && day > last ? last : day;
}

function AndroidDialog(props: DatePickerProps): null {
  const finish = useEffectEvent((answer?: Date | 'clear') => {
    props.onClose();
    if (answer === 'clear') props.onClear?.();
    else if (answer) props.onChoose(dayOf(answer));
  });
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: atNoon(openingDay(props)),
      ...rangeOf(props),
      ...(props.onClear && props.value && { neutralButton: { label: 'Clear' } }),
      onValueChange: (_event, moment) => finish(moment),
      onNeutralButtonPress: () => finish('clear'),
      onDismiss: () => finish(),
      onError: () => finish(),
    }),
  );
  useEffect(() => {
    open();
    // With no screen left to show it on, there is no dialog to close either.
    return () => void DateTimePickerAndroid.dismiss('date').catch(() => false);
  }, []);
  return null;
}

/** Turning the month also changes the picker's value, so a day counts only once it is confirmed. */
function IosSheet(props: DatePickerProps): ReactElement {
  const { title, message, value, isOffered, onChoose, onClear, onClose, testID } = props;
  const [day, setDay] = useState(openingDay(props));
  const offered = isOffered?.(day) ?? true;
  const closeThen = (answer: () => void) => (): void => {
    onClose();
    answer();
  };
  const footer = (
    <>
      <Button
        label={offered ? `Choose ${formatFullDay(day)}` : `${formatFullDay(day)} isn’t available`}
        disabled={!offered}
        onPress={closeThen(() => onChoose(day))}
        testID={`${testID}-done`}
      />
      {onClear && value && (
        <Button
          kind="outlined"
          label="Clear the date"
          onPress={closeThen(onClear)}
          testID={`${testID}-clear`}
        />
      )}
    </>
  );
  return (
    <Sheet visible title={title} onClose={onClose} footer={footer} testID={`${testID}-sheet`}>
      {message && <Text muted>{message}</Text>}
      <DateTimePicker
        mode="date"
        display="inline"
        value={atNoon(day)}
        {...rangeOf(props)}
        onValueChange={(_event, moment) => setDay(dayOf(moment))}
        themeVariant="light"
        accentColor={color.text}
        testID={`${testID}-picker`}
        style={styles.calendar}
      />
    </Sheet>
  );
}

/** Asks for a day, for as long as it is rendered. */
export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosSheet {...props} />;
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
