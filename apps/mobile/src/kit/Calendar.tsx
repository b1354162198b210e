import { formatFullDay } from '@luggage/core';
import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from './RoundButton';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { color, corner, size, space } from './tokens';

const WEEK = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
/** Every month gets six rows, so that the arrows stay under the thumb. */
const ROWS = [0, 1, 2, 3, 4, 5];

interface Props {
  /** The earliest day on offer. */
  first: string;
  last?: string;
  isOffered?: (date: string) => boolean;
  value: string | null;
  /** A day in the month to show first, if not the value's. */
  opensOn?: string;
  /** A line under a month, which is given as `YYYY-MM`. */
  noteFor?: (month: string) => string;
  onChange: (date: string) => void;
}

export function Calendar({ first, last, isOffered, value, opensOn, noteFor, onChange }: Props): ReactElement {
  const [month, setMonth] = useState(
    dayjs(opensOn ?? (value && value > first ? value : first)).startOf('month'),
  );

  function cell(offset: number): ReactElement {
    const day = month.add(offset - month.day(), 'day');
    if (day.month() !== month.month()) return <View key={offset} style={styles.cell} />;
    const date = day.format('YYYY-MM-DD');
    return (
      <Tappable
        key={offset}
        role="radio"
        aria-checked={date === value}
        aria-label={formatFullDay(date)}
        disabled={date < first || date > (last ?? date) || isOffered?.(date) === false}
        onPress={() => onChange(date)}
        style={[styles.cell, date === value && styles.chosen]}
        testID={`calendar-${date}`}
      >
        <Text variant="strong" maxFontSizeMultiplier={1.5} color={date === value ? color.onDark : color.text}>
          {day.date()}
        </Text>
      </Tappable>
    );
  }

  return (
    <Stack gap="sm">
      <Stack row spread>
        <RoundButton
          icon={ChevronLeft}
          label="Previous month"
          disabled={!month.isAfter(first)}
          onPress={() => setMonth(month.subtract(1, 'month'))}
          testID="calendar-previous"
        />
        <Text variant="heading" aria-live="polite" centred style={styles.share}>
          {month.format('MMMM YYYY')}
        </Text>
        <RoundButton
          icon={ChevronRight}
          label="Next month"
          disabled={!!last && month.add(1, 'month').isAfter(last)}
          onPress={() => setMonth(month.add(1, 'month'))}
          testID="calendar-next"
        />
      </Stack>
      <Stack row gap="none" aria-hidden style={styles.bleed}>
        {WEEK.map((name) => (
          <Text key={name} variant="small" centred maxFontSizeMultiplier={1.3} style={styles.share}>
            {name}
          </Text>
        ))}
      </Stack>
      <View role="radiogroup" aria-label={month.format('MMMM YYYY')} style={styles.bleed}>
        {ROWS.map((row) => (
          <Stack key={row} row gap="none">
            {WEEK.map((_name, weekday) => cell(row * WEEK.length + weekday))}
          </Stack>
        ))}
      </View>
      {noteFor && (
        <Text variant="small" centred testID="calendar-note">
          {noteFor(month.format('YYYY-MM')) || '\u00a0'}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  share: { flex: 1 },
  // Seven 44-point days need nearly all of a 320-point screen.
  bleed: { marginHorizontal: -space.md },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
  chosen: { backgroundColor: color.text },
});
