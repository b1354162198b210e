import type { QuotedTrip } from '@luggage/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../kit/Text';
import { space } from '../../kit/tokens';
import { NAME_INSET } from './RateRow';

export function UnavailableServices({
  services,
}: {
  services: QuotedTrip['unavailable'];
}): ReactElement | null {
  if (services.length === 0) return null;
  return (
    <View testID="unavailable">
      {services.map(({ serviceCode, serviceName, reason }) => (
        <View key={serviceCode} style={styles.row}>
          <Text variant="strong" muted>
            {serviceName}
          </Text>
          <Text variant="small">{reason}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, paddingLeft: NAME_INSET, paddingRight: space.md },
});
