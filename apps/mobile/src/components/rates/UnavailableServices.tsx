import type { QuotedTrip } from '@luggage/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../kit/Text';
import { space } from '../../kit/tokens';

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
          <Text variant="action" muted>
            {serviceName}
          </Text>
          <Text variant="small">{reason}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // In line with the names of the services that can be chosen.
  row: { paddingVertical: space.sm, paddingLeft: 42, paddingRight: space.md },
});
