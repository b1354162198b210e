import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color } from './tokens';

export function Rule(): ReactElement {
  return <View style={styles.rule} />;
}

const styles = StyleSheet.create({
  rule: { height: 1, backgroundColor: color.rule },
});
