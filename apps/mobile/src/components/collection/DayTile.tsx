import { daysBetween, type EstimatedService, formatCents, formatDay, formatFullDay } from '@luggage/core';
import dayjs from 'dayjs';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';
import { outlined } from '../../kit/shapes';
import { Stack } from '../../kit/Stack';
import { Tappable } from '../../kit/Tappable';
import { Text } from '../../kit/Text';
import { color, space, tones } from '../../kit/tokens';

const NEAR_DAYS = ['Today', 'Tomorrow'];

/** The best service from a day, that none is in time, or that it is not known yet. */
export type DayPrice = Pick<EstimatedService, 'totalCents' | 'estDeliveryDate'> | 'late' | 'unknown';

interface Props {
  date: string;
  today: string;
  /** The holiday that closes this day. */
  closedFor?: string;
  /** Left out where days are shown without prices. */
  price?: DayPrice;
  recommended?: boolean;
  chosen: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
  testID: string;
}

/** The two lines under the date. Blank ones keep the tile's height while prices load. */
function priceLines(price: DayPrice): [string, string] {
  if (price === 'unknown') return ['\u00a0', '\u00a0'];
  if (price === 'late') return ['Too late', '\u00a0'];
  return [formatCents(price.totalCents), `Due ${dayjs(price.estDeliveryDate).format('MMM D')}`];
}

export function DayTile(props: Props): ReactElement {
  const { date, today, closedFor, price, recommended, chosen, ...control } = props;
  const day = dayjs(date);
  const nearName = NEAR_DAYS[daysBetween(today, date)];
  const [ink, faint] = chosen ? [color.onDark, color.onDarkSecondary] : [color.text, color.secondary];
  const [amount, due] = closedFor ? ['Closed'] : price ? priceLines(price) : [];
  const spoken = [
    nearName,
    formatFullDay(date),
    closedFor && `closed for ${closedFor}`,
    price === 'late' && 'too late',
    typeof price === 'object' && `${amount}, arrives ${formatDay(price.estDeliveryDate)}`,
    recommended && 'recommended',
  ];
  return (
    <Tappable
      {...control}
      role="radio"
      aria-checked={chosen}
      aria-label={spoken.filter(Boolean).join(', ')}
      disabled={!!closedFor}
      style={[styles.tile, chosen && styles.chosen, !!closedFor && styles.closed]}
    >
      <Stack row gap="xs">
        {recommended && (
          <Star size={12} color={chosen ? ink : color.green} fill={chosen ? ink : color.green} />
        )}
        <Text variant="chip" color={faint}>
          {nearName ?? day.format('ddd')}
        </Text>
      </Stack>
      <Text variant="heading" color={ink}>
        {day.format('MMM D')}
      </Text>
      {amount && (
        <Text variant="label" color={price === 'late' && !chosen ? tones.trouble.text : ink}>
          {amount}
        </Text>
      )}
      {due && (
        <Text variant="small" color={faint}>
          {due}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { ...outlined, minWidth: 88, alignItems: 'center', padding: space.sm },
  chosen: { backgroundColor: color.text, borderColor: color.text },
  closed: { backgroundColor: color.fill },
});
