import type { RankedLocation } from '@luggage/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../kit/Text';
import { color, corner } from '../../kit/tokens';

/** A location's number, alike on its row and its pin. Hollow where it cannot take the bags. */
export function NumberBadge({ ranked, chosen }: { ranked: RankedLocation; chosen: boolean }): ReactElement {
  const hollow = !!ranked.refusal && !chosen;
  return (
    <View style={[styles.badge, hollow && styles.hollow, chosen && styles.chosen]}>
      <Text variant="label" color={hollow ? color.secondary : color.onDark} maxFontSizeMultiplier={1.3}>
        {ranked.number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: color.text,
  },
  hollow: { backgroundColor: color.page, borderWidth: 1, borderColor: color.faint },
  chosen: { backgroundColor: color.red, boxShadow: `0 0 0 2px ${color.page}, 0 0 0 4px ${color.red}` },
});
