import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Stack } from './Stack';
import { color, corner } from './tokens';

export function Skeleton({ cards = 3, label = 'Loading' }: { cards?: number; label?: string }): ReactElement {
  return (
    <Stack accessible role="progressbar" aria-label={label} testID="loading">
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <View style={[styles.bar, { width: '45%', height: 16 }]} />
          <View style={[styles.bar, { width: '80%' }]} />
          <View style={[styles.bar, { width: '30%' }]} />
        </Card>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, borderRadius: corner.round, backgroundColor: color.fillPressed },
});
