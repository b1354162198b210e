import { type CollectionOptions, formatDay } from '@luggage/core';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FieldFrame, type FrameProps } from '../../kit/FieldFrame';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { space } from '../../kit/tokens';
import { type DayPrice, DayTile } from './DayTile';

/** Keeps the day before the chosen one in sight too. */
const LEAD_IN = 140;

interface Props extends FrameProps {
  label: string;
  /** Beside the label. */
  action?: ReactNode;
  dates: string[];
  options: CollectionOptions;
  priceOf?: (date: string) => DayPrice;
  recommended?: string;
  value: string | null;
  onChange: (date: string) => void;
}

export function DayStrip(props: Props): ReactElement {
  const { label, action, dates, options, priceOf, recommended, value, onChange, hint, ...frame } = props;
  const strip = useRef<ScrollView>(null);
  const [first = '', last = ''] = [dates[0], dates.at(-1)];
  const holidays = options.closedDays.filter(({ date }) => date > first && date < last);
  const tiles: { date: string; name?: string }[] = [...dates.map((date) => ({ date })), ...holidays].sort(
    (one, other) => one.date.localeCompare(other.date),
  );
  const closures = holidays.map(({ date, name }) => `Closed ${formatDay(date)} for ${name}.`);
  const bringIntoView = (x: number): void =>
    strip.current?.scrollTo({ x: Math.max(0, x - LEAD_IN), animated: false });
  return (
    <FieldFrame {...frame} hint={[hint, ...closures].filter(Boolean).join(' ') || undefined}>
      <Stack row spread wrap gap="none" style={!!action && styles.withAction}>
        <Text variant="label">{label}</Text>
        {action}
      </Stack>
      <ScrollView ref={strip} horizontal keyboardShouldPersistTaps="handled" style={styles.bleed}>
        <View role="radiogroup" aria-label={label} testID={frame.testID} style={styles.days}>
          {tiles.map(({ date, name }) => (
            <DayTile
              key={date}
              date={date}
              today={options.today}
              closedFor={name}
              price={name ? undefined : priceOf?.(date)}
              recommended={date === recommended}
              chosen={date === value}
              onPress={() => onChange(date)}
              onLayout={({ nativeEvent }) => date === value && bringIntoView(nativeEvent.layout.x)}
              testID={`${frame.testID}-${date}`}
            />
          ))}
        </View>
      </ScrollView>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The action's target is taller than its words.
  withAction: { marginTop: -space.md, marginBottom: -6 },
  bleed: { marginHorizontal: -space.lg },
  days: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingBottom: 2 },
});
