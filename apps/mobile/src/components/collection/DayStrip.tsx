import { type CollectionOptions, formatDay } from '@luggage/core';
import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { FieldFrame, type FrameProps } from '../../kit/FieldFrame';
import { space } from '../../kit/tokens';
import { DayTile } from './DayTile';

/** Keeps the day before the chosen one in sight too. */
const LEAD_IN = 112;

interface Props extends FrameProps {
  label: string;
  days: CollectionOptions['days'];
  options: CollectionOptions;
  value: string | null;
  onChange: (date: string) => void;
}

export function DayStrip({ days, options, value, onChange, ...frame }: Props): ReactElement {
  const strip = useRef<ScrollView>(null);
  const { holidays, today } = options;
  const tiles: { date: string; name?: string }[] = [...days, ...holidays].sort((one, other) =>
    one.date.localeCompare(other.date),
  );
  const closures = holidays.map(({ date, name }) => `Closed ${formatDay(date)} for ${name}.`).join(' ');
  const bringIntoView = ({ nativeEvent }: LayoutChangeEvent): void =>
    strip.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - LEAD_IN), animated: false });
  return (
    <FieldFrame {...frame} hint={closures || undefined}>
      <ScrollView ref={strip} horizontal keyboardShouldPersistTaps="handled" style={styles.bleed}>
        <View role="radiogroup" aria-label={frame.label} testID={frame.testID} style={styles.days}>
          {tiles.map(({ date, name }) => (
            <DayTile
              key={date}
              date={date}
              today={today}
              closedFor={name}
              chosen={date === value}
              onPress={() => onChange(date)}
              onLayout={(event) => date === value && bringIntoView(event)}
              testID={`${frame.testID}-${date}`}
            />
          ))}
        </View>
      </ScrollView>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.lg },
  days: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xs },
});
