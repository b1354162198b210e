import { daysBetween, formatFullDay } from '@luggage/core';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';
import { outlined } from '../../kit/shapes';
import { Tappable } from '../../kit/Tappable';
import { Text } from '../../kit/Text';
import { color, space } from '../../kit/tokens';

const NEAR_DAYS = ['Today', 'Tomorrow'];

interface Props {
  date: string;
  today: string;
  /** The holiday that closes this day. */
  closedFor?: string;
  chosen: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
  testID: string;
}

export function DayTile({ date, today, closedFor, chosen, ...control }: Props): ReactElement {
  const day = dayjs(date);
  const nearName = NEAR_DAYS[daysBetween(today, date)];
  const faint = chosen ? color.onDarkSecondary : color.secondary;
  return (
    <Tappable
      {...control}
      role="radio"
      aria-checked={chosen}
      aria-label={[nearName, formatFullDay(date), closedFor && `closed for ${closedFor}`]
        .filter(Boolean)
        .join(', ')}
      disabled={!!closedFor}
      style={[styles.tile, chosen && styles.chosen, !!closedFor && styles.closed]}
    >
      <Text variant="chip" color={faint}>
        {nearName ?? day.format('ddd')}
      </Text>
      <Text variant="price" color={chosen ? color.onDark : color.text}>
        {day.format('D')}
      </Text>
      <Text variant="small" color={faint}>
        {closedFor ? 'Closed' : day.format('MMM')}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { ...outlined, minWidth: 64, alignItems: 'center', gap: 2, padding: space.sm },
  chosen: { backgroundColor: color.text, borderColor: color.text },
  closed: { backgroundColor: color.fill },
});
